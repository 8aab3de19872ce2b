import type { DayRange, DayValue } from './days';
import { mean } from './trend';

const DAYS_IN = { week: 7, month: 365.25 / 12, year: 365.25 } as const;
const THREE_MONTHS = 92;
const TWO_YEARS = 731;
const RATE_NEEDS = { days: 3, span: 7 } as const;

/** The change for each `per`, in stored units, or why there is none. */
export type Rate = { change: number; per: keyof typeof DAYS_IN } | 'fewDays' | 'shortSpan';

/** The least-squares slope of a range's days, over a time long enough that a slow change does not round to nothing. */
export function rateOf(days: readonly DayValue[], { from, to }: DayRange): Rate {
  const first = days[0];
  const last = days.at(-1);
  if (!first || !last || days.length < RATE_NEEDS.days) return 'fewDays';
  if (last.day - first.day + 1 < RATE_NEEDS.span) return 'shortSpan';
  const middle = mean(days, ({ day }) => day);
  const covariance = mean(days, ({ day, value }) => (day - middle) * (value - first.value));
  const variance = mean(days, ({ day }) => (day - middle) ** 2);
  const length = to - from + 1;
  const per = length <= THREE_MONTHS ? 'week' : length <= TWO_YEARS ? 'month' : 'year';
  return { change: (covariance / variance) * DAYS_IN[per], per };
}
