import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { usePalette } from '@/context/theme';
import { isActivity, METRICS, type Metric } from '@/domain/metrics';
import type { Plot } from '@/domain/plot';
import type { Series } from '@/domain/series';
import { toUnit, type Unit } from '@/domain/units';
import { TINTS } from '@/theme/palette';

import { ROOM_FOR_A_DOT } from './layout';

/**
 * The padding that chart-kit keeps around its plot when it has no labels. It has no option for this and reports
 * it for lines only, so its version is pinned and a browser test holds the marks to our axes.
 */
const PADDING = {
  line: { top: 16, right: 18, bottom: 12, left: 10 },
  bars: { top: 18, right: 14, bottom: 34, left: 10 },
};

const STILL_GROWING = 0.45;

const CLEAR = { background: 'transparent', plotBackground: 'transparent' };
const noLabel = (): string => '';

interface Props {
  testID: string;
  metric: Metric;
  series: Series;
  unit: Unit;
  plot: Plot;
}

/** chart-kit's dots, line or bars, placed so that its plot is exactly ours. */
export function Marks({ testID, metric, series, unit, plot }: Props): ReactElement {
  const palette = usePalette();
  const { healthyBand, tint } = METRICS[metric];
  const chart = isActivity(metric) ? 'bars' : 'line';
  const color = TINTS[tint];
  const padding = PADDING[chart];
  const shared = {
    width: plot.width + padding.left + padding.right,
    height: plot.bottom - plot.top + padding.top + padding.bottom,
    yDomain: { min: plot.axis.min, max: plot.axis.max },
    theme: CLEAR,
    legend: false,
    showHorizontalGridLines: false,
    formatXLabel: noLabel,
    formatYLabel: noLabel,
  };
  // chart-kit has no x domain, so an empty row stands at each edge.
  const edge = (x: number): Record<'at' | 'value' | 'trend', number | null> => ({
    at: plot.dayAt(x),
    value: null,
    trend: null,
  });
  const roomy = series.points.length * ROOM_FOR_A_DOT <= plot.width;
  const dot = { radius: roomy ? 2.75 : 1.6, fill: palette.card, stroke: color, strokeWidth: roomy ? 1.5 : 1 };

  return (
    <View
      aria-hidden
      testID={testID}
      style={[styles.marks, { left: -padding.left, top: plot.top - padding.top }]}
    >
      {chart === 'bars' ? (
        <BarChart
          {...shared}
          data={series.slots.map((point, slot) => ({ slot, value: point && toUnit(point.value, unit) }))}
          xKey="slot"
          series={[{ yKey: 'value', color }]}
          barRadius={6}
          renderBar={({ bar: { x, y, width, height, dataIndex }, fill, radius }) => (
            <Rect
              {...{ x, y, width, height, fill }}
              rx={radius}
              opacity={series.slots[dataIndex]?.soFar ? STILL_GROWING : 1}
            />
          )}
          barWidthRatio={0.74}
          showXAxisLabels={false}
          showYAxisLabels={false}
        />
      ) : (
        <LineChart
          {...shared}
          data={[
            edge(0),
            ...series.points.map((point) => ({
              at: point.at,
              value: toUnit(point.value, unit),
              trend: point.trend && toUnit(point.trend, unit),
            })),
            edge(plot.width),
          ]}
          xKey="at"
          series={
            series.trended
              ? [
                  { yKey: 'value', color: 'transparent', dot: { ...dot, opacity: 0.7 } },
                  { yKey: 'trend', color, strokeWidth: 3, dot: false },
                ]
              : [
                  {
                    yKey: 'value',
                    color,
                    strokeWidth: 2.5,
                    area: !healthyBand,
                    areaFill: { fromOpacity: 0.2, toOpacity: 0 },
                    dot: roomy && dot,
                  },
                ]
          }
          curve={series.trended ? 'monotone' : 'linear'}
          decimation={false}
          labelStrategy="hide"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', pointerEvents: 'none' },
});
