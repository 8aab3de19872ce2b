import { dayOf, type Day } from '../days';
import { forEachSliced, type Job } from '../job';
import type { EntryValues } from '../model';
import { round } from '../rounding';

const TOLERANCE = 0.01;

function covers(stored: number | null, incoming: number | null): boolean {
  return incoming === null || (stored !== null && round(Math.abs(stored - incoming), 6) <= TOLERANCE);
}

/** A test for rows that are already stored: at the same instant or, for a row with no time, on the same day. */
export function* duplicateTest(
  stored: readonly EntryValues[],
): Job<(row: EntryValues, timed: boolean) => boolean> {
  const byDay = new Map<Day, EntryValues[]>();
  yield* forEachSliced(stored, (entry) => {
    const day = dayOf(entry.takenAt);
    const others = byDay.get(day);
    if (others) others.push(entry);
    else byDay.set(day, [entry]);
  });
  return (row, timed) =>
    (byDay.get(dayOf(row.takenAt)) ?? []).some(
      (entry) =>
        (!timed || entry.takenAt === row.takenAt) &&
        covers(entry.weightKg, row.weightKg) &&
        covers(entry.waistCm, row.waistCm),
    );
}
