import type { DayValue } from './days';

const SMOOTHING_DAYS = 7;

export interface TrendedDay extends DayValue {
  trend: number;
}

export function mean<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;
}

/** Exponential smoothing in which a value after a longer gap pulls the trend further. */
export function withTrend(days: readonly DayValue[]): TrendedDay[] {
  let last: TrendedDay | undefined;
  return days.map(({ day, value }) => {
    const trend = last
      ? last.trend + (1 - Math.exp((last.day - day) / SMOOTHING_DAYS)) * (value - last.trend)
      : value;
    last = { day, value, trend };
    return last;
  });
}
