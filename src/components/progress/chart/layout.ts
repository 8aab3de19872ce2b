/** From the top: the readout's room, the plot, the marks of notes, then the dates. */
export const MAIN_PLOT = { top: 44, bottom: 204 };
export const NOTES_AT = 214;
export const CHART_HEIGHT = 238;

/** A health metric comes between the notes and the dates, under its name. */
export const COMPANION_PLOT = { top: 246, bottom: 298 };
export const HEIGHT_WITH_COMPANION = 320;

/** Of the font size. Inter's digits are a little narrower. */
export const CHARACTER_WIDTH = 0.6;
export const LABEL_GAP = 8;
