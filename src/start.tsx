import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy } from 'react';

import type { Environment } from '@/services/environment';
import { attempt } from '@/services/report';
import { whenLoaded } from '@/services/whenLoaded';

/** The database opens, off the JavaScript thread, while the screens' code is still loading. */
export function start(device: Environment): void {
  const headStart = [device.openRepository()];
  void attempt('starting', Promise.all([preventAutoHideAsync(), ...headStart]));
  const environment: Environment = {
    ...device,
    openRepository: () => headStart.pop() ?? device.openRepository(),
  };

  const App = lazy(async () => ({ default: (await import('./App')).App }));
  whenLoaded(() => registerRootComponent(() => <App environment={environment} />));
}
