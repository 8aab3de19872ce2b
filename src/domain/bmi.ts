import type { Bounds } from './model';
import { clamp, round } from './rounding';
import { shown, type Unit } from './units';

export type BmiCategory = 'under' | 'healthy' | 'over' | 'obese';

export const HEALTHY_BMI: Bounds = { min: 18.5, max: 24.9 };
const OVER_BMI: Bounds = { min: 25, max: 29.9 };
const OBESE_FROM = 30;
const SCALE: Bounds = { min: 15, max: 35 };

/** The colour bar's four parts, on the scale that its marker uses. */
export const BMI_BANDS: readonly (Bounds & { category: BmiCategory })[] = [
  { category: 'under', min: SCALE.min, max: HEALTHY_BMI.min },
  { category: 'healthy', min: HEALTHY_BMI.min, max: OVER_BMI.min },
  { category: 'over', min: OVER_BMI.min, max: OBESE_FROM },
  { category: 'obese', min: OBESE_FROM, max: SCALE.max },
];

interface Bmi {
  value: number;
  category: BmiCategory;
}

export function exactBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

function weightAt(bmi: number, heightCm: number): number {
  return bmi * (heightCm / 100) ** 2;
}

/** The category follows the rounded number, so the two never disagree on screen. */
export function classifyBmi(exact: number): Bmi {
  const value = shown(exact, 'bmi');
  return { value, category: BMI_BANDS.find((band) => value < band.max)?.category ?? 'obese' };
}

export function bmiOf(weightKg: number, heightCm: number): Bmi {
  return classifyBmi(exactBmi(weightKg, heightCm));
}

/** Where a BMI sits on the colour bar, from 0 to 1. */
export function scalePosition(bmi: number): number {
  return (clamp(bmi, SCALE) - SCALE.min) / (SCALE.max - SCALE.min);
}

export function healthyRangeKg(heightCm: number): Bounds {
  return { min: weightAt(HEALTHY_BMI.min, heightCm), max: weightAt(HEALTHY_BMI.max, heightCm) };
}

export type Span = { below: number } | Bounds | { from: number };

interface WeightBand {
  category: BmiCategory;
  bmi: Span;
  weight: Span;
}

/** The four bands as shown weights. They meet the healthy range with no gap or overlap. */
export function weightBands(heightCm: number, unit: Unit): WeightBand[] {
  const at = (bmi: number): number => shown(weightAt(bmi, heightCm), unit);
  const after = (bmi: number): number => round(at(bmi) + 0.1, 1);
  return [
    { category: 'under', bmi: { below: HEALTHY_BMI.min }, weight: { below: at(HEALTHY_BMI.min) } },
    { category: 'healthy', bmi: HEALTHY_BMI, weight: { min: at(HEALTHY_BMI.min), max: at(HEALTHY_BMI.max) } },
    { category: 'over', bmi: OVER_BMI, weight: { min: after(HEALTHY_BMI.max), max: at(OVER_BMI.max) } },
    { category: 'obese', bmi: { from: OBESE_FROM }, weight: { from: after(OVER_BMI.max) } },
  ];
}

export function waistToHeight(waistCm: number, heightCm: number): number {
  return round(waistCm / heightCm, 2);
}
