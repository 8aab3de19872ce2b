import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import type { DayRange } from '@/domain/days';
import type { HealthMetric } from '@/domain/health';
import { healthReadings, type Readings } from '@/domain/readings';
import { NotSharedError, type HealthStore } from '@/services/health/store';

import { HEALTH } from './queryClient';
import { useHealthStore } from './useHealthStore';

const PATIENCE_MS = 5000;
/** Every read covers at least this, so Today, 7D and 30D share one call. */
const LEAST_DAYS = 30;

export type Absence = 'loading' | 'notConnected' | 'notShared' | 'noData' | 'unavailable';
export type ReadingsState = Readings | Absence;

function read(store: HealthStore, metric: HealthMetric, { from, to }: DayRange): Promise<ReadingsState> {
  return store.readDaily(metric, from, to).then(
    (samples) => (samples.length > 0 ? healthReadings(samples) : 'noData'),
    (error: unknown) => (error instanceof NotSharedError ? 'notShared' : 'unavailable'),
  );
}

function withPatience(
  answer: Promise<ReadingsState>,
  onLate: (state: ReadingsState) => void,
): Promise<ReadingsState> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      resolve('unavailable');
      void answer.then(onLate);
    }, PATIENCE_MS);
    void answer.then(resolve).then(() => clearTimeout(timer));
  });
}

/**
 * One metric from `firstDay` to today, read again whenever its screen gains focus or the app returns to the
 * foreground. Each metric and range has its own place in the cache, so a late answer cannot land on another.
 */
export function useHealthReadings(metric: HealthMetric | null, firstDay = Infinity): ReadingsState {
  const present = useHealthStore();
  const { healthConnected } = useProfile();
  const { today } = useLocale();
  const store = healthConnected && present && !present.needsProvider ? present.store : null;
  const range = { from: Math.min(firstDay, today - LEAST_DAYS + 1), to: today };

  const { data } = useQuery<ReadingsState>({
    queryKey: [HEALTH, metric, range],
    enabled: useIsFocused(),
    staleTime: 0,
    queryFn:
      store && metric
        ? ({ client, queryKey }) =>
            withPatience(read(store, metric, range), (late) =>
              client.setQueryData<ReadingsState>(queryKey, (held) =>
                held === 'unavailable' ? late : undefined,
              ),
            )
        : skipToken,
  });
  return store ? (data ?? 'loading') : 'notConnected';
}
