import type { Bounds } from './model';

/** Far above float error and far below anything a scale can show. */
const EPSILON = 1e-9;

/** Rounds half away from zero, so 24.95 gives 25.0 however the float fell. Never gives −0. */
export function round(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  const size = Math.round(Math.abs(value) * factor + EPSILON) / factor;
  return value < 0 && size !== 0 ? -size : size;
}

/** The widest bounds inside the given ones that fall on whole steps, of which there are `perUnit` in 1. */
export function roundInward({ min, max }: Bounds, perUnit: number): Bounds {
  return {
    min: Math.ceil(min * perUnit - EPSILON) / perUnit,
    max: Math.floor(max * perUnit + EPSILON) / perUnit,
  };
}

export function clamp(value: number, { min, max }: Bounds): number {
  return Math.min(max, Math.max(min, value));
}
