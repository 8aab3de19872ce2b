// Stands in for @kingstinct/react-native-healthkit, with the reply shapes of its Swift source.
import { recordWrite, state } from './healthState';

export { hold, state } from './healthState';

const TYPES = {
  HKQuantityTypeIdentifierStepCount: ['steps', 'count', 'cumulativeSum'],
  HKQuantityTypeIdentifierActiveEnergyBurned: ['activeEnergy', 'kcal', 'cumulativeSum'],
  HKQuantityTypeIdentifierDistanceWalkingRunning: ['distance', 'm', 'cumulativeSum'],
  HKQuantityTypeIdentifierHeartRate: ['heartRate', 'count/min', 'discreteAverage'],
  HKQuantityTypeIdentifierRestingHeartRate: ['restingHR', 'count/min', 'discreteAverage'],
  HKQuantityTypeIdentifierWalkingHeartRateAverage: ['walkingHRAvg', 'count/min', 'discreteAverage'],
};

export const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
export const isHealthDataAvailable = () => state.present;
export const saveQuantitySample = recordWrite;
export const deleteObjects = recordWrite;

export const requestAuthorization = jest.fn(async ({ toShare }) => {
  if (toShare) recordWrite(toShare);
  state.neverAsked = [];
  return true;
});

export const getRequestStatusForAuthorization = async ({ toRead }) =>
  toRead.some((id) => state.neverAsked.includes(TYPES[id][0])) ? 1 : 2;

/** A refused type looks empty; one never asked for is an error. */
function isReadable(id, unit) {
  const [metric, ownUnit] = TYPES[id];
  if (state.neverAsked.includes(metric)) throw new Error('Error Domain=com.apple.healthkit Code=5');
  if (unit !== ownUnit) throw new Error(`The values would come in another unit than ${ownUnit}.`);
  return !state.refused.includes(metric);
}

export const queryStatisticsCollectionForQuantity = jest.fn(
  async (id, statistics, _anchor, _interval, { unit }) => {
    const [metric, , statistic] = TYPES[id];
    if (!isReadable(id, unit)) return [];
    // Every day comes back, since samples that overlap the range's edges bring buckets from beyond it.
    return Object.entries(state.days[metric] ?? {}).map(([date, quantity]) => ({
      sources: [],
      startDate: new Date(`${date}T00:00`),
      ...(statistics.includes(statistic) && {
        [statistic === 'cumulativeSum' ? 'sumQuantity' : 'averageQuantity']: { unit, quantity },
      }),
    }));
  },
);

export async function queryQuantitySamples(id, { limit, ascending, unit }) {
  const samples = Object.entries(isReadable(id, unit) ? state.beats : {})
    .map(([time, quantity]) => ({ startDate: new Date(time), quantity, unit }))
    .sort((a, b) => (ascending ? a.startDate - b.startDate : b.startDate - a.startDate));
  return samples.slice(0, limit);
}

export function lastRange() {
  const { startDate, endDate } = queryStatisticsCollectionForQuantity.mock.lastCall[4].filter.date;
  return [startDate, endDate];
}
