import { loadAsync } from 'expo-font';

import { dayOf, type Day } from '@/domain/days';
import type { Profile } from '@/domain/model';
import { FONT_FILES } from '@/theme/fonts';

import { readOverview, type Overview } from './database/overview';
import { StorageError, type Repository } from './database/repository';
import type { Environment } from './environment';
import { applyLanguage } from './language';
import type { Remembered } from './preferences';
import { attempt, report } from './report';

/** All that the first screen is drawn from, so that it is drawn once. */
export interface Launched {
  repository: Repository;
  profile: Profile | null;
  remembered: Remembered;
  today: Day;
  /** Missing if it could not be read. Today then tries again, and tells of a failure. */
  overview: Overview | undefined;
}

async function readDatabase({ openRepository }: Environment): Promise<Omit<Launched, 'remembered'>> {
  const repository = await openRepository();
  const today = dayOf(new Date());
  const [profile, overview] = await Promise.all([
    repository.getProfile(),
    readOverview(repository, today).catch((error: unknown) => void report('reading entries', error)),
  ]);
  return { repository, profile, today, overview };
}

async function readPreferences({ preferences }: Environment): Promise<Remembered> {
  const remembered = await preferences.read();
  await attempt('loading the language', applyLanguage(remembered.language));
  return remembered;
}

export async function launch(environment: Environment): Promise<Launched | StorageError> {
  void attempt('removing copies of files', environment.files.removeCopies());
  const database = readDatabase(environment);
  const preferences = readPreferences(environment);
  // A fault, too, is told in the app's fonts and language.
  await Promise.allSettled([database, preferences, attempt('loading the fonts', loadAsync(FONT_FILES))]);
  try {
    // Without the preferences it is not known whether the app is locked.
    return { ...(await database), remembered: await preferences };
  } catch (error) {
    report('opening the database', error);
    return error instanceof StorageError ? error : new StorageError('unreadable', error);
  }
}
