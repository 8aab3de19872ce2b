import type { Day } from '@/domain/days';
import type { HealthMetric, HealthProvider, HealthSample } from '@/domain/health';

/** `needsProvider`: Health Connect has to be installed or updated first. */
export type HealthAvailability = 'available' | 'needsProvider' | 'unavailable';

/** The phone's health store. It has no way to write. */
export interface HealthStore {
  readonly provider: HealthProvider;
  /** The metrics that this store can give. */
  readonly metrics: readonly HealthMetric[];
  isAvailable(): Promise<HealthAvailability>;
  /** Shows the system's prompt. False only when the store reports that nothing was granted. */
  requestRead(metrics: readonly HealthMetric[]): Promise<boolean>;
  /**
   * One sample for each day with data, oldest first, both ends included. Heart rate adds a last sample,
   * `latest`, with the newest reading. Rejects with `NotSharedError` where the store reports a refusal.
   */
  readDaily(metric: HealthMetric, from: Day, to: Day): Promise<HealthSample[]>;
  /** Opens the system page for changing what is shared, or for installing the provider if it is missing. */
  manage(): Promise<void>;
}

export class NotSharedError extends Error {}
