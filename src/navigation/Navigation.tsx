import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStillness } from '@/hooks/useStillness';

import { TapShield } from '@/components/shell/TapShield';
import { Toaster } from '@/components/shell/Toaster';
import { Travel } from '@/components/shell/Travel';
import { useProfileIfAny } from '@/context/profile';
import { usePalette } from '@/context/theme';
import { AboutBmiScreen } from '@/screens/AboutBmiScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { DayScreen } from '@/screens/DayScreen';
import { DisclaimerScreen } from '@/screens/DisclaimerScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { GoalScreen } from '@/screens/GoalScreen';
import { HeightScreen } from '@/screens/HeightScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { LanguageScreen } from '@/screens/LanguageScreen';
import { MonthScreen } from '@/screens/MonthScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ReminderScreen } from '@/screens/ReminderScreen';
import { SummaryScreen } from '@/screens/SummaryScreen';
import { UnitsScreen } from '@/screens/UnitsScreen';
import { checkClock } from '@/services/clock';
import { SCREEN_MS } from '@/theme/layout';

import type { StackRoutes } from './routes';
import { Scene } from './Scene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function presented(as: 'card' | 'fullScreenModal', still: boolean): NativeStackNavigationOptions {
  return {
    headerShown: false,
    // In a browser, any other presentation throws away the layout of the screen beneath.
    presentation: Platform.OS === 'web' ? 'transparentModal' : as,
    animation: still ? 'none' : as === 'card' ? 'default' : 'slide_from_bottom',
    animationDuration: SCREEN_MS,
  };
}

/** With inline requires, `getComponent` leaves a screen's code unrun until it is opened. */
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
    <NavigationContainer
      theme={theme}

      documentTitle={{ enabled: false }}
      onStateChange={checkClock}
    >
      <Stack.Navigator
        layout={({ state, children }) => (
          <>
            {children}
            <Toaster overTabs={state.index === 0} />
            <Travel onTabs={onboarded && state.index === 0} />
          </>
        )}
        screenLayout={({ children }) => (
          <Scene>
            {children}
            <TapShield />
          </Scene>
        )}
        screenOptions={presented('card', still)}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Editor" getComponent={() => EditorScreen} options={modal} />
            <Stack.Screen name="Height" getComponent={() => HeightScreen} options={modal} />
            <Stack.Screen name="Month" getComponent={() => MonthScreen} options={modal} />
            <Stack.Screen name="Day" getComponent={() => DayScreen} />
            <Stack.Screen name="Goal" getComponent={() => GoalScreen} options={modal} />
            <Stack.Screen name="Units" getComponent={() => UnitsScreen} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen name="Reminder" getComponent={() => ReminderScreen} />
            <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
            <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
            <Stack.Screen name="AboutBmi" getComponent={() => AboutBmiScreen} />
            <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} options={modal} />
        )}
        <Stack.Screen name="Import" navigationKey={String(onboarded)} getComponent={() => ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
