import type { Profile, UnitSystem } from './model';
import type { Unit } from './units';

/** The unit that each kind of quantity is shown and typed in. */
export type Units = Record<'weight' | 'waist' | 'height' | 'distance', Unit>;

export const SYSTEM_UNITS: Record<UnitSystem, Units> = {
  metric: { weight: 'kg', waist: 'cm', height: 'cm', distance: 'km' },
  imperial: { weight: 'lb', waist: 'in', height: 'ft', distance: 'mi' },
};

export function unitsOf({ unitSystem }: Pick<Profile, 'unitSystem'>): Units {
  return SYSTEM_UNITS[unitSystem];
}
