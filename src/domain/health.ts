export const HEALTH_METRICS = [
  'steps',
  'activeEnergy',
  'distance',
  'heartRate',
  'restingHR',
  'walkingHRAvg',
] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** How each health metric is measured and summed up by day. */
export const HEALTH_MEASURES = {
  steps: { unit: 'count', aggregation: 'sum' },
  activeEnergy: { unit: 'kcal', aggregation: 'sum' },
  distance: { unit: 'm', aggregation: 'sum' },
  heartRate: { unit: 'bpm', aggregation: 'avg', sampled: true },
  restingHR: { unit: 'bpm', aggregation: 'avg' },
  walkingHRAvg: { unit: 'bpm', aggregation: 'avg' },
} as const;

/** Whether the newest single sample is read beside the daily values. */
export function hasSamples(metric: HealthMetric): boolean {
  return 'sampled' in HEALTH_MEASURES[metric];
}

export type HealthProvider = 'appleHealth' | 'healthConnect';

/** Held in memory only. */
export interface HealthSample {
  metric: HealthMetric;
  /** The local calendar day, as `2027-01-07`. */
  date: string;
  value: number;
  unit: 'count' | 'kcal' | 'm' | 'bpm';
  aggregation: 'sum' | 'avg' | 'latest';
}
