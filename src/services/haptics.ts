import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { attempt } from './report';

/** Feedback is a courtesy: a phone that cannot give it carries on. */
function play(effect: () => Promise<void>): void {
  if (Platform.OS !== 'web') void attempt('haptic feedback', effect());
}

export const haptics = {
  // On Android, the library's selection feedback is a 50 ms buzz.
  tick: (): void =>
    play(() =>
      Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync(),
    ),
  saved: (): void => play(() => notificationAsync(NotificationFeedbackType.Success)),
  deleted: (): void => play(() => notificationAsync(NotificationFeedbackType.Warning)),
};
