import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { HeldFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';
import { BACKED_UP_SETTINGS, type Backup } from '@/domain/backup/format';
import { entriesToRestore, mergedProfile } from '@/domain/backup/merge';
import { readBackup } from '@/domain/backup/read';
import type { Measurement } from '@/domain/model';
import { round } from '@/domain/rounding';
import { batchesOf } from '@/domain/transfer/batches';
import { sha256 } from '@/services/backup';
import { runJob } from '@/services/runJob';

import { WRITE } from './client';
import { useEntriesChanged } from './entries';
import { useRemember, useRemembered } from './preferences';
import { PROFILE } from './profile';

export interface RestorePlan {
  backup: Backup;
  entries: Measurement[];
  /** Whether the backup will then hold every entry here. */
  coversAll: boolean;
}

export function useRestorePlan(file: HeldFile): UseQueryResult<RestorePlan> {
  const { repository } = useServices();
  return useQuery({
    queryKey: ['restorePlan', file.id],
    gcTime: 0,
    structuralSharing: false,
    queryFn: async () => {
      const backup = await readBackup(await file.read(), sha256, runJob);
      const stored = (await repository.mapMeasurements((page) => page)).flat();
      return {
        backup,
        entries: await runJob(entriesToRestore(backup.entries, stored)),
        coversAll: stored.length === 0,
      };
    },
  });
}

export function useRestore(onProgress: (share: number) => void): (plan: RestorePlan) => Promise<void> {
  const { repository } = useServices();
  const client = useQueryClient();
  const remembered = useRemembered();
  const remember = useRemember();
  const changed = useEntriesChanged();
  return useMutation({
    mutationKey: WRITE,
    scope: { id: 'profile' },
    mutationFn: async ({ backup: { profile, settings, madeAt }, entries, coversAll }: RestorePlan) => {
      const merged = mergedProfile(await repository.getProfile(), profile);
      await repository.restore(merged, batchesOf(entries), (written) =>
        onProgress(round(written / entries.length, 2)),
      );
      const unset = BACKED_UP_SETTINGS.filter(
        (name) => settings[name] !== undefined && remembered[name] === undefined,
      );
      await remember({
        ...Object.fromEntries(unset.map((name) => [name, settings[name]])),
        lastBackup: coversAll ? madeAt : (remembered.lastBackup ?? ''),
      });
      await changed();
      client.setQueryData(PROFILE, merged);
    },
  }).mutateAsync;
}
