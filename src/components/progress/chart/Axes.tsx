import { Fragment, type ReactElement } from 'react';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { dateAxis } from '@/domain/dateAxis';
import { METRICS } from '@/domain/metrics';
import { clamp } from '@/domain/rounding';
import { fromUnit } from '@/domain/units';
import type { ValueAxis } from '@/domain/valueAxis';
import type { Quantity } from '@/locales/quantity';
import { FONTS } from '@/theme/type';

import type { Progress } from '../useProgress';
import { CHART_HEIGHT, type Plot } from './plot';

/** Of the font size. Inter's digits are a little narrower. */
export const CHARACTER_WIDTH = 0.6;
export const LABEL_GAP = 8;

export function tickLabel(tick: number, { ticks }: ValueAxis, quantity: Quantity): string {
  const value = fromUnit(tick, quantity.unit);
  const [first, second] = quantity.parts(value);
  return !first || second || ticks.every(Number.isInteger) ? quantity.tick(value) : first.value;
}

interface Props {
  progress: Progress;
  plot: Plot;
  width: number;
  fontSize: number;
}

/** What lies behind the marks: BMI's healthy band, the dashed grid and both axes' labels. */
export function Axes({ progress: { metric, series, quantity }, plot, width, fontSize }: Props): ReactElement {
  const palette = usePalette();
  const { format } = useLocale();
  const label = { fontSize, fontFamily: FONTS.regular, fill: palette.muted };
  const { range } = series;
  const dates = dateAxis(range, (plot.x(range.to + 1) - plot.x(range.from)) / (fontSize * CHARACTER_WIDTH));
  const band = METRICS[metric].healthyBand;
  const edge = (value: number): number => plot.y(clamp(value, plot.axis));

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {band && (
        <Rect
          testID="healthy-band"
          y={edge(band.max)}
          width={plot.width}
          height={edge(band.min) - edge(band.max)}
          fill={palette.bmiWash.healthy}
        />
      )}
      {plot.axis.ticks.map((tick) => (
        <Fragment key={tick}>
          <Line
            testID="grid-line"
            x1={0}
            x2={plot.width}
            y1={plot.y(tick)}
            y2={plot.y(tick)}
            stroke={palette.muted}
            strokeOpacity={0.22}
            strokeDasharray="4 4"
          />
          <Text testID="value-label" {...label} x={plot.width + LABEL_GAP} y={plot.y(tick) + fontSize * 0.35}>
            {tickLabel(tick, plot.axis, quantity)}
          </Text>
        </Fragment>
      ))}
      {dates.ticks.map((day) => (
        <Text
          key={day}
          testID="date-label"
          {...label}
          x={plot.x(day)}
          y={CHART_HEIGHT - 4}
          textAnchor="middle"
        >
          {format[dates.style](day)}
        </Text>
      ))}
    </Svg>
  );
}
