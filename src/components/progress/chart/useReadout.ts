import { useLocale } from '@/context/locale';
import { isActivity, type Metric } from '@/domain/metrics';
import type { Stop } from '@/domain/progress';
import { round } from '@/domain/rounding';
import type { Point } from '@/domain/series';
import { useQuantity } from '@/hooks/useQuantity';
import type { Quantity } from '@/locales/quantity';

import type { Progress } from '../useProgress';

/** A stop in words: its values, then its date and note. */
export function useReadout({
  metric,
  series,
  quantity,
  companion,
}: Progress): (stop: Stop) => [string, string] {
  const { t, format } = useLocale();
  const besideIn = useQuantity(companion?.metric ?? metric);

  function valueText(of: Metric, { unit, text }: Quantity, { value, soFar }: Point): string {
    const amount = unit === 'steps' ? t('progress.steps', { count: round(value, 0) }) : text(value);
    if (soFar) return t('progress.amountSoFar', { amount });
    return isActivity(of) && series.grain !== 'day' ? t('progress.perDay', { amount }) : amount;
  }

  return (stop) => {
    const values = [
      stop.point && valueText(metric, quantity, stop.point),
      companion && stop.companion && valueText(companion.metric, besideIn, stop.companion),
    ];
    const about = [
      series.grain === 'month' ? format.monthYear(stop.from) : format.dateRange(stop),
      stop.note?.replace(/\s+/g, ' ') ??
        (stop.point?.trend && t('progress.trendOf', { value: quantity.text(stop.point.trend) })),
    ];
    return [values.filter(Boolean).join(' · '), about.filter(Boolean).join(' · ')];
  };
}
