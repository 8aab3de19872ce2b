import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeHealthStore } from '../../dev/fakeHealthStore';
import {
  answer,
  choose,
  fill,
  launch,
  log,
  names,
  press,
  returnToForeground,
  settle,
  tab,
} from '../support/app';
import { savedFiles } from '../support/mocks/fileSystem';
import { library, realStore } from '../support/phoneHealth';
import { daysAgo } from '../support/records';

const connected = (health, entries) => launch({ profile: { healthConnected: true }, health, entries });

async function onboard(health) {
  const app = await launch({ profile: null, health });
  await press('I understand');
  fill('Height', '175');
  await press('Continue');
  return app;
}

test('connecting in onboarding shows each metric that the platform has', async () => {
  library.hold({
    days: {
      steps: { '2027-01-06': 9000 },
      distance: { '2027-01-07': 5900 },
      restingHR: { '2027-01-05': 57 },
      heartRate: { '2027-01-07': 80 },
    },
    beats: { '2027-01-07T09:00': 64 },
  });
  await onboard(realStore);
  await press('Connect health data');
  expect(names('button', '(Steps|Distance|Heart|Resting|Walking)')).toEqual([
    'Steps, None yet today',
    'Distance, 5.9 km, so far',
    'Heart rate, 64 bpm',
    'Resting HR, 57 bpm, 5 Jan',
    ...(Platform.OS === 'ios' ? ['Walking HR average, No data, Check sharing'] : []),
  ]);
  await tab('Settings');
  await choose('Imperial');
  await tab('Today');
  expect('3.7 mi').toBeShown();
});

test('a refusal is named where the platform reveals it', async () => {
  library.hold({ days: { heartRate: { '2027-01-07': 80 } }, refused: ['heartRate'] });
  await connected(realStore);
  expect(names('button', 'Heart rate')).toEqual([
    Platform.select({
      ios: 'Heart rate, No data, Check sharing',
      android: 'Heart rate, Not shared – enable in Settings',
    }),
  ]);
});

test('with no store, the step, the cards, the chips and the row are absent', async () => {
  await onboard(createFakeHealthStore('none'));
  expect('Log your first weight.').toBeShown();
  for (const name of ['Today', 'Progress', 'Settings']) {
    await tab(name);
    expect(/Steps|Health data/).not.toBeShown();
  }
});

test('a provider that needs installing says so and leads there', async () => {
  const store = { ...createFakeHealthStore('outdated'), manage: jest.fn(async () => {}) };
  await onboard(store);
  expect(/needs installing or updating/).toBeShown();
  await press('Get Health Connect');
  expect(store.manage).toHaveBeenCalled();
  store.isAvailable = async () => 'available';
  await returnToForeground();
  expect('Connect health data').toBeShown();
});

test('a connected profile whose provider is gone counts as not connected on Progress too', async () => {
  await connected(createFakeHealthStore('outdated'), [daysAgo(3, 71), daysAgo(0, 70)]);
  await tab('Progress');
  expect('Activity in this period').not.toBeShown();
});

test('when nothing is granted it stays unconnected, reads nothing, and offers the system page', async () => {
  const store = {
    ...createFakeHealthStore('granted'),
    requestRead: async () => false,
    readDaily: jest.fn(),
    manage: jest.fn(async () => {}),
  };
  await launch({ health: store });
  await tab('Settings');
  await press('Connect health data');
  await answer('Open');
  expect(store.manage).toHaveBeenCalled();
  expect(store.readDaily).not.toHaveBeenCalled();
  expect('Not connected').toBeShown();
});

test('Settings connects to the phone’s store, and Disconnect takes the values off the screen', async () => {
  library.hold({ days: { steps: { '2027-01-07': 8000 } }, neverAsked: realStore.metrics });
  const { repository } = await launch({ health: realStore });
  for (const [button, card, healthConnected] of [
    ['Connect health data', 'Steps, 8,000, so far', true],
    ['Disconnect', 'Steps, Not connected', false],
  ]) {
    await tab('Settings');
    await press(button);
    await tab('Today');
    expect(names('button', 'Steps')).toEqual([card]);
    expect(await repository.getProfile()).toMatchObject({ healthConnected });
  }
});

test('a year with a month of data names the dates that its figures cover', async () => {
  library.hold({ days: { steps: { '2026-12-09': 8000, '2027-01-06': 10000 } } });
  await connected(realStore);
  await press('Steps');
  await choose('1Y');
  expect('There is data for 9 Dec – 6 Jan only.').toBeShown();
});

