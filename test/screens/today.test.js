import { controls, field, fill, launch, names, press, returnToForeground, settle, tab } from '../support/app';
import { createFakeHealthStore } from '../../dev/fakeHealthStore';
import { daysAgo } from '../support/records';

test('a change is from the previous entry that has the value', async () => {
  await launch({ entries: [daysAgo(2, 80), daysAgo(1, null, { waistCm: 85 }), daysAgo(0, 79)] });
  expect(names('button', '(Weight|Waist)')).toEqual([
    'Weight, 79.0 kg, change −1.0 kg',
    'Waist, 85.0 cm, 6 Jan',
  ]);
});

test('a waist with no weight shows beside the empty state', async () => {
  await launch({ entries: [daysAgo(0, null, { waistCm: 85 })] });
  expect('Log your first weight.').toBeShown();
  expect('85.0 cm').toBeShown();
});

test('a card opens Progress on its metric', async () => {
  await launch({ entries: [daysAgo(0, 70)] });
  for (const metric of ['Waist', 'BMI']) {
    await press(metric);
    expect(controls('radio', metric)[0]).toBeChecked();
    await tab('Today');
  }
});

test('a ring opens its day’s latest entry, or a new one at noon; today’s always adds', async () => {
  const { repository } = await launch({ entries: [daysAgo(2, 80), daysAgo(2, 79), daysAgo(0, 78)] });
  await press('Tue 5 Jan, logged');
  expect(field('Weight').props.value).toBe('79.0');
  await press('Cancel');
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
    'below 56.7 kg',
    '56.7–76.3 kg',
    '76.4–91.6 kg',
    '91.7 kg and up',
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
    entries: [daysAgo(0, 70)],
    profile: { healthConnected: true },
    health: createFakeHealthStore('granted'),
  });
  for (const text of texts) expect(text).toBeShown();
  await tab('History');
  expect(row).toBeShown();
});
