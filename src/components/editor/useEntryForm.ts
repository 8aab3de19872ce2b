import { useEffect, useState } from 'react';

import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { ENTRY_FIELDS, readEntryDraft, type EntryDraft, type ReadDraft } from '@/domain/entryDraft';
import type { BodyField, EntryValues, Instant } from '@/domain/model';
import { pickedMoment, wholeMinute } from '@/domain/moments';
import { BODY_UNITS } from '@/domain/units';
import type { EntryProblems } from '@/domain/validation';
import { entryMessages } from '@/locales/problems';
import { watchClock } from '@/services/clock';

export interface FormField {
  text: string;
  error?: string;
  /** New each time that Save stops at this field. */
  cue?: object;
  onChange(text: string): void;
  onLeave(): void;
}

export interface EntryForm {
  field(name: keyof EntryValues): FormField;
  setWeight(weightKg: number): void;
  /** The weight that would be stored, while it is valid. */
  weightKg: number | null;
  takenAt: Instant;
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
  const { unitSystem } = useProfile();
  const { format } = useLocale();
  const [draft, setDraft] = useState<EntryDraft>({});
  const [shownProblems, setShownProblems] = useState<EntryProblems>({});
  const [stop, setStop] = useState<{ at?: keyof EntryValues }>({});
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => watchClock(() => setMinute(thisMinute())), []);

  const base = { ...BLANK, ...given, takenAt: given.takenAt ?? minute };
  const amountText = (field: BodyField, value: string | number | null): string =>
    typeof value === 'number' ? format.amount(value, BODY_UNITS[field][unitSystem]) : (value ?? '');
  const textsOf = (over: EntryDraft): Record<keyof EntryValues, string> => ({
    weightKg: amountText('weightKg', over.weightKg ?? base.weightKg),
    waistCm: amountText('waistCm', over.waistCm ?? base.waistCm),
    takenAt: over.takenAt ?? base.takenAt,
    note: over.note ?? base.note ?? '',
  });
  const read = (over: EntryDraft): ReadDraft =>
    readEntryDraft(over, { ...base, takenAt: given.takenAt ?? thisMinute() }, unitSystem, new Date());
  const [opened, texts, live] = [textsOf({}), textsOf(draft), read(draft)];
  const messages = entryMessages(shownProblems, unitSystem, format);

  function change(name: keyof EntryValues, value: string | number): void {
    const touched = {
      [name]: name === 'takenAt' && value ? pickedMoment(new Date(value), base.takenAt, new Date()) : value,
    };
    setDraft((held) => ({ ...held, ...touched }));
    // A picker has no leaving, so a future time is named as soon as it is picked.
    const future = read(touched).problems.takenAt === 'future';
    setShownProblems((problems) => ({
      ...problems,
      entry: undefined,
      [name]: future ? 'future' : undefined,
    }));
  }

  return {
    weightKg: live.problems.weightKg ? null : live.values.weightKg,
    takenAt: texts.takenAt || base.takenAt,
    error: messages.entry,
    unsaved: ENTRY_FIELDS.some((name) => texts[name] !== opened[name]),
    setWeight: (weightKg) => change('weightKg', weightKg),
    field: (name) => ({
      text: texts[name],
      error: messages[name],
      cue: stop.at === name ? stop : undefined,
      onChange: (text) => change(name, text),
      onLeave: () => setShownProblems((problems) => ({ ...problems, [name]: read(draft).problems[name] })),
    }),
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
