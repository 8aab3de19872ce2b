import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/theme/palette';

import { answer, choose, controls, fill, launch, pickFile, press, rows, tab, tapAt } from '../support/app';
import { filesInApp } from '../support/mocks/fileSystem';
import { daysAgo } from '../support/records';

async function openSettings(options) {
  const app = await launch(options);
  await tab('Settings');
  return app;
}

test('a new height recomputes every BMI', async () => {
  await openSettings({ entries: [daysAgo(0, 70)] });
  await press('Height');
  fill('Height', '160');
  await press('Save');
  await tab('History');
  expect(rows()).toEqual(['Today, 07:00, 70.0 kg, BMI 27.3 · Overweight']);
});

test('a theme applies at once and is kept', async () => {
  const { relaunch } = await openSettings();
  expect(screen.getByText('Units')).toHaveStyle({ color: PALETTES.light.ink });
  await choose('Dark');
  expect(screen.getByText('Units')).toHaveStyle({ color: PALETTES.dark.ink });
  await relaunch();
  expect(screen.getByText('Evenkeel')).toHaveStyle({ color: PALETTES.dark.ink });
});

test('a failed settings write says so and changes nothing', async () => {
  const { repository } = await openSettings();
  jest.spyOn(repository, 'saveProfile').mockRejectedValue(new Error('disk full'));
  await choose('Imperial');
  expect(/could not be saved/).toBeShown();
  expect(controls('radio', 'Metric')[0]).toBeChecked();
});

test('a reset empties the database, the stored keys and the file cache, and ends Undo', async () => {
  const { repository } = await launch({
    entries: [daysAgo(0, 70), daysAgo(1, 71)],
    storage: { 'evenkeel.lastExport': '2027-01-01T12:00:00.000Z' },
  });
  await press('Wed 6 Jan');
  await press('Delete');
  await answer('Delete');
  await tab('Settings');
  await press('Export measurements');
  await pickFile('Date,Weight (kg)\n2026-03-02,81.5');
  await press('Back');
  await press('Delete all my data');
  expect(/erases 1 entry,/).toBeShown();
  await answer('Delete');

  expect([await repository.getProfile(), await repository.countMeasurements()]).toEqual([null, 0]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(filesInApp()).toEqual([]);
  expect('Undo').not.toBeShown();
});

test('a double tap cannot confirm a reset', async () => {
  const { repository } = await openSettings({ entries: [daysAgo(0, 70)] });
  await tapAt('Delete all my data', 200, 450);
  await tapAt('Delete everything', 210, 440);
  expect(await repository.countMeasurements()).toBe(1);
});

test('a failed reset says so and stays in Settings', async () => {
  const { repository } = await openSettings();
  jest.spyOn(repository, 'clearAll').mockRejectedValue(new Error('locked'));
  await press('Delete all my data');
  await answer('Delete');
  expect('Your data could not be deleted. Nothing was changed.').toBeShown();
  expect('Units').toBeShown();
});
