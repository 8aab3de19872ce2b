import { isWithin, startOf, toIsoDate, type DayRange, type DayValue } from '@/domain/days';
import { HEALTH_MEASURES, type HealthMetric, type HealthSample } from '@/domain/health';
import { round } from '@/domain/rounding';

/**
 * From local midnight to the midnight after the last day, never to now: Health Connect scales a whole-day
 * record down to the part of it that a range covers.
 */
export function midnights({ from, to }: DayRange): { start: Date; end: Date } {
  return { start: startOf(from), end: startOf(to + 1) };
}

/** Stores send zeros for empty days, buckets beyond the range and fractions of a step; none get through. */
export function toSamples(
  metric: HealthMetric,
  range: DayRange,
  days: readonly DayValue[],
  latest: DayValue | undefined,
): HealthSample[] {
  const { unit, aggregation } = HEALTH_MEASURES[metric];
  const isReal = ({ day, value }: DayValue): boolean => value > 0 && isWithin(day, range);
  const toSample = ({ day, value }: DayValue): HealthSample => ({
    metric,
    date: toIsoDate(day),
    value: unit === 'count' ? round(value, 0) : value,
    unit,
    aggregation,
  });
  const samples = days
    .filter(isReal)
    .sort((a, b) => a.day - b.day)
    .map(toSample);
  return latest && isReal(latest) ? [...samples, { ...toSample(latest), aggregation: 'latest' }] : samples;
}
