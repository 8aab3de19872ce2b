import { skipToken, useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { HeldFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';
import { BACKED_UP_SETTINGS, type Backup } from '@/domain/backup/format';
import type { OwnBackup, Unsaved } from '@/domain/backup/keeping';
import { entriesToRestore, mergedProfile } from '@/domain/backup/merge';
import { readBackup } from '@/domain/backup/read';
import { dayOf } from '@/domain/days';
import type { Measurement } from '@/domain/model';
import { round } from '@/domain/rounding';
import { batchesOf } from '@/domain/transfer/batches';
import { addToFolder, backupFile, sha256 } from '@/services/backup';
import { runJob } from '@/services/runJob';

import { WRITE } from './client';
import { useEntriesChanged } from './entries';
import { useRemember, useRemembered } from './preferences';
import { profileQuery } from './profile';
import { useReading } from './readings';

export function useUnsaved(): Unsaved | undefined {
  const { lastBackup = '' } = useRemembered();
  return useReading(['unsaved', lastBackup], async (repository) => {
    const { count, first } = await repository.changedSince(lastBackup);
    return { count, since: first ? dayOf(first) : null };
  }).data;
}

/** What keeps automatic backups from being made, if anything. */
export function useBackupTrouble(): 'folderGone' | 'failed' | null {
  const { folders } = useServices().files;
  const { backupFolder, backupFailed } = useRemembered();
  const { data, isError } = useQuery({
    queryKey: ['backupFolder', backupFolder, backupFailed],
    queryFn: folders && backupFolder ? () => folders.exists(backupFolder) : skipToken,
    refetchOnWindowFocus: 'always',
  });
  if (!backupFolder) return null;
  return data === false || isError ? 'folderGone' : backupFailed ? 'failed' : null;
}

/** Backs up into a folder, which is then the one for automatic backups. With no entries it writes and prunes nothing. */
export function useBackUpToFolder(): (folder: string) => Promise<boolean> {
  const {
    repository,
    preferences,
    files: { folders },
  } = useServices();
  const client = useQueryClient();
  const remember = useRemember();
  return useMutation({
    scope: { id: 'backup' },
    mutationFn: async (backupFolder: string) => {
      const now = new Date();
      const kept = await preferences.read();
      const file = await backupFile(repository, kept, now);
      if (!file || !folders) return false;
      if ((await repository.countMeasurements()) === 0)
        return remember({ backupFolder, changedAt: '', backupFailed: '' }).then(() => false);
      const own: OwnBackup[] = kept.backupFolder === backupFolder ? JSON.parse(kept.ownBackups || '[]') : [];
      const ownBackups = JSON.stringify(await addToFolder(folders, backupFolder, file, own, dayOf(now)));
      if (await repository.getProfile())
        await remember({ backupFolder, ownBackups, lastBackup: now.toISOString(), backupFailed: '' });
      return true;
    },
    onSettled: () => client.invalidateQueries({ queryKey: ['backupFolder'] }),
  }).mutateAsync;
}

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
      client.setQueryData(profileQuery(repository).queryKey, merged);
    },
  }).mutateAsync;
}
