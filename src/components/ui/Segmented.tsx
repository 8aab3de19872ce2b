import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/context/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { RADIUS, TOUCH_TARGET } from '@/theme/layout';

import { Radio } from './Radio';
import { Text } from './Text';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  value: Option | undefined;
  onChange: (option: Option) => void;
  titleOf: (option: Option) => string;
  spokenOf?: (option: Option) => string;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Option extends string>({
  label,
  options,
  value,
  onChange,
  titleOf,
  spokenOf,
  style,
}: Props<Option>): ReactElement {
  const palette = usePalette();
  const large = useFontScale() > 1.1;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.fill }, style]}
    >
      {options.map((option) => {
        const checked = option === value;
        return (
          <Radio
            key={option}
            label={(spokenOf ?? titleOf)(option)}
            checked={checked}
            onPress={() => onChange(option)}
            style={[styles.target, { flexBasis: large ? 'auto' : 0 }]}
          >
            <View style={[styles.segment, checked && { backgroundColor: palette.ink }]}>
              <Text size="small" weight="semibold" tone={checked ? 'onInk' : 'muted'} centered maxScale={1.4}>
                {titleOf(option)}
              </Text>
            </View>
          </Radio>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
