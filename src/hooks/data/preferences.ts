import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { BackupHead } from '@/domain/backup/format';
import type { Remembered } from '@/services/preferences';
import { attempt } from '@/services/report';

import { WRITE } from './client';

export const PREFERENCES = ['preferences'];

export function useRemembered(): Remembered {
  const { preferences } = useServices();
  return useQuery({ queryKey: PREFERENCES, queryFn: () => preferences.read() }).data ?? {};
}

/** Shows at once, and is kept for the next launch. */
export function useRemember(): (facts: Remembered) => Promise<void> {
  const { preferences } = useServices();
  const client = useQueryClient();
  return async (facts) => {
    client.setQueryData<Remembered>(PREFERENCES, (held) => ({ ...held, ...facts }));
    await attempt('keeping a preference', preferences.write(facts));
  };
}

/** The same, for a setting whose change is worth an automatic backup. */
export function useChoose(): (settings: BackupHead['settings']) => Promise<void> {
  return useMutation({ mutationKey: WRITE, mutationFn: useRemember() }).mutateAsync;
}
