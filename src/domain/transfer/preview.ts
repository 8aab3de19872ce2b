import { forEachSliced, type Job } from '../job';
import type { ImportedValues } from '../model';
import { duplicateTest } from './duplicates';
import type { Tally } from './reading/rows';

export interface ImportPreview extends Omit<Tally, 'read'> {
  /** Valid and new, oldest first. */
  entries: ImportedValues[];
  /** Rows that are stored already, with the same values and with others. */
  same: number;
  differs: number;
}

/** Entries at one instant keep the order that the file gives them in time, whichever way it runs. */
function oldestFirst(entries: ImportedValues[]): ImportedValues[] {
  if ((entries[0]?.takenAt ?? '') > (entries.at(-1)?.takenAt ?? '')) entries.reverse();
  return entries.sort((a, b) => Number(a.takenAt > b.takenAt) - Number(a.takenAt < b.takenAt));
}

/** The last step: what the rows would add to the stored entries. */
export function* previewImport(
  { read, ...rest }: Tally,
  stored: readonly ImportedValues[],
): Job<ImportPreview> {
  const compare = yield* duplicateTest(stored);
  const entries: ImportedValues[] = [];
  const counts = { same: 0, differs: 0 };
  yield* forEachSliced(read, (row) => {
    const verdict = compare(row);
    if (verdict === 'new') entries.push(row.entry);
    else counts[verdict] += 1;
  });
  return { ...rest, ...counts, entries: oldestFirst(entries) };
}
