import { CSV_HEADER, csvLines } from '@/domain/transfer/csvExport';

import { mapPages } from './database/pages';
import type { Repository } from './database/repository';

/** Every entry, oldest first. */
export async function exportCsv(repository: Repository): Promise<string> {
  const pages = await mapPages(repository, (page) => csvLines([...page].reverse()));
  return CSV_HEADER + pages.reverse().join('');
}
