import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Metric } from '@/domain/metrics';
import type { EditorParams } from '@/screens/EditorScreen';

export type TabRoutes = {
  Today: undefined;
  Progress: { metric: Metric } | undefined;
  History: undefined;
  Settings: { show: 'health' } | undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: EditorParams;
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
