import type { DayValue } from './days';
import type { Point } from './series';
import { mean } from './trend';
import { shown, shownChange, type Unit } from './units';

export const FIGURES = ['start', 'latest', 'change', 'min', 'max', 'average'] as const;

/** In the user's unit, rounded as shown. */
export type Summary = Record<(typeof FIGURES)[number], number>;

/** Latest is the newest reading; the other five are over the chart's points. Null under two points. */
export function summarize(points: readonly Point[], newest: DayValue | null, unit: Unit): Summary | null {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first === last) return null;
  const finished = points.filter((point) => !point.soFar).map((point) => point.value);
  return {
    start: shown(first.value, unit),
    latest: shown((newest ?? last).value, unit),
    change: shownChange(first.value, last.value, unit),
    min: shown(Math.min(...finished), unit),
    max: shown(Math.max(...finished, last.value), unit),
    average: shown(mean(finished, Number), unit),
  };
}
