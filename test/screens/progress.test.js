import { act, fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { choose, controls, field, launch, log, names, press, rows, settle, tab, tapAt } from '../support/app';
import { daysAgo, entry } from '../support/records';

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
  expect(names('group', 'Rate')).toEqual(['Rate −0.19 / month, Best-fit line, this period']);
});

test('two days are joined, with no trend and no rate', async () => {
  await openProgress([daysAgo(20, 80), daysAgo(0, 76)]);
  expect('Trend').not.toBeShown();
  expect(names('group', 'Rate')).toEqual(['Rate Shows once 3 days in this period have an entry']);
});

test('a new entry shows at once, in the user’s units', async () => {
  await openProgress([daysAgo(14, 80), daysAgo(7, 79)], { unitSystem: 'imperial' });
  await log({ Weight: '172' });
  expect(names('group', 'Rate')).toEqual(['Rate −2.18 lb / week, Best-fit line, this period']);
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
  expect(names('button', '80.0')).toEqual(['80.0 kg. 18 Dec. Open this day']);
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

const falling = (count) => Array.from({ length: count }, (_, age) => daysAgo(age, 85 + age / 10));
const dates = () => names('button', 'Go to month')[0].replace('Go to month, ', '');

async function readOut(...actions) {
  for (const actionName of actions)
    fireEvent(screen.getByRole('img'), 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}

test('the trend keeps up, and its changes are listed for each span that the history covers', async () => {
  await openProgress(falling(60));
  expect(names('group', /^(Trend|\d+ days|1 year|Since)/)).toEqual([
    'Trend 85.0 kg',
    '7 days −0.7 kg',
    '30 days −3.0 kg',
    'Since the first entry −5.9 kg, 9 Nov 2026',
  ]);
});

test('Earlier and Later page from the first entry to today, and lose no quick tap', async () => {
  await openProgress(falling(70));
  expect(controls('button', 'Later')[0]).toBeDisabled();
  await tapAt('Earlier', 50, 200);
  expect(dates()).toBe('9 Nov – 8 Dec');
  expect('Weight · 8 Dec').toBeShown();
  await tapAt('Earlier', 50, 200);
  expect(dates()).toBe('10 Oct – 8 Nov');
  expect(controls('button', 'Earlier')[0]).toBeDisabled();
  await press('Later');
  await press('Back to today');
  expect(dates()).toBe('9 Dec – 7 Jan');
});

test('a chosen month shows by day, with the average that it was listed with', async () => {
  await openProgress([
    entry('2024-05-02T07:00', 84),
    entry('2024-05-02T20:00', 86),
    entry('2024-05-31T07:00', 83),
    daysAgo(0, 80),
  ]);
  await press('Go to month');
  await choose('2024');
  expect(controls('button', 'June 2024, No entries')[0]).toBeDisabled();
  await press('May 2024, 84.0 kg, 3 entries');
  expect([dates(), ...names('group', 'Average')]).toEqual(['1 – 31 May 2024', 'Average 84.0 kg']);
  await press('Later');
  expect(dates()).toBe('1 – 30 Jun 2024');
});

test('by screen reader, a week opens its days, and a day its entry or its entries', async () => {
  await openProgress([
    daysAgo(9, 81, { note: 'Long dinner' }),
    daysAgo(8, 80),
    daysAgo(8, 79),
    daysAgo(0, 78),
  ]);
  await choose('1Y');
  await readOut('previous', 'previous');
  await press(/Show these days/);
  expect(dates()).toBe('28 Dec – 3 Jan');
  await readOut('next');
  await press('79.5 kg. 30 Dec');
  expect(rows()).toHaveLength(2);
  await press('Back');
  await readOut('previous');
  await press('81.0 kg. 29 Dec · Long dinner');
  expect(field('Weight').props.value).toBe('81.0');
});

test('the metric and the period are remembered, and open on today', async () => {
  const { relaunch } = await launch({ entries: falling(20) });
  await press('BMI');
  await choose('7D');
  await press('Earlier');
  await relaunch();
  await tab('Progress');
  expect(names('img', 'BMI chart, 1 – 7 Jan')).toHaveLength(1);
});

test('too little data offers the shortest period with a chart, and shows no empty figures', async () => {
  await openProgress([daysAgo(60, 81), daysAgo(45, 80)]);
  expect('Not enough data for this period.').toBeShown();
  expect('–').not.toBeShown();
  await press('Show the last 3 months');
  expect(names('group', 'Change')).toEqual(['Change −1.0 kg']);
});
