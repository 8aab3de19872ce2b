import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { dayOf, startOf, type DayRange, type DayValue } from '@/domain/days';
import { hasSamples, HEALTH_MEASURES, HEALTH_METRICS, type HealthMetric } from '@/domain/health';

import { midnights, toSamples } from './samples';
import { NotSharedError, type HealthStore } from './store';

const QUANTITIES = {
  steps: { id: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  activeEnergy: { id: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
  distance: { id: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'm' },
  heartRate: { id: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  restingHR: { id: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  walkingHRAvg: { id: 'HKQuantityTypeIdentifierWalkingHeartRateAverage', unit: 'count/min' },
} as const;

async function readDays(metric: HealthMetric, range: DayRange): Promise<DayValue[]> {
  const { id, unit } = QUANTITIES[metric];
  const { start, end } = midnights(range);
  const summed = HEALTH_MEASURES[metric].aggregation === 'sum';
  // Every bucket begins at the anchor's time of day, so a day whose midnight was skipped cannot be it.
  const anchor = start.getHours() === 0 ? start : startOf(range.from + 1);
  const buckets = await queryStatisticsCollectionForQuantity(
    id,
    [summed ? 'cumulativeSum' : 'discreteAverage'],
    anchor,
    { day: 1 },
    { unit, filter: { date: { startDate: start, endDate: end } } },
  );
  return buckets.flatMap(({ startDate, sumQuantity, averageQuantity }) => {
    const value = (summed ? sumQuantity : averageQuantity)?.quantity;
    return startDate && value !== undefined ? { day: dayOf(startDate), value } : [];
  });
}

async function readLatestHeartRate(range: DayRange): Promise<DayValue | undefined> {
  const { id, unit } = QUANTITIES.heartRate;
  const { start, end } = midnights(range);
  const filter = { date: { startDate: start, endDate: end } };
  const [sample] = await queryQuantitySamples(id, { limit: 1, ascending: false, unit, filter });
  return sample && { day: dayOf(sample.startDate), value: sample.quantity };
}

export const healthKit: HealthStore = {
  provider: 'appleHealth',
  metrics: HEALTH_METRICS,

  isAvailable: async () => (isHealthDataAvailable() ? 'available' : 'unavailable'),

  requestRead: (metrics) => requestAuthorization({ toRead: metrics.map((metric) => QUANTITIES[metric].id) }),

  async readDaily(metric, from, to) {
    // Querying a type that was never asked for can crash the app.
    const status = await getRequestStatusForAuthorization({ toRead: [QUANTITIES[metric].id] });
    if (status !== AuthorizationRequestStatus.unnecessary) throw new NotSharedError();
    const range = { from, to };
    const [days, latest] = await Promise.all([
      readDays(metric, range),
      hasSamples(metric) ? readLatestHeartRate(range) : undefined,
    ]);
    return toSamples(metric, range, days, latest);
  },

  manage: () => Linking.openURL('x-apple-health://'),
};
