import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { METRICS } from '@/domain/metrics';
import type { Plot } from '@/domain/plot';
import type { Stop } from '@/domain/progress';
import { toUnit } from '@/domain/units';
import { TOUCH_TARGET } from '@/theme/layout';
import { TINTS } from '@/theme/palette';

import type { Progress } from '../useProgress';
import { COMPANION_PLOT, NOTES_AT } from './layout';

const DOT = 14;

interface Props {
  progress: Progress;
  plot: Plot;
  stop: Stop;
  lines: [string, string];
  onOpen: () => void;
}

export function Readout({
  progress: { metric, series, quantity, companion },
  plot,
  stop,
  lines: [values, about],
  onOpen,
}: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const x = plot.x(stop.at);

  return (
    <View style={styles.cover}>
      <View
        style={[
          styles.line,
          {
            left: x - 0.5,
            height: companion ? COMPANION_PLOT.bottom : NOTES_AT,
            backgroundColor: palette.muted,
          },
        ]}
      />
      {stop.point && (
        <View
          style={[
            styles.dot,
            {
              left: x,
              top: plot.y(toUnit(stop.point.value, quantity.unit)),
              backgroundColor: TINTS[METRICS[metric].tint],
              borderColor: palette.card,
            },
          ]}
        />
      )}
      {/* The spacers share the free room as the point divides the plot, which keeps the pill over it and in view. */}
      <View style={styles.track}>
        <View style={[styles.spacer, { flexGrow: x }]} />
        <Touchable
          testID="readout"
          label={[values, about, t(series.grain === 'day' ? 'progress.openDay' : 'progress.openDays')]
            .filter(Boolean)
            .join('. ')}
          onPress={onOpen}
          style={[styles.pill, { backgroundColor: palette.ink }]}
        >
          <View style={styles.words}>
            {values ? (
              <Text size="caption" weight="semibold" tone="onInk" tabular maxScale={1.3}>
                {values}
              </Text>
            ) : null}
            <Text size="caption" tone="onInk" tabular numberOfLines={1} maxScale={1.3}>
              {about}
            </Text>
          </View>
          <Icon name="chevron-forward" size={16} tone="onInk" />
        </Touchable>
        <View style={[styles.spacer, { flexGrow: plot.width - x }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  line: { position: 'absolute', width: 1, opacity: 0.6, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: DOT,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  track: { flexDirection: 'row', marginHorizontal: -10, marginTop: -8, pointerEvents: 'box-none' },
  spacer: { pointerEvents: 'none' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
    borderRadius: 14,
  },
  words: { flexShrink: 1 },
});
