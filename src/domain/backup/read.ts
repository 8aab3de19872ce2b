import * as is from 'superstruct';

import { forEachSliced, type Job, type JobRunner } from '../job';
import { THEME_CHOICES, UNIT_OPTIONS, UNIT_SYSTEMS } from '../model';
import { decodeUtf8 } from '../transfer/grid/text';
import { withinLimits, type Limited } from '../validation';
import { BACKUP_VERSION, backupVersionOf, type BackedUpEntry, type Backup, type Digest } from './format';

export class BackupRefusal extends Error {
  constructor(readonly problem: 'newer' | 'cutOff' | 'altered') {
    super(problem);
  }
}

const instant = is.refine(is.string(), 'instant', (text) => new Date(text).toJSON() === text);
const limited = (field: Limited): is.Struct<number, null> =>
  is.refine(is.number(), field, (value) => withinLimits(field, value));
const { weight, waist, height, distance } = UNIT_OPTIONS;

const HEAD = is.object({
  madeAt: instant,
  profile: is.object({
    heightCm: limited('heightCm'),
    unitSystem: is.enums(UNIT_SYSTEMS),
    ownUnits: is.partial(
      is.object({
        weight: is.enums(weight),
        waist: is.enums(waist),
        height: is.enums(height),
        distance: is.enums(distance),
      }),
    ),
    goal: is.nullable(
      is.object({
        weightKg: limited('weightKg'),
        since: is.pattern(is.string(), /^\d{4}-\d\d-\d\d$/),
        startKg: is.nullable(is.number()),
      }),
    ),
    theme: is.enums(THEME_CHOICES),
    disclaimerAcceptedAt: instant,
    createdAt: instant,
    updatedAt: instant,
  }),
  settings: is.record(is.string(), is.string()),
});

const ENTRY = is.object({
  id: is.string(),
  takenAt: instant,
  weightKg: is.nullable(limited('weightKg')),
  waistCm: is.nullable(limited('waistCm')),
  note: is.nullable(is.string()),
  importKey: is.nullable(is.string()),
  createdAt: instant,
  updatedAt: instant,
});

const LAST_LINE = /"sha256"\s*:\s*"(\w{64})"\s*\}\s*$/;

function* readBody(body: string): Job<Backup> {
  const [head, ...lines] = body.split('\n');
  const entries: BackedUpEntry[] = [];
  yield* forEachSliced(
    lines,
    (line) => void entries.push(is.mask(JSON.parse(line.replace(/,$/, '')), ENTRY)),
  );
  return { ...is.mask(JSON.parse(`${head}]}`), HEAD), entries };
}

/** Rejects with a `BackupRefusal` unless the file is whole and as it was written. */
export async function readBackup(bytes: Uint8Array, digest: Digest, run: JobRunner): Promise<Backup> {
  if ((backupVersionOf(bytes) ?? 0) > BACKUP_VERSION) throw new BackupRefusal('newer');
  const expected = LAST_LINE.exec(String.fromCharCode(...bytes.subarray(-120)))?.[1];
  if (!expected) throw new BackupRefusal('cutOff');

  // The parsers' own errors would quote the entries.
  const altered = (): never => {
    throw new BackupRefusal('altered');
  };
  const text = await run(decodeUtf8(bytes)).catch(altered);
  const body = text.slice(0, text.lastIndexOf('\n'));
  return (await digest(body)) === expected ? run(readBody(body)).catch(altered) : altered();
}
