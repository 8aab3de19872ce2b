import { CSV_HEADER, csvLines } from '@/domain/transfer/csvExport';

import type { Repository } from './database/repository';

/** Every entry as it stood at one moment, oldest first. Null if there are none. */
export async function exportCsv(repository: Repository): Promise<string | null> {
  const pages = await repository.mapMeasurements((page) => csvLines([...page].reverse()));
  return pages.length > 0 ? CSV_HEADER + pages.reverse().join('') : null;
}
