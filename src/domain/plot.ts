import type { DayRange } from './days';
import type { ValueAxis } from './valueAxis';

interface PlotBox {
  top: number;
  bottom: number;
  width: number;
}

/** The rectangle that data is drawn in, and the one mapping that marks, axes, band and readout share. */
export interface Plot extends PlotBox {
  axis: ValueAxis;
  x(day: number): number;
  y(value: number): number;
  dayAt(x: number): number;
}

/** Each day has a slot of equal width, and sits in the middle of it. */
export function createPlot({ top, bottom, width }: PlotBox, { from, to }: DayRange, axis: ValueAxis): Plot {
  const slot = width / (to - from + 1);
  return {
    top,
    bottom,
    width,
    axis,
    x: (day) => (day - from + 0.5) * slot,
    y: (value) => bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - top),
    dayAt: (x) => from - 0.5 + x / slot,
  };
}
