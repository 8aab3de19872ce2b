import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type EventDetail,
} from 'react-native-notify-kit';

import { attempt } from '../report';
import { createSignal } from '../signal';
import { withSystemPrompt } from '../systemPrompt';
import type { Notifier } from './notifier';

const CHANNEL = 'reminder';
const tapped = createSignal<string | undefined>(undefined);

async function hear({ type, detail }: { type: EventType; detail: EventDetail }): Promise<void> {
  if (type === EventType.PRESS) tapped.set(detail.notification?.id);
}

// A tap arrives before the app is active, and Android may start the app for the event alone.
notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

async function isAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL));
}

export const deviceNotifier: Notifier | null = {
  isAllowed,
  ask: () => withSystemPrompt(notifee.requestPermission({ badge: false, carPlay: false })).then(isAllowed),
  openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),

  async apply(alarms, { channel, title, body }) {
    const pending = await notifee.getTriggerNotifications();
    const wanted = new Map(alarms.map(({ id, at }) => [id, at.getTime()]));
    for (const {
      notification: { id = '', ...held },
      trigger,
    } of pending) {
      if (held.title === title && 'timestamp' in trigger && trigger.timestamp === wanted.get(id))
        wanted.delete(id);
      else await notifee.cancelTriggerNotification(id);
    }
    await notifee.cancelDisplayedNotifications();
    if (wanted.size > 0) await notifee.createChannel({ id: CHANNEL, name: channel });
    for (const [id, timestamp] of wanted) {
      if (timestamp <= Date.now()) continue;
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: { channelId: CHANNEL, smallIcon: 'ic_reminder', pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  },

  cancelAll: () => notifee.cancelAllNotifications(),

  onTap(listener) {
    const tell = (): void => {
      const id = tapped.get();
      if (!id) return;
      tapped.set(undefined);
      listener(id);
    };

    tell();
    if (Platform.OS === 'android')
      void attempt(
        'reading the opening tap',
        notifee.getInitialNotification().then((opening) => tapped.set(opening?.notification.id)),
      );
    return tapped.subscribe(tell);
  },
};
