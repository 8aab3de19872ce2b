import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { report } from '@/services/report';

/** The key of each mutation that changes what a backup holds. */
export const WRITE = ['write'];

/** The scope in which changes to the pending reminders take turns. A reset is one of them. */
export const ALARMS = { id: 'alarms' };

export function createQueryClient(): QueryClient {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  // All data is local: being offline pauses nothing, and stored values change only by the app's own writes.
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => report(`reading ${String(queryKey[0])}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => report('an action', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
