// Stands in for react-native-health-connect, with the reply shapes and error codes of its Kotlin source.
import { lightFormat } from 'date-fns/lightFormat';

import { daysOn, page, recordWrite, samplesOf, state, statistic } from './healthState';

export { hold, state } from './healthState';

const TYPES = {
  Steps: ['steps', (value) => ({ COUNT_TOTAL: value })],
  ActiveCaloriesBurned: [
    'activeEnergy',
    (value) => ({ ACTIVE_CALORIES_TOTAL: { inKilocalories: value, inCalories: value * 1000 } }),
  ],
  Distance: ['distance', (value) => ({ DISTANCE: { inMeters: value, inKilometers: value / 1000 } })],
  HeartRate: ['heartRate', (value) => ({ BPM_AVG: value, BPM_MAX: value * 2 })],
  RestingHeartRate: ['restingHR', (value) => ({ BPM_AVG: value, BPM_MAX: value * 2 })],
};

export const failure = (code) => Object.assign(new Error(code), { code });
const isGranted = (recordType) => ![...state.refused, ...state.neverAsked].includes(TYPES[recordType][0]);

function check(recordType, { startTime = 0 } = {}) {
  if (!state.started) throw failure('CLIENT_NOT_INITIALIZED');
  const tooOld = state.oldAndroid && new Date(startTime) < state.readableFrom;
  if (recordType && (!isGranted(recordType) || tooOld)) throw failure('PERMISSION_ERROR');
}

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};
export const getSdkStatus = jest.fn(async () => (state.present ? 3 : 1));
export const initialize = async () => (state.started = true);
export const openHealthConnectSettings = jest.fn();
export const insertRecords = recordWrite;
export const deleteRecordsByTimeRange = recordWrite;

/** The history permission is never reported back. */
export async function getGrantedPermissions() {
  check();
  return Object.keys(TYPES)
    .filter(isGranted)
    .map((recordType) => ({ accessType: 'read', recordType }));
}

export const requestPermission = jest.fn(async (permissions) => {
  for (const { accessType, recordType } of permissions) {
    if (accessType !== 'read') recordWrite(recordType);
    if (!TYPES[recordType] && recordType !== 'ReadHealthDataHistory') throw new Error('The app would crash.');
  }
  state.neverAsked = [];
  return getGrantedPermissions();
});

/** Every day gets a bucket, with 0 where there is no data, and with a local time that has no zone. */
export const aggregateGroupByPeriod = jest.fn(async ({ recordType, timeRangeFilter, timeRangeSlicer }) => {
  check(recordType, timeRangeFilter);
  const [metric, toResult] = TYPES[recordType];
  const days = { DAYS: 1, WEEKS: 7 }[timeRangeSlicer.period] * timeRangeSlicer.length;
  const end = new Date(timeRangeFilter.endTime);
  const edge = (index) => daysOn(timeRangeFilter.startTime, index * days);
  const buckets = [];
  for (let index = 0; edge(index) < end; index += 1) {
    const value = statistic(
      metric,
      !recordType.includes('HeartRate'),
      edge(index),
      Math.min(end, edge(index + 1)),
    );
    buckets.push({
      startTime: lightFormat(edge(index), "yyyy-MM-dd'T'HH:mm"),
      result: { dataOrigins: [], ...toResult(value ?? 0) },
    });
  }
  if (buckets.length === 0 || buckets.length > 5000) throw failure('ARGUMENT_VALIDATION_ERROR');
  return buckets;
});

/** Records are filtered and sorted by when they start, so a long one can hold samples newer than those after it. */
export async function readRecords(recordType, { timeRangeFilter, ascendingOrder = true, pageSize = 1000 }) {
  check(recordType, timeRangeFilter);
  if (pageSize < 1 || pageSize > 5000) throw failure('ARGUMENT_VALIDATION_ERROR');
  const held =
    recordType === 'HeartRate'
      ? [...samplesOf(state.beats).map((sample) => [sample]), samplesOf(state.workout)]
      : Object.keys(state.days[TYPES[recordType][0]] ?? {}).map((date) => [
          { time: new Date(`${date}T00:00`) },
        ]);
  const from = Math.max(new Date(timeRangeFilter.startTime ?? 0), state.readableFrom);
  const inRange = held.filter(
    ([first]) => first?.time >= from && first.time < new Date(timeRangeFilter.endTime),
  );
  return {
    records: page(inRange, ([first]) => first.time, ascendingOrder, pageSize).map((samples) => ({
      startTime: samples[0].time.toISOString(),
      samples: samples.map(({ time, value }) => ({ time: time.toISOString(), beatsPerMinute: value })),
    })),
  };
}

export function lastRange() {
  const { startTime, endTime } = aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter;
  return [new Date(startTime), new Date(endTime)];
}
