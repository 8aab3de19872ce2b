import { createElement, lazy, useEffect, useSyncExternalStore, type ReactElement } from 'react';

import { attempt } from '@/services/report';
import { createSignal } from '@/services/signal';

import type { LaterName, Screen } from './laterScreens';

type Screens = Record<LaterName, () => Screen>;

const fetched = createSignal<Screens | null>(null);
const screens: Partial<Record<LaterName, Screen>> = {};

async function fetchScreens(): Promise<Screens> {
  const { LATER_SCREENS } = await import('./laterScreens');
  fetched.set(LATER_SCREENS);
  return LATER_SCREENS;
}

/** A screen that is opened before its code has come waits for it. */
export function later(name: LaterName): () => Screen {
  return () =>
    (screens[name] ??=
      fetched.get()?.[name]() ?? lazy(async () => ({ default: (await fetchScreens())[name]() })));
}

/** Fetches the other screens' code, which holds its own. */
export function LaterToaster(props: object): ReactElement | null {
  useEffect(() => void attempt('fetching the screens', fetchScreens()), []);
  const code = useSyncExternalStore(fetched.subscribe, fetched.get);
  return code && createElement(code.Toaster(), props);
}
