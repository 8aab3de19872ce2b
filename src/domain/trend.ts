import { valuesIn, type Day, type DayRange, type DayValue } from './days';

/** The trend on a day looks this many days to either side, and no further. */
const REACH = 42;
/** A day this far off counts for 1/e. */
const FADE_DAYS = 10;
/** Flattens the slope where there is little to go on. */
const DAMPING = 10;
/** With fewer days in reach, a trend would only repeat them. */
const LEAST_DAYS = 5;

export function mean<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;
}

/** The days that the trend over a range depends on. */
export function trendReach({ from, to }: DayRange, today: Day): DayRange {
  return { from: from - REACH, to: Math.min(to + REACH, today) };
}

function inReach(days: readonly DayValue[], on: Day): DayValue[] {
  return valuesIn(days, { from: on - REACH, to: on + REACH });
}

/** The value on a day of a weighted straight line through the daily means around it. Null with none in reach. */
export function trendOn(days: readonly DayValue[], on: Day): number | null {
  const near = inReach(days, on).map(({ day, value }) => ({
    x: day - on,
    y: value,
    weight: Math.exp(-Math.abs(day - on) / FADE_DAYS),
  }));
  if (near.length === 0) return null;
  const sum = (term: (x: number, y: number) => number): number =>
    near.reduce((total, { x, y, weight }) => total + weight * term(x, y), 0);
  const whole = sum(() => 1);
  const meanX = sum((x) => x) / whole;
  const meanY = sum((_, y) => y) / whole;
  const slope = sum((x, y) => (x - meanX) * (y - meanY)) / (sum((x) => (x - meanX) ** 2) + DAMPING);
  return meanY - slope * meanX;
}

/** The trend on each of a range's days with data, or null where there are too few for a line of its own. */
export function trendLine(days: readonly DayValue[], range: DayRange): DayValue[] | null {
  const inside = valuesIn(days, range);
  return inside.some(({ day }) => inReach(days, day).length >= LEAST_DAYS)
    ? inside.map(({ day, value }) => ({ day, value: trendOn(days, day) ?? value }))
    : null;
}
