import { useQueryClient } from '@tanstack/react-query';

import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { useShowProfile } from '@/context/profile';
import { useServices } from '@/context/services';
import { settings } from '@/locales/settings';
import { explain } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { attempt } from '@/services/report';
import { toast } from '@/services/toast';

import { useAction } from './useAction';

/** "Delete all my data": the database, every cache, and a toast's Undo, which holds an entry. */
export function useReset(): () => void {
  const { repository, preferences, files } = useServices();
  const { format } = useLocale();
  const client = useQueryClient();
  const confirm = useConfirm();
  const showProfile = useShowProfile();

  async function erase(): Promise<void> {
    toast.withdrawAll();
    await repository.clearAll();
    const emptied = await attempt(
      'emptying the caches',
      Promise.all([preferences.clear(), files.removeCopies()]),
    );
    showProfile(null);
    client.removeQueries();
    haptics.deleted();
    if (!emptied) toast.failed(settings.resetIncomplete);
  }

  return useAction(
    async () => {
      const message = settings.resetMessage(format.number(await repository.countMeasurements()));
      const confirmed = await confirm({
        title: settings.resetTitle,
        message,
        confirm: settings.resetConfirm,
      });
      if (confirmed) await erase();
    },
    (error) => toast.failed(explain(settings.resetFailed, error)),
  ).run;
}
