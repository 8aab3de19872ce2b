import AsyncStorage from '@react-native-async-storage/async-storage';

import { answer, choose, controls, launch, press, rows, settle, tab } from '../support/app';
import { daysAgo } from '../support/records';

async function pick({ files }, text, size = text.length) {
  const read = jest.fn(async () => Uint8Array.from(Buffer.from(text)));
  files.pick.mockResolvedValueOnce({ name: 'weights.csv', size, read });
  await press(/^(Import measurements|Choose another)/);
  return read;
}

async function openEmptyHistory() {
  const app = await launch();
  await tab('History');
  return app;
}

test('export shares one CSV, oldest first, and Settings says when', async () => {
  const { files } = await launch({
    entries: [daysAgo(0, 70.123456, { note: '=1+1' }), daysAgo(200, null, { waistCm: 85 })],
  });
  await tab('Settings');
  expect('Not exported yet').toBeShown();
  await press('Export measurements');
  expect(files.shareCsv).toHaveBeenCalledWith(
    'evenkeel-2027-01-07.csv',
    '\uFEFFDate,Weight (kg),Waist (cm),Note\r\n2026-06-21T07:00:00.000-04:00,,85,\r\n2027-01-07T07:00:00.000-05:00,70.123456,,"\'=1+1"\r\n',
  );
  expect('Last export: Today, 09:41').toBeShown();
});

test('a reset during an export waits for the whole file, and leaves no trace of it', async () => {
  const { repository, connection, files } = await launch();
  await repository.addMeasurements([Array.from({ length: 3500 }, (_, age) => daysAgo(age, 70))]);
  await tab('Settings');
  const { query } = connection;
  connection.query = (...args) => new Promise((resolve) => setTimeout(() => resolve(query(...args)), 200));
  await press('Export measurements');
  await press('Delete all my data');
  while (controls('button', 'Delete everything').length === 0) await settle();
  await answer('Delete');
  await settle(3000);
  expect(files.shareCsv.mock.lastCall[1].match(/,70,/g)).toHaveLength(3500);
  expect('I understand').toBeShown();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed export is not recorded as one', async () => {
  const { files } = await launch({ entries: [daysAgo(0, 70)] });
  files.shareCsv.mockRejectedValue(new Error('disk full'));
  await tab('Settings');
  await press('Export measurements');
  expect(/could not be exported/).toBeShown();
  expect('Not exported yet').toBeShown();
});

test('import asks what the file leaves open, previews, stores, and adds nothing twice', async () => {
  const app = await openEmptyHistory();
  const preview = async () => {
    await pick(app, 'Date,Weight,Note\n02/03/2026,81.5,müde\n04/03/2026,80.25\n05/03/2026,815');
    expect(controls('button', 'Answer to continue')[0]).toBeDisabled();
    await choose('kg');
    await choose('Day first');
  };
  await preview();
  for (const text of ['2 Mar – 4 Mar 2026', '81.5 kg', 'Line 4', 'Weight must be in the range 20–400 kg.'])
    expect(text).toBeShown();
  app.files.removeCopies.mockClear();
  await press('Import 2 entries');
  expect(rows()).toEqual([
    expect.stringMatching(/^Wed 4 Mar 2026, 12:00, 80.3 kg/),
    expect.stringMatching(/müde$/),
  ]);
  expect(app.files.removeCopies).toHaveBeenCalled();

  await tab('Settings');
  await preview();
  expect('0 new entries').toBeShown();
  expect('2 entries already in your history').toBeShown();
});

test('a failed import says so and can be tried again', async () => {
  const app = await openEmptyHistory();
  jest.spyOn(app.repository, 'addMeasurements').mockRejectedValueOnce(new Error('disk full'));
  await pick(app, 'Date,Weight (kg)\n2026-03-02,81.5');
  await press('Import 1 entry');
  expect(/nothing was added/).toBeShown();
  await press('Import 1 entry');
  expect(rows()).toHaveLength(1);
});

test('a file that is too large is refused unread, and another can be chosen', async () => {
  const app = await openEmptyHistory();
  expect(await pick(app, '', 21 * 1024 * 1024)).not.toHaveBeenCalled();
  expect(/larger than 20 MB/).toBeShown();
  await pick(app, [0x50, 0x4b, 3, 4, 0xff, 0xfe]);
  expect(/not a UTF-8 text file/).toBeShown();
});
