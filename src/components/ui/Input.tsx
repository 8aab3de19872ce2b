import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/context/theme';
import { TOUCH_TARGET } from '@/theme/layout';
import { TINTS } from '@/theme/palette';
import { SIZES, type Size, type Weight } from '@/theme/type';

import { Text, typeStyle } from './Text';

interface Props extends TextInputProps {
  label: string;
  size?: Size;
  weight?: Weight;
}

export function Input({ label, size = 'body', weight = 'regular', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      // Android selects at the next layout, which in a field that grows would swallow the first digit.
      selectTextOnFocus={rest.inputMode === 'decimal' && Platform.OS !== 'android'}
      keyboardAppearance={palette.scheme}
      cursorColor={TINTS.coral}
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={SIZES[size].maxScale}
      // A line height pushes a field's text off centre on iOS.
      style={[typeStyle(size, weight), styles.input, { color: palette.ink, lineHeight: undefined }, style]}
      {...rest}
    />
  );
}

/** A big number that can be typed in. Unseen text gives it its width, so that the unit stays beside it. */
export function BigInput({ unit, ...rest }: Props & { unit: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.big}>
      <View style={styles.box}>
        <Text aria-hidden size="hero" weight="bold" tabular numberOfLines={1} style={styles.sizer}>
          {rest.value || rest.placeholder}
        </Text>
        <Input
          size="hero"
          weight="bold"
          inputMode="decimal"
          placeholderTextColor={palette.faint}
          style={styles.over}
          {...rest}
        />
      </View>
      <Text aria-hidden size="title" weight="medium" tone="muted" maxScale={1.2}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minHeight: TOUCH_TARGET },
  big: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', flexShrink: 1 },
  box: { flexShrink: 1, minWidth: TOUCH_TARGET },
  sizer: { opacity: 0, paddingHorizontal: 4 },
  over: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
