import type { HistoryPage } from '@/domain/history';
import type { BodyField, EntryCursor, Measurement } from '@/domain/model';

import type { Repository } from './repository';

export const HISTORY_PAGE = 60;
const BULK_PAGE = 1000;

export async function readHistoryPage(repository: Repository, before?: EntryCursor): Promise<HistoryPage> {
  const entries = await repository.listMeasurements({ before, limit: HISTORY_PAGE });
  const lastBefore = async (having: BodyField): Promise<number | null> =>
    (await repository.listMeasurements({ having, before: entries.at(-1), limit: 1 }))[0]?.[having] ?? null;
  const [weightKg, waistCm] = await Promise.all([lastBefore('weightKg'), lastBefore('waistCm')]);
  return { entries, before: { weightKg, waistCm } };
}

/** Goes through the whole history, newest first, in pages small enough for the screen to paint between them. */
export async function mapPages<Result>(
  repository: Repository,
  map: (page: Measurement[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let page = await repository.listMeasurements({ limit: BULK_PAGE });
  while (page.length > 0) {
    results.push(map(page));
    page = await repository.listMeasurements({ before: page.at(-1), limit: BULK_PAGE });
  }
  return results;
}
