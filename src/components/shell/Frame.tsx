import { hide } from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from '@/context/locale';
import { ThemeProvider, usePalette } from '@/context/theme';
import { COLUMN_WIDTH } from '@/theme/layout';

import { InputRoot } from './InputRoot';

function Column({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.ground, { backgroundColor: palette.page }]}>
      <View onLayout={() => hide()} style={styles.column}>
        {children}
      </View>
    </View>
  );
}

/** The themed ground, with a centred column on a wide screen. The splash lifts once it is laid out. */
export function Ground({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider>
      <Column>{children}</Column>
    </ThemeProvider>
  );
}

/** What every screen needs and no data decides, so that it is set up while the database opens. */
export function Frame({ children }: PropsWithChildren): ReactElement {
  return (
    <LocaleProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <InputRoot>{children}</InputRoot>
      </SafeAreaProvider>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
