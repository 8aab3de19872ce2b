import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryFunctionContext,
} from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useProfileIfAny } from '@/context/profile';
import { useServices } from '@/context/services';
import type { DayRange } from '@/domain/days';
import type { HealthMetric } from '@/domain/health';
import { healthReadings, NO_READINGS, type Readings } from '@/domain/readings';
import { NotSharedError, type HealthStore } from '@/services/health/store';

import { useRemember } from './preferences';
import { useUpdateProfile } from './profile';

const HEALTH = 'health';
const PATIENCE_MS = 5000;
/** Every read covers at least this, so Today, 7D and 30D share one call. */
const LEAST_DAYS = 30;

export interface HealthLink {
  store: HealthStore;
  status: 'connected' | 'notConnected' | 'needsProvider';
}

/** Null on a device with no health store. Asked again in the foreground, as a provider may have been installed. */
export function useHealthLink(): HealthLink | null {
  const { health: store } = useServices();
  const wanted = useProfileIfAny()?.healthConnected;
  const { data, isPending } = useQuery({
    queryKey: ['healthAvailability'],
    queryFn: store ? () => store.isAvailable() : skipToken,
    refetchOnWindowFocus: 'always',
    retryOnMount: false,
  });
  if (!store || isPending || data === 'unavailable') return null;
  return { store, status: data === 'needsProvider' ? data : wanted ? 'connected' : 'notConnected' };
}

/** Connecting brings hidden cards back; disconnecting forgets what was read. */
export function useSetHealthConnected(): (connected: boolean) => Promise<void> {
  const client = useQueryClient();
  const update = useUpdateProfile();
  const remember = useRemember();
  return useMutation({
    mutationFn: (healthConnected: boolean) => update({ healthConnected }),
    onSuccess: (_, connected) =>
      connected ? remember({ healthHidden: '' }) : client.removeQueries({ queryKey: [HEALTH] }),
  }).mutateAsync;
}

export type Absence = 'loading' | 'notConnected' | 'notShared' | 'noData' | 'unavailable';
export type ReadingsState = Readings | Absence;

export function readingsIn(state: ReadingsState = 'loading'): Readings {
  return typeof state === 'string' ? NO_READINGS : state;
}

async function read(
  store: HealthStore,
  metric: HealthMetric,
  { from, to }: DayRange,
): Promise<ReadingsState> {
  try {
    const samples = await store.readDaily(metric, from, to);
    return samples.length > 0 ? healthReadings(samples) : 'noData';
  } catch (error) {
    if (error instanceof NotSharedError) return 'notShared';
    throw error;
  }
}

/** A read that takes too long has failed, until its answer comes after all. */
function withPatience(
  answer: Promise<ReadingsState>,
  { client, queryKey }: QueryFunctionContext,
): Promise<ReadingsState> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The health store did not answer in time.')),
      PATIENCE_MS,
    );
    answer
      .then((state) => {
        resolve(state);
        if (client.getQueryState(queryKey)?.status === 'error') client.setQueryData(queryKey, state);
      }, reject)
      .finally(() => clearTimeout(timer));
  });
}

interface HealthReadings {
  /** One for each metric. A refresh that is slow or fails leaves the values that there were. */
  states: ReadingsState[];
  /** Given while a read has failed. */
  retry?: () => void;
}

/**
 * Metrics over some days or up to today, read again whenever their screen gains focus or the app returns to the
 * foreground. Each metric and range has its own place in the cache, so a late answer cannot land on another.
 */
export function useHealthReadings(metrics: readonly HealthMetric[], days?: DayRange): HealthReadings {
  const link = useHealthLink();
  const { today } = useLocale();
  const enabled = useIsFocused();
  const store = link?.status === 'connected' ? link.store : null;
  const to = days?.to ?? today;
  const range = { from: Math.min(days?.from ?? to, to - LEAST_DAYS + 1), to };

  const queries = useQueries({
    queries: metrics.map((metric) => ({
      queryKey: [HEALTH, metric, range],
      enabled,
      staleTime: 0,
      queryFn: store
        ? (context: QueryFunctionContext) => withPatience(read(store, metric, range), context)
        : skipToken,
    })),
  });
  if (!store) return { states: metrics.map(() => 'notConnected') };
  const failed = queries.filter(({ isError, isFetching }) => isError && !isFetching);
  return {
    states: queries.map(({ data, isError }) => data ?? (isError ? 'unavailable' : 'loading')),
    retry: failed.length > 0 ? () => failed.forEach(({ refetch }) => void refetch()) : undefined,
  };
}
