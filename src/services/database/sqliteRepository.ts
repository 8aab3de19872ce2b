import { DrizzleQueryError } from 'drizzle-orm/errors';
import { and, count, eq } from 'drizzle-orm/sql';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { Measurement, Profile } from '@/domain/model';

import { attempt } from '../report';
import { bulkInsert } from './bulkInsert';
import { inTransaction, type Connection } from './connection';
import {
  mapPages,
  matching,
  selectChanged,
  selectCompared,
  selectDailyMeans,
  selectEntries,
  selectFirstDay,
} from './entryQueries';
import type { EntryFilter, Repository } from './repository';
import { measurement, profile } from './schema';

/** Drizzle's wrapper quotes the query's values, which must never reach a screen or a log. */
function throwCause(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

export function createSqliteRepository(connection: Connection): Repository {
  const db = drizzle(async (statement, values) => ({ rows: await connection.query(statement, values) }));

  // On one connection, a call made during another's transaction would become part of it.
  let queue: Promise<unknown> = Promise.resolve();
  let lastTurn = queue;
  function inTurn<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    const result = queue.then(work).catch(throwCause);
    // The caller gets the error; the next call only waits.
    queue = lastTurn = Promise.allSettled([result]);
    return result;
  }
  /** Reads that follow one another share a turn. */
  function read<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    const result = lastTurn.then(work).catch(throwCause);
    queue = Promise.allSettled([queue, result]).then(() => {});
    return result;
  }
  const write = async (work: () => PromiseLike<unknown>): Promise<void> => void (await inTurn(work));
  const find = async (id: string): Promise<Measurement | null> =>
    (await selectEntries(db, { ids: [id] }))[0] ?? null;
  const countOf = async (filter: EntryFilter): Promise<number> =>
    (await db.select({ total: count() }).from(measurement).where(matching(filter)))[0]?.total ?? 0;
  const forgetImport = (): PromiseLike<unknown> =>
    db
      .update(measurement)
      .set({ inLastImport: false })
      .where(matching({ inLastImport: true }));
  const putProfile = (row: Profile): PromiseLike<unknown> =>
    db.insert(profile).values(row).onConflictDoUpdate({ target: profile.id, set: row });
  const changesSoFar = (): Promise<string> =>
    inTurn(() => connection.query('select total_changes()', [])).then(String);

  return {
    getProfile: () => read(async () => (await db.select().from(profile))[0] ?? null),
    saveProfile: (row) => write(() => putProfile(row)),
    listMeasurements: (filter = {}) => read(() => selectEntries(db, filter)),
    listCompared: (filter) => read(() => selectCompared(db, filter)),
    async mapMeasurements(map, giveWay) {
      if (!giveWay) return inTurn(() => mapPages((filter) => selectEntries(db, filter), map));
      for (;;) {
        const before = await changesSoFar();
        const results = await mapPages((filter) => inTurn(() => selectEntries(db, filter)), map);
        if (before === (await changesSoFar())) return results;
      }
    },
    firstDay: (having) => read(() => selectFirstDay(db, having)),
    countMeasurements: (filter = {}) => read(() => countOf(filter)),
    dailyMeans: (field, days) => read(() => selectDailyMeans(db, field, days)),
    saveMeasurement: (row) =>
      write(() =>
        db.insert(measurement).values(row).onConflictDoUpdate({ target: measurement.id, set: row }),
      ),
    updateMeasurement: (id, changes) =>
      inTurn(async () => {
        const entry = await find(id);
        await db.update(measurement).set(changes).where(eq(measurement.id, id));
        return entry && { ...entry, ...changes };
      }),
    deleteMeasurement: (id) =>
      inTurn(async () => {
        const entry = await find(id);
        await db.delete(measurement).where(eq(measurement.id, id));
        return entry;
      }),
    addMeasurements: (batches, onProgress) =>
      write(() =>
        inTransaction(connection, async () => {
          await forgetImport();
          await bulkInsert(connection, 'insert', batches, onProgress);
        }),
      ),
    undoImport: () =>
      inTurn(() =>
        inTransaction(connection, async () => {
          const imported = await countOf({ inLastImport: true });
          await db
            .delete(measurement)
            .where(and(matching({ inLastImport: true }), eq(measurement.updatedAt, measurement.createdAt)));
          const kept = await countOf({ inLastImport: true });
          await forgetImport();
          return { removed: imported - kept, kept };
        }),
      ),
    restore: (row, batches, onProgress) =>
      write(() =>
        inTransaction(connection, async () => {
          await putProfile(row);
          await bulkInsert(connection, 'replace', batches, onProgress);
        }),
      ),
    changedSince: (moment) => read(() => selectChanged(db, moment)),
    clearAll: () =>
      write(async () => {
        await inTransaction(connection, async () => {
          await db.delete(measurement);
          await db.delete(profile);
        });
        // The rows are already overwritten; this only shrinks the file, so its failure is not the reset's.
        await attempt('shrinking the database', connection.exec('vacuum'));
      }),
  };
}