test('a slow or failing metric holds up no other, and a late answer replaces its placeholder', async () => {
  const scenarios = { steps: 'slow', distance: 'error' };
  const readDaily = (metric, ...range) =>
    createFakeHealthStore(scenarios[metric] ?? 'granted').readDaily(metric, ...range);
  await connected({ ...createFakeHealthStore('granted'), readDaily }, [daysAgo(0, 70)]);
  expect('22.9').toBeShown();
  expect(names('button', '(Steps|Active|Distance)')).toEqual([
    'Steps, Loading',
    'Active energy, 412 kcal, so far',
    'Distance, Unavailable right now',
  ]);
  await settle(5000);
  expect(names('button', 'Steps')).toEqual(['Steps, Unavailable right now']);
  await settle(2000);
  expect('8,000').toBeShown();
});

test('a late answer never lands on another metric or period', async () => {
  await connected(createFakeHealthStore('slow'));
  await tab('Progress');
  await choose('1Y');
  await choose('Steps');
  await settle(4000);
  await choose('3M');
  await choose('Distance');
  await settle(3500);
  expect(names('group', 'Latest')).toEqual([]);
  await settle(4000);
  expect(names('img', 'Distance chart, 8 Oct')).toHaveLength(1);
});

test('reads again on focus and in the foreground, and merges reads that overlap', async () => {
  const store = createFakeHealthStore('granted');
  const readDaily = jest.fn(
    (...args) => new Promise((resolve) => setTimeout(() => resolve(store.readDaily(...args)), 2000)),
  );
  const stepReads = () => readDaily.mock.calls.filter(([metric]) => metric === 'steps').length;
  await connected({ ...store, readDaily });
  await press('Steps');
  await returnToForeground();
  expect(stepReads()).toBe(1);
  await settle(2000);
  await tab('Today');
  expect(stepReads()).toBe(2);
  expect('8,000').toBeShown();
  await settle(2000);
  await returnToForeground();
  expect(stepReads()).toBe(3);
});

test('today’s sum stays out of every figure, on its chart and under the weight’s', async () => {
  library.hold({
    days: {
      steps: {
        '2027-01-04': 8000,
        '2027-01-06': 10000,
        '2027-01-07': 300,
        '2026-12-01': 7000,
        '2026-01-01': 1,
      },
      restingHR: { '2027-01-06': 58 },
    },
  });
  await connected(realStore, [daysAgo(1, 70), daysAgo(3, 71)]);
  await press('Steps');
  expect(names('group', '(Latest|Change|Min|Average)')).toEqual([
    'Latest day 10,000',
    'Change +2,000',
    'Min 8,000',
    'Average 9,000',
  ]);
  expect('300 so far').toBeShown();
  expect(names('radio', 'All')).toEqual([]);
  await choose('Weight');
  expect(names('group', /^(This period|Period before), \d/)).toEqual([
    'This period, 9,000, 4 – 6 Jan',
    'Period before, 7,000, 1 Dec',
  ]);
  await choose('With resting HR');
  fireEvent(screen.getByRole('img'), 'accessibilityAction', { nativeEvent: { actionName: 'next' } });
  expect('70.0 kg · 58 bpm').toBeShown();
  await tab('Today');
  await press('Steps');
  await press('Earlier');
  expect('Steps · 1 Dec').toBeShown();
});

test('no health value reaches SQLite, AsyncStorage or an export', async () => {
  library.hold({ days: { steps: { '2027-01-06': 7654321, '2027-01-07': 7654321 } } });
  const { connection } = await connected(realStore);
  await press('Steps, 7,654,321');
  await log({ Weight: '70' });
  await tab('Settings');
  await press('Export measurements');

  const tables = (await connection.query("select name from sqlite_master where type = 'table'")).flat();
  const stored = await Promise.all(tables.map((table) => connection.query(`select * from ${table}`)));
  const kept = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(tables).toEqual(['measurement', 'profile']);
  expect(JSON.stringify([stored, kept, savedFiles()[0].text])).not.toMatch(/7,?654,?321/);
});

test.each(['slow', 'error'])(
  'a refresh that is %s keeps the values, and can be tried again',
  async (scenario) => {
    const store = createFakeHealthStore('granted');
    await connected(store);
    jest.spyOn(store, 'readDaily').mockImplementation(createFakeHealthStore(scenario).readDaily);
    await returnToForeground();
    await settle(5000);
    expect(names('button', 'Steps')).toEqual(['Steps, 8,000, so far']);
    store.readDaily.mockRestore();
    await press('Retry');
    expect(/could not be updated/).not.toBeShown();
  },
);

test('the unconnected cards can be hidden for good, until health data is connected', async () => {
  const { relaunch } = await launch({ health: createFakeHealthStore('granted') });
  await press('Hide');
  await relaunch();
  expect('Not connected').not.toBeShown();
  for (const [button, card] of [
    ['Connect health data', 'Steps, 8,000, so far'],
    ['Disconnect', 'Steps, Not connected'],
  ]) {
    await tab('Settings');
    await press(button);
    await tab('Today');
    expect(names('button', 'Steps')).toEqual([card]);
  }
});
