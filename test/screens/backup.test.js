import { Platform } from 'react-native';

import { answer, fill, launch, log, pickFile, press, returnToForeground, settle, tab } from '../support/app';
import { FOLDER, phone, savedFiles } from '../support/mocks/fileSystem';
import { daysAgo } from '../support/records';

const DAY_MS = 86_400_000;
const recent = (count) =>
  Array.from({ length: count }, (_, age) => daysAgo(age, 70, { updatedAt: '2027-01-07T12:00:00.000Z' }));

test('Today offers a backup from 20 entries; Later waits 30 days, and only a saved file counts', async () => {
  await launch({ entries: recent(19) });
  expect(/only on this phone/).not.toBeShown();
  await log({ Weight: '70' });
  await press('Later');
  await returnToForeground(29 * DAY_MS);
  expect(/only on this phone/).not.toBeShown();
  await returnToForeground(DAY_MS);
  phone.answer = 'cancel';
  await press('Back up now');
  expect('20 entries are only on this phone').toBeShown();
  phone.answer = 'yes';
  await press('Back up now');
  expect(/only on this phone/).not.toBeShown();
});

test('one entry is enough after 30 days', async () => {
  await launch({ entries: recent(1) });
  await returnToForeground(30 * DAY_MS);
  expect('1 entry is only on this phone').toBeShown();
});

test('a reset offers a backup first, which the welcome screen restores straight to Today', async () => {
  const entries = recent(3);
  const { repository } = await launch({ profile: { unitSystem: 'imperial' }, entries });
  await tab('Settings');
  await press('Delete all my data');
  expect(/Backups that you have saved remain/).toBeShown();
  await answer('Back up first');
  await press('Delete all my data');
  await answer('Delete');

  const [{ text }] = savedFiles();
  await pickFile(text.slice(0, 400));
  expect(/Its end is missing/).toBeShown();
  await pickFile(text);
  for (const shown of ['Backup of 7 Jan 2027', '5 ft 9 in']) expect(shown).toBeShown();
  jest.spyOn(repository, 'restore').mockRejectedValueOnce(new Error('locked'));
  await press('Restore 3 entries');
  expect(/nothing was changed/).toBeShown();
  await press('Restore 3 entries');
  expect('154.3 lb').toBeShown();
  expect(await repository.listMeasurements()).toEqual(entries);
});

test('another app’s file waits for the disclaimer and the height', async () => {
  await launch({ profile: null });
  await pickFile('Date,kg\n2027-01-06,70');
  expect(/after these steps/).toBeShown();
  await press('I understand');
  fill('Height', '175');
  await press('Continue');
  await settle();
  await press('Import 1 entry');
  expect('22.9').toBeShown();
});

if (Platform.OS === 'android') {
  async function chooseFolder() {
    await tab('Settings');
    for (const name of ['Backup', 'Back up now', /^Back$/]) await press(name);
    await tab('Today');
  }

  test('a chosen folder gets a backup after changes, and keeps seven days and everyone else’s files', async () => {
    phone.files.set(`${FOLDER}/evenkeel-backup-2020-01-01-070000.json`, Buffer.from('an old phone’s'));
    await launch();
    await chooseFolder();
    expect(savedFiles()).toHaveLength(1);
    for (const daysOn of [0, 0, 1, 1, 1, 1, 1, 9, 1, 0]) {
      await returnToForeground(daysOn * DAY_MS);
      await log({ Weight: '70' });
      await settle(5000);
    }
    expect(savedFiles().map(({ name }) => name.slice(21, 26))).toEqual([
      '01-01',
      '01-08',
      '01-09',
      '01-10',
      '01-11',
      '01-12',
      '01-21',
      '01-22',
    ]);
    expect(JSON.parse(savedFiles().at(-1).text).entries).toHaveLength(10);
  });

  test('a failed backup and a folder that is gone show on Today', async () => {
    await launch({ entries: recent(1) });
    await chooseFolder();
    phone.full = true;
    await log({ Weight: '70' });
    await settle(5000);
    expect('The last backup could not be saved').toBeShown();
    expect(JSON.parse(savedFiles()[0].text).entries).toHaveLength(1);
    phone.full = false;
    await returnToForeground();
    expect(/could not be saved/).not.toBeShown();
    phone.folders.delete(FOLDER);
    await returnToForeground();
    expect('Your backup folder is gone').toBeShown();
  });
}
