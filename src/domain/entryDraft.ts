import { readAmount, type AmountDraft } from './amountDraft';
import { BODY_FIELDS, type BodyField, type EntryValues } from './model';
import type { Unit } from './units';
import { checkEntry, cleanNote, type EntryProblems } from './validation';

/** Each field that was touched in the editor. */
export type EntryDraft = Partial<Record<BodyField, AmountDraft> & Record<'takenAt' | 'note', string>>;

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
  units: Record<BodyField, Unit>,
  now: Date,
): ReadDraft {
  const changes: Partial<EntryValues> = {};
  const unread: EntryProblems = {};
  for (const field of BODY_FIELDS) {
    const given = draft[field];
    if (given === undefined) continue;
    const amount = readAmount(given, field, units[field]);
    changes[field] = typeof amount === 'string' ? NaN : amount;
    if (typeof amount === 'string') unread[field] = amount;
  }
  if (draft.takenAt !== undefined) changes.takenAt = draft.takenAt;
  if (draft.note !== undefined) changes.note = cleanNote(draft.note);

  const values = { ...base, ...changes };
  const problems = { ...checkEntry(values, now), ...unread };
  for (const field of ENTRY_FIELDS) if (!(field in changes)) delete problems[field];
  return { changes, values, problems };
}
