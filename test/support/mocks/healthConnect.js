// Stands in for react-native-health-connect, with the reply shapes and error codes of its Kotlin source.
import { recordWrite, state } from './healthState';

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

function check(recordType, { startTime, endTime } = {}) {
  if (!state.started) throw failure('CLIENT_NOT_INITIALIZED');
  const tooOld = Math.round((new Date(endTime) - new Date(startTime)) / 86_400_000) > state.historyDays;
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
export const aggregateGroupByPeriod = jest.fn(async ({ recordType, timeRangeFilter }) => {
  check(recordType, timeRangeFilter);
  const [metric, toResult] = TYPES[recordType];
  const buckets = [];
  for (
    const at = new Date(timeRangeFilter.startTime);
    at < new Date(timeRangeFilter.endTime);
    at.setDate(at.getDate() + 1)
  ) {
    const date = at.toLocaleDateString('en-CA');
    buckets.push({
      startTime: `${date}T00:00`,
      result: { dataOrigins: [], ...toResult(state.days[metric]?.[date] ?? 0) },
    });
  }
  return buckets;
});

export async function readRecords(recordType, { timeRangeFilter }) {
  check(recordType, timeRangeFilter);
  return {
    records: Object.entries(state.beats).map(([time, beatsPerMinute]) => ({
      samples: [{ time: new Date(time).toISOString(), beatsPerMinute }],
    })),
  };
}

export function lastRange() {
  const { startTime, endTime } = aggregateGroupByPeriod.mock.lastCall[0].timeRangeFilter;
  return [new Date(startTime), new Date(endTime)];
}
