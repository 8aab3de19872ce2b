import { parseDecimal } from './decimal';
import type { UnitSystem } from './model';
import { fromUnit, INCHES_PER_FOOT } from './units';
import { withinLimits, type ValueProblem } from './validation';

export interface HeightDraft {
  cm: string;
  feet: string;
  inches: string;
}

export type HeightProblem = ValueProblem | 'missing' | 'partFeet' | 'tooManyInches';

function readImperial(draft: HeightDraft): number | HeightProblem {
  const feet = parseDecimal(draft.feet.trim() || '0');
  const inches = parseDecimal(draft.inches.trim() || '0');
  if (feet === null || inches === null) return 'notNumber';
  // People who type 5.9 ft nearly always mean 5 ft 9 in.
  if (!Number.isInteger(feet)) return 'partFeet';
  return feet === 0 || inches < INCHES_PER_FOOT
    ? fromUnit(feet * INCHES_PER_FOOT + inches, 'in')
    : 'tooManyInches';
}

/** The height in centimetres, or what is wrong with it. */
export function readHeightDraft(draft: HeightDraft, system: UnitSystem): number | HeightProblem {
  if ((system === 'metric' ? draft.cm : draft.feet + draft.inches).trim() === '') return 'missing';
  const cm = system === 'metric' ? (parseDecimal(draft.cm) ?? 'notNumber') : readImperial(draft);
  return typeof cm === 'number' && !withinLimits('heightCm', cm) ? 'outOfRange' : cm;
}
