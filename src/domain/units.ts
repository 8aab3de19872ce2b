import { round } from './rounding';

interface UnitTraits {
  /** So many of the unit equal `stored` of the one that values are kept in (kg, cm, m). */
  shown: number;
  stored: number;
  /** It shows to one part in so many. */
  steps: number;
  /** A unit in two parts is reckoned in its smaller one, of which `per` make the larger. */
  minor?: { unit: 'in' | 'lb'; per: number };
}

const TRAITS = {
  kg: { shown: 1, stored: 1, steps: 10 },
  lb: { shown: 2.20462, stored: 1, steps: 10 },
  st: { shown: 2.20462, stored: 1, steps: 10, minor: { unit: 'lb', per: 14 } },
  cm: { shown: 1, stored: 1, steps: 10 },
  in: { shown: 1, stored: 2.54, steps: 10 },
  ft: { shown: 1, stored: 2.54, steps: 2, minor: { unit: 'in', per: 12 } },
  km: { shown: 1, stored: 1000, steps: 10 },
  mi: { shown: 0.621371, stored: 1000, steps: 10 },
  bmi: { shown: 1, stored: 1, steps: 10 },
  steps: { shown: 1, stored: 1, steps: 1 },
  kcal: { shown: 1, stored: 1, steps: 1 },
  bpm: { shown: 1, stored: 1, steps: 1 },
} satisfies Record<string, UnitTraits>;

export type Unit = keyof typeof TRAITS;
export const UNITS: Record<Unit, UnitTraits> = TRAITS;

export function decimalsOf(unit: Unit): number {
  return UNITS[unit].steps > 1 ? 1 : 0;
}

export function toUnit(stored: number, unit: Unit): number {
  return (stored * UNITS[unit].shown) / UNITS[unit].stored;
}

export function fromUnit(value: number, unit: Unit): number {
  return (value * UNITS[unit].stored) / UNITS[unit].shown;
}

/** A stored value as the screen shows it: converted, then rounded. */
export function shown(stored: number, unit: Unit): number {
  return round(toUnit(stored, unit) * UNITS[unit].steps, 0) / UNITS[unit].steps;
}

/** The difference of two stored values as shown, so that it adds up on screen. */
export function shownChange(from: number, to: number, unit: Unit): number {
  return round(shown(to, unit) - shown(from, unit), decimalsOf(unit));
}

/** The one or two numbers that a stored value shows as. It is rounded first, so the smaller part carries. */
export function shownParts(stored: number, unit: Unit): { value: number; unit: Unit; decimals: number }[] {
  const value = shown(stored, unit);
  const { minor } = UNITS[unit];
  const decimals = decimalsOf(unit);
  if (!minor) return [{ value, unit, decimals }];
  return [
    { value: Math.floor(value / minor.per), unit, decimals: 0 },
    { value: round(value % minor.per, decimals), unit: minor.unit, decimals },
  ];
}
