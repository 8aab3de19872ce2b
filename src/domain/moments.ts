import type { Instant } from './model';

export const MINUTE_MS = 60_000;

/**
 * Entries are timed to the minute, as the pickers are, so those that show one time keep the order they were added
 * in. Setting a Date's seconds would go through the wall clock, which is ambiguous in daylight saving's repeated hour.
 */
export function wholeMinute(at: number): Instant {
  return new Date(Math.floor(at / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** A picker gives a time on the wall clock. Where that came twice, the entry stays in the pass that it was in. */
export function pickedMoment(picked: Date, was: Instant, now: Date): Instant {
  const offset = new Date(was).getTimezoneOffset();
  const twin = new Date(picked.getTime() + (offset - picked.getTimezoneOffset()) * MINUTE_MS);
  return wholeMinute((twin.getTimezoneOffset() === offset && twin <= now ? twin : picked).getTime());
}
