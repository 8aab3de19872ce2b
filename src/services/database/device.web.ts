import { attempt } from '../report';
import type { Connection } from './connection';
import { connect } from './expoConnection';
import { StorageError } from './repository';

const LOCK = 'evenkeel.database';
/** How long a page that was just closed or reloaded may take to let go of the lock. */
const HANDOVER_MS = 1000;

/**
 * The lock ends with the page, while a busy SQLite worker keeps its files some seconds longer. So whoever
 * gets the lock has no rival tab, and can wait for the files.
 */
function lockForThisPage(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch((error: Error) => reject(error.name === 'TimeoutError' ? new StorageError('otherTab') : error));
  });
}

let locked: Promise<void> | undefined;

export async function connectOnDevice(fileName: string): Promise<Connection> {
  await (locked ??= lockForThisPage());
  // Unasked, a browser may evict the data when space runs low. Its answer may wait on a prompt.
  void attempt('asking to keep the data', navigator.storage.persist());
  return connect(fileName);
}
