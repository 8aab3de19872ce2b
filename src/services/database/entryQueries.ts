import { and, asc, desc, eq, gte, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm/sql';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { dayOf, daysIn, startOf, type Day, type DayRange, type DayValue } from '@/domain/days';
import type { ComparedEntry } from '@/domain/history';
import type { BodyField, EntryCursor, Instant, Measurement } from '@/domain/model';

import { noteHolding } from './noteSearch';
import type { EntryFilter, Repository } from './repository';
import { measurement } from './schema';

const { takenAt, createdAt, id } = measurement;
const NO_LIMIT = -1;

const midnight = (day: Day): Instant => startOf(day).toISOString();

const placeOf = (entry: Record<keyof EntryCursor, string | SQLiteColumn>): SQL =>
  sql`(${entry.takenAt}, ${entry.createdAt}, ${entry.id})`;

export function matching({
  having,
  search,
  days = {},
  before,
  after,
  ids,
  inLastImport,
}: EntryFilter): SQL | undefined {
  return and(
    having && isNotNull(measurement[having]),
    search ? and(isNotNull(measurement.note), noteHolding(search)) : undefined,
    days.from === undefined ? undefined : gte(takenAt, midnight(days.from)),
    days.to === undefined ? undefined : lt(takenAt, midnight(days.to + 1)),
    before && sql`${placeOf(measurement)} < ${placeOf(before)}`,
    after && sql`${placeOf(measurement)} > ${placeOf(after)}`,
    inLastImport && eq(measurement.inLastImport, true),
    ids && inArray(id, ids),
  );
}

export async function selectEntries(db: SqliteRemoteDatabase, filter: EntryFilter): Promise<Measurement[]> {
  const rows = await db
    .select()
    .from(measurement)
    .where(matching(filter))
    .orderBy(...[takenAt, createdAt, id].map(filter.after ? asc : desc))
    .limit(filter.limit ?? NO_LIMIT);
  return filter.after ? rows.reverse() : rows;
}

export async function selectCompared(
  db: SqliteRemoteDatabase,
  filter: EntryFilter,
): Promise<ComparedEntry[]> {
  const earlier = alias(measurement, 'earlier');
  const last = (field: BodyField): SQL => sql`(
    select ${earlier[field]} from ${measurement} as ${earlier}
    where ${earlier[field]} is not null and ${placeOf(earlier)} < ${placeOf(measurement)}
    order by ${earlier.takenAt} desc, ${earlier.createdAt} desc, ${earlier.id} desc limit 1)`;
  const entries = await selectEntries(db, filter);
  const previous = new Map(
    await db.values<[string, number | null]>(sql`
      select ${id}, iif(${measurement.weightKg} is null, ${last('waistCm')}, ${last('weightKg')})
      from ${measurement} where ${matching({ ids: entries.map((entry) => entry.id) })}`),
  );
  return entries.map((entry) => ({ entry, previous: previous.get(entry.id) ?? null }));
}

export async function selectFirstDay(db: SqliteRemoteDatabase, having?: BodyField): Promise<Day | undefined> {
  const [first] = await db
    .select({ takenAt })
    .from(measurement)
    .where(matching({ having }))
    .orderBy(takenAt)
    .limit(1);
  return first && dayOf(first.takenAt);
}

/**
 * SQLite does not know the device's calendar, so it is handed each day's two midnights, in seconds. The means
 * come back as one JSON row, which costs far less than a row a day.
 */
export async function selectDailyMeans(
  db: SqliteRemoteDatabase,
  field: BodyField,
  { from, to }: DayRange,
): Promise<DayValue[]> {
  const edges = daysIn({ from, to: to + 1 }).map((day) => startOf(day).getTime() / 1000);
  const endByStart = `{${edges
    .slice(1)
    .map((end, index) => `"${edges[index]}":${end}`)
    .join()}}`;
  const column = measurement[field];
  const instant = (seconds: SQL): SQL => sql`replace(datetime(${seconds}, 'unixepoch'), ' ', 'T')`;
  const [row] = await db.values<[string]>(sql`
    select json_group_array((
      select avg(${column}) from ${measurement}
      where ${column} is not null
        and ${takenAt} >= ${instant(sql`day.key`)} and ${takenAt} < ${instant(sql`day.value`)}
    )) from json_each(${endByStart}) as day`);
  const means: (number | null)[] = JSON.parse(row?.[0] ?? '[]');
  return means.flatMap((value, index) => (value === null ? [] : { day: from + index, value }));
}

export async function selectChanged(
  db: SqliteRemoteDatabase,
  moment: Instant,
): ReturnType<Repository['changedSince']> {
  const { updatedAt } = measurement;
  const [row] = await db.values<[number, Instant | null]>(
    sql`select count(*), min(${updatedAt}) from ${measurement} where ${updatedAt} > ${moment}`,
  );
  return { count: row?.[0] ?? 0, first: row?.[1] ?? null };
}

/** Small enough for the screen to paint between two pages. */
const BULK_PAGE = 1000;

export async function mapPages<Result>(
  read: (filter: EntryFilter) => Promise<Measurement[]>,
  map: (page: Measurement[]) => Result,
): Promise<Result[]> {
  const results = [];
  let page = await read({ limit: BULK_PAGE });
  while (page.length > 0) {
    results.push(map(page));
    page = await read({ before: page.at(-1), limit: BULK_PAGE });
  }
  return results;
}
