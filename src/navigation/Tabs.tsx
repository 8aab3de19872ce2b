import type { ReactElement } from 'react';

import { Chores } from '@/components/shell/Chores';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { TodayScreen } from '@/screens/TodayScreen';

import { later } from './later';
import { Tab } from './navigators';
import { TabBar } from './TabBar';

export function Tabs(): ReactElement {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Progress" getComponent={later('Progress')} />
        <Tab.Screen name="History" getComponent={later('History')} />
        <Tab.Screen name="Settings" getComponent={later('Settings')} />
      </Tab.Navigator>
      <AfterFirstPaint>
        <Chores />
      </AfterFirstPaint>
    </>
  );
}
