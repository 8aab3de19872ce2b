import { isWithin, type DayValue } from './days';
import type { Point } from './series';
import { mean } from './trend';
import { shown, type Unit } from './units';

export const FIGURES = ['start', 'latest', 'change', 'min', 'max', 'average'] as const;

export type Figure = (typeof FIGURES)[number];

/** In stored units. The change is from `start` to `latest`, as they show. */
export type Summary = Record<Exclude<Figure, 'change'>, number>;

/** All six are over the chart's points, without a sum that is still growing. Null under two points. */
export function summarize(points: readonly Point[]): Summary | null {
  const values = points.filter((point) => !point.soFar).map((point) => point.value);
  const first = values[0];
  const last = values.at(-1);
  if (first === undefined || last === undefined || points.length < 2) return null;
  return {
    start: first,
    latest: last,
    min: Math.min(...values),
    max: Math.max(...values),
    average: mean(values, Number),
  };
}

/** Whether Latest is the headline's reading, and not a mean or an earlier day. */
export function endsOnReading(points: readonly Point[], newest: DayValue | null, unit: Unit): boolean {
  const last = points.findLast((point) => !point.soFar);
  return (
    !!last && !!newest && isWithin(newest.day, last) && shown(last.value, unit) === shown(newest.value, unit)
  );
}
