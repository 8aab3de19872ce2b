import { useMemo } from 'react';

import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { isHealthMetric, type Metric } from '@/domain/metrics';
import { rangeOf, shifted, type Timeframe } from '@/domain/periods';
import { COMPANIONS, modelProgress, type ProgressModel } from '@/domain/progress';
import {
  readingsIn,
  useHealthLink,
  useHealthReadings,
  type Absence,
  type ReadingsState,
} from '@/hooks/data/health';
import { useRemembered } from '@/hooks/data/preferences';
import { useBodySource } from '@/hooks/data/readings';
import { useQuantity } from '@/hooks/useQuantity';
import type { Quantity } from '@/locales/quantity';

export interface Progress extends ProgressModel {
  quantity: Quantity;
  /** Why there are no readings, where there is a reason. */
  absence: Absence | null;
  companionAbsence: Absence | null;
}

interface ProgressState {
  progress: Progress;
  hasEarlier: boolean;
  /** Given while the database cannot be read. */
  retry?: () => void;
  retryHealth?: () => void;
}

const absenceOf = (state: ReadingsState): Absence | null => (typeof state === 'string' ? state : null);

export function useProgress(metric: Metric, frame: Timeframe): ProgressState {
  const profile = useProfile();
  const calendar = useLocale();
  const { today } = calendar;
  const fromStore = isHealthMetric(metric);
  const body = useBodySource(metric, frame);
  // All alone grows with the years, so it is read while the first chart is being looked at.
  useBodySource(metric, body.data && !body.isFetching ? { period: 'All' } : undefined);
  const stored = fromStore ? undefined : body.data;

  // A body metric's last chart stays while the next is read, so what is drawn under it follows that one's dates.
  const shownFrame = stored?.frame ?? frame;
  const range = rangeOf(shownFrame, today, stored?.firstDay);
  const withBefore = {
    from: rangeOf(shifted(shownFrame, 1, today), today, stored?.firstDay).from,
    to: range.to,
  };
  const { companion: wanted } = useRemembered();
  const connected = useHealthLink()?.status === 'connected';
  const companion = stored && connected ? (COMPANIONS.find((name) => name === wanted) ?? 'steps') : undefined;
  const health = useHealthReadings(
    fromStore ? [metric] : companion ? [companion] : [],
    fromStore ? range : withBefore,
  );
  const state = health.states[0] ?? 'loading';
  const shownMetric = stored?.metric ?? metric;
  const quantity = useQuantity(shownMetric);

  const progress = useMemo((): Progress => {
    const readings = readingsIn(state);
    const source = stored
      ? { ...stored, beside: companion && { metric: companion, days: readings.days } }
      : { metric: shownMetric, frame: shownFrame, readings };
    return {
      ...modelProgress(source, profile, calendar),
      quantity,
      absence: stored ? null : absenceOf(state),
      companionAbsence: absenceOf(state),
    };
  }, [calendar, companion, profile, quantity, shownFrame, shownMetric, state, stored]);

  return {
    progress,
    // A health store does not say where its data starts, so there it also goes on for as long as there is some.
    hasEarlier:
      frame.period !== 'All' &&
      (rangeOf(frame, today).from > (body.data?.firstDay ?? today) ||
        (fromStore && (state === 'loading' || progress.series.points.length > 0))),
    retry: body.isError ? () => void body.refetch() : undefined,
    retryHealth: health.retry,
  };
}
