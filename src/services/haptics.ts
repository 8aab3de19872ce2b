import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** Feedback is a courtesy: a phone that cannot give it carries on. */
function play(effect: () => Promise<void>): void {
  if (Platform.OS !== 'web') void Promise.allSettled([effect()]);
}

export const haptics = {
  tick: (): void => play(selectionAsync),
  saved: (): void => play(() => notificationAsync(NotificationFeedbackType.Success)),
  deleted: (): void => play(() => notificationAsync(NotificationFeedbackType.Warning)),
};
