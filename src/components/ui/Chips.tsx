import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStillness } from '@/hooks/useStillness';

import { usePalette } from '@/context/theme';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/theme/layout';

import { Radio } from './Radio';
import { Text } from './Text';

/** Leaves the chip before the chosen one in sight. */
const LEAD = 110;

interface Props<Option> {
  label: string;
  titleOf: (option: Option) => string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
}

/** A row of choices that scrolls sideways, from edge to edge. */
export function Chips<Option extends string | number>({
  label,
  titleOf,
  options,
  value,
  onChange,
}: Props<Option>): ReactElement {
  const palette = usePalette();
  const still = useStillness();
  const scroll = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Option, number>>>({});
  const offset = offsets[value] ?? 0;

  useEffect(() => {
    scroll.current?.scrollTo({ x: Math.max(0, offset - LEAD), animated: !still });
  }, [offset, still]);

  function place(option: Option, { x, width }: { x: number; width: number }): void {
    if (width > 0 && offsets[option] !== x) setOffsets((known) => ({ ...known, [option]: x }));
  }

  return (
    <ScrollView
      testID="chips"
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Radio
            key={option}
            label={titleOf(option)}
            checked={option === value}
            onPress={() => onChange(option)}
            onLayout={({ nativeEvent }) => place(option, nativeEvent.layout)}
            style={[styles.chip, { backgroundColor: option === value ? palette.ink : palette.card }]}
          >
            <Text size="small" weight="semibold" tone={option === value ? 'onInk' : 'muted'} maxScale={1.5}>
              {titleOf(option)}
            </Text>
          </Radio>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  chip: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
  },
});
