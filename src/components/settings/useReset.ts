import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { useEraseEverything } from '@/hooks/data/profile';
import { useAction } from '@/hooks/useAction';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

/** "Delete all my data". It also ends each Undo, which holds an entry. */
export function useReset(): () => void {
  const { repository } = useServices();
  const { t } = useLocale();
  const confirm = useConfirm();
  const erase = useEraseEverything();

  return useAction(async () => {
    const message = t('settings.resetMessage', { count: await repository.countMeasurements() });
    if (!(await confirm({ title: t('settings.resetTitle'), message, confirm: t('settings.resetConfirm') })))
      return;
    toast.withdrawAll();
    const emptied = await erase();
    haptics.deleted();
    if (!emptied) toast.failed(t('settings.resetIncomplete'));
  }, t('settings.resetFailed')).run;
}
