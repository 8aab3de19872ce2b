import { faults } from '@/locales/faults';

import { isOutOfSpace } from './database/space';

/** What failed, and that the device is full where that is why. */
export function explain(what: string, error: unknown): string {
  return isOutOfSpace(error) ? `${faults.space.title}. ${what}` : what;
}
