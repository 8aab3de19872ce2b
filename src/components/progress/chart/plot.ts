import type { DayRange } from '@/domain/days';
import type { ValueAxis } from '@/domain/valueAxis';

export const CHART_HEIGHT = 236;
/** Above the plot is the readout's room; below it, the dates'. */
const TOP = 30;
const BOTTOM = 26;

/** The rectangle that data is drawn in, and the one mapping that marks, axes, band and readout share. */
export interface Plot {
  top: number;
  bottom: number;
  width: number;
  axis: ValueAxis;
  x(day: number): number;
  y(value: number): number;
  dayAt(x: number): number;
}

/** Each day has a slot of equal width, and sits in the middle of it. */
export function createPlot(width: number, { from, to }: DayRange, axis: ValueAxis): Plot {
  const bottom = CHART_HEIGHT - BOTTOM;
  const slot = width / (to - from + 1);
  return {
    top: TOP,
    bottom,
    width,
    axis,
    x: (day) => (day - from + 0.5) * slot,
    y: (value) => bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - TOP),
    dayAt: (x) => from - 0.5 + x / slot,
  };
}
