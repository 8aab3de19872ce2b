import { lightFormat } from 'date-fns/lightFormat';

import { dayOf, daysIn, noonOf, toIsoDate } from './days';
import type { Instant } from './model';
import { WEEKDAYS, type Weekday } from './periods';

/** Nine weeks of every day, and under the 64 that iOS holds. */
const MOST_PENDING = 63;

export interface Reminder {
  on: boolean;
  /** On the wall clock, as `07:30`. */
  time: string;
  weekdays: readonly Weekday[];
}

export const NO_REMINDER: Reminder = { on: false, time: '07:30', weekdays: WEEKDAYS };

export interface Alarm {
  /** Its date and time on the wall clock, as `2027-01-08T07:30`, which hold in whatever zone the phone comes to be. */
  id: string;
  at: Date;
}

/** A time as an instant, on a day whose clocks did not change. */
export function momentAt(time: string): Instant {
  return new Date(`2027-01-15T${time}`).toISOString();
}

export function timeOf(moment: Date | Instant): string {
  return lightFormat(moment, 'HH:mm');
}

/** Single alarms and no repeating one, which could not leave out a day that is logged. */
export function alarmsFor({ on, time, weekdays }: Reminder, now: Date, loggedToday: boolean): Alarm[] {
  if (!on) return [];
  const today = dayOf(now);
  const [hours, minutes] = time.split(':').map(Number);
  return daysIn({ from: today + Number(loggedToday), to: today + 7 * MOST_PENDING })
    .filter((day) => weekdays.some((weekday) => weekday === noonOf(day).getDay()))
    .map((day) => ({ id: `${toIsoDate(day)}T${time}`, at: new Date(1970, 0, 1 + day, hours, minutes) }))
    .filter(({ at }) => at > now)
    .slice(0, MOST_PENDING);
}
