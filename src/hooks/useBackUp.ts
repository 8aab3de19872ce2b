import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { backupFile } from '@/services/backup';
import { toast } from '@/services/toast';

import { useBackUpToFolder, useBackupTrouble } from './data/backup';
import { useRemember, useRemembered } from './data/preferences';
import { useAction } from './useAction';
import { useFailure } from './useFailure';

interface BackUp {
  busy: boolean;
  /** Into the chosen folder where there is one that works, or else wherever the person now chooses. */
  now(): void;
  intoAnotherFolder(): void;
}

export function useBackUp(): BackUp {
  const { t } = useLocale();
  const { repository, files } = useServices();
  const { announceFailure } = useFailure();
  const remembered = useRemembered();
  const remember = useRemember();
  const toFolder = useBackUpToFolder();
  const gone = useBackupTrouble() === 'folderGone';

  async function handOver(): Promise<void> {
    const now = new Date();
    const file = await backupFile(repository, remembered, now);
    async function record(saved: boolean): Promise<void> {
      if (!saved || !(await repository.getProfile())) return;
      await remember({ lastBackup: now.toISOString() });
      toast.done(t('backup.saved'));
    }
    if (file)
      files
        .save(file)
        .then(record)
        .catch((error) => announceFailure(t('backup.failed'), error));
  }

  const { run, busy } = useAction(async (choose: boolean) => {
    if (!files.folders) return handOver();
    const folder = (!choose && !gone && remembered.backupFolder) || (await files.folders.pick());
    if (folder) toast.done(t((await toFolder(folder)) ? 'backup.saved' : 'backup.nothingYet'));
  }, t('backup.failed'));

  return { busy, now: () => run(false), intoAnotherFolder: () => run(true) };
}
