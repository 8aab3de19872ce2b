import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Environment } from '@/services/environment';

import { App } from './App';

export function start(environment: Environment): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App environment={environment} />);
}
