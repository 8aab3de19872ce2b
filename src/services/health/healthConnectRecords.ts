import {
  aggregateGroupByPeriod,
  readRecords,
  type AggregateResult,
  type AggregateResultRecordType,
} from 'react-native-health-connect';

import { dayOf, fromIsoDate, startOf, type Day, type DayRange, type DayValue } from '@/domain/days';
import type { HealthMetric } from '@/domain/health';

import { midnights } from './samples';

interface RecordSource {
  recordType: AggregateResultRecordType;
  readDays(range: DayRange): Promise<DayValue[]>;
}

function between(range: DayRange): { operator: 'between'; startTime: string; endTime: string } {
  const { start, end } = midnights(range);
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

function source<Type extends AggregateResultRecordType>(
  recordType: Type,
  valueOf: (result: AggregateResult<Type>) => number,
): RecordSource {
  return {
    recordType,
    async readDays({ from, to }) {
      // Every bucket begins at the range's time of day, so it cannot start on a day whose midnight was skipped.
      const first = startOf(from).getHours() === 0 ? from : from - 1;
      const buckets = await aggregateGroupByPeriod({
        recordType,
        timeRangeFilter: between({ from: first, to }),
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
      // A bucket's time is local and has no zone, as in 2027-01-07T00:00.
      return buckets.map(({ startTime, result }) => ({
        day: fromIsoDate(startTime.slice(0, 10)),
        value: valueOf(result),
      }));
    },
  };
}

/** Health Connect has no walking heart rate average. */
export const SOURCES: Partial<Record<HealthMetric, RecordSource>> = {
  steps: source('Steps', (result) => result.COUNT_TOTAL),
  activeEnergy: source('ActiveCaloriesBurned', (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories),
  distance: source('Distance', (result) => result.DISTANCE.inMeters),
  heartRate: source('HeartRate', (result) => result.BPM_AVG),
  restingHR: source('RestingHeartRate', (result) => result.BPM_AVG),
};

export async function hasRecordsBefore(recordType: AggregateResultRecordType, day: Day): Promise<boolean> {
  const timeRangeFilter = { operator: 'before', endTime: startOf(day).toISOString() } as const;
  return (await readRecords(recordType, { timeRangeFilter, pageSize: 1 })).records.length > 0;
}

/** Records overlap, so the newest sample need not be in the newest record. */
export async function readLatestHeartRate(range: DayRange): Promise<DayValue | undefined> {
  const { records } = await readRecords('HeartRate', {
    timeRangeFilter: between(range),
    ascendingOrder: false,
    pageSize: 20,
  });
  const samples = records.flatMap((record) => record.samples);
  if (samples.length === 0) return undefined;
  const newest = samples.reduce((a, b) => (Date.parse(b.time) > Date.parse(a.time) ? b : a));
  return { day: dayOf(newest.time), value: newest.beatsPerMinute };
}
