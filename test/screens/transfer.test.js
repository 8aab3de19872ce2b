import AsyncStorage from '@react-native-async-storage/async-storage';
import { parse } from 'papaparse';

import { answer, choose, controls, launch, pickFile, press, rows, settle, tab } from '../support/app';
import { filesInApp, phone, savedFiles } from '../support/mocks/fileSystem';
import { daysAgo } from '../support/records';
import { workbook } from '../support/workbook';

async function openEmptyHistory() {
  const app = await launch();
  await tab('History');
  return app;
}

test('export shares one CSV, oldest first, and Settings says when', async () => {
  await launch({
    entries: [daysAgo(0, 70.123456, { note: '=1+1' }), daysAgo(200, null, { waistCm: 85 })],
  });
  await tab('Settings');
  expect('Not exported yet').toBeShown();
  await press('Export measurements');
  expect(savedFiles()).toEqual([
    {
      name: 'evenkeel-2027-01-07.csv',
      text: '\uFEFFDate,Weight (kg),Waist (cm),Note\r\n2026-06-21T07:00:00.000-04:00,,85,\r\n2027-01-07T07:00:00.000-05:00,70.123456,,"\'=1+1"\r\n',
    },
  ]);
  expect('Last export: Today, 09:41').toBeShown();
});

test('a reset during an export waits for the whole file, and leaves no trace of it', async () => {
  const { repository, connection } = await launch();
  await repository.addMeasurements(
    Array.from({ length: 65 }, (_, age) => Array.from({ length: 100 }, () => daysAgo(age, 70))),
  );
  await tab('Settings');
  const { query } = connection;
  connection.query = (...args) => new Promise((resolve) => setTimeout(() => resolve(query(...args)), 1000));
  await press('Export measurements');
  await press('Delete all my data');
  while (controls('button', 'Delete everything').length === 0) await settle(500);
  await answer('Delete');
  await settle(9000);
  expect(savedFiles()[0].text.match(/,70,/g)).toHaveLength(6500);
  expect('I understand').toBeShown();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed export is not recorded as one', async () => {
  await launch({ entries: [daysAgo(0, 70)] });
  phone.full = true;
  await tab('Settings');
  await press('Export measurements');
  expect(/out of storage space. The file could not be exported/).toBeShown();
  expect(savedFiles()).toEqual([]);
  expect('Not exported yet').toBeShown();
});

test('import asks what the file leaves open, previews, stores, and adds nothing twice', async () => {
  await openEmptyHistory();
  const preview = async () => {
    await pickFile('Date,Weight,Note\n02/03/2026,81.5,müde\n04/03/2026,80.25\n05/03/2026,815');
    expect(controls('button', 'Answer to continue')[0]).toBeDisabled();
    await choose('kg');
    await choose('Day first');
  };
  await preview();
  for (const text of ['2 – 4 Mar 2026', 'Line 4 · 815', 'Weight must be in the range 20–400 kg.'])
    expect(text).toBeShown();
  await press('Import 2 entries');
  expect(rows()).toEqual([
    expect.stringMatching(/^Wed 4 Mar 2026, 12:00, 80.3 kg/),
    expect.stringMatching(/müde$/),
  ]);
  expect(filesInApp()).toEqual([]);

  await tab('Settings');
  await preview();
  expect('0 new entries').toBeShown();
  expect('2 entries already in your history').toBeShown();
});

test('a failed import says so and can be tried again', async () => {
  const app = await openEmptyHistory();
  jest.spyOn(app.repository, 'addMeasurements').mockRejectedValueOnce(new Error('disk full'));
  await pickFile('Date,Weight (kg)\n2026-03-02,81.5');
  await press('Import 1 entry');
  expect(/nothing was added/).toBeShown();
  await press('Import 1 entry');
  expect(rows()).toHaveLength(1);
});

