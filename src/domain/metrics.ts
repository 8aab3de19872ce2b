import { classifyBmi, exactBmi, HEALTHY_BMI, type BmiCategory } from './bmi';
import type { HealthMetric } from './health';
import type { BodyField, Bounds, Units } from './model';
import type { Unit } from './units';

export const BODY_METRICS = ['weight', 'bmi', 'waist'] as const;
export type BodyMetric = (typeof BODY_METRICS)[number];
export type Metric = BodyMetric | HealthMetric;

interface MetricTraits {
  /** An activity is a daily sum, and is drawn as bars. */
  group: 'body' | 'activity' | 'heart';
  unit(units: Units): Unit;
  icon: 'scale' | 'speedometer' | 'body' | 'footsteps' | 'flame' | 'walk' | 'heart' | 'bed' | 'pulse';
  tint: 'indigo' | 'violet' | 'orange' | 'coral' | 'blue';
  /** The stored value that a body metric comes from, and how, where it is not that value itself. */
  field?: BodyField;
  derive?(value: number, heightCm: number): number;
  /** Shaded on its chart. */
  healthyBand?: Bounds;
  categoryOf?(value: number): BmiCategory;
  /** What Progress adds for this metric alone. */
  extra?: 'healthyRange' | 'ratio';
}

/** The nine metrics, as Today and Progress both read them. */
export const METRICS: Record<Metric, MetricTraits> = {
  weight: {
    group: 'body',
    unit: (units) => units.weight,
    icon: 'scale',
    tint: 'indigo',
    field: 'weightKg',
  },
  bmi: {
    group: 'body',
    unit: () => 'bmi',
    icon: 'speedometer',
    tint: 'indigo',
    field: 'weightKg',
    derive: exactBmi,
    healthyBand: HEALTHY_BMI,
    categoryOf: (bmi) => classifyBmi(bmi).category,
    extra: 'healthyRange',
  },
  waist: {
    group: 'body',
    unit: (units) => units.waist,
    icon: 'body',
    tint: 'violet',
    field: 'waistCm',
    extra: 'ratio',
  },
  steps: { group: 'activity', unit: () => 'steps', icon: 'footsteps', tint: 'orange' },
  activeEnergy: { group: 'activity', unit: () => 'kcal', icon: 'flame', tint: 'coral' },
  distance: { group: 'activity', unit: (units) => units.distance, icon: 'walk', tint: 'blue' },
  heartRate: { group: 'heart', unit: () => 'bpm', icon: 'heart', tint: 'coral' },
  restingHR: { group: 'heart', unit: () => 'bpm', icon: 'bed', tint: 'coral' },
  walkingHRAvg: { group: 'heart', unit: () => 'bpm', icon: 'pulse', tint: 'coral' },
};

/** A metric's value, from that of its stored field. */
export function metricValue(metric: Metric, stored: number, heightCm: number): number {
  return METRICS[metric].derive?.(stored, heightCm) ?? stored;
}

export function isHealthMetric(metric: Metric): metric is HealthMetric {
  return METRICS[metric].group !== 'body';
}

/** An activity's value is a sum, which keeps growing until its day ends. */
export function isActivity(metric: Metric): boolean {
  return METRICS[metric].group === 'activity';
}
