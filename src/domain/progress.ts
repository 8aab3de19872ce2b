import { dayOf, isWithin, type DayRange, type DayValue } from './days';
import { isHealthMetric, METRICS, metricValue, type Metric } from './metrics';
import type { EntryValues, Profile } from './model';
import { FIXED_PERIODS, grainOf, PERIODS, rangeOf, shifted, type Period, type Timeframe } from './periods';
import { mapReadings, type Readings } from './readings';
import { buildSeries, dailyAverage, type Average, type Calendar, type Point, type Series } from './series';
import { summarize, type Summary } from './summary';

/** What can be drawn under a body chart. */
export const COMPANIONS = ['steps', 'activeEnergy', 'restingHR'] as const;
export type CompanionMetric = (typeof COMPANIONS)[number];

interface Companion {
  metric: CompanionMetric;
  series: Series;
  average: Average | null;
  /** Over the period before. */
  before: Average | null;
}

/** A day, week or month at which the readout has something to say. */
export interface Stop extends DayRange {
  at: number;
  point: Point | null;
  companion: Point | null;
  note?: string;
}

export interface ProgressModel {
  metric: Metric;
  frame: Timeframe;
  series: Series;
  /** The newest reading in the range. */
  newest: DayValue | null;
  /** Null where there is too little for a chart. */
  summary: Summary | null;
  companion: Companion | null;
  stops: Stop[];
  /** In the metric's own terms, for one that comes from the weight. */
  goal: number | null;
}

export interface ProgressSource {
  metric: Metric;
  frame: Timeframe;
  /** Of the stored field, for a metric that is derived from one. */
  readings: Readings;
  /** The entries in the range that have a note, newest first. */
  noted?: readonly EntryValues[];
  beside?: { metric: CompanionMetric; days: readonly DayValue[] };
}

/** All that Progress shows for a metric over a range of days. */
export function modelProgress(
  { metric, frame, readings, noted = [], beside }: ProgressSource,
  { heightCm, goal }: Pick<Profile, 'heightCm' | 'goal'>,
  calendar: Calendar,
): ProgressModel {
  const { today } = calendar;
  const { days, newest } = mapReadings(readings, (value) => metricValue(metric, value, heightCm));
  const range = rangeOf(frame, today, days[0]?.day);
  const grain = grainOf(frame.period, range);
  const series = buildSeries(metric, days, range, grain, calendar);
  const companion = beside && {
    metric: beside.metric,
    series: buildSeries(beside.metric, beside.days, range, grain, calendar),
    average: dailyAverage(beside.metric, beside.days, range, today),
    before:
      frame.period === 'All'
        ? null
        : dailyAverage(beside.metric, beside.days, rangeOf(shifted(frame, 1, today), today), today),
  };
  const notes = new Map([...noted].reverse().map(({ takenAt, note }) => [dayOf(takenAt), note ?? undefined]));

  const stops = series.spans.flatMap((span, index): Stop[] => {
    const point = series.slots[index] ?? null;
    const other = companion?.series.slots[index] ?? null;
    const note = grain === 'day' ? notes.get(span.from) : undefined;
    const { from, to, at } = point ?? other ?? { ...span, at: span.from };
    return (point ?? other ?? note) ? [{ from, to, at, point, companion: other, note }] : [];
  });

  return {
    metric,
    frame,
    series,
    stops,
    newest: newest && isWithin(newest.day, range) ? newest : null,
    summary: summarize(series.points),
    companion: companion ?? null,
    goal: goal && METRICS[metric].field === 'weightKg' ? metricValue(metric, goal.weightKg, heightCm) : null,
  };
}

export function nearestStop(stops: readonly Stop[], at: number): Stop | null {
  return stops.reduce<Stop | null>(
    (best, stop) => (best && Math.abs(best.at - at) <= Math.abs(stop.at - at) ? best : stop),
    null,
  );
}

/** A health store has no first day to start All from. */
export function periodsOf(metric: Metric): readonly Period[] {
  return isHealthMetric(metric) ? FIXED_PERIODS : PERIODS;
}

/** The shortest period up to today that has a chart. */
export function shortestCharted(
  metric: Metric,
  days: readonly DayValue[],
  calendar: Calendar,
): Period | undefined {
  return periodsOf(metric).find((period) => {
    const range = rangeOf({ period }, calendar.today, days[0]?.day);
    return summarize(buildSeries(metric, days, range, grainOf(period, range), calendar).points);
  });
}
