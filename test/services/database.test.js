import { readdirSync, readFileSync } from 'node:fs';

import { MIGRATIONS } from '@/services/database/migrations';
import { openRepository } from '@/services/database/open';

import { daysAgo, profile, TODAY } from '../support/records';
import { connectSqlJs, openSqlite } from '../support/sqlite';

const VERSION_1 = readFileSync('test/fixtures/databases/v1.db');
const held = require('../fixtures/databases/v1.json');
/** With the empty value of each field that has come since. */
const HELD_IN_VERSION_1 = {
  profile: profile(held.profile),
  entries: held.entries.map((row) => daysAgo(0, null, row)),
};

const contents = async (repository) => ({
  profile: await repository.getProfile(),
  entries: await repository.listMeasurements(),
});

test('every generated migration is applied', () => {
  const files = readdirSync('drizzle').filter((name) => name.endsWith('.sql'));
  expect(MIGRATIONS).toEqual(files.map((name) => readFileSync(`drizzle/${name}`, 'utf8')));
});

test.each(MIGRATIONS.map((_, index) => index + 1))('a format %i database opens whole', async (format) => {
  const { repository } = await openSqlite(readFileSync(`test/fixtures/databases/v${format}.db`));
  expect(await contents(repository)).toEqual({
    profile: {
      ...HELD_IN_VERSION_1.profile,
      ...(format >= 3 && { ownUnits: { weight: 'st' } }),
      ...(format >= 5 && { goal: { weightKg: 65, since: '2026-11-02', startKg: 70 } }),
    },
    entries: HELD_IN_VERSION_1.entries.map((entry) => ({
      ...entry,
      ...(format >= 6 && { importKey: '2026-11-02 weightKg', inLastImport: true }),
    })),
  });
});

test.each([
  ['migration', [...MIGRATIONS, 'delete from measurement; alter table nothing add x']],
  ['newerVersion', []],
])('a fault of the kind %s leaves the data as it was', async (fault, migrations) => {
  const connection = await connectSqlJs(VERSION_1);
  await expect(openRepository(async () => connection, migrations)).rejects.toMatchObject({ fault });
  expect(connection.close).toHaveBeenCalled();
  expect(await contents(await openRepository(async () => connection))).toEqual(HELD_IN_VERSION_1);
});

test.each([
  ['a reset', (repository) => repository.clearAll()],
  [
    'deleting one by one',
    (repository, entries) => Promise.all(entries.map(({ id }) => repository.deleteMeasurement(id))),
  ],
])('%s leaves a marked note nowhere in the file', async (_, erase) => {
  const entries = Array.from({ length: 300 }, (_, age) => daysAgo(age, 70, { note: 'MARKED-NOTE' }));
  const before = await openSqlite();
  await before.repository.addMeasurements([entries]);
  expect(before.connection.file().includes('MARKED-NOTE')).toBe(true);

  const { repository, connection } = await openSqlite(before.connection.file());
  await erase(repository, entries);
  expect(connection.file().includes('MARKED-NOTE')).toBe(false);
});

const added = [1, 2, 3].map((age) => daysAgo(age, 77.7));

test.each([
  ['a save', (repository) => repository.saveMeasurement(added[0])],
  ['a settings write', (repository) => repository.saveProfile(profile({ heightCm: 77.7 }))],
  ['an import', (repository) => repository.addMeasurements(added.map((entry) => [entry]))],
  [
    'a restore',
    (repository) =>
      repository.restore(
        profile({ heightCm: 77.7 }),
        added.map((entry) => [entry]),
      ),
  ],
  ['a reset', (repository) => repository.clearAll()],
])('%s that fails at any statement is undone or whole, and its error quotes no value', async (_, write) => {
  async function attempt(failAt) {
    const { repository, connection } = await openSqlite(VERSION_1);
    let statements = 0;
    for (const method of ['exec', 'query']) {
      const real = connection[method];
      connection[method] = (...args) =>
        statements++ === failAt ? Promise.reject(new Error('disk full')) : real(...args);
    }
    const error = await write(repository).catch(String);
    return { statements, error, after: await contents(repository) };
  }

  const whole = await attempt(-1);
  expect(whole.after).not.toEqual(HELD_IN_VERSION_1);
  for (let failAt = 0; failAt < whole.statements; failAt += 1) {
    const { error, after } = await attempt(failAt);
    expect([error, after]).toEqual(
      error ? ['Error: disk full', HELD_IN_VERSION_1] : [undefined, whole.after],
    );
  }
});

test('no read scans the table or sorts it whole', async () => {
  const { repository, connection } = await openSqlite(VERSION_1);
  const query = jest.spyOn(connection, 'query');
  await repository.listMeasurements({ having: 'waistCm', before: added[0], limit: 1 });
  await repository.listCompared({ before: added[0], limit: 60 });
  await repository.dailyMeans('waistCm', { from: await repository.firstDay('waistCm'), to: TODAY });
  await repository.listMeasurements({ search: 'a', limit: 60 });
  await repository.countMeasurements({ search: 'a' });
  const plans = await Promise.all(
    [...query.mock.calls].map(async ([sql, values]) =>
      String(await connection.query(`explain query plan ${sql}`, values)),
    ),
  );
  expect(plans.map((plan) => /INDEX (measurement_\w+)/.exec(plan)?.[1])).toEqual([
    'measurement_waist',
    'measurement_takenAt',
    ...Array(3).fill('measurement_waist'),
    ...Array(2).fill('measurement_note'),
  ]);
  expect(plans.join()).not.toContain('B-TREE FOR ORDER BY');
});
