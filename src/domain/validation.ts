import { BODY_FIELDS, type Bounds, type EntryValues } from './model';
import { roundInward } from './rounding';
import { toUnit, UNITS, type Unit } from './units';

const LIMITS = {
  heightCm: { min: 50, max: 250 },
  weightKg: { min: 20, max: 400 },
  waistCm: { min: 30, max: 250 },
} as const satisfies Record<string, Bounds>;

export type Limited = keyof typeof LIMITS;

export const MAX_NOTE_LENGTH = 500;
/** An earlier year is a slip of the finger, and would stretch the All chart over centuries. */
export const FIRST_YEAR = 1900;

export function withinLimits(field: Limited, stored: number): boolean {
  return stored >= LIMITS[field].min && stored <= LIMITS[field].max;
}

/** A field's limits in a unit, rounded inward so that typing either one is accepted. */
export function shownLimits(field: Limited, unit: Unit): Bounds {
  const { min, max } = LIMITS[field];
  return roundInward({ min: toUnit(min, unit), max: toUnit(max, unit) }, UNITS[unit].steps);
}

export type ValueProblem = 'notNumber' | 'outOfRange' | 'partMajor' | 'tooManyMinor';

export interface EntryProblems {
  takenAt?: 'noDate' | 'future' | 'tooOld';
  weightKg?: ValueProblem;
  waistCm?: ValueProblem;
  note?: 'tooLong';
  entry?: 'empty';
}

export function checkMoment(moment: Date, now: Date): EntryProblems['takenAt'] {
  if (Number.isNaN(moment.getTime())) return 'noDate';
  if (moment > now) return 'future';
  return moment.getFullYear() < FIRST_YEAR ? 'tooOld' : undefined;
}

/** The rules for an entry, whether typed or imported. A valid one gives no keys. */
export function checkEntry(entry: EntryValues, now: Date): EntryProblems {
  const problems: EntryProblems = {};
  const takenAt = checkMoment(new Date(entry.takenAt), now);
  if (takenAt) problems.takenAt = takenAt;
  for (const field of BODY_FIELDS) {
    const value = entry[field];
    if (value === null || withinLimits(field, value)) continue;
    problems[field] = Number.isNaN(value) ? 'notNumber' : 'outOfRange';
  }
  if (entry.note !== null && noteLength(entry.note) > MAX_NOTE_LENGTH) problems.note = 'tooLong';
  if (entry.weightKg === null && entry.waistCm === null) problems.entry = 'empty';
  return problems;
}

/** In code points, so that an emoji does not count twice. */
export function noteLength(note: string): number {
  return Array.from(note).length;
}

/** A note as stored: one kind of line end and of accent, no NUL (SQLite ends text there), no outer spaces, null when blank. */
export function cleanNote(text: string): string | null {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').normalize().trim() || null;
}
