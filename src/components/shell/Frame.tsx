import { hide } from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { LocaleProvider } from '@/context/locale';
import { ThemeProvider, usePalette } from '@/context/theme';
import { COLUMN_WIDTH } from '@/theme/layout';

/** The themed ground, with a centred column on a wide screen. The splash lifts once it is laid out. */
function Ground({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  return (
    <GestureHandlerRootView style={[styles.ground, { backgroundColor: palette.page }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <View onLayout={() => hide()} style={styles.column}>
            {children}
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** What every screen needs, a fault's too. */
export function Frame({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider>
      <LocaleProvider>
        <Ground>{children}</Ground>
      </LocaleProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
