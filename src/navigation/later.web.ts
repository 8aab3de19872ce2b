import { lazy, useEffect } from 'react';

import { attempt } from '@/services/report';

import type { LaterName, Screen } from './laterScreens';

let fetched: Record<LaterName, () => Screen> | undefined;
const screens: Partial<Record<LaterName, Screen>> = {};

async function fetchScreens(): Promise<NonNullable<typeof fetched>> {
  return (fetched = (await import('./laterScreens')).LATER_SCREENS);
}

/** A screen that is opened before its code has come waits for it. */
export function later(name: LaterName): () => Screen {
  return () =>
    (screens[name] ??= fetched?.[name]() ?? lazy(async () => ({ default: (await fetchScreens())[name]() })));
}

export function FetchLaterScreens(): null {
  useEffect(() => void attempt('fetching the screens', fetchScreens()), []);
  return null;
}
