import type { Bounds } from '@/domain/model';

export const TICK_GAP = 10;
export const TICK_HEIGHT = 42;

export interface RulerScale {
  limits: Bounds;
  ticksPerUnit: number;
  /** Ticks from one labelled tick to the next. */
  labelEvery: number;
  /** Ticks from one half-height tick to the next. */
  markEvery: number;
  labelOf(value: number): string;
  spokenOf(value: number): string;
}
