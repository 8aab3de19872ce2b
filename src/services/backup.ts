import { lightFormat } from 'date-fns/lightFormat';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { backupText, entryLines, type Digest } from '@/domain/backup/format';
import { backupsToKeep, type OwnBackup } from '@/domain/backup/keeping';
import type { Day } from '@/domain/days';

import { orCleanUp } from './database/connection';
import type { Repository } from './database/repository';
import type { Folders, OutgoingFile } from './files/exchange';
import type { Remembered } from './preferences';
import { attempt } from './report';

export const sha256: Digest = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

/** A save never waits for this. Null once the profile has been erased. */
export async function backupFile(
  repository: Repository,
  preferences: Remembered,
  now: Date,
): Promise<OutgoingFile | null> {
  const pages = await repository.mapMeasurements(entryLines, true);
  const profile = await repository.getProfile();
  return (
    profile && {
      name: `evenkeel-backup-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.json`,
      mimeType: 'application/json',
      text: await backupText(now.toISOString(), profile, preferences, pages, sha256),
    }
  );
}

/** Writes a new file and reads it back. Only then does it prune `own`, and it gives those that are left. */
export async function addToFolder(
  folders: Folders,
  folder: string,
  file: OutgoingFile,
  own: readonly OwnBackup[],
  day: Day,
): Promise<OwnBackup[]> {
  const uri = await folders.create(folder, file);
  await orCleanUp(
    async () => {
      if ((await folders.read(uri)) !== file.text)
        throw new Error('The backup did not read back as it was written.');
    },
    () => folders.remove(uri),
  );
  const kept = backupsToKeep([...own.filter((old) => old.uri !== uri), { uri, day }]);
  for (const old of own)
    if (!kept.some((other) => other.uri === old.uri))
      await attempt('pruning a backup', folders.remove(old.uri));
  return kept;
}
