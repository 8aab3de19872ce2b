import type { Grain, Period } from '@/domain/periods';
import type { Summary } from '@/domain/summary';
import { decimalsOf, type Unit } from '@/domain/units';

import { common } from './common';
import type { NumberFormat } from './numberFormat';

const GRAINS: Record<Grain, string> = { day: 'Daily', week: 'Weekly', month: 'Monthly' };

const pointName = (grain: Grain, summed: boolean): string => {
  if (!summed) return `${GRAINS[grain]} means`;
  return grain === 'day' ? 'Daily totals' : `${GRAINS[grain]} means per day`;
};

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
  } satisfies Record<keyof Summary, string>,
  pointName,
  caption: (grain: Grain, summed: boolean): string =>
    `${pointName(grain, summed)}; Latest is the newest reading.` +
    (summed ? ' Today is left out of Min and Average.' : ''),
  spoken: (metric: string, dates: string, points: number, figure: (name: keyof Summary) => string): string =>
    `${metric} chart, ${dates}, ${points} points. Start ${figure('start')}, latest ${figure('latest')}, change ${figure('change')}. Lowest ${figure('min')}, highest ${figure('max')}.`,
  perDay: 'per day',
  healthyBand: (range: string): string => `Healthy ${range}`,
  trend: 'Smoothed trend',
  trendKey: 'Trend',
  trendOf: (value: string): string => `trend ${value}`,
  rate: 'Rate',
  perWeek: (change: string): string => `${change} / week`,
  rateNeeds: 'Needs 3 days across a week',
  ratio: 'Waist-to-height ratio',
  activity: 'Activity in this period',
  activityCaption: 'Daily averages over the days with data.',
} as const;

export function figureText(
  summary: Summary | null,
  figure: keyof Summary,
  unit: Unit,
  format: NumberFormat,
): string {
  if (!summary) return common.noValue;
  return (figure === 'change' ? format.signed : format.number)(summary[figure], decimalsOf(unit));
}
