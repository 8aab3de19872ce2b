import { round } from '@/domain/rounding';

import type { Conventions } from './conventions';

export interface NumberFormat {
  number(value: number, decimals?: number): string;
  /** With + or −, unless it shows as zero. */
  signed(value: number, decimals: number): string;
  /** With a decimal only where there is one, and thousands by their sign in a language that has one. */
  short(value: number): string;
}

export function createNumberFormat({ decimal, grouping }: Conventions, thousands?: string): NumberFormat {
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
    thousands && value >= 1000 && value % 100 === 0
      ? short(value / 1000) + thousands
      : number(value, Number.isInteger(round(value, 1)) ? 0 : 1);
  return { number, signed, short };
}
