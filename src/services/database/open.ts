import { whenLoaded } from '../whenLoaded';
import { orCleanUp, type Connection } from './connection';
import { migrate, MIGRATIONS } from './migrations';
import { StorageError, type Repository } from './repository';

/** A browser gives a database's files to one tab at a time. */
const HELD_BY_ANOTHER_TAB = /NoModificationAllowedError/;

/** Rejects with a `StorageError`, and never replaces a database that it cannot read. */
export async function openRepository(
  connect: () => Promise<Connection>,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Repository> {
  try {
    // Drizzle's code loads while the database opens.
    const [connection, { createSqliteRepository }] = await Promise.all([
      connect(),
      new Promise<void>(whenLoaded).then(() => import('./sqliteRepository')),
    ]);
    await orCleanUp(
      async () => {
        // With the default journal (never WAL), the first overwrites whatever is deleted. The second lets a long
        // history's indexes stay in memory, up to 16 MB.
        await connection.exec('pragma secure_delete = on; pragma cache_size = -16000');
        await migrate(connection, migrations);
      },
      () => connection.close(),
    );
    return createSqliteRepository(connection);
  } catch (error) {
    if (error instanceof StorageError) throw error;
    throw HELD_BY_ANOTHER_TAB.test(String(error))
      ? new StorageError('otherTab')
      : new StorageError('unreadable', error);
  }
}
