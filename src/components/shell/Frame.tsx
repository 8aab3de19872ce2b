import { hide } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from '@/context/locale';
import { ThemeProvider, usePalette } from '@/context/theme';
import type { ThemeChoice } from '@/domain/model';
import { COLUMN_WIDTH } from '@/theme/layout';

import { InputRoot } from './InputRoot';

function Column({ unseen, children }: PropsWithChildren<{ unseen?: boolean }>): ReactElement {
  useEffect(() => {
    if (!unseen) hide();
  }, [unseen]);
  const palette = usePalette();
  return (
    <View style={[styles.ground, { backgroundColor: palette.page }]}>
      <View collapsable={false} aria-hidden={unseen} style={[styles.column, unseen && styles.unseen]}>
        {children}
      </View>
    </View>
  );
}

/** The themed ground, with a centred column on a wide screen. The splash lifts once it is seen. */
export function Ground({
  theme = 'system',
  ...column
}: PropsWithChildren<{ theme?: ThemeChoice; unseen?: boolean }>): ReactElement {
  return (
    <ThemeProvider choice={theme}>
      <Column {...column} />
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
  unseen: { opacity: 0, pointerEvents: 'none' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
