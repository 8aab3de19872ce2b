import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { HealthStore } from '@/services/health/store';

export interface PresentStore {
  store: HealthStore;
  needsProvider: boolean;
}

/** Null on a device with no health store. Asked again in the foreground, as a provider may have been installed. */
export function useHealthStore(): PresentStore | null {
  const { health: store } = useServices();
  const { data, isPending } = useQuery({
    queryKey: ['healthAvailability'],
    queryFn: store ? () => store.isAvailable() : skipToken,
    refetchOnWindowFocus: 'always',
    retryOnMount: false,
  });
  return store && !isPending && data !== 'unavailable'
    ? { store, needsProvider: data === 'needsProvider' }
    : null;
}
