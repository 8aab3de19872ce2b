import { DeviceEventEmitter, Platform } from 'react-native';

// react-native-notify-kit's native module, as its Java and Objective-C sources behave. Its JavaScript is the real one.
export const centre = {};

export function resetCentre() {
  Object.assign(centre, {
    status: Platform.OS === 'ios' ? -1 : 0,
    grants: true,
    asked: 0,
    pending: new Map(),
    channels: [],
    opening: null,
  });
}

const settings = async () => ({ authorizationStatus: centre.status });
const cancel = async (ids) => ids.forEach((id) => centre.pending.delete(id));

export const nativeNotifications = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  async requestPermission() {
    // The prompt shows once, and takes a moment to answer.
    if ((centre.asked += 1) === 1)
      centre.status = await new Promise((answer) => setTimeout(answer, 3000, Number(centre.grants)));
    return settings();
  },
  openNotificationSettings: jest.fn(async () => {}),
  isChannelBlocked: async () => false,
  createChannel: async ({ id }) => centre.channels.push(id),
  async createTriggerNotification(notification, trigger) {
    const dropped =
      Platform.OS === 'ios'
        ? centre.pending.size === 64
        : !centre.channels.includes(notification.android.channelId);
    if (!dropped) centre.pending.set(notification.id, { notification, trigger });
  },
  getTriggerNotifications: async () => [...centre.pending.values()],
  cancelTriggerNotification: (id) => cancel([id]),
  cancelAllNotificationsWithIds: cancel,
  cancelAllNotifications: async () => centre.pending.clear(),
  cancelDisplayedNotifications: async () => {},
  // The activity's intent keeps it, so it is given again after a reload.
  getInitialNotification: async () => centre.opening,
};

export function tapNotification(id, { cold } = {}) {
  const detail = { notification: { id } };
  if (cold && Platform.OS === 'android') centre.opening = detail;
  else
    DeviceEventEmitter.emit(`app.notifee.notification-event${Platform.OS === 'ios' ? '-background' : ''}`, {
      type: 1,
      detail,
    });
}
