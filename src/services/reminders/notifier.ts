import type { Alarm } from '@/domain/reminder';

export interface Wording {
  /** What Android's settings call this kind of notification. */
  channel: string;
  title: string;
  body: string;
}

/** The device's local notifications. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, if it still has one to show. */
  ask(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Leaves exactly these pending, and none on show. */
  apply(alarms: readonly Alarm[], wording: Wording): Promise<void>;
  cancelAll(): Promise<void>;
  /** Hears the id of each alarm that is tapped, and of one tapped before anything listened. */
  onTap(listener: (id: string) => void): () => void;
}
