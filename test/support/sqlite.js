import initSqlJs from 'sql.js';

import { openRepository } from '@/services/database/open';

/** Real SQLite, with no native build. `file` gives the database's bytes, and resets its pragmas. */
export async function connectSqlJs(bytes) {
  const database = new (await initSqlJs()).Database(bytes && Uint8Array.from(bytes));
  return {
    exec: async (script) => void database.exec(script),
    query: async (statement, values) => database.exec(statement, values)[0]?.values ?? [],
    close: jest.fn(async () => {}),
    file: () => Buffer.from(database.export()),
  };
}

export async function openSqlite(bytes) {
  const connection = await connectSqlJs(bytes);
  return { connection, repository: await openRepository(async () => connection) };
}
