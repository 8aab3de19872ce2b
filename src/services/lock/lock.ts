/** The device's own face, fingerprint or passcode. */
export interface DeviceLock {
  /** False while the device has none set. */
  isAvailable(): Promise<boolean>;
  /** True if the owner answers, or if the device has no passcode any more. */
  authenticate(reason: string): Promise<boolean>;
  /** Keeps the screen out of the app switcher. */
  cover(on: boolean): Promise<void>;
}
