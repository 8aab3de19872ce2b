import { isActivity, METRICS, type Metric } from './metrics';
import type { Bounds } from './model';
import { round } from './rounding';
import type { Point } from './series';
import { decimalsOf, toUnit, UNITS, type Unit } from './units';

export interface ValueAxis extends Bounds {
  ticks: number[];
}

const MOST_INTERVALS = 6;
const MARGIN = 0.06;

export function boundsOf(values: readonly number[]): Bounds {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** The tightest axis around the bounds whose step is 1, 2 or 5 times a power of ten, or from 5 lb on, of stones. */
function withRoundTicks({ min, max }: Bounds, unit: Unit): ValueAxis {
  const per = UNITS[unit].minor?.per ?? 10;
  for (let power = 10 ** -decimalsOf(unit); ; power *= 10) {
    for (const step of [power, power * 2, power * 5].map((size) => (size < 5 ? size : (size * per) / 10))) {
      const first = Math.floor(round(min / step, 6));
      const last = Math.ceil(round(max / step, 6));
      if (last - first > MOST_INTERVALS) continue;
      const ticks = Array.from({ length: last - first + 1 }, (_, index) => round((first + index) * step, 6));
      return { ...boundsOf(ticks), ticks };
    }
  }
}

function nearestEdge(band: Bounds, { min, max }: Bounds): number {
  return min + max < band.min + band.max ? band.min : band.max;
}

/**
 * Bars start at zero. A line's axis fits what is drawn, and is never so tight that noise looks like a cliff. It takes
 * in a goal unless that would leave the rest under half its height.
 */
export function valueAxis(
  metric: Metric,
  points: readonly Pick<Point, 'value' | 'trend'>[],
  unit: Unit,
  goal: number | null = null,
): ValueAxis {
  const { healthyBand } = METRICS[metric];
  const finest = 10 ** -decimalsOf(unit);
  const values = points.map((point) => toUnit(point.value, unit));
  if (isActivity(metric)) {
    return withRoundTicks({ min: 0, max: Math.max(finest * 4, ...values) }, unit);
  }
  values.push(...points.map((point) => toUnit(point.trend ?? point.value, unit)));
  if (healthyBand) values.push(nearestEdge(healthyBand, boundsOf(values)));
  const drawn = boundsOf(values);
  const wider = boundsOf([...values, goal === null ? drawn.min : toUnit(goal, unit)]);
  const { min, max } =
    wider.max - wider.min <= 2 * Math.max(drawn.max - drawn.min, finest * 10) ? wider : drawn;
  const margin = Math.max((max - min) * MARGIN, (finest * 10 - (max - min)) / 2);
  return withRoundTicks({ min: Math.max(0, min - margin), max: max + margin }, unit);
}
