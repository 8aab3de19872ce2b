import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/context/services';
import { dayOf } from '@/domain/days';
import { createQueryClient } from '@/hooks/data/client';
import { preferencesQuery } from '@/hooks/data/preferences';
import { profileQuery } from '@/hooks/data/profile';
import { overviewQuery } from '@/hooks/data/readings';
import { StorageError } from '@/services/database/repository';
import type { Environment } from '@/services/environment';
import { applyLanguage } from '@/services/language';
import { attempt, report } from '@/services/report';
import { FONT_FILES } from '@/theme/fonts';

type Opened = { services: Services; queryClient: QueryClient } | StorageError;

async function open({ openRepository, ...others }: Environment): Promise<Opened> {
  void attempt('removing copies of files', others.files.removeCopies());
  const queryClient = createQueryClient();
  const remembered = queryClient.fetchQuery(preferencesQuery(others.preferences));
  // A fault is told in the person's language too.
  await attempt(
    'loading the language',
    remembered.then(({ language }) => applyLanguage(language)),
  );
  try {
    const repository = await openRepository();
    await Promise.all([
      queryClient.fetchQuery(profileQuery(repository)),
      queryClient.prefetchQuery(overviewQuery(repository, dayOf(new Date()))),
      // Without these it is not known whether the app is locked.
      remembered,
    ]);
    return { services: { ...others, repository }, queryClient };
  } catch (error) {
    report('opening the database', error);
    return error instanceof StorageError ? error : new StorageError('unreadable', error);
  }
}

/** `opened` is null until the fonts, the theme and Today's figures are known, so the first frame is the right one. */
export function useLaunch(environment: Environment): { opened: Opened | null; retry: () => void } {
  const [opened, setOpened] = useState<Opened | null>(null);
  useEffect(() => void open(environment).then(setOpened), [environment]);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  return {
    opened: fontsLoaded || fontError ? opened : null,
    // A browser's SQLite worker never recovers from a failed start.
    retry: () => (Platform.OS === 'web' ? window.location.reload() : void open(environment).then(setOpened)),
  };
}
