import { parseDecimal } from './decimal';
import type { BodyField, EntryValues, UnitSystem } from './model';
import { BODY_UNITS, fromUnit } from './units';
import { checkEntry, cleanNote, type EntryProblems } from './validation';

/** The text of each field that was touched in the editor. */
export type EntryDraft = Partial<Record<keyof EntryValues, string>>;

export const ENTRY_FIELDS = ['weightKg', 'waistCm', 'takenAt', 'note'] as const;

interface ReadDraft {
  values: EntryValues;
  problems: EntryProblems;
}

/** Lays a draft over an entry. An untouched field keeps its stored value and is not validated again. */
export function readEntryDraft(
  draft: EntryDraft,
  base: EntryValues,
  system: UnitSystem,
  now: Date,
): ReadDraft {
  const read = (field: BodyField): number | null => {
    const text = draft[field];
    if (text === undefined) return base[field];
    return text.trim() === '' ? null : fromUnit(parseDecimal(text) ?? NaN, BODY_UNITS[field][system]);
  };
  const values: EntryValues = {
    takenAt: draft.takenAt ?? base.takenAt,
    weightKg: read('weightKg'),
    waistCm: read('waistCm'),
    note: draft.note === undefined ? base.note : cleanNote(draft.note),
  };

  const problems = checkEntry(values, now);
  for (const field of ENTRY_FIELDS) if (draft[field] === undefined) delete problems[field];
  return { values, problems };
}
