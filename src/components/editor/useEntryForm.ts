import { useEffect, useState } from 'react';

import { ENTRY_FIELDS, readEntryDraft, type EntryDraft, type ReadDraft } from '@/domain/entryDraft';
import type { BodyField, EntryValues, Instant } from '@/domain/model';
import { pickedMoment, wholeMinute } from '@/domain/moments';
import type { EntryProblems } from '@/domain/validation';
import { useEntryMessages } from '@/hooks/useEntryMessages';
import { useMeasure } from '@/hooks/useQuantity';
import { watchClock } from '@/services/clock';

import type { AmountField, TextField } from './fields';

export interface EntryForm extends Record<BodyField, AmountField>, Record<'takenAt' | 'note', TextField> {
  /** What is wrong with the entry as a whole. */
  error?: string;
  unsaved: boolean;
  /** What to store, or null after showing what is wrong. */
  submit(): ReadDraft | null;
}

const BLANK = { weightKg: null, waistCm: null, note: null };
const thisMinute = (): Instant => wholeMinute(Date.now());

/**
 * An error shows on leaving a field or on Save, and goes as soon as the field is changed. A date that is neither
 * given nor touched follows the clock until the moment of saving.
 */
export function useEntryForm(given: Partial<EntryValues>): EntryForm {
  const measureOf = { weightKg: useMeasure('weightKg'), waistCm: useMeasure('waistCm') };
  const messagesOf = useEntryMessages();
  const [draft, setDraft] = useState<EntryDraft>({});
  const [shownProblems, setShownProblems] = useState<EntryProblems>({});
  const [stop, setStop] = useState<{ at?: keyof EntryValues }>({});
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => watchClock(() => setMinute(thisMinute())), []);

  const base = { ...BLANK, ...given, takenAt: given.takenAt ?? minute };
  const units = { weightKg: measureOf.weightKg.unit, waistCm: measureOf.waistCm.unit };
  const read = (over: EntryDraft): ReadDraft =>
    readEntryDraft(over, { ...base, takenAt: given.takenAt ?? thisMinute() }, units, new Date());
  const live = read(draft);
  const messages = messagesOf(shownProblems);

  function change<Name extends keyof EntryDraft>(name: Name, value: EntryDraft[Name]): void {
    setDraft((held) => ({ ...held, [name]: value }));
    // A picker has no leaving, so a future time is named as soon as it is picked.
    const future = read({ [name]: value }).problems.takenAt === 'future';
    setShownProblems((problems) => ({
      ...problems,
      entry: undefined,
      [name]: future ? 'future' : undefined,
    }));
  }

  const field = (name: keyof EntryValues): Omit<TextField, 'text' | 'onChange'> => ({
    error: messages[name],
    cue: stop.at === name ? stop : undefined,
    onLeave: () => setShownProblems((problems) => ({ ...problems, [name]: read(draft).problems[name] })),
  });
  const amount = (name: BodyField): AmountField => ({
    ...field(name),
    measure: measureOf[name],
    texts: measureOf[name].textsOf(draft[name] ?? base[name]),
    value: live.problems[name] ? null : live.values[name],
    onChange: (value) => change(name, value),
  });
  const textOf = (name: keyof EntryValues, over: EntryDraft): string =>
    name === 'takenAt' || name === 'note'
      ? (over[name] ?? base[name] ?? '')
      : measureOf[name].textsOf(over[name] ?? base[name]).join();

  return {
    weightKg: amount('weightKg'),
    waistCm: amount('waistCm'),
    takenAt: {
      ...field('takenAt'),
      text: textOf('takenAt', draft),
      onChange: (text) => change('takenAt', text && pickedMoment(new Date(text), base.takenAt, new Date())),
    },
    note: { ...field('note'), text: textOf('note', draft), onChange: (text) => change('note', text) },
    error: messages.entry,
    unsaved: ENTRY_FIELDS.some((name) => textOf(name, draft) !== textOf(name, {})),
    submit: () => {
      const result = read(draft);
      setShownProblems(result.problems);
      setStop({
        at: result.problems.entry ? 'weightKg' : ENTRY_FIELDS.find((name) => result.problems[name]),
      });
      return Object.keys(result.problems).length === 0 ? result : null;
    },
  };
}
