import type { Unit } from '@/domain/units';

export const TICK_GAP = 10;
export const TICK_HEIGHT = 42;

interface RulerScale {
  ticksPerUnit: number;
  /** Ticks from one labelled tick to the next. */
  labelEvery: number;
  /** Ticks from one half-height tick to the next. */
  markEvery: number;
}

const TENTHS: RulerScale = { ticksPerUnit: 10, labelEvery: 10, markEvery: 5 };
const HEIGHTS: Partial<Record<Unit, RulerScale>> = {
  cm: { ticksPerUnit: 1, labelEvery: 10, markEvery: 5 },
  ft: { ticksPerUnit: 2, labelEvery: 8, markEvery: 2 },
};

export function scaleOf(unit: Unit): RulerScale {
  return HEIGHTS[unit] ?? TENTHS;
}
