import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy } from 'react';

import type { Environment } from '@/services/environment';
import { attempt } from '@/services/report';

/** The database opens, off the JavaScript thread, while the screens' code is still loading. */
export function start(device: Environment): void {
  const headStart = [device.openRepository()];
  void attempt('starting', Promise.all([preventAutoHideAsync(), ...headStart]));
  const environment: Environment = {
    ...device,
    openRepository: () => headStart.pop() ?? device.openRepository(),
  };

  const App = lazy(async () => ({ default: (await screens).App }));
  registerRootComponent(() => <App environment={environment} />);
  // Last, because a browser can fetch a split bundle only once `expo` has run, which it does on first use.
  const screens = import('./App');
}
