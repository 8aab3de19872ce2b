import { dayOf } from '../days';
import { leadingField } from '../history';
import { forEachSliced, type Job } from '../job';
import { BODY_FIELDS, type EntryValues, type ImportedValues } from '../model';
import { round } from '../rounding';

const TOLERANCE = 0.01;

/** What an imported entry remembers of its row: its time as written, and whether it led with a weight or a waist. */
export function importKeyOf(asWritten: string, entry: EntryValues): string {
  return `${asWritten} ${leadingField(entry)}`;
}

function covers(stored: EntryValues | undefined, row: EntryValues): boolean {
  return BODY_FIELDS.every(
    (field) => row[field] === null || round(Math.abs((stored?.[field] ?? NaN) - row[field]), 6) <= TOLERANCE,
  );
}

const placesOf = ({ takenAt, importKey }: ImportedValues): [string, string] => [
  takenAt,
  importKey ?? takenAt,
];

const stepOf = (value: number | null): number => (value === null ? 0 : Math.round(value / TOLERANCE));

/**
 * A row is the `same` as a stored entry with its values at its instant, on its day if it has no time, or that came from
 * it before. With other values there, it `differs`. Each lookup is by key, so a crowded day costs no more.
 */
export function* duplicateTest(
  stored: readonly ImportedValues[],
): Job<(row: { entry: ImportedValues; timed: boolean }) => 'new' | 'same' | 'differs'> {
  const taken = new Set<string>();
  const byValue = new Map<string, EntryValues>();
  yield* forEachSliced(stored, (entry) => {
    const [takenAt, importKey] = placesOf(entry);
    const [weight, waist] = [stepOf(entry.weightKg), stepOf(entry.waistCm)];
    taken.add(importKey);
    for (const field of BODY_FIELDS) if (entry[field] !== null) taken.add(takenAt + field);
    for (const place of [takenAt, dayOf(takenAt), importKey]) {
      for (const values of [`${weight} ${waist}`, `${weight} 0`, `0 ${waist}`])
        byValue.set(`${place} ${values}`, entry);
    }
  });

  return ({ entry, timed }) => {
    const [takenAt, importKey] = placesOf(entry);
    const isTaken =
      taken.has(importKey) ||
      BODY_FIELDS.some((field) => entry[field] !== null && taken.has(takenAt + field));
    if (timed && !isTaken) return 'new';
    const near = (value: number | null): number[] =>
      value === null ? [0] : [0, -1, 1].map((step) => stepOf(value) + step);
    const isSame = [timed ? takenAt : dayOf(takenAt), importKey].some((place) =>
      near(entry.weightKg).some((weight) =>
        near(entry.waistCm).some((waist) => covers(byValue.get(`${place} ${weight} ${waist}`), entry)),
      ),
    );
    return isSame ? 'same' : isTaken ? 'differs' : 'new';
  };
}
