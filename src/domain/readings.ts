import { dayOf, fromIsoDate, type DayValue } from './days';
import type { HealthSample } from './health';
import type { BodyField, Measurement } from './model';

/** What is known of one metric, whatever its source, in stored units. */
export interface Readings {
  /** One mean or sum for each day with data, oldest first. */
  days: readonly DayValue[];
  /** The newest single reading. */
  newest: DayValue | null;
}

export function readingOf(entry: Measurement | null | undefined, field: BodyField): DayValue | null {
  const value = entry?.[field] ?? null;
  return entry && value !== null ? { day: dayOf(entry.takenAt), value } : null;
}

export function mapReadings({ days, newest }: Readings, map: (value: number) => number): Readings {
  const mapped = ({ day, value }: DayValue): DayValue => ({ day, value: map(value) });
  return { days: days.map(mapped), newest: newest && mapped(newest) };
}

export function healthReadings(samples: readonly HealthSample[]): Readings {
  const toReading = ({ date, value }: HealthSample): DayValue => ({ day: fromIsoDate(date), value });
  const last = samples.at(-1);
  return {
    days: samples.filter((sample) => sample.aggregation !== 'latest').map(toReading),
    newest: last ? toReading(last) : null,
  };
}

export const NO_READINGS: Readings = { days: [], newest: null };
