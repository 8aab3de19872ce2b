import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { Preferences, Remembered } from '@/services/preferences';
import { attempt } from '@/services/report';

const KEY = ['preferences'];

export function preferencesQuery(preferences: Preferences): {
  queryKey: string[];
  queryFn(): Promise<Remembered>;
} {
  return { queryKey: KEY, queryFn: () => preferences.read() };
}

export function useRemembered(): Remembered {
  return useQuery(preferencesQuery(useServices().preferences)).data ?? {};
}

/** Shows at once, and is kept for the next launch. */
export function useRemember(): (facts: Remembered) => Promise<void> {
  const { preferences } = useServices();
  const client = useQueryClient();
  return async (facts) => {
    client.setQueryData<Remembered>(KEY, (held) => ({ ...held, ...facts }));
    await attempt('keeping a preference', preferences.write(facts));
  };
}
