import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { lastDays, type DayRange } from '@/domain/days';
import { HEALTH_METRICS, type HealthMetric, type HealthSample } from '@/domain/health';

import { readLatestHeartRate, SOURCES } from './healthConnectRecords';
import { toSamples } from './samples';
import { NotSharedError, type HealthAvailability, type HealthStore } from './store';

const PROVIDER_IN_PLAY_STORE = 'market://details?id=com.google.android.apps.healthdata';
const DAYS_WITHOUT_HISTORY_ACCESS = 30;

function hasCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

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
  if (!source) return [];
  const granted = await getGrantedPermissions();
  if (
    !granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === source.recordType)
  ) {
    throw new NotSharedError();
  }
  const [days, latest] = await Promise.all([
    source.readDays(range),
    metric === 'heartRate' ? readLatestHeartRate(range) : undefined,
  ]);
  return toSamples(metric, range, days, latest);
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
      return await withClient(() => read(metric, { from, to }));
    } catch (error) {
      // The grant was just withdrawn, or history access, which is never reported, was refused.
      if (!hasCode(error, 'PERMISSION_ERROR')) throw error;
      return read(metric, lastDays(Math.min(to - from + 1, DAYS_WITHOUT_HISTORY_ACCESS), to));
    }
  },

  async manage() {
    if ((await isAvailable()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(PROVIDER_IN_PLAY_STORE);
  },
};
