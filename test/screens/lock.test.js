import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from '@/services/lock/device';

import {
  field,
  fill,
  flip,
  launch,
  press,
  returnToForeground,
  setAppState,
  settle,
  tab,
} from '../support/app';
import * as fileSystem from '../support/mocks/fileSystem';
import { daysAgo } from '../support/records';

const owner = (success) => authenticateAsync.mockResolvedValue({ success });
const locked = () =>
  launch({ lock: deviceLock, storage: { 'evenkeel.lock': 'true' }, entries: [daysAgo(1, 70)] });

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(1);
  owner(true);
});

test('it is off by default, takes the owner to turn on or off, and is hidden on a device with no lock', async () => {
  await launch({ lock: deviceLock });
  await tab('Settings');
  const cover = Platform.select({
    ios: enableAppSwitcherProtectionAsync,
    android: preventScreenCaptureAsync,
  });
  for (const [recognised, covers] of [
    [false, 0],
    [true, 1],
  ]) {
    owner(recognised);
    await flip('App lock');
    expect(cover).toHaveBeenCalledTimes(covers);
  }
  await flip('App lock');
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Turn off the app lock' });
  getEnrolledLevelAsync.mockResolvedValue(0);
  await returnToForeground();
  expect('App lock').not.toBeShown();
});

test('at launch nothing shows until the owner is recognised', async () => {
  owner(false);
  await locked();
  expect(/\d/).not.toBeShown();
  owner(true);
  await press('Unlock');
  expect('22.9').toBeShown();
});

test('after a minute away it hides a dialog and a half-typed entry, and gives both back', async () => {
  await locked();
  owner(false);
  await press('Add measurement');
  fill('Weight', '50');
  await press('Save');
  await returnToForeground(59_000);
  expect('Save anyway').toBeShown();
  setAppState('background');
  expect(/\d/).not.toBeShown();
  await returnToForeground(60_000);
  expect(/\d/).not.toBeShown();
  owner(true);
  await press('Unlock');
  await press('Cancel');
  expect(field('Weight').props.value).toBe('50');
});

test('the app’s own picker does not trip it', async () => {
  await locked();
  owner(false);
  await tab('Settings');
  jest
    .spyOn(fileSystem, 'getDocumentAsync')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, {})));
  await press('Import measurements');
  await returnToForeground(180_000);
  await settle(1000);
  expect('Units').toBeShown();
});

test('the owner still gets in once the device’s passcode is removed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  owner(false);
  await locked();
  expect('22.9').toBeShown();
});
