import type { Bounds } from './model';
import { clamp, round, roundInward } from './rounding';
import { fromUnit, shown, toUnit, type Unit } from './units';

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

/**
 * The four bands in kg, on the steps that a unit shows. The healthy one is the healthy range; each of the others holds exactly the
 * weights whose rounded BMI reads as it.
 */
export function weightBands(heightCm: number, unit: Unit): WeightBand[] {
  const firstToRead = (bmi: number): number =>
    fromUnit(roundInward({ min: toUnit(weightAt(bmi - 0.05, heightCm), unit), max: Infinity }, 10).min, unit);
  return [
    { category: 'under', bmi: { below: HEALTHY_BMI.min }, weight: { below: firstToRead(HEALTHY_BMI.min) } },
    {
      category: 'healthy',
      bmi: HEALTHY_BMI,
      weight: healthyRangeKg(heightCm),
    },
    {
      category: 'over',
      bmi: OVER_BMI,
      weight: { min: firstToRead(OVER_BMI.min), max: firstToRead(OBESE_FROM) - fromUnit(0.1, unit) },
    },
    { category: 'obese', bmi: { from: OBESE_FROM }, weight: { from: firstToRead(OBESE_FROM) } },
  ];
}

export function waistToHeight(waistCm: number, heightCm: number): number {
  return round(waistCm / heightCm, 2);
}
