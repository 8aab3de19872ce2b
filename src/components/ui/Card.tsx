import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/context/theme';
import { GUTTER, RADIUS } from '@/theme/layout';
import { SHADOWS } from '@/theme/palette';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ hero, style, ...rest }: ViewProps & { hero?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.card, hero && styles.hero, { backgroundColor: palette.card }, style]} {...rest} />
  );
}

export function CardButton({ hero, style, ...rest }: TouchableProps & { hero?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      style={[styles.card, hero && styles.hero, { backgroundColor: palette.card }, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.hairline }]} />;
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  hero: { padding: 20, borderRadius: RADIUS.hero },
  divider: { height: 1, alignSelf: 'stretch' },
});
