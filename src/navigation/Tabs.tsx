import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Chores } from '@/components/shell/Chores';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { useProfileIfAny } from '@/context/profile';
import { TodayScreen } from '@/screens/TodayScreen';

import { FetchLaterScreens, later } from './later';
import type { TabRoutes } from './routes';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const profile = useProfileIfAny();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Progress" getComponent={later('Progress')} />
        <Tab.Screen name="History" getComponent={later('History')} />
        <Tab.Screen name="Settings" getComponent={later('Settings')} />
      </Tab.Navigator>
      {profile && (
        <AfterFirstPaint>
          <Chores />
          <FetchLaterScreens />
        </AfterFirstPaint>
      )}
    </>
  );
}
