import { useQueryClient } from '@tanstack/react-query';

import { useConfirm } from '@/context/confirm';
import { useServices } from '@/context/services';
import type { Measurement } from '@/domain/model';
import { common } from '@/locales/common';
import { editor } from '@/locales/editor';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { ENTRIES } from './queryClient';
import { useEntryText } from './useEntryText';

interface EntryWrites {
  save(entry: Measurement): Promise<void>;
  /** Asks first and offers Undo after. False if the user cancels. */
  remove(entry: Measurement): Promise<boolean>;
}

export function useEntriesChanged(): () => void {
  const client = useQueryClient();
  // A first read that is still under way would otherwise land, as fresh, with what it saw before the write.
  return () => {
    void client.cancelQueries({ queryKey: [ENTRIES] });
    void client.invalidateQueries({ queryKey: [ENTRIES] });
  };
}

export function useEntryWrites(): EntryWrites {
  const { repository } = useServices();
  const confirm = useConfirm();
  const changed = useEntriesChanged();
  const textOf = useEntryText();

  const save = (entry: Measurement): Promise<void> => repository.saveMeasurement(entry).then(changed);

  function restore(entry: Measurement): void {
    save(entry).then(
      () => toast.done(editor.restored),
      () => toast.failed(editor.restoreFailed, { label: common.retry, run: () => restore(entry) }),
    );
  }

  async function remove(entry: Measurement): Promise<boolean> {
    const { when, values } = textOf(entry);
    if (
      !(await confirm({ title: editor.deleteTitle, message: `${when}\n${values}`, confirm: common.delete }))
    )
      return false;
    await repository.deleteMeasurement(entry.id);
    changed();
    haptics.deleted();
    toast.done(editor.deleted, { label: common.undo, run: () => restore(entry) });
    return true;
  }

  return { save, remove };
}
