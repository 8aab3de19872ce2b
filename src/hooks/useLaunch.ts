import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/context/services';
import type { Profile } from '@/domain/model';
import { StorageError } from '@/services/database/repository';
import type { Environment } from '@/services/environment';
import { FONT_FILES } from '@/theme/fonts';

type Opened = { services: Services; profile: Profile | null } | StorageError;

async function open({ openRepository, ...others }: Environment): Promise<Opened> {
  void Promise.allSettled([others.files.removeCopies()]);
  try {
    const repository = await openRepository();
    return { services: { ...others, repository }, profile: await repository.getProfile() };
  } catch (error) {
    return error instanceof StorageError ? error : new StorageError('unreadable', error);
  }
}

/** `opened` is null until the fonts and the stored theme are known, so the first frame is the right one. */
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
