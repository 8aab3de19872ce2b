import * as fc from 'fast-check';

import { daysIn, fromIsoDate, startOf } from '@/domain/days';
import { findInNote, LONGEST_SEARCH } from '@/domain/search';

import { createMemoryRepository } from '../support/memoryRepository';
import { daysAgo, entry, profile, TODAY } from '../support/records';
import { openSqlite } from '../support/sqlite';
import { inEveryZone } from '../support/zones';

describe.each([
  ['SQLite', async () => (await openSqlite()).repository],
  ['in-memory', createMemoryRepository],
])('the %s repository', (_, create) => {
  let repository;
  beforeEach(async () => {
    repository = await create();
  });
  const weights = async (filter) =>
    (await repository.listMeasurements(filter)).map(({ weightKg }) => weightKg);

  test('keeps one profile', async () => {
    expect(await repository.getProfile()).toBeNull();
    await repository.saveProfile(profile());
    await repository.saveProfile(profile({ heightCm: 175.26, healthConnected: true }));
    expect(await repository.getProfile()).toEqual(profile({ heightCm: 175.26, healthConnected: true }));
  });

  test('saves, replaces and deletes an entry, and keeps its values exact', async () => {
    const first = daysAgo(0, 151 / 2.20462, { waistCm: 84, note: "'); drop table measurement; -- 🙂" });
    await repository.saveMeasurement(first);
    await repository.saveMeasurement({ ...first, waistCm: null });
    expect(await repository.listMeasurements()).toEqual([{ ...first, waistCm: null }]);
    await repository.deleteMeasurement(first.id);
    expect(await repository.countMeasurements()).toBe(0);
  });

  test('orders and pages by takenAt, then createdAt, then id', async () => {
    const early = daysAgo(1, 80, { id: 'z' });
    const late = daysAgo(1, 79, { id: 'a' });
    await repository.addMeasurements([[late, daysAgo(2, 81), { ...late, id: 'b', weightKg: 78 }, early]]);
    expect(await weights()).toEqual([78, 79, 80, 81]);
    expect(await weights({ having: 'weightKg', limit: 1 })).toEqual([78]);
    expect(await weights({ before: late, limit: 1 })).toEqual([80]);
  });

  test('filters by value and by day', async () => {
    await repository.addMeasurements([
      [daysAgo(3, 80), daysAgo(2, null, { waistCm: 85 }), daysAgo(1, 79), daysAgo(0, 78)],
    ]);
    expect(await weights({ having: 'waistCm' })).toEqual([null]);
    expect(await weights({ having: 'weightKg', days: { from: TODAY - 2, to: TODAY - 1 } })).toEqual([79]);
    expect(await repository.dailyMeans('weightKg', { from: TODAY - 2, to: TODAY - 1 })).toEqual([
      { day: TODAY - 1, value: 79 },
    ]);
  });

  test('pages towards the newest too, and compares each entry with the last that has its value', async () => {
    const first = daysAgo(5, 80, { waistCm: 86 });
    await repository.addMeasurements([
      [first, daysAgo(3, null, { waistCm: 85 }), daysAgo(2, 79), daysAgo(2, 78), daysAgo(0, 77)],
    ]);
    expect(await repository.listCompared({ after: first, limit: 3 })).toMatchObject([
      { entry: { weightKg: 78 }, previous: 79 },
      { entry: { weightKg: 79 }, previous: 80 },
      { entry: { waistCm: 85 }, previous: 86 },
    ]);
  });

  test('an update writes its fields alone, and never brings a deleted entry back', async () => {
    const stored = daysAgo(0, 70, { note: 'kept' });
    const changes = { weightKg: 71, updatedAt: '2027-01-07T15:00:00.000Z' };
    await repository.saveMeasurement(stored);
    expect(await repository.updateMeasurement(stored.id, changes)).toEqual({ ...stored, ...changes });
    expect(await repository.deleteMeasurement(stored.id)).toEqual({ ...stored, ...changes });
    expect(await repository.updateMeasurement(stored.id, changes)).toBeNull();
    expect(await weights()).toEqual([]);
  });

  test('a bulk save reports progress and, failing, takes no other write with it', async () => {
    const twice = daysAgo(1, 80);
    const progress = jest.fn();
    const outcomes = await Promise.allSettled([
      repository.addMeasurements([[twice, daysAgo(2, 81)], [twice]], progress),
      repository.saveMeasurement(daysAgo(0, 70)),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(progress.mock.calls).toEqual([[2]]);
    expect(await weights()).toEqual([70]);
  });

  test.each([
    ['cafe', ['Café']],
    ['CAFÉ', ['Café']],
    ['cafe\u0301', ['Café']],
    ['отпуск', ['Отпуск']],
    ['lodz', ['Łódź']],
    ['旅行', ['家族旅行 🙂']],
    ['🙂', ['家族旅行 🙂']],
    ['%', ['100%']],
    ['_', ['a_b']],
    ['*', ['[x]*?^']],
    ['[X]*?^', ['[x]*?^']],
    ['?', ['[x]*?^']],
    ["' or 1=1 --", []],
    ['o'.repeat(LONGEST_SEARCH), []],
  ])('a search for %s finds %j', async (search, found) => {
    const notes = ['Café', 'Отпуск', 'Łódź', '家族旅行 🙂', '100%', 'a_b', '[x]*?^', null];
    await repository.addMeasurements([notes.map((note, age) => daysAgo(age, 70, { note }))]);
    expect((await repository.listMeasurements({ search })).map(({ note }) => note)).toEqual(found);
    expect(await repository.countMeasurements({ search })).toBe(found.length);
  });

  test('a search finds exactly the notes that it can be marked in', async () => {
    const text = (maxLength) =>
      fc.string({ unit: fc.constantFrom(..."eEéẾêëçhĤŻkЕё-]^'’;"), minLength: 1, maxLength });
    const notes = fc.sample(text(8), 200);
    await repository.addMeasurements([notes.map((note, age) => daysAgo(age, 70, { note }))]);
    await fc.assert(
      fc.asyncProperty(text(2), async (search) => {
        expect((await repository.listMeasurements({ search })).map(({ note }) => note)).toEqual(
          notes.filter((note) => findInNote(note, search)),
        );
      }),
    );
  });

  test('undoing removes the last import alone, once, and keeps what was edited', async () => {
    const imported = [1, 2, 3].map((age) => daysAgo(age, 70 + age, { inLastImport: true }));
    await repository.addMeasurements([imported.slice(0, 1)]);
    await repository.addMeasurements([imported.slice(1)]);
    await repository.updateMeasurement(imported[2].id, { note: 'mine', updatedAt: '2027' });
    expect([await repository.undoImport(), await repository.undoImport()]).toEqual([
      { removed: 1, kept: 1 },
      { removed: 0, kept: 0 },
    ]);
    expect(await weights()).toEqual([71, 73]);
  });

  test('clears both tables', async () => {
    await repository.saveProfile(profile());
    await repository.saveMeasurement(daysAgo(0, 70));
    await repository.clearAll();
    expect([
      await repository.getProfile(),
      await weights(),
      await repository.dailyMeans('weightKg', { from: TODAY - 400, to: TODAY }),
    ]).toEqual([null, [], []]);
  });

  inEveryZone(() => {
    test('a daily mean covers a local day from its first moment to its last, all year', async () => {
      const year = daysIn({ from: fromIsoDate('2026-01-01'), to: fromIsoDate('2026-12-31') });
      await repository.addMeasurements([
        year.flatMap((day) => [entry(startOf(day), day), entry(startOf(day + 1) - 1, day + 1)]),
      ]);
      expect(await repository.dailyMeans('weightKg', { from: TODAY - 400, to: TODAY })).toEqual(
        year.map((day) => ({ day, value: day + 0.5 })),
      );
    });
  });
});
