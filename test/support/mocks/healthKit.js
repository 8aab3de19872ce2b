// Stands in for @kingstinct/react-native-healthkit, with the reply shapes of its Swift source.
import { daysOn, page, recordWrite, samplesOf, state, statistic } from './healthState';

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

/** Buckets lie whole intervals from the anchor. Samples that overlap the range's edges bring buckets from beyond it. */
export const queryStatisticsCollectionForQuantity = jest.fn(
  async (id, statistics, anchor, { day: days }, { unit, filter }) => {
    const [metric, , own] = TYPES[id];
    if (!(days >= 1)) throw new Error('The buckets would not be calendar days.');
    if (!isReadable(id, unit)) return [];
    const { startDate, endDate } = filter.date;
    const edge = (index) => daysOn(anchor, index * days);
    const buckets = [];
    for (
      let index = Math.floor((startDate - anchor) / 86_400_000 / days) - 1;
      edge(index) <= endDate;
      index += 1
    ) {
      const summed = own === 'cumulativeSum';
      const quantity = statistic(metric, summed, edge(index), edge(index + 1));
      if (quantity === undefined) continue;
      buckets.push({
        sources: [],
        startDate: edge(index),
        ...(statistics.includes(own) && { [summed ? 'sumQuantity' : 'averageQuantity']: { unit, quantity } }),
      });
    }
    return buckets;
  },
);

/** A limit under 1 means all. */
export async function queryQuantitySamples(id, { limit, ascending, unit, filter }) {
  const { startDate = 0, endDate = Infinity } = filter?.date ?? {};
  const samples = samplesOf(isReadable(id, unit) ? { ...state.beats, ...state.workout } : {})
    .filter(({ time }) => time >= startDate && time < endDate)
    .map(({ time, value }) => ({ startDate: time, quantity: value, unit }));
  return page(samples, (sample) => sample.startDate, ascending, limit > 0 ? limit : Infinity);
}

export function lastRange() {
  const { startDate, endDate } = queryStatisticsCollectionForQuantity.mock.lastCall[4].filter.date;
  return [startDate, endDate];
}
