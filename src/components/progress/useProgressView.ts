import { useEffect, useState } from 'react';

import type { Day } from '@/domain/days';
import { BODY_METRICS, isHealthMetric, type Metric } from '@/domain/metrics';
import { PERIODS, type Period, type Timeframe } from '@/domain/periods';
import { useHealthLink } from '@/hooks/data/health';
import { useRemember, useRemembered } from '@/hooks/data/preferences';

/** A card names a metric; Go to month names any day of one. */
export type ProgressParams = { metric?: Metric; month?: Day };

export interface ProgressView {
  metrics: readonly Metric[];
  metric: Metric;
  frame: Timeframe;
  setMetric(metric: Metric): void;
  setFrame(frame: Timeframe): void;
  /** Up to today. */
  setPeriod(period: Period): void;
}

/** What Progress is turned to. The metric and the period are remembered; how far back it was is not. */
export function useProgressView(params: ProgressParams | undefined): ProgressView {
  const remembered = useRemembered();
  const remember = useRemember();
  const metrics = [...BODY_METRICS, ...(useHealthLink()?.store.metrics ?? [])];
  const period = PERIODS.find((name) => name === remembered.period) ?? '30D';
  const [chosen, setMetric] = useState(remembered.metric);
  const [frame, setFrame] = useState<Timeframe>({ period });

  const [followed, setFollowed] = useState<ProgressParams>();
  if (params && params !== followed) {
    setFollowed(params);
    setMetric(params.metric ?? chosen);
    setFrame(params.month === undefined ? { period } : { period: 'month', anchor: params.month });
  }
  useEffect(() => {
    if (chosen !== remembered.metric) void remember({ metric: chosen });
  }, [chosen, remember, remembered.metric]);

  const metric = metrics.find((name) => name === chosen) ?? 'weight';
  return {
    metrics,
    metric,
    frame: frame.period === 'All' && isHealthMetric(metric) ? { period: '1Y' } : frame,
    setMetric,
    setFrame,
    setPeriod: (next) => {
      setFrame({ period: next });
      void remember({ period: next });
    },
  };
}
