import type { Measurement } from '@/domain/model';

import type { Connection } from './connection';

const COLUMNS = [
  'id',
  'takenAt',
  'weightKg',
  'waistCm',
  'note',
  'importKey',
  'inLastImport',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Measurement)[];
const ROW = `(${COLUMNS.map(() => '?').join()})`;

/** Plain SQL: for thousands of rows, Drizzle's builder takes longer than SQLite does. */
export async function bulkInsert(
  connection: Connection,
  verb: 'insert' | 'replace',
  batches: Iterable<Measurement[]>,
  onProgress?: (written: number) => void,
): Promise<void> {
  let written = 0;
  for (const entries of batches) {
    const values = entries.flatMap((entry) =>
      COLUMNS.map((name) => (name === 'inLastImport' ? Number(entry[name]) : entry[name])),
    );
    await connection.query(
      `${verb} into measurement (${COLUMNS.join()}) values ${entries.map(() => ROW).join()}`,
      values,
    );
    written += entries.length;
    onProgress?.(written);
  }
}
