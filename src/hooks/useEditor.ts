import { startOfMinute } from 'date-fns/startOfMinute';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Instant, Measurement } from '@/domain/model';
import { editor } from '@/locales/editor';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { useAction } from './useAction';
import { useEntryForm, type EntryForm } from './useEntryForm';
import { useEntryWrites } from './useEntryWrites';
import { useFormExit } from './useFormExit';

/** A stored entry to edit, or else the time of a new one, which defaults to now. */
export type EditorTarget = {
  entry?: Measurement;
  takenAt?: Instant;
};

interface Editor {
  form: EntryForm;
  error: string | false;
  save(): void;
  remove(): void;
}

export function useEditor({ entry, takenAt }: EditorTarget): Editor {
  // Whole minutes, as the pickers give: entries that show the same time are then ordered as they were added.
  const [openedAt] = useState(() => startOfMinute(new Date()).toISOString());
  const form = useEntryForm(
    entry ?? { takenAt: takenAt ?? openedAt, weightKg: null, waistCm: null, note: null },
  );
  const exit = useFormExit(form.unsaved);
  const writes = useEntryWrites();

  const save = useAction(async () => {
    if (exit.hasLeft()) return;
    const values = form.submit();
    // The field at fault may be under the keyboard.
    if (!values) return Keyboard.dismiss();
    const now = new Date().toISOString();
    await writes.save({ id: randomUUID(), createdAt: now, ...entry, ...values, updatedAt: now });
    haptics.saved();
    toast.done(editor.saved);
    exit.leave();
  });

  const remove = useAction(async () => {
    if (entry && !exit.hasLeft() && (await writes.remove(entry))) exit.leave();
  });

  return {
    form,
    error: form.error ?? ((remove.failed && editor.deleteFailed) || (save.failed && editor.saveFailed)),
    save: save.run,
    remove: remove.run,
  };
}
