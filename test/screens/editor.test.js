import { fireEvent, screen, within } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, ScrollView, TextInput } from 'react-native';

import {
  answer,
  controls,
  field,
  names,
  returnToForeground,
  fill,
  launch,
  log,
  nudgeRuler,
  pickMoment,
  press,
  settle,
  tab,
} from '../support/app';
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

test('an empty weight looks empty until the ruler moves, and can be cleared again', async () => {
  const { repository } = await launch({ entries: [daysAgo(1, 76.4)] });
  await press('Add measurement');
  const marks = () => ['no-value', 'needle'].filter((id) => screen.queryByTestId(id));
  expect(field('Weight').props).toMatchObject({ value: '', autoFocus: true });
  expect([field('Weight').props.placeholder, marks()]).toEqual([undefined, ['no-value']]);
  nudgeRuler('increment');
  expect(marks()).toEqual(['needle']);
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
  jest.spyOn(repository, 'saveMeasurement').mockRejectedValueOnce(new Error('database or disk is full'));
  await log({ Weight: '70', Note: 'kept' });
  expect(/out of storage space. This could not be saved/).toBeShown();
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

test('Same as last takes the exact weight before the entry’s date, and the waist names its last', async () => {
  const { repository } = await launch({ entries: [daysAgo(5, 86.95, { waistCm: 94.5 }), daysAgo(1, 85)] });
  await press('Mon 4 Jan');
  expect('Last 94.5 cm, 2 Jan').toBeShown();
  await press('Same as last · 87.0 kg');
  await press('Save');
  expect((await repository.listMeasurements())[1]).toMatchObject({ weightKg: 86.95, waistCm: null });
});

test.each([
  ['key by key', ['70.46', '68']],
  ['with the caret at the start', ['670.4', '68']],
  ['faster than the field follows', ['70.46', '70.468']],
])('typing 68 after the ruler moved replaces its value, %s', async (_, texts) => {
  const { repository } = await launch({ entries: [daysAgo(1, 70.3)] });
  await press('Add measurement');
  nudgeRuler('increment');
  for (const text of texts) fill('Weight', text);
  await press('Save');
  expect((await repository.listMeasurements())[0].weightKg).toBe(68);
});

test('a weight far from the last asks first, and is stored only on Save anyway', async () => {
  const { repository } = await launch({ entries: [daysAgo(14, 91.9)] });
  await log({ Weight: '61.9' });
  expect('30.0 kg below your last weight').toBeShown();
  await answer('Cancel');
  expect([field('Weight').props.value, await repository.countMeasurements()]).toEqual(['61.9', 1]);
  await press('Save');
  await answer('Save anyway');
  expect(await repository.countMeasurements()).toBe(2);
});

test.each([
  ['after a gap of over 14 days', [daysAgo(15, 91.9)], '61.9'],
  ['at exactly 10%', [daysAgo(1, 70)], '77'],
  ['against an entry in the future', [daysAgo(-2, 95)], '70'],
])('nothing is asked %s', async (_, entries, Weight) => {
  const { repository } = await launch({ entries });
  await log({ Weight });
  expect(await repository.countMeasurements()).toBe(2);
});

test('a corrected weight is compared with its nearest neighbour, never with itself', async () => {
  await launch({ entries: [daysAgo(12, 70), daysAgo(2, 61.9), daysAgo(1, 91.5)] });
  await press('Tue 5 Jan');
  fill('Weight', '71');
  await press('Save');
  expect('20.5 kg below your next weight').toBeShown();
  await answer('Cancel');
  fill('Weight', '91.9');
  await press('Save');
  expect('Measurement saved').toBeShown();
});

test('left open overnight, it shows and stores the time of saving', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 22));
  const { repository } = await launch();
  await press('Add measurement');
  jest.setSystemTime(new Date(2027, 0, 7, 7));
  fill('Weight', '70');
  await press('Save');
  expect(await repository.listMeasurements()).toMatchObject([{ takenAt: '2027-01-07T12:00:00.000Z' }]);
  expect(controls('button', 'Thu 7 Jan, logged')).toHaveLength(1);
});

test('daylight saving’s repeated hour keeps its order', async () => {
  setTimeZone('America/Denver');
  jest.setSystemTime(new Date('2026-11-01T01:50-06:00'));
  await launch();
  await log({ Weight: '80' });
  jest.setSystemTime(new Date('2026-11-01T01:10-07:00'));
  await returnToForeground();
  await log({ Weight: '79' });
  expect(names('button', 'Weight')).toEqual(['Weight, 79.0 kg, change −1.0 kg']);
});

test('it opens on what is stored, whatever the list shows, and writes only what was changed', async () => {
  const stored = daysAgo(0, 84.9);
  const { repository } = await launch({ entries: [stored] });
  await tab('History');
  await repository.saveMeasurement({ ...stored, weightKg: 86 });
  await press('Today, 07:00, 84.9');
  expect(field('Weight').props.value).toBe('86.0');
  await repository.saveMeasurement({ ...stored, weightKg: 87 });
  fill('Note', 'later');
  await press('Save');
  expect(await repository.listMeasurements()).toMatchObject([{ weightKg: 87, note: 'later' }]);
});

test('it never brings a deleted entry back', async () => {
  const entries = [daysAgo(0, 70), daysAgo(1, 71)];
  const { repository } = await launch({ entries });
  await tab('History');
  await repository.deleteMeasurement(entries[0].id);
  await press('Today, ');
  expect('This entry has been deleted').toBeShown();
  await press('Cancel');

  await press('Yesterday, ');
  await repository.deleteMeasurement(entries[1].id);
  fill('Note', 'back?');
  await press('Save');
  expect('This entry has been deleted').toBeShown();
  expect(await repository.countMeasurements()).toBe(0);
});

test('a number is selected when its field takes the focus', async () => {
  await launch({ entries: [daysAgo(1, 84.9)] });
  await press('Wed 6 Jan');
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  fireEvent(field('Weight'), 'focus');
  expect(setSelection.mock.calls).toEqual([[0, 4]]);
});

test('Save rides on the keyboard, and the focused field is kept clear of both', async () => {
  await launch();
  await press('Add measurement');
  const foot = screen.UNSAFE_getByType('KeyboardStickyView');
  fireEvent(foot, 'layout', { nativeEvent: { layout: { height: 130 } } });
  expect(controls('button', 'Save', within(foot))).toHaveLength(1);
  expect(screen.UNSAFE_getAllByType(ScrollView).at(-1).props.bottomOffset).toBeGreaterThan(130);
});

test('in a new time zone the app starts afresh, once nothing typed and no Undo would be lost', async () => {
  await launch({ entries: [daysAgo(1, 70)] });
  await returnToForeground();
  await press('Wed 6 Jan');
  fill('Note', 'half typed');
  setTimeZone('Europe/Copenhagen');
  await returnToForeground();
  await press('Delete');
  await answer('Delete');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await settle(8000);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
