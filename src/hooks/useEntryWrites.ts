import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useConfirm } from '@/context/confirm';
import { useServices } from '@/context/services';
import type { EntryCursor, EntryValues, Measurement } from '@/domain/model';
import { common } from '@/locales/common';
import { editor } from '@/locales/editor';
import { explain } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { refreshHistory, restartHistory } from './data/history';
import { ENTRIES } from './queryClient';
import { useEntryText } from './useEntryText';

interface EntryWrites {
  add(values: EntryValues): Promise<void>;
  /** False if the entry has been deleted. */
  update(entry: Measurement, changes: Partial<EntryValues>): Promise<boolean>;
  /** Asks first and offers Undo after. False if the user cancels. */
  remove(entry: Measurement): Promise<boolean>;
}

/** Shows a write on every screen. `places` are where one entry was and is; without them, any may have changed. */
export function useEntriesChanged(): (places?: readonly EntryCursor[]) => Promise<void> {
  const { repository } = useServices();
  const client = useQueryClient();
  return async (places) => {
    if (places) await refreshHistory(client, repository, places);
    else restartHistory(client);
    // A first read that is still under way would otherwise land, as fresh, with what it saw before the write.
    void client.cancelQueries({ queryKey: [ENTRIES] });
    void client.invalidateQueries({ queryKey: [ENTRIES] });
  };
}

export function useEntryWrites(): EntryWrites {
  const { repository } = useServices();
  const confirm = useConfirm();
  const changed = useEntriesChanged();
  const textOf = useEntryText();

  const insert = (entry: Measurement): Promise<void> =>
    repository.saveMeasurement(entry).then(() => changed([entry]));

  function add(values: EntryValues): Promise<void> {
    const now = new Date().toISOString();
    return insert({ ...values, id: randomUUID(), createdAt: now, updatedAt: now });
  }

  async function update(entry: Measurement, changes: Partial<EntryValues>): Promise<boolean> {
    if (Object.keys(changes).length === 0) return true;
    const stored = await repository.updateMeasurement(entry.id, {
      ...changes,
      updatedAt: new Date().toISOString(),
    });
    await changed([entry, stored ?? entry]);
    return stored !== null;
  }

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

  async function remove(entry: Measurement): Promise<boolean> {
    const { when, values } = textOf(entry);
    if (
      !(await confirm({ title: editor.deleteTitle, message: `${when}\n${values}`, confirm: common.delete }))
    )
      return false;
    const deleted = await repository.deleteMeasurement(entry.id);
    await changed([entry]);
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
  }

  return { add, update, remove };
}
