import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import type { OwnBackup, Unsaved } from '@/domain/backup/keeping';
import { dayOf } from '@/domain/days';
import { addToFolder, backupFile } from '@/services/backup';

import { useRemember, useRemembered } from './preferences';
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
