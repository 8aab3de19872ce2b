import { useConfirm } from '@/context/confirm';
import type { Measurement } from '@/domain/model';
import { common } from '@/locales/common';
import { editor } from '@/locales/editor';
import { explain } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { useDeleteEntry, useInsertEntry } from './data/entries';
import { useEntryText } from './useEntryText';

/** Asks first and offers Undo after. False if the user cancels. */
export function useRemoveEntry(): (entry: Measurement) => Promise<boolean> {
  const confirm = useConfirm();
  const deleteEntry = useDeleteEntry();
  const insert = useInsertEntry();
  const textOf = useEntryText();

  function restore(entry: Measurement): void {
    insert(entry).then(
      () => toast.done(editor.restored),
      (error) =>
        toast.offer({
          kind: 'error',
          message: explain(editor.restoreFailed, error),
          label: common.retry,
          run: () => restore(entry),
        }),
    );
  }

  return async (entry) => {
    const { when, values } = textOf(entry);
    if (
      !(await confirm({ title: editor.deleteTitle, message: `${when}\n${values}`, confirm: common.delete }))
    )
      return false;
    const deleted = await deleteEntry(entry);
    haptics.deleted();
    if (deleted)
      toast.offer({
        kind: 'success',
        message: editor.deleted,
        detail: `${values} · ${when}`,
        label: common.undo,
        run: () => restore(deleted),
      });
    return true;
  };
}
