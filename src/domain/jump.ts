import { dayOf } from './days';
import type { EntryValues } from './model';
import { round } from './rounding';

const WITHIN_DAYS = 14;
const LARGEST_SHARE = 0.1;

interface Jump {
  fromKg: number;
  /** Whether that weight was taken before the new one, or after. */
  side: 'last' | 'next';
}

/** A weight so far from the nearest one that it may be a slip of the finger. */
export function suddenJump(
  { takenAt, weightKg }: EntryValues,
  neighbours: readonly EntryValues[],
): Jump | null {
  const gap = (other: EntryValues): number => Math.abs(Date.parse(other.takenAt) - Date.parse(takenAt));
  const [nearest] = [...neighbours].sort((a, b) => gap(a) - gap(b));
  if (!weightKg || !nearest?.weightKg || Math.abs(dayOf(nearest.takenAt) - dayOf(takenAt)) > WITHIN_DAYS)
    return null;
  return round(Math.abs(weightKg / nearest.weightKg - 1), 6) > LARGEST_SHARE
    ? { fromKg: nearest.weightKg, side: nearest.takenAt > takenAt ? 'next' : 'last' }
    : null;
}
