import { fireEvent } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { answer, controls, fill, launch, log, press, rows, settle, swipe, tab } from '../support/app';
import { daysAgo } from '../support/records';

async function openHistory(entries) {
  const app = await launch({ entries });
  await tab('History');
  return app;
}

async function deleteByScreenReader() {
  fireEvent(controls('button', 'Today, ')[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await settle();
}

test('lists entries newest first, under month headers', async () => {
  await openHistory([
    daysAgo(8, 80, { waistCm: 86, note: 'First line\nsecond' }),
    daysAgo(1, null, { waistCm: 85.5 }),
    daysAgo(0, 70.04),
    daysAgo(0, 70.01),
  ]);
  expect(rows()).toEqual([
    'Today, 07:00, 70.0 kg, BMI 22.9 · Healthy, change 0.0 kg',
    'Today, 07:00, 70.0 kg, BMI 22.9 · Healthy, change −10.0 kg',
    'Yesterday, 07:00, waist 85.5 cm, change −0.5 cm',
    'Wed 30 Dec, 07:00, 80.0 kg, waist 86.0 cm, BMI 26.1 · Overweight, First line',
  ]);
  expect('January 2027').toBeShown();
  expect('December 2026').toBeShown();
});

test('the empty state gives way to the first entry', async () => {
  await openHistory([]);
  await log({ Weight: '70' });
  expect(rows()).toHaveLength(1);
});

test('deletion asks first, is immediate, and Undo puts the same entry back', async () => {
  const stored = daysAgo(0, 70.123, { note: 'mine' });
  const { repository } = await openHistory([stored]);
  await deleteByScreenReader();
  await answer('Cancel');
  expect(await repository.countMeasurements()).toBe(1);

  await deleteByScreenReader();
  await answer('Delete');
  expect(await repository.countMeasurements()).toBe(0);
  expect(notificationAsync).toHaveBeenCalledWith('warning');

  await press('Undo');
  expect(await repository.listMeasurements()).toEqual([stored]);
  expect(rows()).toHaveLength(1);
});

test('a failed delete says so and changes nothing, in the list and in the editor', async () => {
  const { repository } = await openHistory([daysAgo(0, 70)]);
  const failing = jest.spyOn(repository, 'deleteMeasurement').mockRejectedValue(new Error('locked'));
  await deleteByScreenReader();
  await answer('Delete');
  expect(/could not be deleted/).toBeShown();

  await press('Today, ');
  await press('Delete');
  await answer('Delete');
  expect(/could not be deleted/).toBeShown();

  failing.mockRestore();
  await press('Delete');
  await answer('Delete');
  expect('No entries yet.').toBeShown();
});

test('a correction shows at once, with the change of the entry after it', async () => {
  await openHistory([daysAgo(2, 84.9), daysAgo(1, null, { waistCm: 90 }), daysAgo(0, 85)]);
  await press('Tue 5 Jan, 07:00');
  fill('Weight', '86');
  await press('Save');
  expect(rows()).toEqual([
    expect.stringMatching(/change −1.0 kg$/),
    expect.any(String),
    expect.stringContaining('86.0 kg'),
  ]);
});

test('each Undo lasts its eight seconds, through another delete, a save and other screens', async () => {
  const entries = [daysAgo(0, 70), daysAgo(0, 71)];
  const { repository } = await openHistory(entries);
  for (const wait of [3000, 0]) {
    await deleteByScreenReader();
    await answer('Delete');
    await settle(wait);
  }
  await log({ Waist: '85' });
  await press('Add measurement');
  await settle(4000);
  expect(controls('button', 'Undo')).toHaveLength(2);
  await press('Undo');
  expect(await repository.listMeasurements()).toEqual([expect.anything(), entries[1]]);
  await settle(3000);
  expect(controls('button', 'Undo')).toHaveLength(1);
  await settle(1000);
  expect(controls('button', 'Undo')).toHaveLength(0);
});

test('swiping a row closes the one that was open', async () => {
  const entries = [daysAgo(0, 70), daysAgo(1, 71)];
  await openHistory(entries);
  for (const entry of entries) await swipe(entry);
  expect(controls('button', 'Delete')).toHaveLength(1);
});

test('a search counts what it finds, compares with the whole history, and outlasts an edit and a delete', async () => {
  await openHistory([
    daysAgo(9, 82, { note: 'CAFE' }),
    daysAgo(2, 80),
    daysAgo(1, 79),
    daysAgo(0, 78, { note: 'Café' }),
  ]);
  fill('Search notes', ' cafe');
  await settle();
  expect('2 entries').toBeShown();
  expect(rows()[0]).toMatch(/change −1.0 kg, Café$/);
  await press('Tue 29 Dec, 07');
  fill('Note', 'Tea');
  await press('Save');
  expect('1 entry').toBeShown();
  expect(rows()).toHaveLength(1);
  await deleteByScreenReader();
  await answer('Delete');
  expect('No note contains “cafe”.').toBeShown();
  await press('Clear the search');
  expect(rows()).toHaveLength(3);
});

test('letters typed during a slow search share the next one', async () => {
  const { repository } = await openHistory([
    daysAgo(1, 79, { note: 'Home' }),
    daysAgo(0, 78, { note: 'Holiday' }),
  ]);
  const count = repository.countMeasurements;
  const passes = jest.spyOn(repository, 'countMeasurements').mockImplementation(async (filter) => {
    await new Promise((resume) => setTimeout(resume, 500));
    return count(filter);
  });
  for (const text of ['h', 'ho', 'hol', 'holi']) {
    fill('Search notes', text);
    await settle(100);
  }
  for (const ms of [500, 500, 500]) await settle(ms);
  expect(passes.mock.calls.map(([{ search }]) => search)).toEqual(['h', 'holi']);
  expect('1 entry').toBeShown();
  expect(rows()).toHaveLength(1);
});
