import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Radio } from '@/components/ui/Radio';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import type { Metric } from '@/domain/metrics';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/theme/layout';

/** Leaves the chip before the chosen one in sight. */
const LEAD = 110;

interface Props {
  metrics: readonly Metric[];
  value: Metric;
  onChange: (metric: Metric) => void;
}

export function MetricPicker({ metrics, value, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const still = useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Metric, number>>>({});
  const offset = offsets[value] ?? 0;

  useEffect(() => {
    scroll.current?.scrollTo({ x: Math.max(0, offset - LEAD), animated: !still });
  }, [offset, still]);

  function place(metric: Metric, { x, width }: { x: number; width: number }): void {
    if (width > 0 && offsets[metric] !== x) setOffsets((known) => ({ ...known, [metric]: x }));
  }

  return (
    <ScrollView ref={scroll} horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <View role="radiogroup" aria-label={t('progress.metric')} style={styles.chips}>
        {metrics.map((metric) => (
          <Radio
            key={metric}
            label={t(`metrics.${metric}`)}
            checked={metric === value}
            onPress={() => onChange(metric)}
            onLayout={({ nativeEvent }) => place(metric, nativeEvent.layout)}
            style={[styles.chip, { backgroundColor: metric === value ? palette.ink : palette.card }]}
          >
            <Text size="small" weight="semibold" tone={metric === value ? 'onInk' : 'muted'} maxScale={1.5}>
              {t(`metrics.${metric}`)}
            </Text>
          </Radio>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -GUTTER },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  chip: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
  },
});
