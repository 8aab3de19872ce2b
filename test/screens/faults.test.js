import * as entryDraft from '@/domain/entryDraft';
import { openRepository } from '@/services/database/open';
import { StorageError } from '@/services/database/repository';
import * as series from '@/domain/series';

import { launch, log, pickFile, press, tab } from '../support/app';
import { createMemoryRepository } from '../support/memoryRepository';
import { daysAgo, profile } from '../support/records';
import { reports } from '../support/reports';
import { connectSqlJs } from '../support/sqlite';

async function filledRepository() {
  const repository = createMemoryRepository();
  await repository.saveProfile(profile());
  await repository.saveMeasurement(daysAgo(0, 70));
  return repository;
}

test('a damaged database is named, and never taken for a first run', async () => {
  await launch({ openRepository: () => openRepository(() => connectSqlJs(Buffer.alloc(4096, 'x'))) });
  expect('Your data could not be opened').toBeShown();
  expect('file is not a database').toBeShown();
  expect('I understand').not.toBeShown();
});

test.each([
  ['newerVersion', 'Your data is from a newer version'],
  ['migration', 'Your data could not be updated'],
])('%s has its own screen, and Retry opens the data', async (fault, title) => {
  await launch({ openRepository: jest.fn(filledRepository).mockRejectedValueOnce(new StorageError(fault)) });
  expect(title).toBeShown();
  await press('Retry');
  expect('22.9').toBeShown();
});

test.each(['Today', 'Progress', 'History'])('a failed read on %s is not shown as no data', async (name) => {
  const repository = await filledRepository();
  const failing = ['listMeasurements', 'listCompared'].map((read) =>
    jest.spyOn(repository, read).mockRejectedValue(new Error('disk I/O error')),
  );
  await launch({ openRepository: async () => repository });
  await tab(name);
  expect('Your entries could not be read').toBeShown();
  for (const read of failing) read.mockRestore();
  await press('Retry');
  expect('70.0 kg').toBeShown();
});

test('a screen’s crash is caught, and the other tabs still work', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(series, 'buildSeries').mockImplementation(() => {
    throw new Error('a bug');
  });
  await launch();
  await tab('Progress');
  expect('Something went wrong').toBeShown();
  expect('Error: a bug').toBeShown();
  expect(reports).toEqual(['Failed: drawing a screen. Error: a bug']);
  await tab('Settings');
  expect('Export measurements').toBeShown();
  broken.mockRestore();
  await tab('Progress');
  await press('Retry');
  expect('Not enough data for this period.').toBeShown();
  logged.mockRestore();
});

test('a crashed editor can be left', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(entryDraft, 'readEntryDraft').mockReturnValue(undefined);
  await launch();
  await press('Add measurement');
  expect('Something went wrong').toBeShown();
  await press('Back');
  expect('Log your first weight.').toBeShown();
  broken.mockRestore();
  logged.mockRestore();
});

test('a failed save is reported once, with its cause and none of its values', async () => {
  const { connection } = await launch();
  await connection.exec('pragma query_only = on');
  await log({ Weight: '77.7', Note: 'private' });
  expect(reports).toEqual(['Failed: an action. Error: attempt to write a readonly database']);
});

test('a database that fails during an import is not blamed on the file', async () => {
  const { repository } = await launch();
  jest.spyOn(repository, 'mapMeasurements').mockRejectedValueOnce(new Error('disk I/O error'));
  await tab('Settings');
  await pickFile('Date,Weight (kg)\n2026-03-02,81.5');
  expect('Your entries could not be read').toBeShown();
  await press('Retry');
  expect('Import 1 entry').toBeShown();
});
