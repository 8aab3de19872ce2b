import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useLocale } from '@/context/locale';
import { cursorAfter } from '@/domain/entryOrder';
import type { EntryCursor, Instant, Measurement } from '@/domain/model';
import { useInsertEntry, useUpdateEntry } from '@/hooks/data/entries';
import { useAction } from '@/hooks/useAction';
import { useFailure } from '@/hooks/useFailure';
import { useRemoveEntry } from '@/hooks/useRemoveEntry';
import { useSave } from '@/hooks/useSave';

import { useEntryForm, type EntryForm } from './useEntryForm';
import { useJumpQuestion } from './useJumpQuestion';

/** A stored entry to edit, or else the time of a new one, which defaults to the moment of saving. */
export interface EditorSubject {
  entry?: Measurement;
  takenAt?: Instant;
}

interface Editor {
  form: EntryForm;
  /** Where the entry would stand in the history. */
  place: EntryCursor;
  error: string | false;
  save(): void;
  remove(): void;
}

export function useEditor({ entry, takenAt }: EditorSubject): Editor {
  const { t } = useLocale();
  const { explain } = useFailure();
  const form = useEntryForm(entry ?? { takenAt });
  const insert = useInsertEntry();
  const update = useUpdateEntry();
  const removeEntry = useRemoveEntry();
  const isMeant = useJumpQuestion();
  const [gone, setGone] = useState(false);
  const placeAt = (at: Instant): EntryCursor =>
    entry ? { id: entry.id, createdAt: entry.createdAt, takenAt: at } : cursorAfter(at);

  async function store(): Promise<string | null> {
    const valid = form.submit();
    if (!valid) return null;
    const { values, changes } = valid;
    if (changes.weightKg && !(await isMeant(values, placeAt(values.takenAt)))) return null;
    const now = new Date().toISOString();
    if (!entry)
      await insert({
        ...values,
        id: randomUUID(),
        importKey: null,
        inLastImport: false,
        createdAt: now,
        updatedAt: now,
      });
    else if (Object.keys(changes).length > 0 && !(await update({ entry, changes }))) {
      setGone(true);
      return null;
    }
    return t('editor.saved');
  }

  const save = useSave(store, { unsaved: form.unsaved });
  const remove = useAction(async () => {
    if (entry && (await removeEntry(entry))) save.leave();
  });

  return {
    form,
    place: placeAt(form.takenAt.text),
    error:
      form.error ??
      ((gone && t('editor.gone.title')) ||
        (remove.error && explain(t('editor.deleteFailed'), remove.error)) ||
        (!!save.error && explain(t('editor.saveFailed'), save.error))),
    save: save.run,
    remove: remove.run,
  };
}
