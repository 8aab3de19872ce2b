import { useMemo } from 'react';

import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { isWithin, type DayValue } from '@/domain/days';
import { isHealthMetric, METRICS, type Metric } from '@/domain/metrics';
import { periodRange, type Period } from '@/domain/periods';
import { mapReadings, type Readings } from '@/domain/readings';
import { buildSeries, type Series } from '@/domain/series';
import { summarize, type Summary } from '@/domain/summary';
import { useBodyReadings } from '@/hooks/data/entries';
import { useHealthReadings, type Absence } from '@/hooks/data/health';
import { useQuantity } from '@/hooks/useQuantity';
import type { Quantity } from '@/locales/quantity';

const NO_READINGS: Readings = { days: [], newest: null };

export interface Progress {
  metric: Metric;
  quantity: Quantity;
  series: Series;
  newest: DayValue | null;
  summary: Summary | null;
  /** Why there are no readings, where there is a reason. */
  absence: Absence | null;
}

/** `retry` is given while the database cannot be read. */
export function useProgress(
  metric: Metric,
  period: Period,
): { progress: Progress; retry?: () => void; retryHealth?: () => void } {
  const { heightCm } = useProfile();
  const quantity = useQuantity(metric);
  const { field, derive } = METRICS[metric];
  const calendar = useLocale();
  const bodies = { weightKg: useBodyReadings('weightKg'), waistCm: useBodyReadings('waistCm') };
  const health = useHealthReadings(
    isHealthMetric(metric) ? [metric] : [],
    periodRange(period, calendar.today).from,
  );

  const body = field && bodies[field];
  const state = body ? (body.data ?? 'loading') : (health.states[0] ?? 'loading');

  const progress = useMemo((): Progress => {
    const stored = typeof state === 'string' ? NO_READINGS : state;
    const { days, newest } = derive ? mapReadings(stored, (value) => derive(value, heightCm)) : stored;
    const series = buildSeries(metric, days, period, calendar);
    const absence = typeof state === 'string' ? state : null;
    return {
      metric,
      quantity,
      series,
      newest: newest && isWithin(newest.day, series.range) ? newest : null,
      summary: summarize(series.points),
      absence,
    };
  }, [calendar, derive, heightCm, metric, period, quantity, state]);

  return {
    progress,
    retry: body?.isError ? () => void body.refetch() : undefined,
    retryHealth: health.retry,
  };
}
