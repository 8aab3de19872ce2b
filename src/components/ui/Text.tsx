import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { usePalette } from '@/context/theme';
import { BROWSER_SCALE } from '@/hooks/useFontScale';
import { FONTS, SIZES, type Size, type Weight } from '@/theme/type';

export type Tone = 'ink' | 'muted' | 'onInk' | 'danger';

interface Props extends TextProps {
  size?: Size;
  weight?: Weight;
  tone?: Tone;
  centered?: boolean;
  /** For numbers that change in place. */
  tabular?: boolean;
  /** For text in a space that cannot grow. */
  maxScale?: number;
  heading?: 1 | 2;
}

export function typeStyle(size: Size, weight: Weight, maxScale: number = SIZES[size].maxScale): TextStyle {
  const { fontSize, lineHeight, letterSpacing } = SIZES[size];
  const scale = Math.min(BROWSER_SCALE, maxScale);
  return {
    fontFamily: FONTS[weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing,
  };
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  centered,
  tabular,
  maxScale,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? SIZES[size].maxScale}
      style={[
        typeStyle(size, weight, maxScale),
        { color: palette[tone] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
