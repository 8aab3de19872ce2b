import type { DayRange, DayValue } from '@/domain/days';
import type { BodyField, EntryCursor, Measurement, Profile } from '@/domain/model';

export interface EntryFilter {
  /** Only entries with this value. */
  having?: BodyField;
  /** Only entries on these local days. */
  days?: DayRange;
  /** Only entries older than this one. */
  before?: EntryCursor;
  limit?: number;
}

/** Every write happens whole or not at all. */
export interface Repository {
  getProfile(): Promise<Profile | null>;
  saveProfile(profile: Profile): Promise<void>;
  /** Newest first: by takenAt, then createdAt, then id. */
  listMeasurements(filter?: EntryFilter): Promise<Measurement[]>;
  countMeasurements(): Promise<number>;
  /** The mean of each local day that has the value, oldest first. Without `days`, the whole history. */
  dailyMeans(field: BodyField, days?: DayRange): Promise<DayValue[]>;
  /** Inserts the entry, or replaces the one with its id. */
  saveMeasurement(measurement: Measurement): Promise<void>;
  /** Inserts new entries, drawing each batch only when it is needed, and reports how many are written. */
  addMeasurements(batches: Iterable<Measurement[]>, onProgress?: (written: number) => void): Promise<void>;
  deleteMeasurement(id: string): Promise<void>;
  clearAll(): Promise<void>;
}

type StorageFault = 'otherTab' | 'newerVersion' | 'migration' | 'unreadable';

/** Why the database could not be opened. Its file is left as it was. */
export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : '');
  }
}
