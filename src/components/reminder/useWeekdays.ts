import { useLocale } from '@/context/locale';
import { WEEKDAYS, type Weekday } from '@/domain/periods';

/** 4 January 1970. */
const A_SUNDAY = 3;

/** The seven, from the region's first, with their short names. */
export function useWeekdays(): { weekday: Weekday; name: string }[] {
  const { format, firstWeekday } = useLocale();
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)].map((weekday) => ({
    weekday,
    name: format.weekday(A_SUNDAY + weekday),
  }));
}
