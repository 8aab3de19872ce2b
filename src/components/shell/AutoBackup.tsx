import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useBackUpToFolder } from '@/hooks/data/backup';
import { WRITE } from '@/hooks/data/client';
import { useRemember, useRemembered } from '@/hooks/data/preferences';

/** Long enough for a few changes in a row to share one backup. */
const QUIET_MS = 4000;

/** Backs up into the chosen folder after changes. One that is missed or fails is made up for at the next chance. */
export function AutoBackup({ folder }: { folder: string }): null {
  const client = useQueryClient();
  const { changedAt = '', lastBackup = '' } = useRemembered();
  const remember = useRemember();
  const backUp = useBackUpToFolder();

  useEffect(
    () =>
      client.getMutationCache().subscribe((event) => {
        if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          event.mutation.options.mutationKey === WRITE
        )
          // Later than the last backup even if the clock has been set back.
          void remember({
            changedAt: new Date(Math.max(Date.now(), (Date.parse(lastBackup) || 0) + 1)).toISOString(),
          });
      }),
    [client, lastBackup, remember],
  );

  const due = changedAt > lastBackup && changedAt;
  useEffect(() => {
    if (!due) return undefined;
    const run = (): void => {
      clearTimeout(timer);
      backUp(folder).catch(() => remember({ backupFailed: 'true' }));
    };
    const timer = setTimeout(run, QUIET_MS);
    // Timers stop in the background, where most people go straight after logging.
    const leaving = AppState.addEventListener('change', run);
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [backUp, due, folder, remember]);
  return null;
}
