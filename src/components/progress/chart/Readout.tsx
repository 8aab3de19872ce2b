import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { isActivity, METRICS } from '@/domain/metrics';
import type { Point } from '@/domain/series';
import { toUnit } from '@/domain/units';
import { RADIUS } from '@/theme/layout';
import { TINTS } from '@/theme/palette';

import type { Progress } from '../useProgress';
import type { Plot } from './plot';

const DOT = 14;

interface Props {
  progress: Progress;
  plot: Plot;
  point: Point;
}

export function Readout({ progress: { metric, series, quantity }, plot, point }: Props): ReactElement {
  const palette = usePalette();
  const { t, format } = useLocale();
  const x = plot.x(point.at);
  const when = series.grain === 'month' ? format.monthYear(point.from) : format.dateRange(point);
  const qualifier = point.soFar
    ? t('common.soFar')
    : isActivity(metric) && series.grain !== 'day'
      ? t('progress.perDay')
      : '';

  return (
    <View style={styles.cover}>
      <View style={[styles.line, { left: x - 0.5, height: plot.bottom, backgroundColor: palette.muted }]} />
      <View
        style={[
          styles.dot,
          {
            left: x,
            top: plot.y(toUnit(point.value, quantity.unit)),
            backgroundColor: TINTS[METRICS[metric].tint],
            borderColor: palette.card,
          },
        ]}
      />
      {/* The spacers share the free room as the point divides the plot, which keeps the pill over it and in view. */}
      <View style={styles.track}>
        <View style={{ flexGrow: x }} />
        <View style={[styles.pill, { backgroundColor: palette.ink }]}>
          <Text
            testID="readout"
            size="caption"
            weight="semibold"
            tone="onInk"
            centered
            tabular
            maxScale={1.3}
          >
            {`${when} · ${quantity.text(point.value)} ${qualifier}`.trim()}
          </Text>
          {METRICS[metric].extra === 'trend' && (
            <Text size="caption" tone="onInk" tabular maxScale={1.3}>
              {t('progress.trendOf', { value: quantity.text(point.trend) })}
            </Text>
          )}
        </View>
        <View style={{ flexGrow: plot.width - x }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', width: 1, opacity: 0.6 },
  dot: { position: 'absolute', width: DOT, height: DOT, margin: -DOT / 2, borderRadius: DOT, borderWidth: 2 },
  track: { flexDirection: 'row', marginHorizontal: -10, marginTop: -4 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
});
