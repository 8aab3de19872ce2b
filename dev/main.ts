import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { inBatches } from '@/domain/transfer/batches';
import type { Repository } from '@/services/database/repository';
import { deviceEnvironment } from '@/services/environment';
import { start } from '@/start';

import { createFakeFolders } from './fakeFolders';
import { createFakeHealthStore, SCENARIOS } from './fakeHealthStore';
import { createFakeLock } from './fakeLock';
import { createFakeNotifier } from './fakeNotifier';
import { sampleEntries, sampleProfile } from './sampleData';

const NAME = 'evenkeel-demo';
const SEEDED = `${NAME}.seeded`;

const query = new URLSearchParams(globalThis.location?.search);
const count = Number(query.get('entries') ?? 365);
const folder = query.get('folder');
const scenario = SCENARIOS.find((name) => name === query.get('health')) ?? 'granted';

/** Once, so that a reload keeps what was changed and a reset stays a reset. */
async function seed(repository: Repository): Promise<Repository> {
  if (count > 0 && !(await AsyncStorage.getItem(SEEDED)) && !(await repository.getProfile())) {
    const now = new Date();
    await repository.addMeasurements(
      inBatches(sampleEntries(count, now, query.get('shape') ?? ''), randomUUID, now),
    );
    await repository.saveProfile(sampleProfile(now));
  }
  await AsyncStorage.setItem(SEEDED, 'true');
  return repository;
}

const device = deviceEnvironment(NAME);
start({
  ...device,
  openRepository: () => device.openRepository().then(seed),
  files: { ...device.files, folders: folder ? createFakeFolders(folder) : device.files.folders },
  lock: createFakeLock(),
  notifier: createFakeNotifier(query.get('notifications') === 'refused'),
  health: createFakeHealthStore(scenario),
});
