import type { DeviceLock } from '@/services/lock/lock';

/** Recognises the owner just after a click or a key, and at no other time, so that the lock's screen can be seen. */
export function createFakeLock(): DeviceLock {
  let touchedAt = -Infinity;
  for (const event of ['click', 'keydown'])
    globalThis.addEventListener?.(event, () => (touchedAt = performance.now()), true);
  globalThis.addEventListener?.('visibilitychange', () => (touchedAt = -Infinity), true);
  return {
    isAvailable: async () => true,
    authenticate: async () => performance.now() - touchedAt < 2000,
    cover: async () => {},
  };
}