test('a file that is too large is refused unread, and another can be chosen', async () => {
  await openEmptyHistory();
  await pickFile(Buffer.alloc(101 * 1024 * 1024));
  expect(phone.read).toEqual([]);
  expect(/larger than 100 MB/).toBeShown();
  await pickFile([0xff, 0xfe, 0x44]);
  expect(/not a UTF-8 text file/).toBeShown();
});

test('an export of several pages holds every field of every entry, in order', async () => {
  const entries = Array.from({ length: 2503 }, (_, index) =>
    daysAgo(900 - Math.floor(index / 3), index % 7 ? 60 + index / 97 : null, {
      waistCm: index % 7 > 3 ? null : 80 + index / 89,
      note: index % 5 ? null : `Note ${index}, "quoted"\nmüde`,
    }),
  );
  const { repository } = await launch();
  await repository.addMeasurements([entries]);
  await tab('Settings');
  await press('Export measurements');
  const { data } = parse(savedFiles()[0].text, { skipEmptyLines: true });
  expect(
    data
      .slice(1)
      .map(([at, kg, cm, note]) => [new Date(at).toJSON(), +kg || null, +cm || null, note || null]),
  ).toEqual(entries.map(({ takenAt, weightKg, waistCm, note }) => [takenAt, weightKg, waistCm, note]));
});

test.each(['cancel', 'cancelLater'])(
  'an export that ends in %s is not recorded, and the next one works',
  async (given) => {
    await launch({ entries: [daysAgo(0, 70)] });
    await tab('Settings');
    phone.answer = given;
    await press('Export measurements');
    expect('Not exported yet').toBeShown();
    phone.answer = 'yes';
    await press('Export measurements');
    expect(savedFiles()).toHaveLength(1);
    expect(/^Last export/).toBeShown();
  },
);

test('cancelling the file picker leaves the screen as it was', async () => {
  await openEmptyHistory();
  await press('Import measurements');
  expect('No entries yet.').toBeShown();
  expect(/could not/).not.toBeShown();
});

test('a workbook asks for its sheet, and Read as changes a column and names those not used', async () => {
  await openEmptyHistory();
  const sheet = (kg) => [
    ['Date', 'Weight (kg)', 'Scale two'],
    ...[4, 5].map((day) => [new Date(Date.UTC(2026, 4, day)), kg + day / 10, kg + day / 5]),
  ];
  await pickFile(workbook({ Mine: sheet(68), Other: sheet(90) }), 'weights.xlsx');
  await choose('Mine');
  expect('Not used: Scale two').toBeShown();
  await press('Weight column');
  await choose('Scale two');
  await choose('kg');
  await press('Import 2 entries');
  expect(rows()[0]).toMatch(/^Tue 5 May 2026, 12:00, 69.0 kg/);
});

test('an import is undone from its toast, or after a restart from Settings, which keeps what was edited', async () => {
  const { repository, relaunch } = await openEmptyHistory();
  const bringIn = () =>
    pickFile('Date,kg\n2027-01-04,70\n2027-01-05,70\n2027-01-06,70').then(() => press('Import 3'));
  await bringIn();
  await press('Undo');
  expect('3 entries removed.').toBeShown();
  await bringIn();
  await press('Yesterday');
  await press('Clear weight').then(() => press('Same as last'));
  await press('Save');
  await settle(8000);
  await relaunch();
  await tab('Settings');
  await press('Undo last import');
  await answer('Undo last import');
  expect('2 entries removed. 1 that you edited was kept.').toBeShown();
  expect([await repository.countMeasurements(), controls('button', 'Undo')]).toEqual([1, []]);
});

test('an export of 1.0.0 imports whole, with no question', async () => {
  const { repository } = await launch();
  await tab('Settings');
  await pickFile(require('node:fs').readFileSync('test/fixtures/export-1.0.0.csv', 'utf8'));
  await press('Import 2 entries');
  expect(await repository.listMeasurements()).toMatchObject([
    { takenAt: '2027-01-07T12:00:00.000Z', weightKg: 70.125, waistCm: null, note: '=1+1' },
    { takenAt: '2026-06-21T11:00:00.000Z', weightKg: null, waistCm: 85, note: null },
  ]);
});
