import type { DateStyle } from '@/domain/dateAxis';
import { dayOf, noonOf, twoDigits, type Day, type DayRange } from '@/domain/days';
import type { Instant } from '@/domain/model';

import type { Conventions } from './conventions';

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');

export interface DateFormat extends Record<DateStyle, (day: Day) => string> {
  /** Thu 7 Jan */
  weekdayDate(day: Day): string;
  /** 7 Jan 2027 */
  fullDate(day: Day): string;
  /** 7 Jan, with the year once that could be in doubt. */
  pastDate(day: Day): string;
  /** Today, Yesterday, or Tue 5 Jan. */
  relativeDate(day: Day): string;
  dateRange(range: DayRange): string;
  /** January 2027 */
  monthHeading(day: Day): string;
  time(instant: Instant): string;
  moment(instant: Instant): string;
}

export function createDateFormat({ monthFirst, clock24 }: Conventions, today: Day): DateFormat {
  const weekday = (day: Day): string => WEEKDAYS[noonOf(day).getDay()] ?? '';
  const longMonth = (day: Day): string => MONTHS[noonOf(day).getMonth()] ?? '';
  const month = (day: Day): string => longMonth(day).slice(0, 3);
  const year = (day: Day): string => String(noonOf(day).getFullYear());
  const date = (day: Day): string =>
    monthFirst ? `${month(day)} ${noonOf(day).getDate()}` : `${noonOf(day).getDate()} ${month(day)}`;
  const fullDate = (day: Day): string => `${date(day)}${monthFirst ? ',' : ''} ${year(day)}`;
  const isRecent = (day: Day): boolean => Math.abs(today - day) < 183;
  const pastDate = (day: Day): string => (isRecent(day) ? date(day) : fullDate(day));
  const relativeDate = (day: Day): string =>
    ['Today', 'Yesterday'][today - day] ?? `${weekday(day)} ${pastDate(day)}`;

  const time = (instant: Instant): string => {
    const at = new Date(instant);
    const hours = at.getHours();
    const minutes = twoDigits(at.getMinutes());
    return clock24
      ? `${twoDigits(hours)}:${minutes}`
      : `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
  };

  return {
    weekday,
    date,
    month,
    year,
    fullDate,
    pastDate,
    relativeDate,
    time,
    monthYear: (day) => `${month(day)} ${year(day)}`,
    monthHeading: (day) => `${longMonth(day)} ${year(day)}`,
    weekdayDate: (day) => `${weekday(day)} ${date(day)}`,
    dateRange({ from, to }) {
      const last = isRecent(from) ? date(to) : fullDate(to);
      return from === to ? last : `${year(from) === year(to) ? date(from) : pastDate(from)} – ${last}`;
    },
    moment: (instant) => `${relativeDate(dayOf(instant))}, ${time(instant)}`,
  };
}
