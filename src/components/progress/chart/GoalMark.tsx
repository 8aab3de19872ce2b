import type { ReactElement } from 'react';
import { Line, Text } from 'react-native-svg';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import type { Plot } from '@/domain/plot';
import { clamp } from '@/domain/rounding';
import { toUnit } from '@/domain/units';
import { FONTS } from '@/theme/type';

import type { Progress } from '../useProgress';

interface Props {
  progress: Progress;
  goal: number;
  plot: Plot;
  fontSize: number;
}

/** A line where the axis holds the goal; otherwise a label at the edge that points to it. */
export function GoalMark({ progress: { series, quantity }, goal, plot, fontSize }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const value = toUnit(goal, quantity.unit);
  const arrow = value < plot.axis.min ? ' ↓' : value > plot.axis.max ? ' ↑' : '';
  const y = plot.y(clamp(value, plot.axis));
  // The label takes the end of the plot where the data is further from the goal.
  const [first = 0, last = 0] = [0, -1].map((end) => Math.abs((series.points.at(end)?.value ?? goal) - goal));
  return (
    <>
      {!arrow && (
        <Line
          testID="goal-line"
          x1={0}
          x2={plot.width}
          y1={y}
          y2={y}
          stroke={palette.muted}
          strokeWidth={1.5}
          strokeDasharray="7 4"
        />
      )}
      <Text
        testID="goal-label"
        x={first > last ? 0 : plot.width}
        y={y - 6}
        textAnchor={first > last ? 'start' : 'end'}
        fontSize={fontSize}
        fontFamily={FONTS.semibold}
        fill={palette.muted}
      >
        {`${t('goal.marks.goal')} ${quantity.brief(goal)}${arrow}`}
      </Text>
    </>
  );
}
