import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Chores } from '@/components/shell/Chores';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TodayScreen } from '@/screens/TodayScreen';

import type { TabRoutes } from './routes';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
        <Tab.Screen name="History" getComponent={() => HistoryScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
      <AfterFirstPaint>
        <Chores />
      </AfterFirstPaint>
    </>
  );
}
