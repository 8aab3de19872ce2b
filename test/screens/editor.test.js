import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { answer, field, fill, launch, log, nudgeRuler, pickMoment, press, settle, tab } from '../support/app';
import { daysAgo } from '../support/records';

test('stores what was typed, unrounded, with a toast and a haptic', async () => {
  const { repository } = await launch();
  await log({ Weight: ' 86,95 ', Waist: '٨٤٫٥', Note: " it's; -- fine " });
  expect(await repository.listMeasurements()).toMatchObject([
    { weightKg: 86.95, waistCm: 84.5, note: "it's; -- fine", takenAt: '2027-01-07T14:41:00.000Z' },
  ]);
  expect('Measurement saved').toBeShown();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Measurement saved');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('the last weight is a placeholder until the ruler moves, and can be cleared again', async () => {
  const { repository } = await launch({ entries: [daysAgo(1, 76.4)] });
  await press('Add measurement');
  expect(field('Weight').props).toMatchObject({ value: '', placeholder: '76.4', autoFocus: true });
  nudgeRuler('increment');
  expect(field('Weight').props.value).toBe('76.5');
  expect('25.0').toBeShown();
  expect('Overweight').toBeShown();
  await press('Clear weight');
  fill('Waist', '85');
  await press('Save');
  expect((await repository.listMeasurements())[0]).toMatchObject({ weightKg: null, waistCm: 85 });
});

test('an error waits for the field to be left, is announced, and goes on typing', async () => {
  await launch();
  await press('Add measurement');
  fill('Weight', '7');
  expect(/must be/).not.toBeShown();
  fireEvent(field('Weight'), 'blur');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Weight must be in the range 20–400 kg.',
  );
  fill('Weight', '70');
  expect(/must be/).not.toBeShown();
});

test.each([
  [{}, 'Enter a weight, a waist or both.'],
  [{ Weight: '150abc' }, 'Weight must be a number.'],
  [{ Weight: '44' }, 'Weight must be in the range 44.1–881.8 lb.'],
  [{ Waist: '11.8' }, 'Waist must be in the range 11.9–98.4 in.'],
  [{ Weight: '150', Note: 'x'.repeat(501) }, 'A note holds up to 500 characters.'],
])('bad input %# blocks Save', async (fields, message) => {
  const { repository } = await launch({ profile: { unitSystem: 'imperial' } });
  await log(fields);
  expect(message).toBeShown();
  expect(await repository.countMeasurements()).toBe(0);
});

test('a future time is refused, and an earlier one is stored', async () => {
  const { repository } = await launch();
  await press('Add measurement');
  fill('Weight', '70');
  await pickMoment(new Date(2027, 0, 7, 22));
  await press('Save');
  expect('The date and time cannot be in the future.').toBeShown();
  await pickMoment(new Date(2027, 0, 2, 7, 30, 12));
  await press('Save');
  expect(await repository.listMeasurements()).toMatchObject([{ takenAt: '2027-01-02T12:30:00.000Z' }]);
});

test('a double tap on Save stores one entry', async () => {
  const { repository } = await launch();
  await press('Add measurement');
  fill('Weight', '70');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(await repository.countMeasurements()).toBe(1);
});

test('a failed write shows an inline error and keeps the values', async () => {
  const { repository } = await launch();
  jest.spyOn(repository, 'saveMeasurement').mockRejectedValueOnce(new Error('disk full'));
  await log({ Weight: '70', Note: 'kept' });
  expect(/could not be saved/).toBeShown();
  await press('Save');
  expect(await repository.listMeasurements()).toMatchObject([{ weightKg: 70, note: 'kept' }]);
});

test('leaving asks first only when something is unsaved', async () => {
  await launch();
  await press('Add measurement');
  await press('Cancel');
  expect('Log your first weight.').toBeShown();

  await press('Add measurement');
  fill('Weight', '70');
  await press('Cancel');
  await answer('Cancel');
  expect(field('Weight').props.value).toBe('70');
  await press('Cancel');
  await answer('Discard');
  expect('Log your first weight.').toBeShown();
});

test('untouched fields keep their stored values and are not validated again', async () => {
  const stored = daysAgo(-1, 70, { waistCm: 30 });
  const { repository } = await launch({ profile: { unitSystem: 'imperial' }, entries: [stored] });
  await tab('History');
  await press('Fri 8 Jan');
  expect([field('Weight').props.value, field('Waist').props.value]).toEqual(['154.3', '11.8']);
  fill('Note', 'only this');
  await press('Save');
  expect(await repository.listMeasurements()).toEqual([
    { ...stored, note: 'only this', updatedAt: expect.stringMatching(/^2027/) },
  ]);
});

test('151 lb reopens as 151.0', async () => {
  await launch({ profile: { unitSystem: 'imperial' } });
  await log({ Weight: '151' });
  await tab('History');
  await press('Today, 09:41');
  expect(field('Weight').props.value).toBe('151.0');
});
