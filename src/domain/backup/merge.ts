import { forEachSliced, type Job } from '../job';
import type { Measurement, Profile } from '../model';
import { duplicateTest } from '../transfer/duplicates';
import type { BackedUpEntry, BackupHead } from './format';

/** The newer profile stands. One made afresh on this device takes the backup's goal if it has none of its own. */
export function mergedProfile(stored: Profile | null, backedUp: BackupHead['profile']): Profile {
  if (!stored || backedUp.updatedAt > stored.updatedAt)
    return { ...backedUp, id: 'me', healthConnected: stored?.healthConnected ?? false };
  return stored.createdAt === backedUp.createdAt ? stored : { ...stored, goal: stored.goal ?? backedUp.goal };
}

/** The entries that are missing here or newer in the backup. One that came by an export has another id, and is not missing. */
export function* entriesToRestore(
  backedUp: readonly BackedUpEntry[],
  stored: readonly Measurement[],
): Job<Measurement[]> {
  const ids = new Set(backedUp.map(({ id }) => id));
  const updatedAt = new Map(stored.map((entry) => [entry.id, entry.updatedAt]));
  const compare = yield* duplicateTest(stored.filter(({ id }) => !ids.has(id)));
  const wanted: Measurement[] = [];
  yield* forEachSliced(backedUp, (entry) => {
    const here = updatedAt.get(entry.id);
    if (here ? entry.updatedAt > here : compare({ entry, timed: true }) !== 'same')
      wanted.push({ ...entry, inLastImport: false });
  });
  return wanted;
}
