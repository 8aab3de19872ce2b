import { isExists } from 'date-fns/isExists';

import { forEachSliced, type Job } from '../../job';
import type { WrittenTime } from '../cells/clock';
import type { DateOrder, WrittenDate } from '../cells/dateCell';

export type CalendarDate = [year: number, monthIndex: number, day: number];

export function calendarDate(
  { parts: [a, b, c], order: own }: WrittenDate,
  fileOrder: DateOrder,
  now: Date,
): CalendarDate | null {
  const [year, month, day] = ({ dmy: [c, b, a], mdy: [c, a, b], ymd: [a, b, c] } as const)[own ?? fileOrder];
  const century = year + 2000 <= now.getFullYear() + 20 ? 2000 : 1900;
  const date: CalendarDate = [year < 100 ? year + century : year, month - 1, day];
  return isExists(...date) ? date : null;
}

/** A date with no time is local noon, or the start of the day while noon is still to come. */
export function momentOf(date: CalendarDate, time: WrittenTime | undefined, now: Date): Date | null {
  if (!time) return new Date(...date, new Date(...date, 12) > now ? 0 : 12);
  const { hours, minutes, milliseconds, offset } = time;
  if (!(hours < 24 && minutes < 60 && milliseconds < 60_000)) return null;
  return offset === undefined
    ? new Date(...date, hours, minutes, 0, milliseconds)
    : new Date(Date.UTC(...date, hours, minutes - offset, 0, milliseconds));
}

/** Dates that fit only one order settle it when they outnumber the other's by this much; the rest are slips. */
const DECISIVE = 10;

/** The orders that a file's dates may be in. With more than one, the file does not settle it. */
export function* possibleOrders(dates: readonly WrittenDate[], now: Date): Job<DateOrder[]> {
  const open = dates.filter((date) => !date.order);
  const only = { dmy: 0, mdy: 0 };
  let differ = false;
  let yearFirstFits = true;
  yield* forEachSliced(open, (date) => {
    const dayFirst = calendarDate(date, 'dmy', now);
    const monthFirst = calendarDate(date, 'mdy', now);
    if (dayFirst && monthFirst) differ ||= date.parts[0] !== date.parts[1];
    else if (dayFirst ?? monthFirst) only[dayFirst ? 'dmy' : 'mdy'] += 1;
    yearFirstFits &&= date.parts[2] <= 31 && calendarDate(date, 'ymd', now) !== null;
  });

  let orders: DateOrder[] = ['dmy', 'mdy'];
  if (only.mdy > only.dmy * DECISIVE) orders = ['mdy'];
  else if (only.dmy > only.mdy * DECISIVE || (!differ && only.mdy === 0)) orders = ['dmy'];

  // 26/03/02 may begin with its year; the sign is that the first number changes less often than the last.
  const distinct = (part: 0 | 2): number => new Set(open.map((date) => date.parts[part])).size;
  return yearFirstFits && distinct(0) < distinct(2) ? [...orders, 'ymd'] : orders;
}
