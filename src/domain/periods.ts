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

/**
 * What Progress looks at: a period or a calendar month, so many whole ones `back` from the one that ends on `anchor`.
 * With no anchor it follows today.
 */
export interface Timeframe {
  period: Period | 'month';
  anchor?: Day;
  back?: number;
}

function endOf({ period, anchor, back = 0 }: Timeframe, today: Day): Day {
  const end = anchor ?? today;
  if (period === 'All') return today;
  if (period === '7D' || period === '30D') return end - back * (period === '7D' ? 7 : 30);
  const moved = subMonths(noonOf(end), back * { month: 1, '3M': 3, '1Y': 12 }[period]);
  return dayOf(period === 'month' ? endOfMonth(moved) : moved);
}

/** Moves by whole periods, earlier for a positive number. One that reaches today follows today again. */
export function shifted(frame: Timeframe, by: number, today: Day): Timeframe {
  const next = { ...frame, back: (frame.back ?? 0) + by };
  return endOf(next, today) < today ? next : { period: frame.period };
}

/** Never past today. All starts on the first day with data, and is at least a week long. */
export function rangeOf(frame: Timeframe, today: Day, firstDay: Day = today): DayRange {
  if (frame.period === 'All') return lastDays(Math.max(7, today - firstDay + 1), today);
  return {
    from: endOf({ ...frame, back: (frame.back ?? 0) + 1 }, today) + 1,
    to: Math.min(endOf(frame, today), today),
  };
}

export function grainOf(period: Timeframe['period'], { from, to }: DayRange): Grain {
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
