import initial from '../../../drizzle/0000_initial.sql';
import mendIndexes from '../../../drizzle/0001_mend_indexes.sql';
import ownUnits from '../../../drizzle/0002_own_units.sql';
import noteIndex from '../../../drizzle/0003_note_index.sql';
import goal from '../../../drizzle/0004_goal.sql';
import importMarks from '../../../drizzle/0005_import_marks.sql';
import changeIndex from '../../../drizzle/0006_change_index.sql';
import { inTransaction, type Connection } from './connection';
import { StorageError } from './repository';

/** drizzle-kit's files, in order. A database's `user_version` counts those that it has had. */
export const MIGRATIONS: readonly string[] = [
  initial,
  mendIndexes,
  ownUnits,
  noteIndex,
  goal,
  importMarks,
  changeIndex,
];

export async function migrate(connection: Connection, migrations: readonly string[]): Promise<void> {
  const [row] = await connection.query('pragma user_version', []);
  const version = Number(row?.[0]);
  if (version > migrations.length) throw new StorageError('newerVersion');

  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    try {
      await inTransaction(connection, () =>
        connection.exec(`${script}\n;pragma user_version = ${index + 1}`),
      );
    } catch (error) {
      throw new StorageError('migration', error);
    }
  }
}
