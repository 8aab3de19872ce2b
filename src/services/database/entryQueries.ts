import { and, asc, desc, gte, isNotNull, lt, sql } from 'drizzle-orm/sql';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { dayOf, daysIn, startOf, type Day, type DayRange, type DayValue } from '@/domain/days';
import type { BodyField, Instant, Measurement } from '@/domain/model';

import type { EntryFilter } from './repository';
import { measurement } from './schema';

const { takenAt, createdAt, id } = measurement;
const NO_LIMIT = -1;

const midnight = (day: Day): Instant => startOf(day).toISOString();

export function selectEntries(
  db: SqliteRemoteDatabase,
  { having, days, before, limit = NO_LIMIT }: EntryFilter,
): Promise<Measurement[]> {
  return db
    .select()
    .from(measurement)
    .where(
      and(
        having && isNotNull(measurement[having]),
        days && gte(takenAt, midnight(days.from)),
        days && lt(takenAt, midnight(days.to + 1)),
        before &&
          sql`(${takenAt}, ${createdAt}, ${id}) < (${before.takenAt}, ${before.createdAt}, ${before.id})`,
      ),
    )
    .orderBy(desc(takenAt), desc(createdAt), desc(id))
    .limit(limit);
}

async function selectSpan(db: SqliteRemoteDatabase, field: BodyField): Promise<DayRange | undefined> {
  const end = (order: typeof asc): Promise<{ takenAt: Instant }[]> =>
    db
      .select({ takenAt })
      .from(measurement)
      .where(isNotNull(measurement[field]))
      .orderBy(order(takenAt))
      .limit(1);
  const [first] = await end(asc);
  const [last] = await end(desc);
  return first && last && { from: dayOf(first.takenAt), to: dayOf(last.takenAt) };
}

/**
 * SQLite does not know the device's calendar, so it is handed each day's two midnights. The means come back
 * as one JSON row, which costs far less than a row a day.
 */
export async function selectDailyMeans(
  db: SqliteRemoteDatabase,
  field: BodyField,
  days?: DayRange,
): Promise<DayValue[]> {
  const range = days ?? (await selectSpan(db, field));
  if (!range) return [];
  const edges = daysIn({ from: range.from, to: range.to + 1 }).map(midnight);
  const endByStart = `{${edges
    .slice(1)
    .map((end, index) => `"${edges[index]}":"${end}"`)
    .join()}}`;
  const column = measurement[field];
  const [row] = await db.values<[string]>(sql`
    select json_group_array((
      select avg(${column}) from ${measurement}
      where ${column} is not null and ${takenAt} >= day.key and ${takenAt} < day.value
    )) from json_each(${endByStart}) as day`);
  const means: (number | null)[] = JSON.parse(row?.[0] ?? '[]');
  return means.flatMap((value, index) => (value === null ? [] : { day: range.from + index, value }));
}
