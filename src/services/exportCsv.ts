import { CSV_HEADER, csvLines } from '@/domain/transfer/csvExport';

import type { Repository } from './database/repository';

/** Every entry as it stood at one moment, oldest first. */
export async function exportCsv(repository: Repository): Promise<string> {
  const pages = await repository.mapMeasurements((page) => csvLines([...page].reverse()));
  return CSV_HEADER + pages.reverse().join('');
}
