import { Fragment, type ReactElement } from 'react';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { METRICS } from '@/domain/metrics';
import type { Plot } from '@/domain/plot';
import { clamp } from '@/domain/rounding';
import { tickLabel, type Quantity } from '@/locales/quantity';
import { FONTS } from '@/theme/type';

import type { Progress } from '../useProgress';
import { GoalMark } from './GoalMark';
import { COMPANION_PLOT, dateLabels, LABEL_GAP, NOTES_AT } from './layout';

interface Props {
  progress: Progress;
  plot: Plot;
  /** The companion's, where it has data. */
  below: { plot: Plot; quantity: Quantity } | null;
  width: number;
  height: number;
  fontSize: number;
}

/** What lies behind the marks: the healthy band, the dashed grid, the marks of notes and every label. */
export function Axes({ progress, plot, below, width, height, fontSize }: Props): ReactElement {
  const { metric, series, quantity, stops, companion, companionAbsence } = progress;
  const palette = usePalette();
  const { t, format } = useLocale();
  const label = { fontSize, fontFamily: FONTS.regular, fill: palette.muted };

  const band = METRICS[metric].healthyBand;
  const edge = (value: number): number => plot.y(clamp(value, plot.axis));

  const gridLine = (y: number, text: string, prefix = ''): ReactElement => (
    <Fragment key={y}>
      <Line
        testID={`${prefix}grid-line`}
        x1={0}
        x2={plot.width}
        y1={y}
        y2={y}
        stroke={palette.muted}
        strokeOpacity={0.22}
        strokeDasharray="4 4"
      />
      <Text testID={`${prefix}value-label`} {...label} x={plot.width + LABEL_GAP} y={y + fontSize * 0.35}>
        {text}
      </Text>
    </Fragment>
  );

  return (
    <Svg aria-hidden width={width} height={height}>
      {band && (
        <Rect
          testID="healthy-band"
          y={edge(band.max)}
          width={plot.width}
          height={edge(band.min) - edge(band.max)}
          fill={palette.bmiWash.healthy}
        />
      )}
      {plot.axis.ticks.map((tick) => gridLine(plot.y(tick), tickLabel(tick, plot.axis, quantity)))}
      {progress.goal !== null && (
        <GoalMark progress={progress} goal={progress.goal} plot={plot} fontSize={fontSize} />
      )}
      {stops.map(
        ({ at, note }) =>
          note && (
            <Rect
              key={at}
              testID="note-mark"
              x={plot.x(at) - 3}
              y={NOTES_AT - 3}
              width={6}
              height={6}
              rx={1.5}
              fill={palette.muted}
            />
          ),
      )}
      {companion && (
        <Text {...label} y={COMPANION_PLOT.top - 8}>
          {t(`metrics.${companion.metric}`)}
        </Text>
      )}
      {companion && !below && (
        <Text {...label} y={COMPANION_PLOT.top + 24}>
          {t(`health.states.${companionAbsence ?? 'noData'}`)}
        </Text>
      )}
      {below &&
        [below.plot.axis.max, below.plot.axis.min]
          .filter(Boolean)
          .map((tick) =>
            gridLine(below.plot.y(tick), tickLabel(tick, below.plot.axis, below.quantity), 'companion-'),
          )}
      {dateLabels(series.range, plot, fontSize, format).map(({ day, text }) => (
        <Text key={day} testID="date-label" {...label} x={plot.x(day)} y={height - 4} textAnchor="middle">
          {text}
        </Text>
      ))}
    </Svg>
  );
}
