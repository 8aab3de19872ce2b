import { useLocale } from '@/context/locale';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { useRemoveImport } from './data/entries';
import { useAction } from './useAction';

export function useUndoImport(): () => void {
  const { t } = useLocale();
  const remove = useRemoveImport();
  return useAction(async () => {
    const { removed, kept } = await remove();
    haptics.deleted();
    toast.done(
      [t('transfer.undone', { count: removed }), kept > 0 && t('transfer.kept', { count: kept })]
        .filter(Boolean)
        .join(' '),
    );
  }, t('transfer.undoFailed')).run;
}
