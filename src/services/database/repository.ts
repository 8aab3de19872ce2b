import type { Day, DayRange, DayValue } from '@/domain/days';
import type { ComparedEntry } from '@/domain/history';
import type { BodyField, EntryChanges, EntryCursor, Instant, Measurement, Profile } from '@/domain/model';

export interface EntryFilter {
  /** Only entries with this value. */
  having?: BodyField | 'note';
  /** Only entries whose note holds this text, whatever its case and accents. */
  search?: string;
  /** Only entries on these local days. */
  days?: Partial<DayRange>;
  /** Only entries older than this one. */
  before?: EntryCursor;
  /** Only entries newer than this one. A limit then keeps the oldest of them. */
  after?: EntryCursor;
  ids?: string[];
  inLastImport?: true;
  limit?: number;
}

/** Every write happens whole or not at all. */
export interface Repository {
  getProfile(): Promise<Profile | null>;
  saveProfile(profile: Profile): Promise<void>;
  /** Newest first: by takenAt, then createdAt, then id. */
  listMeasurements(filter?: EntryFilter): Promise<Measurement[]>;
  /** The same, each with the value before it in the whole history. */
  listCompared(filter: EntryFilter): Promise<ComparedEntry[]>;
  /**
   * Goes through the whole history as it stood at one moment, in pages, newest first. A write waits for it or, with
   * `giveWay`, goes first and makes it start again.
   */
  mapMeasurements<Result>(map: (page: Measurement[]) => Result, giveWay?: boolean): Promise<Result[]>;
  countMeasurements(filter?: EntryFilter): Promise<number>;
  /** The day of the first entry, or of the first that has a value. */
  firstDay(having?: BodyField): Promise<Day | undefined>;
  /** The mean of each local day that has the value, oldest first. */
  dailyMeans(field: BodyField, days: DayRange): Promise<DayValue[]>;
  /** Inserts the entry, or replaces the one with its id. */
  saveMeasurement(measurement: Measurement): Promise<void>;
  /** Inserts an import's entries, drawing each batch only when it is needed. The import before it can no longer be undone. */
  addMeasurements(batches: Iterable<Measurement[]>, onProgress?: (written: number) => void): Promise<void>;
  /** Writes these fields alone, and gives the entry as it now is. Null if it no longer exists. */
  updateMeasurement(id: string, changes: EntryChanges): Promise<Measurement | null>;
  /** Gives the entry as it was. Null if it no longer exists. */
  deleteMeasurement(id: string): Promise<Measurement | null>;
  /** Removes the last import's entries, but for those edited since. */
  undoImport(): Promise<{ removed: number; kept: number }>;
  /** Stores the profile and the entries, each in place of any with its id. */
  restore(
    profile: Profile,
    batches: Iterable<Measurement[]>,
    onProgress?: (written: number) => void,
  ): Promise<void>;
  /** How many entries were added or edited after a moment, and when the first of them was. */
  changedSince(moment: Instant): Promise<{ count: number; first: Instant | null }>;
  clearAll(): Promise<void>;
}

type StorageFault = 'otherTab' | 'newerVersion' | 'migration' | 'unreadable';

/** Why the database could not be opened. Its file is left as it was. */
export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    cause?: unknown,
  ) {
    super(cause instanceof Error ? cause.message : '', { cause });
  }
}
