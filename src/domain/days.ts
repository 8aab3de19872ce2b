import type { Instant } from './model';

/**
 * A calendar day, counted from 1 January 1970. It has no time zone, so adding 1 is always the next date,
 * whatever daylight saving does to the day's length.
 */
export type Day = number;

/** Both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface DayValue {
  day: Day;
  value: number;
}

const UTC_DAY_MS = 86_400_000;

/** The day that an instant falls on, in the device's time zone. */
export function dayOf(instant: Date | Instant): Day {
  const date = new Date(instant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / UTC_DAY_MS;
}

/** Local midnight, or the day's first moment where daylight saving skips midnight. */
export function startOf(day: Day): Date {
  return new Date(1970, 0, 1 + day);
}

export function noonOf(day: Day): Date {
  return new Date(1970, 0, 1 + day, 12);
}

export function firstOfMonth(day: Day): Day {
  return day - new Date(day * UTC_DAY_MS).getUTCDate() + 1;
}

export function yearOf(day: Day): number {
  return new Date(day * UTC_DAY_MS).getUTCFullYear();
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** As `2027-01-07`. */
export function toIsoDate(day: Day): string {
  const date = new Date(day * UTC_DAY_MS);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export function fromIsoDate(date: string): Day {
  return Date.parse(date) / UTC_DAY_MS;
}

export function lastDays(count: number, today: Day): DayRange {
  return { from: today - count + 1, to: today };
}

export function daysIn({ from, to }: DayRange): Day[] {
  return Array.from({ length: to - from + 1 }, (_, index) => from + index);
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

/** The values that fall in a range, of a list that is oldest first. */
export function valuesIn(days: readonly DayValue[], { from, to }: DayRange): DayValue[] {
  function countBefore(day: Day): number {
    let [low, high] = [0, days.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((days[middle]?.day ?? day) < day) low = middle + 1;
      else high = middle;
    }
    return low;
  }
  return days.slice(countBefore(from), countBefore(to + 1));
}
