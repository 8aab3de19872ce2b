import { parseDecimal } from '../decimal';
import type { BodyField } from '../model';
import { fromUnit } from '../units';
import { unitNamedIn, wordsOf, type FileUnit } from './vocabulary';

/** `value` is NaN for a cell that holds something other than an amount. */
export interface Amount {
  value: number;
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
export function readAmountCell(cell: string, field: BodyField): Amount | null {
  if (NO_VALUE.test(cell)) return null;
  const [, stones, pounds] = (field === 'weightKg' && STONES_AND_POUNDS.exec(cell)) || [];
  if (pounds) return { value: Number(stones) * POUNDS_PER_STONE + (parseDecimal(pounds) ?? NaN), unit: 'lb' };

  const [, number = '', suffix] = NUMBER_AND_UNIT.exec(cell) ?? [];
  const unit = suffix ? unitNamedIn(wordsOf(suffix.replace(/["″]/, 'in')), field) : undefined;
  const value = suffix && !unit ? null : readNumber(number);
  return value === 0 ? null : { value: value ?? NaN, unit };
}

export function toStored(value: number, unit: FileUnit): number {
  return unit === 'st' ? fromUnit(value * POUNDS_PER_STONE, 'lb') : fromUnit(value, unit);
}
