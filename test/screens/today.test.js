import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  controls,
  field,
  fill,
  launch,
  log,
  names,
  rows,
  press,
  returnToForeground,
  settle,
  tab,
} from '../support/app';
import { createFakeHealthStore } from '../../dev/fakeHealthStore';
import { daysAgo } from '../support/records';

test('a change is from the previous entry that has the value', async () => {
  await launch({ entries: [daysAgo(2, 80), daysAgo(1, null, { waistCm: 85 }), daysAgo(0, 79)] });
  expect(names('button', '(Weight|Waist)')).toEqual([
    'Weight, 79.0 kg, change −1.0 kg',
    'Waist, 85.0 cm, 6 Jan',
  ]);
});

test('with no weight, the waist and its ratio lead', async () => {
  await launch({ entries: [daysAgo(3, null, { waistCm: 86 }), daysAgo(0, null, { waistCm: 85 })] });
  expect('Log your first weight.').not.toBeShown();
  expect(names('button', '(Weight|Waist)')).toEqual([
    'Waist, 85.0 cm, change −1.0 cm. Waist-to-height ratio: 0.49',
    'Weight, No data',
  ]);
});

test('an old BMI shows its date', async () => {
  await launch({ entries: [daysAgo(45, 70)] });
  expect('Body Mass Index · 23 Nov').toBeShown();
});

test('an entry made with the clock a year ahead shows in History alone, marked', async () => {
  jest.setSystemTime(new Date(2028, 0, 7, 9));
  await launch({ entries: [daysAgo(3, 71)] });
  await log({ Weight: '95' });
  jest.setSystemTime(new Date(2027, 0, 7, 9));
  await returnToForeground();
  await log({ Weight: '70' });
  expect(names('button', 'Weight')).toEqual(['Weight, 70.0 kg, change −1.0 kg']);
  await tab('Progress');
  expect(/95/).not.toBeShown();
  await tab('History');
  expect(rows().map((row) => row.includes('Dated in the future'))).toEqual([true, false, false]);
});

test('every screen follows a change of time zone', async () => {
  setTimeZone('Asia/Tokyo');
  jest.setSystemTime(new Date('2027-01-08T08:00+09:00'));
  await launch({ entries: [daysAgo(6, 71)] });
  await log({ Weight: '70' });
  for (const name of ['Progress', 'Today', 'History']) await tab(name);
  setTimeZone('America/Los_Angeles');
  await returnToForeground();
  expect(rows().map((row) => row.split(', 7')[0])).toEqual(['Today, 15:00', 'Thu 31 Dec, 14:00']);
  expect('December 2026').toBeShown();
  await tab('Today');
  expect(names('button', /, logged/)).toEqual([expect.stringMatching(/^Thu 7 Jan/)]);
  await tab('Progress');
  expect(names('group', 'Latest')).toEqual(['Latest 70.0 kg']);
});

test('a card opens Progress on its metric', async () => {
  await launch({ entries: [daysAgo(0, 70)] });
  for (const metric of ['Waist', 'BMI']) {
    await press(metric);
    expect(controls('radio', metric)[0]).toBeChecked();
    await tab('Today');
  }
});

test('a ring opens its day’s entries, or a new one at noon; today’s always adds', async () => {
  const { repository } = await launch({ entries: [daysAgo(2, 80), daysAgo(2, 79), daysAgo(0, 78)] });
  await press('Tue 5 Jan, logged');
  expect(rows()).toEqual([expect.stringContaining('79.0 kg'), expect.stringContaining('80.0 kg')]);
  await press('Back');
  await press('Thu 7 Jan, logged');
  expect(field('Weight').props.value).toBe('');
  await press('Cancel');
  await press('Fri 1 Jan, nothing logged');
  fill('Weight', '81');
  await press('Save');
  expect((await repository.listMeasurements()).at(-1).takenAt).toBe('2027-01-01T17:00:00.000Z');
  expect(names('button', 'Fri 1 Jan, logged')).toHaveLength(1);
});

test('the day moves at midnight and on return to the foreground', async () => {
  await launch();
  await settle(15 * 3_600_000);
  expect('Fri 8 Jan').toBeShown();
  jest.setSystemTime(new Date(2027, 0, 11, 8));
  await returnToForeground();
  expect('Mon 11 Jan').toBeShown();
});

test('About BMI gives the four bands as weights', async () => {
  await launch({ entries: [daysAgo(0, 70)] });
  await press('About BMI');
  for (const text of [
    'below 56.6 kg',
    '56.7–76.3 kg',
    '76.5–91.7 kg',
    '91.8 kg and up',
    /World Health Organization/,
    /waist divided by your height/,
    /for adults/,
    /no medical advice/,
  ]) {
    expect(text).toBeShown();
  }
});

test.each([
  ['de-DE', ['70,0 kg', '8.000', 'Thu 7 Jan'], 'Today, 07:00'],
  ['en-US', ['70.0 kg', '8,000', 'Thu Jan 7'], 'Today, 7:00 AM'],
])('separators, date order and clock follow %s', async (locale, texts, row) => {
  await launch({
    locale,
    storage: { 'evenkeel.language': 'en' },
    entries: [daysAgo(0, 70)],
    profile: { healthConnected: true },
    health: createFakeHealthStore('granted'),
  });
  for (const text of texts) expect(text).toBeShown();
  await tab('History');
  expect(row).toBeShown();
});

test('no tab has text outside a Text, which a phone cannot draw', async () => {
  const strays = ({ type, children }) =>
    /Text|TSpan/.test(type)
      ? []
      : (children ?? []).flatMap((child) => (typeof child === 'string' ? child : strays(child)));
  await launch({ entries: [daysAgo(0, 70), daysAgo(1, 71)] });
  for (const name of ['Progress', 'History', 'Settings']) await tab(name);
  expect(strays({ children: [screen.toJSON()].flat() })).toEqual([]);
});

test('while a slow database opens nothing shows or is forgotten, and one that fails is named', async () => {
  let fail;
  await launch({
    storage: { 'evenkeel.onboarded': 'true' },
    openRepository: () => new Promise((_, reject) => (fail = reject)),
  });
  expect('Today').not.toBeShown();
  fail(new Error('gone'));
  await settle();
  expect('Your data could not be opened').toBeShown();
  expect(await AsyncStorage.getItem('evenkeel.onboarded')).toBe('true');
});
