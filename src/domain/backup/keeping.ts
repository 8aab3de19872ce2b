import type { Day } from '../days';

const DAYS_KEPT = 7;
const NUDGE = { entries: 20, days: 30 };

/** A backup that this installation wrote into the chosen folder. */
export interface OwnBackup {
  uri: string;
  day: Day;
}

/** Of backups in the order that they were written: the last of each of the last seven days that have one. */
export function backupsToKeep(written: readonly OwnBackup[]): OwnBackup[] {
  return written
    .filter(({ day }, index) => written.findLastIndex((other) => other.day === day) === index)
    .slice(-DAYS_KEPT);
}

/** Entries that are in no backup, and the day of the first change among them. */
export interface Unsaved {
  count: number;
  since: Day | null;
}

export function isBackupDue({ count, since }: Unsaved, putOffOn: Day | null, today: Day): boolean {
  if (since === null || (putOffOn !== null && today >= putOffOn && today - putOffOn < NUDGE.days))
    return false;
  return count >= NUDGE.entries || today - since >= NUDGE.days;
}
