import { useState } from 'react';

import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { useServices } from '@/context/services';
import { cursorAfter } from '@/domain/entryOrder';
import { suddenJump } from '@/domain/jump';
import { unitOf } from '@/domain/metrics';
import type { EntryCursor, EntryValues, Instant, Measurement } from '@/domain/model';
import { fromUnit, shownChange } from '@/domain/units';
import { editor } from '@/locales/editor';
import { explain } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { readNeighbour } from './data/entries';
import { useAction } from './useAction';
import { useEntryForm, type EntryForm } from './useEntryForm';
import { useEntryWrites } from './useEntryWrites';
import { useFormExit } from './useFormExit';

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

/** True unless the weight looks like a slip and the person takes it back. */
function useJumpQuestion(): (values: EntryValues, place: EntryCursor) => Promise<boolean> {
  const { repository } = useServices();
  const { format } = useLocale();
  const confirm = useConfirm();
  const unit = unitOf('weight', useProfile().unitSystem);
  return async (values, place) => {
    const neighbours = await Promise.all(
      (['before', 'after'] as const).map((side) => readNeighbour(repository, 'weightKg', side, place)),
    );
    const jump = suddenJump(
      values,
      neighbours.filter((neighbour) => neighbour !== null),
    );
    if (!jump || !values.weightKg) return true;
    const change = shownChange(jump.fromKg, values.weightKg, unit);
    return confirm({
      title: editor.jump(format.quantity(fromUnit(Math.abs(change), unit), unit), change < 0, jump.side),
      message: editor.jumpDetail(format.quantity(values.weightKg, unit), format.quantity(jump.fromKg, unit)),
      confirm: editor.saveAnyway,
      harmless: true,
    });
  };
}

export function useEditor({ entry, takenAt }: EditorSubject): Editor {
  const form = useEntryForm(entry ?? { takenAt });
  const exit = useFormExit(form.unsaved);
  const writes = useEntryWrites();
  const isMeant = useJumpQuestion();
  const [gone, setGone] = useState(false);
  const placeAt = (at: Instant): EntryCursor =>
    entry ? { id: entry.id, createdAt: entry.createdAt, takenAt: at } : cursorAfter(at);

  const save = useAction(async () => {
    const valid = !exit.hasLeft() && form.submit();
    if (!valid) return;
    const { values, changes } = valid;
    if (changes.weightKg && !(await isMeant(values, placeAt(values.takenAt)))) return;
    if (!entry) await writes.add(values);
    else if (!(await writes.update(entry, changes))) return setGone(true);
    haptics.saved();
    toast.done(editor.saved);
    exit.leave();
  });

  const remove = useAction(async () => {
    if (entry && !exit.hasLeft() && (await writes.remove(entry))) exit.leave();
  });

  return {
    form,
    place: placeAt(form.takenAt),
    error:
      form.error ??
      ((gone && editor.gone.title) ||
        (remove.error && explain(editor.deleteFailed, remove.error)) ||
        (!!save.error && explain(editor.saveFailed, save.error))),
    save: save.run,
    remove: remove.run,
  };
}
