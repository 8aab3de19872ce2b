import { fireEvent } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { answer, controls, launch, log, press, rows, settle, tab } from '../support/app';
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
