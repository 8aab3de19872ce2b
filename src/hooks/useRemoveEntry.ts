import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import type { Measurement } from '@/domain/model';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { useDeleteEntry, useInsertEntry } from './data/entries';
import { useEntryText } from './useEntryText';
import { useFailure } from './useFailure';

/** Asks first and offers Undo after. False if the user cancels. */
export function useRemoveEntry(): (entry: Measurement) => Promise<boolean> {
  const { t } = useLocale();
  const { explain } = useFailure();
  const confirm = useConfirm();
  const deleteEntry = useDeleteEntry();
  const insert = useInsertEntry();
  const textOf = useEntryText();

  function restore(entry: Measurement): void {
    insert(entry).then(
      () => toast.done(t('editor.restored')),
      (error) =>
        toast.offer({
          kind: 'error',
          message: explain(t('editor.restoreFailed'), error),
          label: t('common.retry'),
          run: () => restore(entry),
        }),
    );
  }

  return async (entry) => {
    const { when, values } = textOf(entry);
    if (
      !(await confirm({
        title: t('editor.deleteTitle'),
        message: `${when}\n${values}`,
        confirm: t('common.delete'),
      }))
    )
      return false;
    const deleted = await deleteEntry(entry);
    haptics.deleted();
    if (deleted)
      toast.offer({
        kind: 'success',
        message: t('editor.deleted'),
        detail: `${values} · ${when}`,
        label: t('common.undo'),
        run: () => restore(deleted),
      });
    return true;
  };
}
