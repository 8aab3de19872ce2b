import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { deviceNotifier } from '@/services/reminders/device';

import {
  answer,
  controls,
  field,
  fill,
  flip,
  launch,
  log,
  names,
  pickMoment,
  press,
  returnToForeground,
  settle,
  tab,
} from '../support/app';
import { centre, nativeNotifications, tapNotification } from '../support/mocks/notifications';
import { daysAgo } from '../support/records';

const OFFER = 'Would you like a reminder to weigh?';
const pending = () => [...centre.pending.keys()].sort();
const start = (options) => launch({ notifier: deviceNotifier, ...options });

async function turnOn(options) {
  const app = await start(options);
  await tab('Settings');
  await press('Reminder, Off');
  await pickMoment(new Date(2027, 0, 7, 20, 15), 'Time');
  await settle();
  expect([centre.asked, pending()]).toEqual([0, []]);
  await flip('Reminder');
  await settle(3000);
  return app;
}

test('it follows its time, its days and today’s entry, holds no figure, and ends with a reset', async () => {
  await turnOn();
  expect(pending()).toHaveLength(63);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fri' }));
  await press('Back$');
  expect(names('button', 'Reminder')).toEqual(['Reminder, 20:15, Mon Tue Wed Thu Sat Sun']);
  expect(pending().slice(0, 2)).toEqual(['2027-01-07T20:15', '2027-01-09T20:15']);
  await log({ Weight: '70' });
  expect([pending()[0], pending().length]).toEqual(['2027-01-09T20:15', 63]);
  const { notification, trigger } = centre.pending.get(pending()[0]);
  expect(notification.title + notification.body).toMatch(/^\D+$/);
  expect(trigger).toMatchObject({ timestamp: +new Date(2027, 0, 9, 20, 15), alarmManager: { type: 1 } });
  await press('Delete all my data');
  await answer('Delete');
  expect(pending()).toEqual([]);
});

test.each(['refused', 'turned off later'])(
  'notifications that are %s show, and link to the system’s page',
  async (how) => {
    centre.grants = how !== 'refused';
    await turnOn();
    centre.status = 0;
    await returnToForeground();
    await press('Open Settings');
    expect(
      Platform.OS === 'ios' ? Linking.openSettings : nativeNotifications.openNotificationSettings,
    ).toHaveBeenCalled();
    await press('Back$');
    expect('Notifications are off for Evenkeel').toBeShown();
    centre.status = 1;
    await returnToForeground();
    expect([names('button', 'Reminder'), pending().length]).toEqual([['Reminder, 20:15'], 63]);
  },
);

test('a tap opens the editor from a cold start, once, and leaves a half-typed entry alone', async () => {
  await deviceNotifier.isAllowed();
  tapNotification('2027-01-07T07:30', { cold: true });
  const { relaunch } = await start();
  fill('Weight', '71');
  act(() => tapNotification('2027-01-07T07:30'));
  await settle();
  expect(field('Weight').props.value).toBe('71');
  await relaunch();
  expect(controls('button', 'Save')).toEqual([]);
});

test('behind the lock, a tap waits for the owner', async () => {
  const authenticate = jest.fn(async () => true);
  await start({
    lock: { authenticate, isAvailable: async () => true, cover: async () => {} },
    storage: { 'evenkeel.lock': 'true' },
  });
  authenticate.mockResolvedValueOnce(false);
  await returnToForeground(120_000);
  act(() => tapNotification('2027-01-07T07:30'));
  await settle();
  expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();
  await press('Unlock');
  expect('Save').toBeShown();
});

test('it is offered after the third day with an entry, on that day alone', async () => {
  await start({
    entries: [daysAgo(1, 70), daysAgo(1, 70.2), daysAgo(9, 70)],
    storage: { 'evenkeel.lastBackup': new Date().toISOString() },
  });
  expect(OFFER).not.toBeShown();
  await log({ Weight: '70' });
  expect(OFFER).toBeShown();
  await returnToForeground(86_400_000);
  expect(OFFER).not.toBeShown();
});
