import { createFakeHealthStore } from '../../dev/fakeHealthStore';
import { answer, choose, fill, launch, log, names, press, rows, swipe, tab } from '../support/app';
import { library, realStore } from '../support/phoneHealth';
import { daysAgo } from '../support/records';

test('1. First run', async () => {
  const { repository } = await launch({ profile: null, health: createFakeHealthStore('granted') });
  await press('I understand');
  await choose('Metric');
  fill('Height', '175');
  await press('Continue');
  await press('Skip');

  expect('Log your first weight.').toBeShown();
  expect(names('button', '(Steps|Active energy|Distance)')).toEqual([
    'Steps, Not connected',
    'Active energy, Not connected',
    'Distance, Not connected',
  ]);
  expect(await repository.getProfile()).toMatchObject({
    heightCm: 175,
    unitSystem: 'metric',
    healthConnected: false,
  });
});

test('2. BMI calculation', async () => {
  await launch();
  await log({ Weight: '70' });
  for (const text of ['22.9', 'Healthy', '56.7–76.3 kg']) expect(text).toBeShown();
});

test('3. Imperial display', async () => {
  const stored = daysAgo(0, 70);
  const { repository } = await launch({ entries: [stored] });
  await tab('Settings');
  await choose('Imperial');
  expect('5 ft 9 in').toBeShown();
  await tab('Today');
  expect('154.3 lb').toBeShown();
  expect('124.9–168.1 lb').toBeShown();
  expect(await repository.listMeasurements()).toEqual([stored]);
});

test('4. Validation', async () => {
  const { repository } = await launch();
  await log({ Weight: '10' });
  expect('Weight must be in the range 20–400 kg.').toBeShown();
  expect(await repository.countMeasurements()).toBe(0);
});

test('5. Edit entry', async () => {
  await launch({ entries: [daysAgo(0, 70)] });
  await tab('History');
  await press('Today, 07:00');
  fill('Weight', '72');
  await press('Save');
  expect(rows()).toEqual(['Today, 07:00, 72.0 kg, BMI 23.5 · Healthy']);
  await tab('Today');
  expect('72.0 kg').toBeShown();
  expect('23.5').toBeShown();
});

test('6. Delete entry', async () => {
  const newest = daysAgo(0, 72);
  await launch({ entries: [daysAgo(1, 70), newest] });
  await tab('History');
  await swipe(newest);
  await press('Delete');
  await answer('Delete');
  await tab('Today');
  expect('70.0 kg').toBeShown();
  expect('22.9').toBeShown();
});

test('7. Too little trend data', async () => {
  await launch({ entries: [daysAgo(0, 70)] });
  await tab('Progress');
  await choose('Weight');
  await choose('7D');
  expect('Not enough data for this period.').toBeShown();
});

test('8. Trend summary', async () => {
  await launch({ entries: [daysAgo(20, 80), daysAgo(0, 76)] });
  await tab('Progress');
  await choose('30D');
  expect(names('img', 'Weight chart')).toEqual([expect.stringContaining('9 Dec – 7 Jan, 2 points.')]);
  expect(names('group', 'Change')).toEqual(['Change −4.0 kg']);
  await choose('7D');
  expect('Not enough data for this period.').toBeShown();
});

// These three go through the platform's real adapter, down to a mock of its library.
const connected = () => launch({ profile: { healthConnected: true }, health: realStore });

test('9. Health connected', async () => {
  library.hold({ days: { steps: { '2027-01-07': 8000 } } });
  await connected();
  expect(names('button', 'Steps')).toEqual(['Steps, 8,000, so far']);
  expect('8,000').toBeShown();
});

test('10. Health permission denied', async () => {
  library.hold({
    days: { steps: { '2027-01-07': 8000 }, restingHR: { '2027-01-07': 58 } },
    neverAsked: ['heartRate'],
  });
  await connected();
  expect(names('button', '(Steps|Heart rate|Resting)')).toEqual([
    'Steps, 8,000, so far',
    'Heart rate, Not shared – enable in Settings',
    'Resting HR, 58 bpm',
  ]);
});

test('11. Read-only access', async () => {
  library.hold({ days: { steps: { '2027-01-07': 8000 } } });
  const { repository } = await launch({ health: realStore });
  await tab('Settings');
  await press('Connect health data');
  await tab('Today');
  await log({ Weight: '70', Waist: '84' });

  expect(await repository.countMeasurements()).toBe(1);
  expect('8,000').toBeShown();
  expect(library.state.writes).toEqual([]);
});

test('12. Reset', async () => {
  await launch({ entries: [daysAgo(1, 70), daysAgo(0, 71)] });
  await tab('History');
  await tab('Settings');
  await press('Delete all my data');
  expect(/This erases 2 entries/).toBeShown();
  await answer('Delete');

  await press('I understand');
  fill('Height', '180');
  await press('Continue');
  expect('Log your first weight.').toBeShown();
  await tab('History');
  expect('No entries yet.').toBeShown();
});
