import { attempt } from '../report';

export type SqlValue = string | number | null;

/** The little that the repository needs of SQLite. */
export interface Connection {
  /** Runs a script that takes no values. */
  exec(script: string): Promise<void>;
  query(statement: string, values: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Cleaning up after a failure often fails too; the first error is the one that names the cause. */
export async function orCleanUp<Result>(
  work: () => Promise<Result>,
  cleanUp: () => Promise<void>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    await attempt('cleaning up', cleanUp());
    throw error;
  }
}

export function inTransaction<Result>(connection: Connection, work: () => Promise<Result>): Promise<Result> {
  return orCleanUp(
    async () => {
      await connection.exec('begin immediate');
      const result = await work();
      await connection.exec('commit');
      return result;
    },
    () => connection.exec('rollback'),
  );
}
