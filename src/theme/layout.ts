export const GUTTER = 16;
export const CARD_GAP = 10;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 480;
export const TAB_BAR_HEIGHT = 64;
export const RADIUS = { hero: 24, card: 16, tile: 9, pill: 999 } as const;
export const SCREEN_MS = 250;
