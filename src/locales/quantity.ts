import type { Bounds, Units } from '@/domain/model';
import { UNIT_KINDS } from '@/domain/unitChoice';
import {
  decimalsOf,
  fromUnit,
  shown,
  shownChange,
  shownParts,
  toUnit,
  UNITS,
  type Unit,
} from '@/domain/units';
import type { ValueAxis } from '@/domain/valueAxis';

import type { NumberFormat } from './numberFormat';
import type { Translate } from './translate';

/** A number and its unit, to be drawn in different sizes. */
export interface Part {
  value: string;
  symbol: string;
}

/** How one kind of value is written in one unit. Every value given is in stored units. */
export interface Quantity {
  unit: Unit;
  /** One for each field that it is typed in. */
  symbols: string[];
  parts(value: number): Part[];
  /** 74.4 kg, or 5 ft 9 in */
  text(value: number): string;
  /** Without a unit that goes without saying: 74.4, or 5 ft 9 in */
  brief(value: number): string;
  /** For an axis or a ruler: 74, or 5 ft 9 in */
  tick(value: number): string;
  changeParts(from: number, to: number): Part[];
  /** −0.3 kg. A difference is always in the smaller part of a unit that has two. */
  change(from: number, to: number): string;
  /** The same without its sign. */
  distance(from: number, to: number): Part[];
  /** −0.42 kg */
  rate(change: number): string;
  /** 56.7–76.3 kg */
  range(bounds: Bounds): string;
}

export function joinParts(parts: readonly Part[]): string {
  return parts
    .flatMap(({ value, symbol }) => [value, symbol])
    .filter(Boolean)
    .join(' ');
}

/** kg, cm, km */
export function listUnits(units: Units, t: Translate): string {
  return [...new Set(UNIT_KINDS.map((kind) => t(`units.${units[kind]}`)))].join(', ');
}

/** A tick of an axis, with a decimal if any of the others needs one. */
export function tickLabel(tick: number, { ticks }: ValueAxis, quantity: Quantity): string {
  const value = fromUnit(tick, quantity.unit);
  return ticks.every(Number.isInteger) ? quantity.tick(value) : quantity.brief(value);
}

/** `trimmed` leaves out a decimal that is zero. */
export function createQuantity(
  unit: Unit,
  { format, t }: { format: NumberFormat; t: Translate },
  trimmed = false,
): Quantity {
  const { minor } = UNITS[unit];
  const symbols = shownParts(0, unit).map((part) => t(`units.${part.unit}`));
  const parts = (stored: number, trim = trimmed): Part[] =>
    shownParts(stored, unit).map((part, index) => ({
      value: format.number(part.value, trim && Number.isInteger(part.value) ? 0 : part.decimals),
      symbol: symbols[index] ?? '',
    }));
  const text = (stored: number): string => joinParts(parts(stored));
  const brief = (stored: number): string => (minor ? text(stored) : (parts(stored)[0]?.value ?? ''));
  const difference = (value: string): Part[] => [{ value, symbol: symbols.at(-1) ?? '' }];
  const changeParts = (from: number, to: number): Part[] =>
    difference(format.signed(shownChange(from, to, unit), decimalsOf(unit)));

  return {
    unit,
    symbols,
    parts: (stored) => parts(stored),
    text,
    brief,
    tick: (stored) => (minor ? joinParts(parts(stored, true)) : format.short(shown(stored, unit))),
    changeParts,
    change: (from, to) => joinParts(changeParts(from, to)),
    distance: (from, to) =>
      difference(format.number(Math.abs(shownChange(from, to, unit)), decimalsOf(unit))),
    rate: (change) => joinParts(difference(format.signed(toUnit(change, unit), 2))),
    range: ({ min, max }) => (minor ? `${text(min)} – ${text(max)}` : `${brief(min)}–${text(max)}`),
  };
}
