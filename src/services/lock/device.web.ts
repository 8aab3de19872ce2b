import type { DeviceLock } from './lock';

/** A browser has no lock. */
export const deviceLock: DeviceLock | null = null;
