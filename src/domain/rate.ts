import { lastDays, valuesIn, type Day, type DayRange, type DayValue } from './days';
import { round } from './rounding';
import { mean } from './trend';

const DAYS_IN = { week: 7, month: 365.25 / 12, year: 365.25 } as const;
const THREE_MONTHS = 92;
const TWO_YEARS = 731;
const RATE_NEEDS = { days: 3, span: 7 } as const;

/** The change for each `per`, in stored units, or why there is none. */
export type Rate = { change: number; per: keyof typeof DAYS_IN } | 'fewDays' | 'shortSpan';

/** The least-squares slope for each day, and its standard error. It needs three days. */
function fitLine(days: readonly DayValue[]): { slope: number; error: number } {
  const middle = mean(days, ({ day }) => day);
  const level = mean(days, ({ value }) => value);
  const variance = mean(days, ({ day }) => (day - middle) ** 2);
  const slope = mean(days, ({ day, value }) => (day - middle) * (value - level)) / variance;
  const residual = mean(days, ({ day, value }) => (value - level - slope * (day - middle)) ** 2);
  return { slope, error: Math.sqrt(residual / variance / (days.length - 2)) };
}

export interface Pace {
  perWeek: number;
  /** It cannot be told from no change. */
  steady: boolean;
}

/** The slope of the last four weeks, once three of their days have data and span a fortnight. */
export function paceOf(allDays: readonly DayValue[], today: Day): Pace | null {
  const days = valuesIn(allDays, lastDays(28, today));
  if (days.length < 3 || (days.at(-1)?.day ?? 0) - (days[0]?.day ?? 0) < 13) return null;
  const { slope, error } = fitLine(days);
  const perWeek = slope * DAYS_IN.week;
  return { perWeek, steady: Math.abs(slope) < 2 * error || round(perWeek, 2) === 0 };
}

/** The slope of a range's days, over a time long enough that a slow change does not round to nothing. */
export function rateOf(days: readonly DayValue[], { from, to }: DayRange): Rate {
  const first = days[0];
  const last = days.at(-1);
  if (!first || !last || days.length < RATE_NEEDS.days) return 'fewDays';
  if (last.day - first.day + 1 < RATE_NEEDS.span) return 'shortSpan';
  const length = to - from + 1;
  const per = length <= THREE_MONTHS ? 'week' : length <= TWO_YEARS ? 'month' : 'year';
  return { change: fitLine(days).slope * DAYS_IN[per], per };
}
