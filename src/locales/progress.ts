import type { Grain, Period } from '@/domain/periods';
import type { Figure } from '@/domain/summary';

const POINTS: Record<Grain, { mean: string; sum: string }> = {
  day: { mean: 'Daily averages', sum: 'Daily totals' },
  week: { mean: 'Weekly averages', sum: 'Each week’s average day' },
  month: { mean: 'Monthly averages', sum: 'Each month’s average day' },
};

const pointName = (grain: Grain, summed: boolean): string => POINTS[grain][summed ? 'sum' : 'mean'];

export const progress = {
  metric: 'Metric',
  period: 'Period',
  periods: {
    '7D': '7 days',
    '30D': '30 days',
    '3M': '3 months',
    '1Y': '1 year',
    All: 'whole history',
  } satisfies Record<Period, string>,
  notEnough: 'Not enough data for this period.',
  notEnoughDetail: (grain: Grain): string => `A chart needs two ${grain}s with data.`,
  openSettings: 'Open Settings',
  figures: {
    start: 'Start',
    latest: 'Latest',
    change: 'Change',
    min: 'Min',
    max: 'Max',
    average: 'Average',
  } satisfies Record<Figure, string>,
  pointName,
  latestOf: { day: 'Latest day', week: 'Latest week', month: 'Latest month' } satisfies Record<Grain, string>,
  covers: (dates: string): string => `There is data for ${dates} only.`,
  todayLeftOut: 'Today is not over, so it is left out of these figures.',
  spoken: (
    metric: string,
    dates: string,
    count: number,
    start: string,
    latest: string,
    change: string,
    min: string,
    max: string,
  ): string =>
    `${metric} chart, ${dates}, ${count} points. Start ${start}, latest ${latest}, change ${change}. Lowest ${min}, highest ${max}.`,
  perDay: 'per day',
  healthyBand: (range: string): string => `Healthy ${range}`,
  trend: 'Smoothed trend',
  trendKey: 'Trend',
  trendOf: (value: string): string => `trend ${value}`,
  rate: 'Rate',
  per: (change: string, span: string): string => `${change} / ${span}`,
  noRate: {
    fewDays: 'Shows once 3 days in this period have an entry',
    shortSpan: 'Shows once this period’s entries cover a full week',
  },
  ratio: 'Waist-to-height ratio',
  activity: 'Activity in this period',
  activityCaption: 'Daily averages over the days with data.',
} as const;
