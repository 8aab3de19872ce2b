import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ProgressParams } from '@/components/progress/useProgressView';
import type { Day } from '@/domain/days';
import type { EditorParams } from '@/screens/EditorScreen';
import type { MonthParams } from '@/screens/MonthScreen';

export type TabRoutes = {
  Today: undefined;
  Progress: ProgressParams | undefined;
  History: { month: Day } | undefined;
  Settings: { show: 'health' } | undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: EditorParams;
  Month: MonthParams;
  Day: { day: Day };
  Goal: undefined;
  Backup: undefined;
  Language: undefined;
  Reminder: undefined;
  Summary: undefined;
  Units: undefined;
  Height: undefined;
  Import: undefined;
  AboutBmi: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
};

// Types every useNavigation() in the layers below, which cannot import from here.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
