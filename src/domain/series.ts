import { isWithin, type Day, type DayRange, type DayValue } from './days';
import { isActivity, type Metric } from './metrics';
import { grainOf, periodRange, slotsOf, type Grain, type Period, type Weekday } from './periods';
import { rateOf, type Rate } from './rate';
import { mean, withTrend, type TrendedDay } from './trend';

/** A day, week or month with data. `from` and `to` are the part of it inside the period. */
export interface Point extends DayRange {
  /** Where it is drawn: a line's point at the mean date of its values, a bar in the middle of its slot. */
  at: number;
  value: number;
  trend: number;
  /** Today's activity sum, which is still growing. */
  soFar: boolean;
}

export interface Series {
  range: DayRange;
  /** The days that the plot spans: the range, widened to whole slots for bars. */
  extent: DayRange;
  grain: Grain;
  /** One for each day, week or month; null where there is no data. */
  slots: (Point | null)[];
  points: Point[];
  rate: Rate;
  /** From the first to the last day in the figures. */
  covered: DayRange | null;
}

export interface Calendar {
  today: Day;
  firstWeekday: Weekday;
}

/** With the first and the last day that it is over. */
interface Average extends DayRange {
  value: number;
}

/** The mean of the days inside a range, leaving out a sum that is still growing. */
export function dailyAverage(
  metric: Metric,
  days: readonly DayValue[],
  range: DayRange,
  today: Day,
): Average | null {
  const growing = isActivity(metric) ? today : null;
  const counted = days.filter(({ day }) => day !== growing && isWithin(day, range));
  const [first, last] = [counted[0], counted.at(-1)];
  return first && last ? { from: first.day, to: last.day, value: mean(counted, ({ value }) => value) } : null;
}

function groupBySlot(days: readonly TrendedDay[], slots: readonly DayRange[]): [DayRange, TrendedDay[]][] {
  let end = 0;
  return slots.map((slot) => {
    const start = end;
    while ((days[end]?.day ?? Infinity) <= slot.to) end += 1;
    return [slot, days.slice(start, end)];
  });
}

/**
 * The one path from daily values to chart points, for every metric. The trend runs over all the days given,
 * so a day's trend reads the same in every period.
 */
export function buildSeries(
  metric: Metric,
  allDays: readonly DayValue[],
  period: Period,
  { today, firstWeekday }: Calendar,
): Series {
  const range = periodRange(period, today, allDays[0]?.day);
  const grain = grainOf(period, range);
  const spans = slotsOf(range, grain, firstWeekday);
  const days = withTrend(allDays).filter(({ day }) => isWithin(day, range));
  const bars = isActivity(metric);

  const slots = groupBySlot(days, spans).map(([slot, members]): Point | null => {
    const last = members.at(-1);
    if (!last) return null;
    const average = dailyAverage(metric, members, slot, today);
    return {
      from: Math.max(slot.from, range.from),
      to: Math.min(slot.to, range.to),
      at: bars ? (slot.from + slot.to) / 2 : mean(members, ({ day }) => day),
      value: average?.value ?? last.value,
      trend: last.trend,
      soFar: average === null,
    };
  });

  return {
    range,
    extent: bars ? { from: spans[0]?.from ?? range.from, to: spans.at(-1)?.to ?? range.to } : range,
    grain,
    slots,
    points: slots.filter((point) => point !== null),
    rate: rateOf(days, range),
    covered: dailyAverage(metric, days, range, today),
  };
}

export function nearestPoint(points: readonly Point[], at: number): Point | null {
  return points.reduce<Point | null>(
    (best, point) => (best && Math.abs(best.at - at) <= Math.abs(point.at - at) ? best : point),
    null,
  );
}
