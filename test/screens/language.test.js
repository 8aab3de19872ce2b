import { getLocales } from 'expo-localization';

import { choose, launch, press, returnToForeground, tab } from '../support/app';
import { daysAgo } from '../support/records';

test('a first run is in the device’s language', async () => {
  await launch({ profile: null, locale: 'de-DE' });
  expect(/keine medizinische/).toBeShown();
  getLocales.mockReturnValue([{ languageTag: 'ko-KR' }, { languageTag: 'ja-JP' }]);
  await returnToForeground();
  expect(/診断/).toBeShown();
});

test('a chosen language shows at once, lasts, and leaves the region’s separators alone', async () => {
  const { relaunch } = await launch({ entries: [daysAgo(0, 70.5)] });
  await tab('Settings');
  await press('Language, English');
  await choose('Русский');
  expect('Язык').toBeShown();
  await relaunch();
  expect('56.7–76.3 кг').toBeShown();
});
