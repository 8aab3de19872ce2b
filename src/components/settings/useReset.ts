import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { useEraseEverything } from '@/hooks/data/profile';
import { useAction } from '@/hooks/useAction';
import { useBackUp } from '@/hooks/useBackUp';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

/** "Delete all my data". It also ends each Undo, which holds an entry. */
export function useReset(): () => void {
  const { repository } = useServices();
  const { t } = useLocale();
  const confirm = useConfirm();
  const backUp = useBackUp();
  const erase = useEraseEverything();

  return useAction(async () => {
    const count = await repository.countMeasurements();
    const confirmed = await confirm({
      title: t('settings.resetTitle'),
      message: t('settings.resetMessage', { count }),
      confirm: t('settings.resetConfirm'),
      instead: count > 0 ? { label: t('backup.first'), run: backUp.now } : undefined,
    });
    if (!confirmed) return;
    toast.withdrawAll();
    const emptied = await erase();
    haptics.deleted();
    if (!emptied) toast.failed(t('settings.resetIncomplete'));
  }, t('settings.resetFailed')).run;
}
