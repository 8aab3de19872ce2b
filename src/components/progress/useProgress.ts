import { useMemo } from 'react';

import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { isWithin, type DayValue } from '@/domain/days';
import { isHealthMetric, unitOf, type Metric } from '@/domain/metrics';
import { periodRange, type Period } from '@/domain/periods';
import { bmiReadings, type Readings } from '@/domain/readings';
import { buildSeries, type Series } from '@/domain/series';
import { summarize, type Summary } from '@/domain/summary';
import type { Unit } from '@/domain/units';
import { useBodyReadings } from '@/hooks/data/entries';
import { useHealthReadings, type Absence } from '@/hooks/data/health';

const NO_READINGS: Readings = { days: [], newest: null };

export interface Progress {
  metric: Metric;
  unit: Unit;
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
  const { heightCm, unitSystem } = useProfile();
  const calendar = useLocale();
  const weight = useBodyReadings('weightKg');
  const waist = useBodyReadings('waistCm');
  const health = useHealthReadings(
    isHealthMetric(metric) ? [metric] : [],
    periodRange(period, calendar.today).from,
  );

  const body = isHealthMetric(metric) ? null : metric === 'waist' ? waist : weight;
  const state = body ? (body.data ?? 'loading') : (health.states[0] ?? 'loading');

  const progress = useMemo((): Progress => {
    const stored = typeof state === 'string' ? NO_READINGS : state;
    const { days, newest } = metric === 'bmi' ? bmiReadings(stored, heightCm) : stored;
    const unit = unitOf(metric, unitSystem);
    const series = buildSeries(metric, days, period, calendar);
    const absence = typeof state === 'string' ? state : null;
    return {
      metric,
      unit,
      series,
      newest: newest && isWithin(newest.day, series.range) ? newest : null,
      summary: summarize(series.points, unit),
      absence,
    };
  }, [calendar, heightCm, metric, period, state, unitSystem]);

  return {
    progress,
    retry: body?.isError ? () => void body.refetch() : undefined,
    retryHealth: health.retry,
  };
}
