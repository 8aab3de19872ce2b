import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { clamp, round } from '@/domain/rounding';
import { fromUnit, toUnit } from '@/domain/units';
import type { Measure } from '@/hooks/useQuantity';
import { haptics } from '@/services/haptics';
import { COLUMN_WIDTH } from '@/theme/layout';
import { TINTS } from '@/theme/palette';

import { Fade } from '../Fade';
import { onKeys } from '../keys';
import { RulerSegment } from './RulerSegment';
import { scaleOf, TICK_GAP, TICK_HEIGHT } from './scale';
import { useRulerDrag } from './useRulerDrag';

interface Props {
  measure: Measure;
  /** In stored units, as is what it reports. */
  value: number;
  /** The ruler only rests at `value`, which has not been entered. */
  idle: boolean;
  onChange: (value: number) => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ENDS = [
  [0, 1],
  [0.16, 0],
  [0.84, 0],
  [1, 1],
] as const;
const NEEDLE_RISE = 10;

export function Ruler({ measure, value, idle, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const { unit, limits } = measure;
  const { ticksPerUnit, labelEvery, markEvery } = scaleOf(unit);
  const valueAt = (at: number): number => fromUnit(at / ticksPerUnit, unit);
  const ticks = { min: round(limits.min * ticksPerUnit, 0), max: round(limits.max * ticksPerUnit, 0) };
  const tick = clamp(round(toUnit(value, unit) * ticksPerUnit, 0), ticks);
  const spoken = measure.text(valueAt(tick));

  function moveTo(next: number): void {
    haptics.tick();
    onChange(valueAt(clamp(next, ticks)));
  }
  const step = (by: number) => (): void => moveTo(tick + by);

  const { gesture, position } = useRulerDrag(tick, ticks, moveTo);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * TICK_GAP }] }));

  // Only the segments in sight are drawn.
  const reach = Math.ceil(COLUMN_WIDTH / 2 / TICK_GAP / labelEvery);
  const firstTicks = Array.from(
    { length: reach * 2 + 1 },
    (_, index) => (Math.floor(tick / labelEvery) - reach + index) * labelEvery,
  ).filter((first) => first + labelEvery > ticks.min && first <= ticks.max);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('editor.ruler', { name: measure.name })}
        aria-valuetext={idle ? t('editor.rulerIdle', { value: spoken }) : spoken}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(tick + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        // A phone takes only whole numbers here, and would speak them as a percentage.
        {...(Platform.OS === 'web' && {
          tabIndex: 0,
          'aria-valuemin': limits.min,
          'aria-valuemax': limits.max,
          'aria-valuenow': tick / ticksPerUnit,
        })}
        {...onKeys({
          ArrowLeft: step(-1),
          ArrowDown: step(-1),
          ArrowRight: step(1),
          ArrowUp: step(1),
          PageDown: step(-labelEvery),
          PageUp: step(labelEvery),
        })}
        style={styles.ruler}
      >
        <Animated.View aria-hidden style={[styles.strip, slide]}>
          {firstTicks.map((first) => (
            <RulerSegment
              key={first}
              firstTick={first}
              count={Math.min(labelEvery, ticks.max - first + 1)}
              markEvery={markEvery}
              dimmed={idle}
              label={measure.tick(valueAt(first))}
            />
          ))}
        </Animated.View>
        <Fade color={palette.card} stops={ENDS} style={StyleSheet.absoluteFill} />
        {!idle && <View testID="needle" style={styles.needle} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { height: NEEDLE_RISE + TICK_HEIGHT + 28, overflow: 'hidden' },
  strip: { position: 'absolute', left: '50%', top: NEEDLE_RISE, bottom: 0, width: 1 },
  needle: {
    alignSelf: 'center',
    width: 3,
    height: NEEDLE_RISE + TICK_HEIGHT,
    borderRadius: 2,
    backgroundColor: TINTS.coral,
  },
});
