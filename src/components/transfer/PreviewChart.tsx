import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text } from 'react-native-svg';

import { widthBeside } from '@/components/progress/chart/layout';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { dayOf, type DayRange } from '@/domain/days';
import { METRICS } from '@/domain/metrics';
import type { EntryValues } from '@/domain/model';
import { createPlot } from '@/domain/plot';
import { toUnit } from '@/domain/units';
import { valueAxis } from '@/domain/valueAxis';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useQuantity } from '@/hooks/useQuantity';
import { tickLabel } from '@/locales/quantity';
import { TINTS } from '@/theme/palette';
import { FONTS, SIZES } from '@/theme/type';

const HEIGHT = 116;
const FONT_SIZE = SIZES.caption.fontSize;

/** Every value that would be added, so that a wrong unit, a second person or a stray row shows at a glance. */
export function PreviewChart({
  entries,
  range,
}: {
  entries: readonly EntryValues[];
  range: DayRange;
}): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const metric = entries.some(({ weightKg }) => weightKg !== null) ? 'weight' : 'waist';
  const { field = 'weightKg', tint } = METRICS[metric];
  const quantity = useQuantity(metric);
  // Its card has 4 more of padding on each side.
  const width = useCardWidth() - 8;

  const values = entries.flatMap((entry) =>
    entry[field] === null ? [] : { day: dayOf(entry.takenAt), value: entry[field] },
  );
  const bounds = values.reduce(
    ({ min, max }, { value }) => ({ min: Math.min(min, value), max: Math.max(max, value) }),
    { min: Infinity, max: 0 },
  );
  const axis = valueAxis(
    metric,
    [bounds.min, bounds.max].map((value) => ({ value, trend: null })),
    quantity.unit,
  );
  const labels = axis.ticks
    .filter((_, index) => axis.ticks.length <= 4 || index % 2 === 0)
    .map((tick) => ({ tick, text: tickLabel(tick, axis, quantity) }));

  const plot = createPlot(
    { top: 8, bottom: HEIGHT - 8, width: widthBeside(axis, quantity, width, FONT_SIZE) },
    range,
    axis,
  );
  const dots = new Set(
    values.map(
      ({ day, value }) =>
        `M${Math.round(plot.x(day)) + 2} ${Math.round(plot.y(toUnit(value, quantity.unit)))}h.1`,
    ),
  );

  return (
    <View accessible role="img" aria-label={t('transfer.chart', { range: quantity.range(bounds) })}>
      <Svg aria-hidden width={width} height={HEIGHT}>
        {labels.map(({ tick, text }) => (
          <Fragment key={tick}>
            <Line
              x1={0}
              x2={plot.width}
              y1={plot.y(tick)}
              y2={plot.y(tick)}
              stroke={palette.hairline}
              strokeDasharray="4 4"
            />
            <Text
              x={width}
              y={plot.y(tick) + 4}
              textAnchor="end"
              fontSize={FONT_SIZE}
              fontFamily={FONTS.regular}
              fill={palette.muted}
            >
              {text}
            </Text>
          </Fragment>
        ))}
        <Path
          d={[...dots].join('')}
          stroke={TINTS[tint]}
          strokeWidth={dots.size > 40 ? 3 : 6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
