import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import {
  choose,
  controls,
  field,
  launch,
  log,
  names,
  nudgeRuler,
  press,
  rows,
  setUnits,
  tab,
} from '../support/app';
import { daysAgo } from '../support/records';

const inStones = (entries) => launch({ profile: { ownUnits: { weight: 'st' } }, entries });

test('Imperial sets all four units, each can then be set alone, and Metric sets all again', async () => {
  const { repository } = await launch();
  await tab('Settings');
  await choose('Imperial');
  await setUnits({ Waist: 'cm' });
  expect('lb, cm, ft, mi').toBeShown();
  await log({ Weight: '151', Waist: '86' });
  expect(await repository.listMeasurements()).toMatchObject([{ weightKg: 151 / 2.20462, waistCm: 86 }]);
  await setUnits({ Weight: 'st' });
  await choose('Metric');
  expect('kg, cm, km').toBeShown();
  await setUnits({ Weight: 'lb', Waist: 'in', Height: 'ft', Distance: 'mi' });
  expect(controls('radio', 'Imperial')[0]).toBeChecked();
});

test('stones read as stones and pounds everywhere, pounds carry, and a change is in pounds', async () => {
  await inStones([daysAgo(2, 88.9), daysAgo(1, 87), daysAgo(0, 86)]);
  expect(names('button', 'Weight')).toEqual(['Weight, 13 st 7.6 lb, change −2.2 lb']);
  expect('13 st 7.6 lb').toBeShown();
  expect('8 st 12.9 lb – 12 st 0.1 lb').toBeShown();
  await tab('Progress');
  expect(names('group', '(Start|Change)').slice(0, 2)).toEqual(['Start 14 st 0.0 lb', 'Change −6.4 lb']);
  await tab('History');
  expect(rows()[1]).toContain('13 st 9.8 lb');
  await press('Yesterday');
  for (let tick = 0; tick < 2; tick += 1) nudgeRuler('increment');
  expect([field('Stones').props.value, field('Pounds').props.value]).toEqual(['13', '10.0']);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '13 st 10.0 lb' });
});

test.each([
  [{ Stones: '13', Pounds: '9,8' }, 191.8],
  [{ Stones: '13' }, 182],
  [{ Pounds: '190' }, 190],
])('%j is %s lb', async (fields, pounds) => {
  const { repository } = await inStones();
  await log(fields);
  expect(await repository.listMeasurements()).toMatchObject([{ weightKg: pounds / 2.20462 }]);
});

test.each([
  [{ Stones: '13.9' }, 'Enter whole stones, and the rest as pounds.'],
  [{ Stones: '13', Pounds: '14' }, 'Pounds must be under 14.'],
  [{ Stones: '3', Pounds: '2' }, 'Weight must be in the range 3 st 2.1 lb – 62 st 13.8 lb.'],
])('%j is refused in words', async (fields, message) => {
  await inStones();
  await log(fields);
  expect(message).toBeShown();
});

test('no run of unit changes and untouched saves alters a stored value', async () => {
  const between = (min, max) => fc.integer({ min: min * 997, max: max * 997 }).map((value) => value / 997);
  const each = fc.record({
    Weight: fc.constantFrom('st', 'lb', 'kg'),
    Waist: fc.constantFrom('in', 'cm'),
    Height: fc.constantFrom('ft', 'cm'),
  });
  const changes = fc.array(fc.oneof(each, each, fc.constantFrom('Metric', 'Imperial')), {
    minLength: 2,
    maxLength: 3,
  });
  const property = fc.asyncProperty(
    between(50, 250),
    between(20, 400),
    between(30, 250),
    changes,
    async (heightCm, weightKg, waistCm, run) => {
      const stored = daysAgo(0, weightKg, { waistCm, takenAt: '2027-01-07T12:00:17.250Z' });
      const { repository } = await launch({ profile: { heightCm }, entries: [stored] });
      for (const change of run) {
        await tab('Settings');
        await (typeof change === 'string' ? choose(change) : setUnits(change));
        await press('Height').then(() => press('Save'));
        await tab('History');
        await press('Today, ').then(() => press('Save'));
      }
      screen.unmount();
      expect(await repository.listMeasurements()).toEqual([stored]);
      expect((await repository.getProfile()).heightCm).toBe(heightCm);
    },
  );
  await fc.assert(property, { numRuns: 5 });
});
