import { useLocale } from '@/context/locale';
import type { DayValue } from '@/domain/days';
import { isActivity, type Metric } from '@/domain/metrics';

/** What has to be said beside a newest reading: its date if it is not today's, or that it is still growing. */
export function useReadingNote(metric: Metric, reading: DayValue | null): string {
  const { t, format, today } = useLocale();
  if (!reading) return '';
  if (reading.day !== today) return format.pastDate(reading.day);
  return isActivity(metric) ? t('common.soFar') : '';
}
