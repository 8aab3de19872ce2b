import { zipSync } from 'fflate';

import { NOW, readFile } from '../support/importing';

const table = (...rows) => ['Date,Weight (kg),Note', ...rows].join('\n');
const times = ({ entries }) => entries.map(({ takenAt }) => takenAt);

test('each bad line is listed with its reason, by its line in the file', async () => {
  const result = await readFile(
    table(
      '2026-05-04,68,"two\nlines"',
      '',
      '2026-02-30,68',
      '2026-05-05,682',
      '2999-01-01,68',
      '2026-05-06,heavy',
      '2026-05-07,68,2,cut',
      '2026-05-08 25:00,68',
      '2026-05-09,,',
      'Average,68',
      '0202-05-04,68',
    ),
  );
  expect(result).toMatchObject({ entries: [{ note: 'two\nlines' }], withoutValue: 1 });
  expect(result.listed).toMatchObject([
    { line: 5, reason: { takenAt: 'noDate' } },
    { line: 6, reason: { weightKg: 'outOfRange' } },
    { line: 7, reason: { takenAt: 'future' } },
    { line: 8, cell: 'heavy', reason: { weightKg: 'notNumber' } },
    { line: 9, reason: 'split' },
    { line: 10, reason: { takenAt: 'noDate' } },
    { line: 12, reason: { takenAt: 'noDate' } },
    { line: 13, reason: { takenAt: 'tooOld' } },
  ]);
});

test.each([
  [
    ['04/05/2026', '06/05/2026'],
    ['dmy', 'mdy'],
  ],
  [
    ['19/05/2026', '05/20/2026'],
    ['dmy', 'mdy'],
  ],
  [
    ['26/05/04', '26/05/19'],
    ['dmy', 'ymd'],
  ],
  [['04/05/26', '19/05/26'], undefined],
  [['05/05/2026'], undefined],
])('the dates %j leave open %j', async (dates, orders) => {
  expect(
    (await readFile(table(...dates.map((date) => `${date},68`)))).questions[0]?.options.map(({ id }) => id),
  ).toEqual(orders);
});

test('the answer settles the order', async () => {
  const read = async (dateOrder) => times(await readFile(table('04/05/2026,68'), { answers: { dateOrder } }));
  expect([...(await read('dmy')), ...(await read('mdy'))]).toEqual([
    '2026-05-04T16:00:00.000Z',
    '2026-04-05T16:00:00.000Z',
  ]);
});

test.each(['Goal: 60 kg', 'Losing the pounds'])('the title %s does not settle the unit', async (title) => {
  expect((await readFile(`${title}\nDate,Weight\n2026-05-04,150`)).asks).toEqual(['weightKgUnit']);
});

test('today’s date is the start of the day while noon is still to come, and no new entry later', async () => {
  const first = await readFile(table('2027-01-07,68'));
  expect(times(first)).toEqual(['2027-01-07T05:00:00.000Z']);
  const later = await readFile(table('2027-01-07,68'), {
    stored: first.entries,
    now: new Date(+NOW + 8 * 3_600_000),
  });
  expect(later).toMatchObject({ entries: [], same: 1 });
});

test('a duplicate has a stored entry’s instant and values within 0.01; rows of one file never are', async () => {
  const { entries: stored } = await readFile(table('2026-05-04 07:00,68'));
  const rows = [
    '2026-05-04 07:00,68.01',
    '2026-05-04 07:00,68.02',
    '2026-05-04 07:01,68',
    '2026-05-04 07:01,68',
  ];
  expect(await readFile(table(...rows), { stored })).toMatchObject({
    same: 1,
    differs: 1,
    entries: [{}, {}],
  });
});

test('every reading under a date row takes its date', async () => {
  const file = 'Time,Weight\n"May 4, 2026",\n12:10 PM,68 kg\n9:00 AM,--\n12:10 AM,69 kg';
  expect(times(await readFile(file))).toEqual(['2026-05-04T04:10:00.000Z', '2026-05-04T16:10:00.000Z']);
});

test('a time column may use a point', async () => {
  expect(times(await readFile('Date;Time;Weight (kg)\n19.05.26;6.45;68'))).toEqual([
    '2026-05-19T10:45:00.000Z',
  ]);
});

test('a remark between rows hides none of them', async () => {
  const file = table(
    '2026-05-04,68',
    'Rest day,no time to weigh',
    'New scale from this date,so the weight differs',
    '2026-05-06,67,one, two',
  );
  expect((await readFile(file)).entries).toMatchObject([
    { weightKg: 68 },
    { weightKg: 67, note: 'one, two' },
  ]);
});

test.each([
  ['Log Date', 'Log Date'],
  ['Tag', 'Tag'],
  ['Date', 'Day'],
  ['Date', 'Date/Time'],
])('under a table dated by %j, one dated by %j gives no weights', async (first, second) => {
  const file = `${first},Weight (kg)\n2026-05-04,68\n\nFoods\n${second},Calories\n2026-05-04,350`;
  expect(await readFile(file)).toMatchObject({
    entries: [{ weightKg: 68 }],
    asks: [],
    listed: [{ reason: 'otherTable' }],
  });
});

test('a long file keeps every row and its line numbers', async () => {
  const result = await readFile(table(...Array(17_000).fill('2026-05-04,68,"a\nb"'), '2026-05-04,1'));
  expect([result.entries.length, result.listed[0].line]).toEqual([17_000, 34_002]);
});

test.each([
  ['empty', ' \n\n'],
  ['noDateColumn', 'Name,Weight (kg)\nA,68'],
  ['noWeightColumn', 'Weight by date\nDate,Steps\n2026-05-04,8000'],
  ['xml', '<?xml version="1.0"?>\n<Records/>'],
  ['badJson', '[{"date": "2026-05-04", "wei'],
  ['archive', zipSync({ 'weights.csv': Buffer.from(table('2026-05-04,68')) })],
  ['tooLargeUnpacked', zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 })],
  ['tooWide', ','.repeat(20_000_000)],
  ['tooWide', table(`2026-05-04${',68'.repeat(500)}`)],
  ['openQuote', table('2026-05-04,68,"', '2026-05-05,67,"')],
  ['badWorkbook', [0x50, 0x4b, 3, 4, 0, 0]],
  ['notText', Buffer.from(`\uFEFF${table('2026-05-04,68')}`, 'utf16le')],
  ['notText', Buffer.from(table('2026-05-04,68,müde'), 'latin1')],
  ['openQuote', table('2026-05-04,68,"oops', '2026-05-05,67')],
  ['tooManyRows', table('') + '2026-05-04,68\n'.repeat(200_001)],
])('refuses a file as %s', async (problem, content) => {
  await expect(readFile(content)).rejects.toThrow(problem);
});

test('a row imported before adds nothing, after a correction or in another time zone', async () => {
  const file = table('2026-05-04 23:30,68', '2026-05-06,67');
  const { entries } = await readFile(file);
  const stored = [entries[0], { ...entries[1], weightKg: 76, takenAt: '2026-05-09T10:00:00.000Z' }];
  setTimeZone('Asia/Tokyo');
  expect(await readFile(file, { stored })).toMatchObject({ entries: [], same: 1, differs: 1 });
  setTimeZone();
  expect((await readFile('Date,Waist (cm)\n2026-05-06,80', { stored: entries })).entries).toHaveLength(1);
});
