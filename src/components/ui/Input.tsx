import { useRef, type ReactElement } from 'react';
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
  const input = useRef<TextInput>(null);
  // A number is selected on focus, so that typing replaces it. On a phone `selectTextOnFocus` is unreliable: iOS
  // can move the caret after it, and Android selects at the next layout, which swallows a growing field's first digit.
  const selecting =
    Platform.OS === 'web'
      ? { selectTextOnFocus: true }
      : { onFocus: () => input.current?.setSelection(0, rest.value?.length ?? 0) };
  return (
    <TextInput
      ref={input}
      aria-label={label}
      autoComplete="off"
      {...(rest.inputMode === 'decimal' && rest.value ? selecting : {})}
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
