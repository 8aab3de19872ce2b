import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useDeferredValue, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/context/services';
import { dayOf } from '@/domain/days';
import { createQueryClient } from '@/hooks/data/client';
import { preferencesQuery } from '@/hooks/data/preferences';
import { profileQuery } from '@/hooks/data/profile';
import { overviewQuery } from '@/hooks/data/readings';
import { StorageError, type Repository } from '@/services/database/repository';
import type { Environment } from '@/services/environment';
import { applyLanguage } from '@/services/language';
import { attempt, report } from '@/services/report';
import { FONT_FILES } from '@/theme/fonts';

/** Until it is `ready`, its repository makes each call wait. */
type Opened = { services: Services; queryClient: QueryClient; ready: boolean } | StorageError;

function waitingFor(opening: Promise<Repository>): Repository {
  return new Proxy({} as Repository, {
    get:
      (_, name: keyof Repository) =>
      async (...values: unknown[]) =>
        Reflect.apply((await opening)[name], undefined, values),
  });
}

async function open(
  { openRepository, ...others }: Environment,
  onEarly: (early: Opened) => void,
): Promise<Opened> {
  void attempt('removing copies of files', others.files.removeCopies());
  const queryClient = createQueryClient();
  const services = { ...others, repository: waitingFor(openRepository()) };
  const profile = queryClient.fetchQuery(profileQuery(services.repository));
  const figures = Promise.allSettled([
    profile,
    queryClient.fetchQuery(overviewQuery(services.repository, dayOf(new Date()))),
  ]);
  try {
    // Without these it is not known whether the app is locked.
    const { language, onboarded, lock } = await queryClient.fetchQuery(preferencesQuery(others.preferences));
    await attempt('loading the language', applyLanguage(language));
    if (onboarded && !lock) onEarly({ services, queryClient, ready: false });
    await Promise.all([profile, figures]);
    return { services, queryClient, ready: true };
  } catch (error) {
    report('opening the database', error);
    return error instanceof StorageError ? error : new StorageError('unreadable', error);
  }
}

/** `opened` is null until the fonts are there. The tabs are then built unseen, while Today's figures are read. */
export function useLaunch(environment: Environment): { opened: Opened | null; retry: () => void } {
  const [opened, setOpened] = useState<Opened | null>(null);
  useEffect(() => void open(environment, setOpened).then(setOpened), [environment]);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  const known = fontsLoaded || fontError ? opened : null;
  const inSlices = useDeferredValue(known);
  return {
    opened: known && 'ready' in known && !known.ready ? inSlices : known,
    // A browser's SQLite worker never recovers from a failed start.
    retry: () =>
      Platform.OS === 'web' ? window.location.reload() : void open(environment, setOpened).then(setOpened),
  };
}
