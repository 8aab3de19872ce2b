import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { NativeModules, Share } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { lastTap } from '@/services/taps';
import { toast } from '@/services/toast';

import { resetPhone, share } from './mocks/fileSystem';
import { nativeNotifications, resetCentre } from './mocks/notifications';

setUpTests();
configure({ asyncUtilTimeout: 2000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));
jest.mock('expo-document-picker', () => require('./mocks/fileSystem'));
jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.spyOn(Share, 'share').mockImplementation(share);
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  KeyboardStickyView: 'KeyboardStickyView',
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () =>
  Object.fromEntries(
    [
      'preventScreenCapture',
      'allowScreenCapture',
      'enableAppSwitcherProtection',
      'disableAppSwitcherProtection',
    ].map((name) => [`${name}Async`, jest.fn(async () => {})]),
  ),
);
NativeModules.NotifeeApiModule = nativeNotifications;
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));
jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
}));

// Jest lays nothing out, so FlashList is told the sizes of a phone's list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});

beforeEach(() => {
  setTimeZone();
  resetPhone();
  resetCentre();
  toast.withdrawAll();
  lastTap.set(null);
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 41), doNotFake: ['nextTick'] });
});
