import type { UnitSystem } from '@/domain/model';
import type { Weekday } from '@/domain/periods';

/** What follows the device's locale. Words and month names follow the app's language. */
export interface Conventions {
  decimal: string;
  grouping: string;
  monthFirst: boolean;
  clock24: boolean;
  firstWeekday: Weekday;
  /** What the region uses, and onboarding starts in. */
  regionalUnits: UnitSystem;
}
