import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { round } from '@/domain/rounding';
import { useStacked } from '@/hooks/useFontScale';
import { useQuantity } from '@/hooks/useQuantity';
import { TINTS } from '@/theme/palette';

interface Props {
  /** From 0 to 1. */
  done: number;
  weights: Record<'start' | 'trend' | 'goal', number>;
}

const ALIGN = { start: 'left', trend: 'center', goal: 'right' } as const;

export function GoalBar({ done, weights }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const weight = useQuantity('weight');
  // Stones, or large text, leave no room for a name and its weight on one line.
  const gap = useStacked() || weight.symbols.length > 1 ? '\n' : ' ';
  return (
    <View style={styles.bar}>
      <View style={[styles.track, { backgroundColor: palette.fill }]}>
        <View testID="goal-bar" style={[styles.track, styles.done, { width: `${round(done * 100, 1)}%` }]} />
      </View>
      <View style={styles.labels}>
        {(['start', 'trend', 'goal'] as const).map((name) => (
          <Text
            key={name}
            size="caption"
            tone="muted"
            maxScale={1.5}
            style={[styles.label, { textAlign: ALIGN[name] }]}
          >
            {t(`goal.marks.${name}`) + gap + weight.brief(weights[name])}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingBottom: 12 },
  track: { height: 10, borderRadius: 5 },
  done: { minWidth: 10, backgroundColor: TINTS.indigo },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  label: { flexShrink: 1 },
});
