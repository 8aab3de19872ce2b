import type { HeightProblem } from '@/domain/heightDraft';
import type { BodyField, UnitSystem } from '@/domain/model';
import { BODY_UNITS, fromUnit } from '@/domain/units';
import { FIRST_YEAR, MAX_NOTE_LENGTH, shownLimits, type EntryProblems } from '@/domain/validation';

import { METRIC_NAMES } from './metrics';
import { withUnit, type NumberFormat } from './numberFormat';

type EntryMessages = Partial<Record<keyof EntryProblems, string>>;

const DATE_PROBLEMS = {
  noDate: 'This is not a real date and time.',
  future: 'The date and time cannot be in the future.',
  tooOld: `The date cannot be before ${FIRST_YEAR}.`,
};

export function entryMessages(
  problems: EntryProblems,
  system: UnitSystem,
  format: NumberFormat,
): EntryMessages {
  function valueMessage(field: BodyField, name: string): string | undefined {
    if (problems[field] !== 'outOfRange') return problems[field] && `${name} must be a number.`;
    const unit = BODY_UNITS[field][system];
    const { min, max } = shownLimits(field, unit);
    return `${name} must be in the range ${withUnit(`${format.short(min)}–${format.short(max)}`, unit)}.`;
  }
  return {
    takenAt: problems.takenAt && DATE_PROBLEMS[problems.takenAt],
    weightKg: valueMessage('weightKg', METRIC_NAMES.weight.label),
    waistCm: valueMessage('waistCm', METRIC_NAMES.waist.label),
    note: problems.note && `A note holds up to ${MAX_NOTE_LENGTH} characters.`,
    entry: problems.entry && 'Enter a weight, a waist or both.',
  };
}

export function heightMessage(problem: HeightProblem, system: UnitSystem, format: NumberFormat): string {
  const unit = system === 'metric' ? 'cm' : 'in';
  const { min, max } = shownLimits('heightCm', unit, 2);
  const limit = (value: number): string => format.height(fromUnit(value, unit), system);
  return {
    missing: 'Type your height or slide the ruler.',
    notNumber: 'Height must be a number.',
    partFeet: 'Enter whole feet, and the rest as inches.',
    tooManyInches: 'Inches must be under 12.',
    outOfRange: `Height must be between ${limit(min)} and ${limit(max)}.`,
  }[problem];
}
