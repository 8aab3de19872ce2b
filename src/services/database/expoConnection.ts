import { openDatabaseAsync } from 'expo-sqlite';

import { orCleanUp, type Connection, type SqlValue } from './connection';

/** Uses expo-sqlite's async calls alone: in a browser its sync ones break on results over 255 bytes. */
export async function connect(fileName: string): Promise<Connection> {
  const database = await openDatabaseAsync(fileName);
  return {
    exec: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
    async query(text, values) {
      const statement = await database.prepareAsync(text);
      const rows = await orCleanUp(
        async () =>
          (await statement.executeForRawResultAsync<Record<string, SqlValue>>(values)).getAllAsync(),
        () => statement.finalizeAsync(),
      );
      await statement.finalizeAsync();
      return rows;
    },
  };
}
