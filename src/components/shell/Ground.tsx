import { hide } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeProvider, usePalette } from '@/context/theme';
import type { ThemeChoice } from '@/domain/model';
import { COLUMN_WIDTH } from '@/theme/layout';

function Column({ children }: PropsWithChildren): ReactElement {
  useEffect(() => hide(), []);
  const palette = usePalette();
  return (
    <View style={[styles.ground, { backgroundColor: palette.page }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The themed ground, with a centred column on a wide screen. The splash lifts once it is seen. */
export function Ground({
  theme = 'system',
  children,
}: PropsWithChildren<{ theme?: ThemeChoice }>): ReactElement {
  return (
    <ThemeProvider choice={theme}>
      <Column>{children}</Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
