import { faults } from '@/locales/faults';

import { isOutOfSpace } from './database/space';
import { report } from './report';
import { toast } from './toast';

/** What failed, and that the device is full where that is why. */
export function explain(what: string, error: unknown): string {
  return isOutOfSpace(error) ? `${faults.space.title}. ${what}` : what;
}

export function announceFailure(what: string, error: unknown): void {
  report('an action', error);
  toast.failed(explain(what, error));
}
