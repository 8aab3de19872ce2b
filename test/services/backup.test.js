import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { entriesToRestore, mergedProfile } from '@/domain/backup/merge';
import { readBackup } from '@/domain/backup/read';
import { batchesOf } from '@/domain/transfer/batches';
import { cleanNote } from '@/domain/validation';
import { addToFolder, backupFile } from '@/services/backup';

import { finish, NOW } from '../support/importing';
import { daysAgo, profile } from '../support/records';
import { openSqlite } from '../support/sqlite';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_, text) => require('node:crypto').hash('sha256', text),
}));

const read = (text) =>
  readBackup(
    Buffer.from(text),
    async (body) => hash('sha256', body),
    async (job) => finish(job),
  );
const contents = async (repository) => [await repository.getProfile(), await repository.listMeasurements()];

async function holding(stored, entries) {
  const { repository } = await openSqlite();
  if (stored) await repository.restore(stored, batchesOf(entries));
  return repository;
}

async function restore(repository, text) {
  const backup = await read(text);
  const entries = finish(entriesToRestore(backup.entries, await repository.listMeasurements()));
  await repository.restore(mergedProfile(await repository.getProfile(), backup.profile), batchesOf(entries));
  return { ...backup, written: entries.length };
}

test('any state restores exactly, but for the health connection and the lock, and twice adds nothing', async () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const instant = fc
    .date({ min: new Date('1901'), max: new Date('2030'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const entry = fc
    .record({
      takenAt: instant,
      updatedAt: instant,
      weightKg: number(20, 400),
      waistCm: fc.option(number(30, 250)),
      note: fc.string({ unit: 'binary' }).map(cleanNote),
      importKey: fc.option(instant),
    })
    .map((values) => daysAgo(0, 0, values));
  const stored = fc
    .record({
      heightCm: number(50, 250),
      unitSystem: fc.constantFrom('metric', 'imperial'),
      theme: fc.constantFrom('system', 'dark'),
      ownUnits: fc.constantFrom({}, { weight: 'st', waist: 'cm' }),
      goal: fc.option(
        fc.record(
          {
            weightKg: number(20, 400),
            startKg: fc.option(number(20, 400)),
            since: instant.map((at) => at.slice(0, 10)),
          },
          { noNullPrototype: true },
        ),
      ),
    })
    .map(profile);
  await fc.assert(
    fc.asyncProperty(stored, fc.array(entry), async (chosen, entries) => {
      const source = await holding({ ...chosen, healthConnected: true }, entries);
      const { text } = await backupFile(source, { metric: 'bmi', lock: 'true' }, NOW);
      const target = await holding();
      expect((await restore(target, text)).settings).toEqual({ metric: 'bmi' });
      expect(await contents(target)).toEqual([chosen, await source.listMeasurements()]);
      expect([(await restore(target, text)).written, JSON.parse(text).entries.length]).toEqual([
        0,
        entries.length,
      ]);
    }),
    { numRuns: 60 },
  );
});

test.each(readdirSync('test/fixtures/backups'))('the released backup %s restores whole', async (name) => {
  const text = readFileSync(`test/fixtures/backups/${name}`, 'utf8');
  const written = JSON.parse(text);
  const target = await holding();
  expect(await restore(target, text)).toMatchObject({ settings: written.settings, written: 3 });
  expect(await contents(target)).toMatchObject([written.profile, written.entries]);
});

test('restoring over data keeps whichever is newer, and doubles nothing that came by an export', async () => {
  const [editedHere, editedThere, exported, missing] = [1, 2, 3, 4].map((age) => daysAgo(age, 70));
  const edited = (entry, weightKg) => ({ ...entry, weightKg, updatedAt: NOW.toISOString() });
  const goal = { weightKg: 65, since: '2026-12-01', startKg: 72 };
  const { text } = await backupFile(
    await holding(profile({ goal }), [editedHere, edited(editedThere, 72), exported, missing]),
    {},
    NOW,
  );
  const fresh = profile({ heightCm: 180, createdAt: NOW.toISOString(), updatedAt: NOW.toISOString() });
  const target = await holding(fresh, [
    daysAgo(0, 69),
    edited(editedHere, 71),
    editedThere,
    { ...exported, id: 'other' },
  ]);
  await restore(target, text);
  expect(await contents(target)).toMatchObject([
    { heightCm: 180, goal },
    [69, 71, 72, 70, 70].map((weightKg) => ({ weightKg })),
  ]);
});

test.each([
  ['cutOff', (text) => text.slice(0, -90)],
  ['altered', (text) => text.replace('70.5', '60.5')],
  ['newer', (text) => text.replace('"evenkeelBackup":1', '"evenkeelBackup":2')],
])('a file is refused as %s', async (problem, spoil) => {
  const { text } = await backupFile(await holding(profile(), [daysAgo(0, 70.5)]), {}, NOW);
  await expect(read(spoil(text))).rejects.toMatchObject({ problem });
});

test('a save does not wait for a backup, which then holds it', async () => {
  const repository = await holding(
    profile(),
    Array.from({ length: 3500 }, (_, age) => daysAgo(age + 1, 70)),
  );
  const made = backupFile(repository, {}, NOW);
  await repository.getProfile().then(() => repository.getProfile());
  expect(await Promise.race([made, repository.saveMeasurement(daysAgo(0, 71))])).toBeUndefined();
  expect((await read((await made).text)).entries).toHaveLength(3501);
});

test.each([
  ['create', () => Promise.reject(new Error('full')), ['old']],
  ['read', () => Promise.reject(new Error('gone')), ['old']],
  ['read', async () => 'cut', ['old']],
  ['remove', () => Promise.reject(new Error('locked')), ['old', 'new']],
])('a folder that fails to %s keeps a whole backup', async (step, failing, left) => {
  const files = new Map([['old', 'whole']]);
  const folders = {
    create: async (_, { text }) => files.set('new', text) && 'new',
    read: async (uri) => files.get(uri),
    remove: async (uri) => void files.delete(uri),
    [step]: failing,
  };
  await Promise.allSettled([addToFolder(folders, 'folder', { text: 'whole' }, [{ uri: 'old', day: 1 }], 1)]);
  expect([...files.keys()]).toEqual(left);
});
