import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Instant, Profile } from '@/domain/model';

/** The few facts kept outside the database. None is a measurement. */
export interface Preferences {
  /** Copies the onboarded flag and the theme from the profile; a browser reads the theme before it paints. */
  mirror(profile: Profile): Promise<void>;
  getLastExport(): Promise<Instant | null>;
  setLastExport(at: Instant): Promise<void>;
  clear(): Promise<void>;
}

export function createPreferences(namespace: string): Preferences {
  const onboarded = `${namespace}.onboarded`;
  const theme = `${namespace}.theme`;
  const lastExport = `${namespace}.lastExport`;
  return {
    mirror: (profile) =>
      AsyncStorage.multiSet([
        [onboarded, 'true'],
        [theme, profile.theme],
      ]),
    getLastExport: () => AsyncStorage.getItem(lastExport),
    setLastExport: (at) => AsyncStorage.setItem(lastExport, at),
    clear: () => AsyncStorage.multiRemove([onboarded, theme, lastExport]),
  };
}
