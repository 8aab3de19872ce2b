import type { BmiCategory } from '@/domain/bmi';

export type Scheme = 'light' | 'dark';

export interface Palette {
  scheme: Scheme;
  page: string;
  card: string;
  fill: string;
  ink: string;
  onInk: string;
  muted: string;
  /** For the dashes of an empty field. Too pale for text. */
  faint: string;
  hairline: string;
  /** Outlines what floats over content, where a shadow alone would not show. */
  edge: string;
  danger: string;
  scrim: string;
  bmiText: Record<BmiCategory, string>;
  bmiWash: Record<BmiCategory, string>;
}

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    scheme: 'light',
    page: '#F9F7F5',
    card: '#FFFFFF',
    fill: '#F3F0EB',
    ink: '#2D2A26',
    onInk: '#FFFFFF',
    muted: '#6F6960',
    faint: '#D3CEC4',
    hairline: '#E8E4DC',
    edge: '#E8E4DC',
    danger: '#C62828',
    scrim: '#2D2A2666',
    bmiText: { under: '#1769B5', healthy: '#237A36', over: '#8A6500', obese: '#C62828' },
    bmiWash: { under: '#E6F3FE', healthy: '#E7F8EA', over: '#FFF7DA', obese: '#FFEDED' },
  },
  dark: {
    scheme: 'dark',
    page: '#000000',
    card: '#1C1C1E',
    fill: '#2C2C2E',
    ink: '#FFFFF0',
    onInk: '#000000',
    muted: '#A1A1A8',
    faint: '#48484A',
    hairline: '#38383A',
    edge: '#48484A',
    danger: '#FF6B6B',
    scrim: '#000000B3',
    bmiText: { under: '#4DABF7', healthy: '#51CF66', over: '#FFD43B', obese: '#FF6B6B' },
    bmiWash: { under: '#23303C', healthy: '#233528', over: '#3C3622', obese: '#3C2729' },
  },
};

export const BMI_FILLS: Record<BmiCategory, string> = PALETTES.dark.bmiText;

/** Controls are monochrome; these mark data, alike in both schemes. */
export const TINTS = {
  indigo: '#5271FF',
  violet: '#9775FA',
  orange: '#FCA549',
  coral: '#FF6B6B',
  blue: '#4D96FF',
  green: '#37B24D',
} as const;

export type Tint = keyof typeof TINTS;

export const DESTRUCTIVE = { fill: '#C62828', text: '#FFFFFF' } as const;

export const SHADOWS = {
  card: '0 2px 10px rgba(0, 0, 0, 0.04)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.14)',
} as const;

/** A tint at 16%, for the disc behind its icon. */
export function wash(tint: Tint): string {
  return `${TINTS[tint]}29`;
}
