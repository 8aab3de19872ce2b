import type { Notifier } from '@/services/reminders/notifier';

/** Schedules nothing. With `refused`, it is a phone whose owner said no. */
export function createFakeNotifier(refused: boolean): Notifier {
  const isAllowed = async (): Promise<boolean> => !refused;
  const nothing = async (): Promise<void> => {};
  return {
    isAllowed,
    ask: isAllowed,
    openSettings: nothing,
    apply: nothing,
    cancelAll: nothing,
    onTap: () => () => {},
  };
}
