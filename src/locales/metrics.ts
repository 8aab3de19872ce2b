import type { BmiCategory } from '@/domain/bmi';
import type { Metric } from '@/domain/metrics';
import type { UnitSystem } from '@/domain/model';
import type { Unit } from '@/domain/units';

/** `short` fits a third of a narrow screen. */
export const METRIC_NAMES: Record<Metric, { label: string; short?: string }> = {
  weight: { label: 'Weight' },
  bmi: { label: 'BMI' },
  waist: { label: 'Waist' },
  steps: { label: 'Steps' },
  activeEnergy: { label: 'Active energy' },
  distance: { label: 'Distance' },
  heartRate: { label: 'Heart rate' },
  restingHR: { label: 'Resting HR' },
  walkingHRAvg: { label: 'Walking HR average', short: 'Walking HR' },
};

export const UNIT_SYMBOLS: Record<Unit | 'ft' | 'st', string> = {
  kg: 'kg',
  lb: 'lb',
  st: 'st',
  cm: 'cm',
  in: 'in',
  ft: 'ft',
  km: 'km',
  mi: 'mi',
  bmi: '',
  steps: '',
  kcal: 'kcal',
  bpm: 'bpm',
};

export const CATEGORY_NAMES: Record<BmiCategory, string> = {
  under: 'Underweight',
  healthy: 'Healthy',
  over: 'Overweight',
  obese: 'Obesity',
};

export const SYSTEM_NAMES: Record<UnitSystem, { label: string; units: string }> = {
  metric: { label: 'Metric', units: 'kg, cm, km' },
  imperial: { label: 'Imperial', units: 'lb, ft, mi' },
};
