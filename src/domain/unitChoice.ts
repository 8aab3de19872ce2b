import { UNIT_SYSTEMS, type Profile, type Units, type UnitSystem } from './model';

export const UNIT_KINDS = ['weight', 'waist', 'height', 'distance'] as const;

export const SYSTEM_UNITS: Record<UnitSystem, Units> = {
  metric: { weight: 'kg', waist: 'cm', height: 'cm', distance: 'km' },
  imperial: { weight: 'lb', waist: 'in', height: 'ft', distance: 'mi' },
};

type UnitChoice = Pick<Profile, 'unitSystem' | 'ownUnits'>;

export function unitsOf({ unitSystem, ownUnits }: UnitChoice): Units {
  return { ...SYSTEM_UNITS[unitSystem], ...ownUnits };
}

/** Sets some units alone. Once all four are one system's, that is the system. */
export function withUnits(choice: UnitChoice, changed: Partial<Units>): UnitChoice {
  const units = { ...unitsOf(choice), ...changed };
  const whole = UNIT_SYSTEMS.find((system) =>
    UNIT_KINDS.every((kind) => SYSTEM_UNITS[system][kind] === units[kind]),
  );
  return whole
    ? { unitSystem: whole, ownUnits: {} }
    : { unitSystem: choice.unitSystem, ownUnits: { ...choice.ownUnits, ...changed } };
}
