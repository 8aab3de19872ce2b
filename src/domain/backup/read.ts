import * as v from 'valibot';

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

const instant = v.pipe(v.string(), v.isoTimestamp());
const limited = (field: Limited): v.GenericSchema<number> =>
  v.pipe(
    v.number(),
    v.check((value) => withinLimits(field, value)),
  );
const { weight, waist, height, distance } = UNIT_OPTIONS;

const HEAD = v.object({
  madeAt: instant,
  profile: v.object({
    heightCm: limited('heightCm'),
    unitSystem: v.picklist(UNIT_SYSTEMS),
    ownUnits: v.partial(
      v.object({
        weight: v.picklist(weight),
        waist: v.picklist(waist),
        height: v.picklist(height),
        distance: v.picklist(distance),
      }),
    ),
    goal: v.nullable(
      v.object({
        weightKg: limited('weightKg'),
        since: v.pipe(v.string(), v.isoDate()),
        startKg: v.nullable(v.number()),
      }),
    ),
    theme: v.picklist(THEME_CHOICES),
    disclaimerAcceptedAt: instant,
    createdAt: instant,
    updatedAt: instant,
  }),
  settings: v.record(v.string(), v.string()),
});

const ENTRY = v.object({
  id: v.string(),
  takenAt: instant,
  weightKg: v.nullable(limited('weightKg')),
  waistCm: v.nullable(limited('waistCm')),
  note: v.nullable(v.string()),
  importKey: v.nullable(v.string()),
  createdAt: instant,
  updatedAt: instant,
});

const LAST_LINE = /"sha256"\s*:\s*"(\w{64})"\s*\}\s*$/;

function* readBody(body: string): Job<Backup> {
  const [head, ...lines] = body.split('\n');
  const entries: BackedUpEntry[] = [];
  yield* forEachSliced(
    lines,
    (line) => void entries.push(v.parse(ENTRY, JSON.parse(line.replace(/,$/, '')))),
  );
  return { ...v.parse(HEAD, JSON.parse(`${head}]}`)), entries };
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
