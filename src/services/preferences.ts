import AsyncStorage from '@react-native-async-storage/async-storage';

import { BACKED_UP_SETTINGS } from '@/domain/backup/format';
import type { Profile } from '@/domain/model';

const NAMES = [
  ...BACKED_UP_SETTINGS,
  'onboarded',
  'theme',
  'lastExport',
  'lock',
  'lastBackup',
  'backupPutOff',
  'backupFolder',
  'ownBackups',
  'changedAt',
  'backupFailed',
  'reminderOffered',
  'reminderTapped',
] as const;

/** An empty text is the same as none. */
export type Remembered = Partial<Record<(typeof NAMES)[number], string>>;

/** The few facts kept outside the database. None is a measurement. */
export interface Preferences {
  /** Copies the onboarded flag and the theme from the profile; a browser reads the theme before it paints. */
  mirror(profile: Profile): Promise<void>;
  read(): Promise<Remembered>;
  write(facts: Remembered): Promise<void>;
  clear(): Promise<void>;
}

export function createPreferences(namespace: string): Preferences {
  const keyOf = (name: string): string => `${namespace}.${name}`;
  const write = (facts: Record<string, string>): Promise<void> =>
    AsyncStorage.multiSet(Object.entries(facts).map(([name, value]) => [keyOf(name), value]));
  return {
    write,
    mirror: ({ theme }) => write({ onboarded: 'true', theme }),
    read: async () =>
      Object.fromEntries(
        (await AsyncStorage.multiGet(NAMES.map(keyOf))).map(([, value], index) => [
          NAMES[index],
          value ?? undefined,
        ]),
      ),
    clear: () => AsyncStorage.multiRemove(NAMES.map(keyOf)),
  };
}
