import { dayOf, daysIn, type Day, type DayValue } from '@/domain/days';
import { HEALTH_METRICS, type HealthMetric } from '@/domain/health';
import { isActivity } from '@/domain/metrics';
import { toSamples } from '@/services/health/samples';
import { NotSharedError, type HealthStore } from '@/services/health/store';

import { noise } from './noise';

export const SCENARIOS = [
  'granted',
  'partial',
  'empty',
  'error',
  'slow',
  'none',
  'outdated',
  'athlete',
] as const;
type Scenario = (typeof SCENARIOS)[number];

const SLOW_MS = 7000;

const VALUES: Record<HealthMetric, { today: number; swing: number }> = {
  steps: { today: 8000, swing: 3800 },
  activeEnergy: { today: 412, swing: 170 },
  distance: { today: 5900, swing: 2800 },
  heartRate: { today: 72, swing: 5 },
  restingHR: { today: 58, swing: 3 },
  walkingHRAvg: { today: 96, swing: 6 },
};

function valuesOn(metric: HealthMetric, day: Day, effort: number): DayValue[] {
  const age = dayOf(new Date()) - day;
  return age < 0 || age % 23 === 18
    ? []
    : [{ day, value: (VALUES[metric].today + VALUES[metric].swing * noise(age)) * effort }];
}

export function createFakeHealthStore(scenario: Scenario): HealthStore {
  return {
    provider: scenario === 'outdated' ? 'healthConnect' : 'appleHealth',
    metrics: HEALTH_METRICS,
    isAvailable: async () =>
      scenario === 'none' ? 'unavailable' : scenario === 'outdated' ? 'needsProvider' : 'available',
    requestRead: async () => true,
    manage: () => Promise.reject(new Error('The fake health store has no settings page.')),
    async readDaily(metric, from, to) {
      if (scenario === 'error') throw new Error('The fake health store is failing.');
      if (scenario === 'partial' && metric === 'heartRate') throw new NotSharedError();
      // Like a real store, it never answers within the task that asked.
      await new Promise((resolve) => setTimeout(resolve, scenario === 'slow' ? SLOW_MS : 0));
      const effort = scenario === 'athlete' && isActivity(metric) ? 4.5 : 1;
      const days =
        scenario === 'empty' ? [] : daysIn({ from, to }).flatMap((day) => valuesOn(metric, day, effort));
      return toSamples(metric, { from, to }, days, metric === 'heartRate' ? days.at(-1) : undefined);
    },
  };
}
