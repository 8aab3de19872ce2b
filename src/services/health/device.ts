import type { HealthStore } from './store';

/** A browser has no health store. */
export const deviceHealthStore: HealthStore | null = null;
