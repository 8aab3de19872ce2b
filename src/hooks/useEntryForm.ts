import { useState } from 'react';

import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { ENTRY_FIELDS, readEntryDraft, type EntryDraft } from '@/domain/entryDraft';
import type { BodyField, EntryValues } from '@/domain/model';
import { BODY_UNITS } from '@/domain/units';
import type { EntryProblems } from '@/domain/validation';
import { entryMessages } from '@/locales/problems';

export interface FormField {
  text: string;
  error?: string;
  onChange(text: string): void;
  onLeave(): void;
}

export interface EntryForm {
  field(name: keyof EntryValues): FormField;
  /** The weight that would be stored, while it is valid. */
  weightKg: number | null;
  /** What is wrong with the entry as a whole. */
  error?: string;
  unsaved: boolean;
  /** The values to store, or null after showing what is wrong. */
  submit(): EntryValues | null;
}

/** An error shows on leaving a field or on Save, and goes as soon as the field is changed. */
export function useEntryForm(base: EntryValues): EntryForm {
  const { unitSystem } = useProfile();
  const { format } = useLocale();
  const [draft, setDraft] = useState<EntryDraft>({});
  const [shownProblems, setShownProblems] = useState<EntryProblems>({});

  const amountText = (field: BodyField): string => {
    const value = base[field];
    return value === null ? '' : format.amount(value, BODY_UNITS[field][unitSystem]);
  };
  const opened = {
    weightKg: amountText('weightKg'),
    waistCm: amountText('waistCm'),
    takenAt: base.takenAt,
    note: base.note ?? '',
  };
  const read = (texts: EntryDraft): ReturnType<typeof readEntryDraft> =>
    readEntryDraft(texts, base, unitSystem, new Date());
  const live = read(draft);
  const messages = entryMessages(shownProblems, unitSystem, format);

  return {
    weightKg: live.problems.weightKg ? null : live.values.weightKg,
    error: messages.entry,
    unsaved: ENTRY_FIELDS.some((name) => (draft[name] ?? opened[name]) !== opened[name]),
    field: (name) => ({
      text: draft[name] ?? opened[name],
      error: messages[name],
      onChange: (text) => {
        setDraft((texts) => ({ ...texts, [name]: text }));
        // A picker has no leaving, so a future time is named as soon as it is picked.
        const future = read({ [name]: text }).problems.takenAt === 'future';
        setShownProblems((problems) => ({
          ...problems,
          entry: undefined,
          [name]: future ? 'future' : undefined,
        }));
      },
      onLeave: () => setShownProblems((problems) => ({ ...problems, [name]: read(draft).problems[name] })),
    }),
    submit: () => {
      const { values, problems } = read(draft);
      setShownProblems(problems);
      return Object.keys(problems).length === 0 ? values : null;
    },
  };
}
