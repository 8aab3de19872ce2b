import { dateAxis } from '@/domain/dateAxis';
import type { Day, DayRange } from '@/domain/days';
import type { Plot } from '@/domain/plot';
import type { ValueAxis } from '@/domain/valueAxis';
import type { DateFormat } from '@/locales/dateFormat';
import { tickLabel, type Quantity } from '@/locales/quantity';

/** From the top: the readout's room, the plot, the marks of notes, then the dates. */
export const MAIN_PLOT = { top: 44, bottom: 204 };
export const NOTES_AT = 214;
export const CHART_HEIGHT = 238;

/** A health metric comes between the notes and the dates, under its name. */
export const COMPANION_PLOT = { top: 246, bottom: 298 };
export const HEIGHT_WITH_COMPANION = 320;

/** Of the font size. Inter's digits are a little narrower. */
const CHARACTER_WIDTH = 0.6;
export const LABEL_GAP = 8;
export const ROOM_FOR_A_DOT = 7;

/** What an axis's labels leave of a width. */
export function widthBeside(axis: ValueAxis, quantity: Quantity, width: number, fontSize: number): number {
  // Spaces and units are narrower than digits.
  const characters = Math.max(
    3,
    ...axis.ticks.map((tick) => tickLabel(tick, axis, quantity).replace(/ (?=[a-z])/g, '').length),
  );
  return width - LABEL_GAP - characters * fontSize * CHARACTER_WIDTH - 4;
}

export function dateLabels(
  range: DayRange,
  plot: Plot,
  fontSize: number,
  format: DateFormat,
): { day: Day; text: string }[] {
  const { ticks, style } = dateAxis(
    range,
    (plot.x(range.to + 1) - plot.x(range.from)) / (fontSize * CHARACTER_WIDTH),
  );
  return ticks.map((day) => ({ day, text: format[style](day) }));
}
