import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subMonths } from 'date-fns/subMonths';

import { dayOf, lastDays, noonOf, type Day, type DayRange } from './days';

export const FIXED_PERIODS = ['7D', '30D', '3M', '1Y'] as const;
export const PERIODS = [...FIXED_PERIODS, 'All'] as const;
export type Period = (typeof PERIODS)[number];

export type Grain = 'day' | 'week' | 'month';

/** From Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const MOST_POINTS = 120;

/** Every period ends today. All starts on the first day with data, and is at least a week long. */
export function periodRange(period: Period, today: Day, firstDay: Day = today): DayRange {
  switch (period) {
    case '7D':
      return lastDays(7, today);
    case '30D':
      return lastDays(30, today);
    case '3M':
    case '1Y':
      return { from: dayOf(subMonths(noonOf(today), period === '3M' ? 3 : 12)) + 1, to: today };
    case 'All':
      return lastDays(Math.max(7, today - firstDay + 1), today);
  }
}

export function grainOf(period: Period, { from, to }: DayRange): Grain {
  if (period !== 'All') return period === '1Y' ? 'week' : 'day';
  const days = to - from + 1;
  if (days <= MOST_POINTS) return 'day';
  return days <= MOST_POINTS * 7 ? 'week' : 'month';
}

function slotAround(day: Day, grain: Grain, weekStartsOn: Weekday): DayRange {
  if (grain === 'day') return { from: day, to: day };
  const noon = noonOf(day);
  if (grain === 'month') return { from: dayOf(startOfMonth(noon)), to: dayOf(endOfMonth(noon)) };
  const from = dayOf(startOfWeek(noon, { weekStartsOn }));
  return { from, to: from + 6 };
}

/** The whole days, weeks or months that cover a range; the first and the last may stick out of it. */
export function slotsOf(range: DayRange, grain: Grain, firstWeekday: Weekday): DayRange[] {
  const slots: DayRange[] = [];
  let day = range.from;
  while (day <= range.to) {
    const slot = slotAround(day, grain, firstWeekday);
    slots.push(slot);
    day = slot.to + 1;
  }
  return slots;
}
