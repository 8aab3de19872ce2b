import { act } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { choose, launch, log, names, tab } from '../support/app';
import { daysAgo } from '../support/records';

async function openProgress(entries, profile) {
  await launch({ entries, profile });
  await tab('Progress');
}

test('the headline is the newest reading, and the six figures add up', async () => {
  await openProgress([daysAgo(6, 80), daysAgo(0, 79.2), daysAgo(0, 80.4)]);
  await choose('7D');
  expect('80.4 kg').toBeShown();
  expect(names('group', '.').slice(0, 6)).toEqual([
    'Start 80.0 kg',
    'Latest day 79.8 kg',
    'Change −0.2 kg',
    'Min 79.8 kg',
    'Max 80.0 kg',
    'Average 79.9 kg',
  ]);
});

test('a slow change has a rate that does not round to nothing', async () => {
  await openProgress([364, 273, 182, 91, 0].map((age) => daysAgo(age, 73 + (7 * age) / 365)));
  await choose('BMI');
  await choose('1Y');
  expect(names('group', 'Rate')).toEqual(['Rate −0.19 / month']);
});

test('the trend reads the same in every period, and the rate needs three days', async () => {
  await openProgress([daysAgo(7, 80), daysAgo(0, 78)]);
  for (const period of ['7D', '1Y', 'All']) {
    await choose(period);
    expect(names('group', '(Smoothed|Rate)')).toEqual([
      'Smoothed trend 78.7 kg',
      'Rate Shows once 3 days in this period have an entry',
    ]);
  }
});

test('a new entry shows at once, in the user’s units', async () => {
  await openProgress([daysAgo(14, 80), daysAgo(7, 79)], { unitSystem: 'imperial' });
  await log({ Weight: '172' });
  expect(names('group', 'Rate')).toEqual(['Rate −2.18 lb / week']);
  expect(names('img', 'Weight')).toEqual([
    'Weight chart, 9 Dec – 7 Jan, 3 points. Start 176.4 lb, latest 172.0 lb, change −4.4 lb. Lowest 172.0 lb, highest 176.4 lb.',
  ]);
});

test('waist shows its ratio to height', async () => {
  await openProgress([daysAgo(0, null, { waistCm: 84.5 })]);
  await choose('Waist');
  expect(names('group', 'Waist-to')).toEqual(['Waist-to-height ratio 0.48']);
});

test('a drag reads out the nearest real point, with a tick', async () => {
  await openProgress([daysAgo(20, 80), daysAgo(0, 76)]);
  jest.clearAllMocks();
  act(() => fireGestureHandler(getByGestureTestId('scrub'), [{ x: 0 }, { x: 10 }, { x: 20 }]));
  expect('18 Dec · 80.0 kg').toBeShown();
  expect([selectionAsync.mock.calls, performAndroidHapticsAsync.mock.calls]).toEqual(
    Platform.select({ ios: [[[]], []], android: [[], [['clock-tick']]] }),
  );
});

test('All reaches back to the first entry, by month', async () => {
  await openProgress([daysAgo(3000, 90), daysAgo(0, 76)]);
  await choose('All');
  expect('21 Oct 2018 – 7 Jan 2027').toBeShown();
  expect('Monthly averages').toBeShown();
});
