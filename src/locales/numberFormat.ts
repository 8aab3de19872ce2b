import type { Bounds, UnitSystem } from '@/domain/model';
import { round } from '@/domain/rounding';
import { decimalsOf, shown, shownChange, toFeetAndInches, type Unit } from '@/domain/units';

import type { Conventions } from './conventions';
import { UNIT_SYMBOLS } from './metrics';

export interface NumberFormat {
  number(value: number, decimals?: number): string;
  /** With + or −, unless it shows as zero. */
  signed(value: number, decimals: number): string;
  /** With a decimal only where there is one, and thousands as k. */
  short(value: number): string;
  /** A stored value in a unit: 74.4 */
  amount(stored: number, unit: Unit): string;
  /** 74.4 kg */
  quantity(stored: number, unit: Unit): string;
  /** −0.3 kg */
  change(from: number, to: number, unit: Unit): string;
  /** 56.7–76.3 kg */
  range(stored: Bounds, unit: Unit): string;
  height(cm: number, system: UnitSystem): string;
}

export function withUnit(text: string, unit: Unit): string {
  return `${text} ${UNIT_SYMBOLS[unit]}`.trim();
}

export function createNumberFormat({ decimal, grouping }: Conventions): NumberFormat {
  const number = (value: number, decimals = 0): string => {
    const rounded = round(value, decimals);
    const [whole = '', ...fraction] = Math.abs(rounded).toFixed(decimals).split('.');
    return (
      (rounded < 0 ? '−' : '') + [whole.replace(/\B(?=(\d{3})+$)/g, grouping), ...fraction].join(decimal)
    );
  };
  const signed = (value: number, decimals: number): string =>
    (round(value, decimals) > 0 ? '+' : '') + number(value, decimals);
  const short = (value: number): string =>
    value >= 1000 && value % 100 === 0
      ? `${short(value / 1000)}k`
      : number(value, Number.isInteger(round(value, 1)) ? 0 : 1);
  const amount = (stored: number, unit: Unit): string => number(shown(stored, unit), decimalsOf(unit));

  return {
    number,
    signed,
    short,
    amount,
    quantity: (stored, unit) => withUnit(amount(stored, unit), unit),
    change: (from, to, unit) => withUnit(signed(shownChange(from, to, unit), decimalsOf(unit)), unit),
    range: ({ min, max }, unit) => withUnit(`${amount(min, unit)}–${amount(max, unit)}`, unit),
    height(cm, system) {
      if (system === 'metric') return withUnit(short(cm), 'cm');
      const { feet, inches } = toFeetAndInches(cm);
      return `${feet} ${UNIT_SYMBOLS.ft} ${withUnit(short(inches), 'in')}`;
    },
  };
}
