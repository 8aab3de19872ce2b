import { parseDecimal } from './decimal';
import { BODY_FIELDS, type BodyField, type EntryValues, type UnitSystem } from './model';
import { BODY_UNITS, fromUnit } from './units';
import { checkEntry, cleanNote, type EntryProblems } from './validation';

/** Each field that was touched in the editor: its text, or a stored value that was taken whole. */
export type EntryDraft = Partial<Record<BodyField, string | number> & Record<'takenAt' | 'note', string>>;

/** In the editor's order. */
export const ENTRY_FIELDS = ['weightKg', 'waistCm', 'takenAt', 'note'] as const;

export interface ReadDraft {
  /** The touched fields alone. */
  changes: Partial<EntryValues>;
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
  const changes: Partial<EntryValues> = {};
  for (const field of BODY_FIELDS) {
    const given = draft[field];
    if (typeof given === 'number') changes[field] = given;
    else if (given !== undefined)
      changes[field] =
        given.trim() === '' ? null : fromUnit(parseDecimal(given) ?? NaN, BODY_UNITS[field][system]);
  }
  if (draft.takenAt !== undefined) changes.takenAt = draft.takenAt;
  if (draft.note !== undefined) changes.note = cleanNote(draft.note);

  const values = { ...base, ...changes };
  const problems = checkEntry(values, now);
  for (const field of ENTRY_FIELDS) if (!(field in changes)) delete problems[field];
  return { changes, values, problems };
}
