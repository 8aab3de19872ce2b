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

/** The least-squares slope, per week. Null until three days with data span seven calendar days. */
export function weeklyRate(days: readonly DayValue[]): number | null {
  const first = days[0];
  const last = days.at(-1);
  if (!first || !last || days.length < 3 || last.day - first.day + 1 < 7) return null;
  const middle = mean(days, ({ day }) => day);
  const covariance = mean(days, ({ day, value }) => (day - middle) * (value - first.value));
  const variance = mean(days, ({ day }) => (day - middle) ** 2);
  return (covariance / variance) * 7;
}
