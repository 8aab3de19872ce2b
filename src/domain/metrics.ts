import { HEALTH_MEASURES, type HealthMetric } from './health';
import type { BodyField, UnitSystem } from './model';
import { BODY_UNITS, type Unit } from './units';

export const BODY_METRICS = ['weight', 'bmi', 'waist'] as const;
export type BodyMetric = (typeof BODY_METRICS)[number];
export type Metric = BodyMetric | HealthMetric;

interface MetricTraits {
  source: BodyField | 'activity' | 'heart';
  units: Record<UnitSystem, Unit>;
  chart: 'line' | 'bars';
  /** An Ionicons name. */
  icon: string;
  /** One of the theme's tints. */
  tint: string;
}

const always = (unit: Unit): Record<UnitSystem, Unit> => ({ metric: unit, imperial: unit });
const DISTANCE = { metric: 'km', imperial: 'mi' } as const;

/** The nine metrics, as Today and Progress both read them. Their names are in locales/metrics.ts. */
export const METRICS = {
  weight: { source: 'weightKg', units: BODY_UNITS.weightKg, chart: 'line', icon: 'scale', tint: 'indigo' },
  bmi: { source: 'weightKg', units: always('bmi'), chart: 'line', icon: 'speedometer', tint: 'indigo' },
  waist: { source: 'waistCm', units: BODY_UNITS.waistCm, chart: 'line', icon: 'body', tint: 'violet' },
  steps: { source: 'activity', units: always('steps'), chart: 'bars', icon: 'footsteps', tint: 'orange' },
  activeEnergy: { source: 'activity', units: always('kcal'), chart: 'bars', icon: 'flame', tint: 'coral' },
  distance: { source: 'activity', units: DISTANCE, chart: 'bars', icon: 'walk', tint: 'blue' },
  heartRate: { source: 'heart', units: always('bpm'), chart: 'line', icon: 'heart', tint: 'coral' },
  restingHR: { source: 'heart', units: always('bpm'), chart: 'line', icon: 'bed', tint: 'coral' },
  walkingHRAvg: { source: 'heart', units: always('bpm'), chart: 'line', icon: 'pulse', tint: 'coral' },
} as const satisfies Record<Metric, MetricTraits>;

export function isHealthMetric(metric: Metric): metric is HealthMetric {
  return metric in HEALTH_MEASURES;
}

/** An activity's value is a sum, which keeps growing until its day ends. */
export function isActivity(metric: Metric): boolean {
  return METRICS[metric].source === 'activity';
}

export function unitOf(metric: Metric, system: UnitSystem): Unit {
  return METRICS[metric].units[system];
}
