import { parseDecimal } from '../../decimal';
import type { BodyField } from '../../model';
import { fromUnit } from '../../units';
import { LONGEST_VALUE } from './dateCell';
import { FILE_UNITS, unitNamedIn, wordsOf, type FileUnit } from './vocabulary';

/** A number as written, since 12.10 and 12.1 differ as stones and pounds. `value` is NaN for anything else. */
export interface WrittenAmount {
  value: number;
  digits: string;
  unit?: FileUnit;
}

const POUNDS_PER_STONE = 14;
const NO_VALUE = /^([-–—]*|#?n\/?a|null|none|nan)$/i;
const STONES_AND_POUNDS = /^(\d+)\s*st(?:ones?)?\.?\s*([\d.,]+)\s*(?:lbs?|pounds?)?$/i;
const NUMBER_AND_UNIT = /^'?(.*?)\s*([a-zа-я]+\.?|["″])?$/i;

/** Unlike a typed value, a file's may have been saved as 8.15E+01. */
function readNumber(text: string): number | null {
  return /^\d([.,]\d+)?e[+-]?\d\d?$/i.test(text) ? Number(text.replace(',', '.')) : parseDecimal(text);
}

/** Null for no value, which apps write as a blank, a dash or 0. */
export function readAmountCell(cell: string): WrittenAmount | null {
  if (NO_VALUE.test(cell)) return null;
  if (cell.length > LONGEST_VALUE) return { value: NaN, digits: '' };
  const [, stones, pounds] = STONES_AND_POUNDS.exec(cell) ?? [];
  if (pounds)
    return {
      value: Number(stones) * POUNDS_PER_STONE + (parseDecimal(pounds) ?? NaN),
      digits: '',
      unit: 'lb',
    };

  const [, digits = '', suffix] = NUMBER_AND_UNIT.exec(cell) ?? [];
  const unit = suffix ? unitNamedIn(wordsOf(suffix.replace(/["″]/, 'in'))) : undefined;
  const value = suffix && !unit ? null : readNumber(digits);
  return value === 0 ? null : { value: value ?? NaN, digits, unit };
}

export function isAmount(cell: string): boolean {
  return (readAmountCell(cell)?.value ?? 0) > 0;
}

/** NaN for a unit of something else, and for 14 pounds or more after the point of a stone. */
export function toStored(
  { value, digits }: WrittenAmount,
  unit: FileUnit | undefined,
  field: BodyField,
): number {
  if (!unit || !FILE_UNITS[field].includes(unit)) return NaN;
  if (unit === 'g') return value / 1000;
  if (unit === 'st') return fromUnit(value * POUNDS_PER_STONE, 'lb');
  if (unit !== 'stlb') return fromUnit(value, unit);
  const pounds = Number(digits.split(/[.,]/)[1] ?? 0);
  return pounds < POUNDS_PER_STONE ? fromUnit(Math.floor(value) * POUNDS_PER_STONE + pounds, 'lb') : NaN;
}
