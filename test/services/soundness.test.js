import { readFileSync } from 'node:fs';

import { openRepository } from '@/services/database/open';
import { isOutOfSpace } from '@/services/database/space';

import { daysAgo } from '../support/records';
import { connectSqlJs, openSqlite } from '../support/sqlite';

/**
 * Written by 1.0.0 in Chromium, from 60 sample entries. An edit (the note "Corrected") and a save (71.5 kg)
 * each met a quota error halfway, and were then made again.
 */
const DAMAGED = readFileSync('test/fixtures/databases/v1-damaged.db');

const ask = async (connection, statement) => (await connection.query(statement, [])).flat();
const leaveRoomFor = async (connection, pages) =>
  connection.exec(`pragma max_page_count = ${(await ask(connection, 'pragma page_count'))[0] + pages}`);

test('a database with broken indexes is mended, and has every entry once', async () => {
  const before = await connectSqlJs(DAMAGED);
  expect(await ask(before, 'pragma integrity_check')).not.toEqual(['ok']);
  const ids = new Set(await ask(before, 'select id from measurement not indexed'));
  expect(ids.size).toBe(61);

  const { connection, repository } = await openSqlite(DAMAGED);
  const entries = await repository.listMeasurements();
  expect(await ask(connection, 'pragma integrity_check')).toEqual(['ok']);
  expect(entries.map(({ id }) => id).sort()).toEqual([...ids].sort());
  expect(entries.filter(({ weightKg }) => weightKg === 71.5)).toEqual([entries[0]]);
  expect(entries.at(-1).note).toBe('Corrected');
  expect(await ask(connection, "select name from sqlite_schema where type = 'table'")).toEqual([
    'measurement',
    'profile',
  ]);
});

test('once mended, opening touches no entry', async () => {
  const { connection } = await openSqlite(DAMAGED);
  const spies = [jest.spyOn(connection, 'exec'), jest.spyOn(connection, 'query')];
  await openRepository(async () => connection);
  expect(spies.flatMap((spy) => spy.mock.calls.map(([statement]) => statement))).toEqual([
    expect.stringMatching(/^pragma secure_delete = on; pragma cache_size = -\d+$/),
    'pragma user_version',
  ]);
});

test('with no room for the repair nothing changes, the cause is named, and a later launch mends it', async () => {
  const connection = await connectSqlJs(DAMAGED);
  await leaveRoomFor(connection, 1);
  expect(await openRepository(async () => connection).catch(isOutOfSpace)).toBe(true);
  expect(await ask(connection, 'pragma user_version')).toEqual([1]);

  await leaveRoomFor(connection, 100);
  await openRepository(async () => connection);
  expect(await ask(connection, 'pragma integrity_check')).toEqual(['ok']);
});

test('a write that finds no room is told from one that fails otherwise', async () => {
  const { connection, repository } = await openSqlite();
  const entries = Array.from({ length: 300 }, (_, age) => daysAgo(age, 70));
  expect(await repository.addMeasurements([[entries[0], entries[0]]]).catch(isOutOfSpace)).toBe(false);
  await leaveRoomFor(connection, 0);
  expect(await repository.addMeasurements([entries]).catch(isOutOfSpace)).toBe(true);
});

test.each([
  ['iOS', 'Error code 13: database or disk is full'],
  ['Android', 'Error code \r: database or disk is full'],
  ['a browser’s first start', 'QuotaExceededError: No space available for this operation'],
])('a full disk is known by its words on %s', (_, message) => {
  expect(isOutOfSpace(new Error(message))).toBe(true);
});
