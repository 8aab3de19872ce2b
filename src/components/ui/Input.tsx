import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/context/theme';
import { TOUCH_TARGET } from '@/theme/layout';
import { TINTS } from '@/theme/palette';
import { SIZES, type Size, type Weight } from '@/theme/type';

import { typeStyle } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  size?: Size;
  weight?: Weight;
}

export function Input({
  label,
  size = 'body',
  weight = 'regular',
  style,
  ...rest
}: InputProps): ReactElement {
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

const styles = StyleSheet.create({
  input: { padding: 0, minHeight: TOUCH_TARGET },
});
