import { format } from 'date-fns/format';

import type { DateStyle } from '@/domain/dateAxis';
import { dayOf, firstOfMonth, noonOf, yearOf, type Day, type DayRange } from '@/domain/days';
import type { Instant } from '@/domain/model';

import type { Conventions } from './conventions';
import type { Language } from './languages';
import type { Translate } from './translate';

export interface DateFormat extends Record<DateStyle, (day: Day) => string> {
  /** Thu 7 Jan */
  weekdayDate(day: Day): string;
  /** 7 Jan 2027 */
  fullDate(day: Day): string;
  /** 7 Jan, with the year once that could be in doubt. */
  pastDate(day: Day): string;
  dateRange(range: DayRange, withYear?: boolean): string;
  /** January 2027 */
  monthHeading(day: Day): string;
  /** February, with the year if it is not this one. */
  comingMonth(day: Day): string;
  time(instant: Instant): string;
  /** Today, 07:12 */
  moment(instant: Instant): string;
}

export function createDateFormat(
  { monthFirst, clock24 }: Conventions,
  today: Day,
  t: Translate,
  { dateNames: locale }: Language,
): DateFormat {
  const as =
    (pattern: string) =>
    (day: Day): string =>
      format(noonOf(day), pattern, { locale });
  const order = t(monthFirst ? 'dates.monthFirst' : 'dates.dayFirst');
  const clock = t(clock24 ? 'dates.clock24' : 'dates.clock12');
  const [weekday, month, year, date, fullDate] = [
    as(t('dates.weekday')),
    as('LLL'),
    as(t('dates.year')),
    as(order.date),
    as(order.fullDate),
  ];
  const nearDays = [t('dates.today'), t('dates.yesterday')];
  const isRecent = (day: Day): boolean => Math.abs(today - day) < 183;
  const pastDate = (day: Day): string => (isRecent(day) ? date(day) : fullDate(day));
  const weekdayDate = (day: Day): string =>
    t('dates.withWeekday', { weekday: weekday(day), date: pastDate(day) });
  const time = (instant: Instant): string => format(instant, clock, { locale });

  return {
    weekday,
    date,
    month,
    year,
    fullDate,
    pastDate,
    time,
    monthYear: as(t('dates.monthYear')),
    monthHeading: as(t('dates.monthHeading')),
    comingMonth: (day) =>
      as(t(yearOf(day) === yearOf(today) ? 'dates.monthName' : 'dates.monthHeading'))(day),
    weekdayDate,
    dateRange({ from, to }, withYear = !isRecent(from)) {
      const last = withYear ? fullDate(to) : date(to);
      if (from === to) return last;
      if (firstOfMonth(from) === firstOfMonth(to))
        return as((withYear ? order.daysOfYear : order.days).replace('#', as('d')(from)))(to);
      return `${withYear && year(from) !== year(to) ? fullDate(from) : date(from)} – ${last}`;
    },
    moment: (instant) =>
      t('dates.moment', {
        date: nearDays[today - dayOf(instant)] ?? weekdayDate(dayOf(instant)),
        time: time(instant),
      }),
  };
}
