import { parseDecimal } from './decimal';
import { fromUnit, UNITS, type Unit } from './units';
import { withinLimits, type Limited, type ValueProblem } from './validation';

/** An amount in a form: the text of each of its fields, or a stored value that nobody has typed over. */
export type AmountDraft = readonly string[] | number;

/** In stored units. Null when every field is blank. */
export function readAmount(draft: AmountDraft, field: Limited, unit: Unit): number | null | ValueProblem {
  if (typeof draft === 'number') return draft;
  if (draft.every((text) => text.trim() === '')) return null;
  const [first = null, second = 0] = draft.map((text) => parseDecimal(text.trim() || '0'));
  if (first === null || second === null) return 'notNumber';
  const per = UNITS[unit].minor?.per;
  // People who type 5.9 ft nearly always mean 5 ft 9 in.
  if (per && !Number.isInteger(first)) return 'partMajor';
  if (per && first > 0 && second >= per) return 'tooManyMinor';
  const stored = fromUnit(first * (per ?? 1) + second, unit);
  return withinLimits(field, stored) ? stored : 'outOfRange';
}
