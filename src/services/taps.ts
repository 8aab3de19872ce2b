import { createSignal } from './signal';

const DOUBLE_TAP_MS = 450;
/** How far, each way, the second half of a double tap may land from the first. */
export const DOUBLE_TAP_REACH = 32;

/** In the window. */
interface Spot {
  x: number;
  y: number;
}

/** Where a finger has just acted, for as long as another tap there would be the same gesture. */
export const lastTap = createSignal<Spot | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * False for the second half of a double tap, whatever is under it by then. A control that `repeats` may be tapped
 * again at once.
 */
export function acceptTap(spot: Spot, repeats = false): boolean {
  const last = lastTap.get();
  if (last && Math.max(Math.abs(spot.x - last.x), Math.abs(spot.y - last.y)) < DOUBLE_TAP_REACH) return false;
  clearTimeout(timer);
  lastTap.set(repeats ? null : spot);
  // The time runs from the end of the tap's own work, which on a slow phone can outlast it.
  timer = setTimeout(() => (timer = setTimeout(() => lastTap.set(null), DOUBLE_TAP_MS)));
  return true;
}
