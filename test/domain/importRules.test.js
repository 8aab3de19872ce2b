import { NOW, readFile } from '../support/importing';

const table = (...rows) => ['Date,Weight (kg),Note', ...rows].join('\n');
const times = ({ entries }) => entries.map(({ takenAt }) => takenAt);

test('each bad line is listed with its reason, by its line in the file', () => {
  const result = readFile(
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
  expect(result).toMatchObject({ entries: [{ note: 'two\nlines' }], blankRows: 1 });
  expect(result.skipped).toEqual([
    { line: 5, reason: { takenAt: 'noDate' } },
    { line: 6, reason: { weightKg: 'outOfRange' } },
    { line: 7, reason: { takenAt: 'future' } },
    { line: 8, reason: { weightKg: 'notNumber' } },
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
])('the dates %j leave open %j', (dates, orders) => {
  expect(readFile(table(...dates.map((date) => `${date},68`))).questions[0]?.options).toEqual(orders);
});

test('the answer settles the order', () => {
  const read = (dateOrder) => times(readFile(table('04/05/2026,68'), { answers: { dateOrder } }));
  expect([...read('dmy'), ...read('mdy')]).toEqual(['2026-05-04T16:00:00.000Z', '2026-04-05T16:00:00.000Z']);
});

test('a goal in a title does not settle the unit', () => {
  expect(readFile('Goal: 60 kg\nDate,Weight\n2026-05-04,150').asks).toEqual(['weightKg']);
});

test('today’s date is the start of the day while noon is still to come, and no new entry later', () => {
  const first = readFile(table('2027-01-07,68'));
  expect(times(first)).toEqual(['2027-01-07T05:00:00.000Z']);
  const later = readFile(table('2027-01-07,68'), {
    stored: first.entries,
    now: new Date(+NOW + 8 * 3_600_000),
  });
  expect(later).toMatchObject({ entries: [], duplicates: 1 });
});

test('a duplicate has a stored entry’s instant and values within 0.01; rows of one file never are', () => {
  const { entries: stored } = readFile(table('2026-05-04 07:00,68'));
  const rows = [
    '2026-05-04 07:00,68.01',
    '2026-05-04 07:00,68.02',
    '2026-05-04 07:01,68',
    '2026-05-04 07:01,68',
  ];
  expect(readFile(table(...rows), { stored })).toMatchObject({
    duplicates: 1,
    entries: [{ weightKg: 68.02 }, {}, {}],
  });
});

test('every reading under a date row takes its date', () => {
  const file = 'Time,Weight\n"May 4, 2026",\n12:10 PM,68 kg\n9:00 AM,--\n12:10 AM,69 kg';
  expect(times(readFile(file))).toEqual(['2026-05-04T04:10:00.000Z', '2026-05-04T16:10:00.000Z']);
});

test('a time column may use a point', () => {
  expect(times(readFile('Date;Time;Weight (kg)\n19.05.26;6.45;68'))).toEqual(['2026-05-19T10:45:00.000Z']);
});

test('a remark between rows hides none of them', () => {
  const file = table(
    '2026-05-04,68',
    'Rest day,no time to weigh',
    'New scale from this date,so the weight differs',
    '2026-05-06,67,one, two',
  );
  expect(readFile(file).entries).toMatchObject([{ weightKg: 68 }, { weightKg: 67, note: 'one, two' }]);
});

test.each([
  ['Log Date', 'Log Date'],
  ['Tag', 'Tag'],
  ['Date', 'Day'],
  ['Date', 'Date/Time'],
])('under a table dated by %j, one dated by %j gives no weights', (first, second) => {
  const file = `${first},Weight (kg)\n2026-05-04,68\n\nFoods\n${second},Calories\n2026-05-04,350`;
  expect(readFile(file)).toMatchObject({ entries: [{ weightKg: 68 }], skipped: [] });
});

test('a long file keeps every row and its line numbers', () => {
  const result = readFile(table(...Array(1700).fill('2026-05-04,68,"a\nb"'), '2026-05-04,1'));
  expect([result.entries.length, result.skipped[0].line]).toEqual([1700, 3402]);
});

test.each([
  ['empty', ' \n\n'],
  ['noDateColumn', 'Name,Weight (kg)\nA,68'],
  ['noWeightColumn', 'Date,Steps\n2026-05-04,80'],
  ['noWeightColumn', 'Weight by date\nDate,Steps\n2026-05-04,80'],
  ['notText', [0x50, 0x4b, 3, 4, 0, 0]],
  ['notText', Buffer.from(`\uFEFF${table('2026-05-04,68')}`, 'utf16le')],
  ['notText', Buffer.from(table('2026-05-04,68,müde'), 'latin1')],
  ['openQuote', table('2026-05-04,68,"oops', '2026-05-05,67')],
  ['tooManyRows', table('') + '2026-05-04,68\n'.repeat(200_001)],
])('refuses a file as %s', (problem, content) => {
  expect(() => readFile(content)).toThrow(problem);
});
