import { connectOnDevice } from './database/device';
import { openRepository } from './database/open';
import type { Repository } from './database/repository';
import { deviceFiles } from './files/device';
import type { FileExchange } from './files/exchange';
import { deviceHealthStore } from './health/device';
import type { HealthStore } from './health/store';
import { deviceLock } from './lock/device';
import type { DeviceLock } from './lock/lock';
import { createPreferences, type Preferences } from './preferences';
import { deviceNotifier } from './reminders/device';
import type { Notifier } from './reminders/notifier';

/** What the demo and the tests replace, handed in at the root. */
export interface Environment {
  openRepository(): Promise<Repository>;
  health: HealthStore | null;
  preferences: Preferences;
  files: FileExchange;
  lock: DeviceLock | null;
  notifier: Notifier | null;
}

/** `name` is the database's file name and the prefix of every storage key. */
export function deviceEnvironment(name: string): Environment {
  return {
    openRepository: () => openRepository(() => connectOnDevice(`${name}.db`)),
    health: deviceHealthStore,
    preferences: createPreferences(name),
    files: deviceFiles,
    lock: deviceLock,
    notifier: deviceNotifier,
  };
}
