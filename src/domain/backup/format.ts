import type { Instant, Measurement, Profile } from '../model';

export const BACKUP_VERSION = 1;
/** The preferences that a backup holds. The others belong to one device. */
export const BACKED_UP_SETTINGS = [
  'healthHidden',
  'metric',
  'period',
  'companion',
  'reminder',
  'language',
] as const;

export type BackedUpEntry = Omit<Measurement, 'inLastImport'>;

export interface BackupHead {
  madeAt: Instant;
  profile: Omit<Profile, 'id' | 'healthConnected'>;
  settings: Partial<Record<(typeof BACKED_UP_SETTINGS)[number], string>>;
}

export interface Backup extends BackupHead {
  /** Newest first. */
  entries: BackedUpEntry[];
}

/** SHA-256, in hex. */
export type Digest = (text: string) => Promise<string>;

export function entryLines(entries: readonly Measurement[]): string {
  return entries
    .map(({ id, takenAt, weightKg, waistCm, note, importKey, createdAt, updatedAt }) =>
      JSON.stringify({
        id,
        takenAt,
        weightKg,
        waistCm,
        note,
        importKey,
        createdAt,
        updatedAt,
      } satisfies BackedUpEntry),
    )
    .join(',\n');
}

/** JSON with an entry on each line, so that it can be read in slices. The last line has the digest of the others. */
export async function backupText(
  madeAt: Instant,
  { id, healthConnected, ...profile }: Profile,
  preferences: BackupHead['settings'],
  pages: readonly string[],
  digest: Digest,
): Promise<string> {
  const settings = Object.fromEntries(BACKED_UP_SETTINGS.map((name) => [name, preferences[name]]));
  const head = JSON.stringify({
    evenkeelBackup: BACKUP_VERSION,
    madeAt,
    profile,
    settings,
    entries: [],
  }).slice(0, -']}'.length);
  const body = [head, pages.join(',\n')].filter(Boolean).join('\n');
  return `${body}\n],"sha256":"${await digest(body)}"}\n`;
}

/** The format that a file says it is a backup in. Undefined for any other file. */
export function backupVersionOf(bytes: Uint8Array): number | undefined {
  const version = /\{\s*"evenkeelBackup"\s*:\s*(\d+)/.exec(
    String.fromCharCode(...bytes.subarray(0, 60)),
  )?.[1];
  return version ? Number(version) : undefined;
}
