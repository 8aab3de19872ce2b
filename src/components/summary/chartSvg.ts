import escapeHtml from 'escape-html';

import { dateLabels, LABEL_GAP, ROOM_FOR_A_DOT, widthBeside } from '@/components/progress/chart/layout';
import { METRICS } from '@/domain/metrics';
import { createPlot } from '@/domain/plot';
import type { ProgressModel } from '@/domain/progress';
import { round } from '@/domain/rounding';
import { toUnit } from '@/domain/units';
import { valueAxis } from '@/domain/valueAxis';
import type { DateFormat } from '@/locales/dateFormat';
import { tickLabel, type Quantity } from '@/locales/quantity';
import { PALETTES, TINTS } from '@/theme/palette';

const SHEET_CHART_HEIGHT = 150;
const FONT_SIZE = 10;

/** Progress's chart, on its axes and points, as SVG for paper. */
export function chartSvg(
  { metric, series }: ProgressModel,
  quantity: Quantity,
  format: DateFormat,
  width: number,
): string {
  const { muted, hairline } = PALETTES.light;
  const tint = TINTS[METRICS[metric].tint];
  const axis = valueAxis(metric, series.points, quantity.unit);
  const plot = createPlot(
    { top: 8, bottom: SHEET_CHART_HEIGHT - 20, width: widthBeside(axis, quantity, width, FONT_SIZE) },
    series.extent,
    axis,
  );
  const y = (value: number): number => round(plot.y(toUnit(value, quantity.unit)), 1);
  const x = (day: number): number => round(plot.x(day), 1);
  const label = (text: string, left: number, baseline: number, anchor: string): string =>
    `<text x="${left}" y="${baseline}" text-anchor="${anchor}" font-size="${FONT_SIZE}" font-family="sans-serif" fill="${muted}">${escapeHtml(text)}</text>`;

  return [
    `<svg width="${width}" height="${SHEET_CHART_HEIGHT}" viewBox="0 0 ${width} ${SHEET_CHART_HEIGHT}">`,
    ...axis.ticks.flatMap((tick) => [
      `<path d="M0 ${plot.y(tick)}H${plot.width}" stroke="${hairline}"/>`,
      label(tickLabel(tick, axis, quantity), plot.width + LABEL_GAP, plot.y(tick) + 3, 'start'),
    ]),
    ...dateLabels(series.range, plot, FONT_SIZE, format).map(({ day, text }) =>
      label(text, x(day), SHEET_CHART_HEIGHT - 4, 'middle'),
    ),
    `<polyline points="${series.points.map(({ at, value, trend }) => `${x(at)},${y(trend ?? value)}`).join(' ')}" fill="none" stroke="${tint}" stroke-width="2" stroke-linejoin="round"/>`,
    ...(series.trended || series.points.length < plot.width / ROOM_FOR_A_DOT ? series.points : []).map(
      ({ at, value }) =>
        `<circle cx="${x(at)}" cy="${y(value)}" r="1.7" fill="none" opacity="0.7" stroke="${tint}"/>`,
    ),
    '</svg>',
  ].join('');
}
