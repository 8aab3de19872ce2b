import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { TapShield } from '@/components/shell/TapShield';
import { Travel } from '@/components/shell/Travel';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { useProfileIfAny } from '@/context/profile';
import { usePalette } from '@/context/theme';
import { useStillness } from '@/hooks/useStillness';
import { checkClock } from '@/services/clock';
import { SCREEN_MS } from '@/theme/layout';

import { later, LaterToaster } from './later';
import { Stack } from './navigators';
import { Tabs } from './Tabs';

function presented(as: 'card' | 'fullScreenModal', still: boolean): NativeStackNavigationOptions {
  return {
    headerShown: false,
    presentation: as,
    animation: still ? 'none' : as === 'card' ? 'default' : 'slide_from_bottom',
    animationDuration: SCREEN_MS,
  };
}

export function Navigation(): ReactElement {
  const palette = usePalette();
  const still = useStillness();
  const onboarded = useProfileIfAny() !== null;
  const modal = presented('fullScreenModal', still);
  const theme = {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.page, card: palette.card, text: palette.ink },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onStateChange={checkClock}>
      <Stack.Navigator
        layout={({ state, children }) => (
          <>
            {children}
            <AfterFirstPaint>
              <LaterToaster overTabs={state.index === 0} />
            </AfterFirstPaint>
            <Travel onTabs={onboarded && state.index === 0} />
          </>
        )}
        screenLayout={({ children }) => (
          <CrashBoundary>
            {children}
            <TapShield />
          </CrashBoundary>
        )}
        screenOptions={presented('card', still)}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Editor" getComponent={later('Editor')} options={modal} />
            <Stack.Screen name="Height" getComponent={later('Height')} options={modal} />
            <Stack.Screen name="Month" getComponent={later('Month')} options={modal} />
            <Stack.Screen name="Day" getComponent={later('Day')} />
            <Stack.Screen name="Goal" getComponent={later('Goal')} options={modal} />
            <Stack.Screen name="Units" getComponent={later('Units')} />
            <Stack.Screen name="Backup" getComponent={later('Backup')} />
            <Stack.Screen name="Reminder" getComponent={later('Reminder')} />
            <Stack.Screen name="Summary" getComponent={later('Summary')} />
            <Stack.Screen name="Language" getComponent={later('Language')} />
            <Stack.Screen name="AboutBmi" getComponent={later('AboutBmi')} />
            <Stack.Screen name="Disclaimer" getComponent={later('Disclaimer')} />
            <Stack.Screen name="Privacy" getComponent={later('Privacy')} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={later('Onboarding')} options={modal} />
        )}
        <Stack.Screen name="Import" navigationKey={String(onboarded)} getComponent={later('Import')} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
