import { lastDays, valuesIn, type Day, type DayValue } from '@/domain/days';
import type { BodyField } from '@/domain/model';
import { NO_READINGS, readingOf, type Readings } from '@/domain/readings';
import { trendLine, trendReach } from '@/domain/trend';

import type { Repository } from './repository';

const SPARKLINE_DAYS = 30;

/** A value's newest two readings, and the days that its trend over the month up to the newest depends on. */
export interface Recent extends Readings {
  previous: DayValue | null;
  /** That month's trend or, with too few days for one, the days themselves. */
  line: DayValue[];
}

export type Overview = Record<BodyField, Recent>;

async function readRecent(repository: Repository, field: BodyField, today: Day): Promise<Recent> {
  const [last, beforeLast] = await repository.listMeasurements({
    having: field,
    days: { to: today },
    limit: 2,
  });
  const newest = readingOf(last, field);
  if (!newest) return { ...NO_READINGS, previous: null, line: [] };
  const month = lastDays(SPARKLINE_DAYS, newest.day);
  const days = await repository.dailyMeans(field, trendReach(month, newest.day));
  const line = trendLine(days, month) ?? valuesIn(days, month);
  return { newest, previous: readingOf(beforeLast, field), days, line };
}

/** All that Today needs, at a cost that does not grow with the history. */
export async function readOverview(repository: Repository, today: Day): Promise<Overview> {
  const [weightKg, waistCm] = await Promise.all([
    readRecent(repository, 'weightKg', today),
    readRecent(repository, 'waistCm', today),
  ]);
  return { weightKg, waistCm };
}
