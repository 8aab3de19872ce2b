import type { BodyField, UnitSystem } from './model';
import { round } from './rounding';

/** `shown` of a unit equal `stored` of the unit that values are kept in (kg, cm, m). */
const UNITS = {
  kg: { shown: 1, stored: 1, decimals: 1 },
  lb: { shown: 2.20462, stored: 1, decimals: 1 },
  cm: { shown: 1, stored: 1, decimals: 1 },
  in: { shown: 1, stored: 2.54, decimals: 1 },
  km: { shown: 1, stored: 1000, decimals: 1 },
  mi: { shown: 0.621371, stored: 1000, decimals: 1 },
  bmi: { shown: 1, stored: 1, decimals: 1 },
  steps: { shown: 1, stored: 1, decimals: 0 },
  kcal: { shown: 1, stored: 1, decimals: 0 },
  bpm: { shown: 1, stored: 1, decimals: 0 },
} as const;

export type Unit = keyof typeof UNITS;

export const BODY_UNITS = {
  weightKg: { metric: 'kg', imperial: 'lb' },
  waistCm: { metric: 'cm', imperial: 'in' },
} as const satisfies Record<BodyField, Record<UnitSystem, Unit>>;

export function decimalsOf(unit: Unit): number {
  return UNITS[unit].decimals;
}

export function toUnit(stored: number, unit: Unit): number {
  return (stored * UNITS[unit].shown) / UNITS[unit].stored;
}

export function fromUnit(value: number, unit: Unit): number {
  return (value * UNITS[unit].stored) / UNITS[unit].shown;
}

/** A stored value as the screen shows it: converted, then rounded. */
export function shown(stored: number, unit: Unit): number {
  return round(toUnit(stored, unit), decimalsOf(unit));
}

/** The difference of two stored values as shown, so that it adds up on screen. */
export function shownChange(from: number, to: number, unit: Unit): number {
  return round(shown(to, unit) - shown(from, unit), decimalsOf(unit));
}

export const INCHES_PER_FOOT = 12;

interface FeetAndInches {
  feet: number;
  inches: number;
}

/** To the nearest half inch, carried into feet. */
export function toFeetAndInches(cm: number): FeetAndInches {
  const total = round(toUnit(cm, 'in') * 2, 0) / 2;
  return { feet: Math.floor(total / INCHES_PER_FOOT), inches: total % INCHES_PER_FOOT };
}
