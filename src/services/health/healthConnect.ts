import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { dayOf, type Day, type DayRange } from '@/domain/days';
import {
  hasSamples,
  HEALTH_MEASURES,
  HEALTH_METRICS,
  type HealthMetric,
  type HealthSample,
} from '@/domain/health';

import { hasCode } from '../errorCode';
import { hasRecordsBefore, readLatestHeartRate, SOURCES } from './healthConnectRecords';
import { toSamples } from './samples';
import { NotSharedError, type HealthAvailability, type HealthStore } from './store';

const PROVIDER_IN_PLAY_STORE = 'market://details?id=com.google.android.apps.healthdata';
/** Ten years. Health Connect refuses more than 5,000 buckets. */
const MOST_DAYS = 3660;

/** Without history access, the store hides what is older than 30 days before the grant, to the minute. */
const firstCertainDay = (): Day => dayOf(new Date()) - 29;

/** The client starts on the first call that finds it missing. */
async function withClient<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (!hasCode(error, 'CLIENT_NOT_INITIALIZED')) throw error;
    await initialize();
    return call();
  }
}

async function isAvailable(): Promise<HealthAvailability> {
  try {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
    return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'needsProvider';
  } catch (error) {
    if (hasCode(error, 'SDK_VERSION_ERROR')) return 'unavailable';
    throw error;
  }
}

async function ask(metrics: readonly HealthMetric[]): Promise<boolean> {
  // An unknown record type, or none at all, crashes the native side.
  const recordTypes = metrics.flatMap((metric) => SOURCES[metric]?.recordType ?? []);
  if (recordTypes.length === 0) return false;
  await initialize();
  const granted = await requestPermission([
    ...recordTypes.map((recordType) => ({ accessType: 'read' as const, recordType })),
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
  return granted.length > 0;
}

async function read(metric: HealthMetric, range: DayRange): Promise<HealthSample[]> {
  const source = SOURCES[metric];
  if (!source || range.from > range.to) return [];
  const granted = await getGrantedPermissions();
  if (
    !granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === source.recordType)
  ) {
    throw new NotSharedError();
  }
  const [days, latest] = await Promise.all([
    source.readDays(range),
    hasSamples(metric) ? readLatestHeartRate(range) : undefined,
  ]);
  // Whether history access was given is never reported, so the first total that can be read at all may be cut short.
  const first = days.find(({ value }) => value > 0);
  const partial =
    first &&
    first.day < firstCertainDay() &&
    HEALTH_MEASURES[metric].aggregation === 'sum' &&
    !(await hasRecordsBefore(source.recordType, first.day));
  return toSamples(metric, range, partial ? days.filter((day) => day !== first) : days, latest);
}

let openPrompt: Promise<boolean> | undefined;

export const healthConnect: HealthStore = {
  provider: 'healthConnect',
  metrics: HEALTH_METRICS.filter((metric) => metric in SOURCES),
  isAvailable,

  requestRead(metrics) {
    openPrompt ??= ask(metrics).finally(() => (openPrompt = undefined));
    return openPrompt;
  },

  async readDaily(metric, from, to) {
    try {
      return await withClient(() => read(metric, { from: Math.max(from, to - MOST_DAYS + 1), to }));
    } catch (error) {
      // The grant was just withdrawn, or this is Android 13 or older, which may refuse a long range outright.
      if (!hasCode(error, 'PERMISSION_ERROR')) throw error;
      return read(metric, { from: Math.max(from, firstCertainDay()), to });
    }
  },

  async manage() {
    if ((await isAvailable()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(PROVIDER_IN_PLAY_STORE);
  },
};
