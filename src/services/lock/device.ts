import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { withSystemPrompt } from '../systemPrompt';
import type { DeviceLock } from './lock';

const isAvailable = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const deviceLock: DeviceLock | null = {
  isAvailable,
  authenticate: async (promptMessage) =>
    !(await isAvailable()) || (await withSystemPrompt(authenticateAsync({ promptMessage }))).success,
  cover(on) {
    if (Platform.OS === 'ios')
      return on ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
    // Android's one means also refuses screenshots.
    return on ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
