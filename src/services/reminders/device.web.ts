import type { Notifier } from './notifier';

/** A browser cannot notify while it is closed, short of a push service. */
export const deviceNotifier: Notifier | null = null;
