import { valuesIn, type Day, type DayRange, type DayValue } from './days';
import { isActivity, isHealthMetric, type Metric } from './metrics';
import { slotsOf, type Grain, type Weekday } from './periods';
import { rateOf, type Rate } from './rate';
import { mean, trendLine } from './trend';

/** A day, week or month with data. `from` and `to` are the part of it inside the period. */
export interface Point extends DayRange {
  /** Where it is drawn: a line's point at the mean date of its values, a bar in the middle of its slot. */
  at: number;
  value: number;
  /** Null where the line joins the points. */
  trend: number | null;
  /** Today's activity sum, which is still growing. */
  soFar: boolean;
}

export interface Series {
  range: DayRange;
  /** The days that the plot spans: the range, widened to whole slots. */
  extent: DayRange;
  grain: Grain;
  spans: DayRange[];
  /** One for each day, week or month; null where there is no data. */
  slots: (Point | null)[];
  points: Point[];
  trended: boolean;
  rate: Rate;
  /** From the first to the last day in the figures. */
  covered: DayRange | null;
}

export interface Calendar {
  /** The day whose sums are still growing. */
  today: Day;
  firstWeekday: Weekday;
}

/** With the first and the last day that it is over. */
export interface Average extends DayRange {
  value: number;
}

/** The mean of the days inside a range, leaving out a sum that is still growing. */
export function dailyAverage(
  metric: Metric,
  days: readonly DayValue[],
  range: DayRange,
  today: Day,
): Average | null {
  const counted = valuesIn(
    days,
    isActivity(metric) ? { ...range, to: Math.min(range.to, today - 1) } : range,
  );
  const [first, last] = [counted[0], counted.at(-1)];
  return first && last ? { from: first.day, to: last.day, value: mean(counted, ({ value }) => value) } : null;
}

function groupBySlot(days: readonly DayValue[], slots: readonly DayRange[]): [DayRange, DayValue[]][] {
  let end = 0;
  return slots.map((slot) => {
    const start = end;
    while ((days[end]?.day ?? Infinity) <= slot.to) end += 1;
    return [slot, days.slice(start, end)];
  });
}

/** The one path from daily values to chart points, for every metric. `allDays` reach beyond the range for the trend. */
export function buildSeries(
  metric: Metric,
  allDays: readonly DayValue[],
  range: DayRange,
  grain: Grain,
  { today, firstWeekday }: Calendar,
): Series {
  const spans = slotsOf(range, grain, firstWeekday);
  const days = valuesIn(allDays, range);
  const trend = grain === 'day' && !isHealthMetric(metric) ? trendLine(allDays, range) : null;

  const slots = groupBySlot(days, spans).map(([slot, members]): Point | null => {
    const last = members.at(-1);
    if (!last) return null;
    const average = dailyAverage(metric, members, slot, today);
    return {
      from: Math.max(slot.from, range.from),
      to: Math.min(slot.to, range.to),
      at: isActivity(metric) ? (slot.from + slot.to) / 2 : mean(members, ({ day }) => day),
      value: average?.value ?? last.value,
      trend: trend?.find(({ day }) => day === last.day)?.value ?? null,
      soFar: average === null,
    };
  });

  return {
    range,
    extent: { from: spans[0]?.from ?? range.from, to: spans.at(-1)?.to ?? range.to },
    spans,
    trended: trend !== null,
    grain,
    slots,
    points: slots.filter((point) => point !== null),
    rate: rateOf(days, range),
    covered: dailyAverage(metric, days, range, today),
  };
}
