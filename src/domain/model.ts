export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const UNIT_OPTIONS = {
  weight: ['kg', 'lb', 'st'],
  waist: ['cm', 'in'],
  height: ['cm', 'ft'],
  distance: ['km', 'mi'],
} as const;
/** The unit that each kind of quantity is shown and typed in. */
export type Units = { [Kind in keyof typeof UNIT_OPTIONS]: (typeof UNIT_OPTIONS)[Kind][number] };

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** UTC ISO text with milliseconds, so that text order is time order. */
export type Instant = string;

export interface Goal {
  weightKg: number;
  /** The calendar day that it counts from, as `2027-01-07`. */
  since: string;
  /** The trend on that day, as it was when the goal was saved. Null if there was no weight yet. */
  startKg: number | null;
}

export interface Profile {
  id: 'me';
  heightCm: number;
  unitSystem: UnitSystem;
  /** Units that were set alone, over the system's. */
  ownUnits: Partial<Units>;
  goal: Goal | null;
  theme: ThemeChoice;
  disclaimerAcceptedAt: Instant;
  healthConnected: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

/** What a person records; always metric and unrounded. */
export interface EntryValues {
  takenAt: Instant;
  weightKg: number | null;
  waistCm: number | null;
  note: string | null;
}

export interface ImportedValues extends EntryValues {
  /** Tells the row that it came from again, after an edit or in another time zone. Null for a typed entry. */
  importKey: string | null;
}

export interface Measurement extends ImportedValues {
  id: string;
  /** Undoing the last import removes it, unless it has been edited since. */
  inLastImport: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export type EntryChanges = Partial<EntryValues> & Pick<Measurement, 'updatedAt'>;

export const BODY_FIELDS = ['weightKg', 'waistCm'] as const;
export type BodyField = (typeof BODY_FIELDS)[number];

/** An entry's place in the history: entries are ordered by these three, in turn. */
export type EntryCursor = Pick<Measurement, 'takenAt' | 'createdAt' | 'id'>;

export interface Bounds {
  min: number;
  max: number;
}
