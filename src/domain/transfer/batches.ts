import type { EntryValues, ImportedValues, Measurement } from '../model';

const BATCH = 250;

/** Gives entries their ids a batch at a time. Each is created 1 ms after the last, so ties keep their order. */
export function* inBatches(
  entries: readonly (EntryValues | ImportedValues)[],
  newId: () => string,
  now: Date,
): Generator<Measurement[]> {
  for (let start = 0; start < entries.length; start += BATCH) {
    yield entries.slice(start, start + BATCH).map((entry, index) => {
      const createdAt = new Date(now.getTime() - entries.length + start + index).toISOString();
      return {
        importKey: null,
        ...entry,
        inLastImport: 'importKey' in entry,
        id: newId(),
        createdAt,
        updatedAt: createdAt,
      };
    });
  }
}
