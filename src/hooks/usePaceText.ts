import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { metricValue, type Metric } from '@/domain/metrics';
import type { Pace } from '@/domain/rate';

import { useQuantity } from './useQuantity';

/** −0.42 kg / week, from the pace of the metric's stored field. */
export function usePaceText(metric: Metric, pace: Pace | null): string | null {
  const { t } = useLocale();
  const { heightCm } = useProfile();
  const quantity = useQuantity(metric);
  return (
    pace && t('progress.per.week', { change: quantity.rate(metricValue(metric, pace.perWeek, heightCm)) })
  );
}
