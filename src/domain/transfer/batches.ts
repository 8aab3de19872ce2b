import type { EntryValues, ImportedValues, Measurement } from '../model';

const BATCH = 250;

export function* batchesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH) yield items.slice(start, start + BATCH);
}

/** Gives entries their ids a batch at a time. Each is created 1 ms after the last, so ties keep their order. */
export function* inBatches(
  entries: readonly (EntryValues | ImportedValues)[],
  newId: () => string,
  now: Date,
): Generator<Measurement[]> {
  let moment = now.getTime() - entries.length;
  for (const batch of batchesOf(entries)) {
    yield batch.map((entry) => {
      const createdAt = new Date(moment++).toISOString();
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
