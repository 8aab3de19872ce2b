import { readFileSync } from 'node:fs';

import { readFile } from '../support/importing';

const TIMED = ['2026-05-05T02:15:00.000Z', '2026-05-19T10:45:00.000Z'];
const NOON = ['2026-05-04T16:00:00.000Z', '2026-05-19T16:00:00.000Z'];
const KG = [68.2, 67.35];
const LB = [150 / 2.20462, 148.5 / 2.20462];

async function expectTwo(content, { times = TIMED, weights = KG, answers = {}, ...second }) {
  expect(await readFile(content, { answers })).toMatchObject({
    asks: Object.keys(answers),
    entries: [{}, second].map((own, index) => ({
      takenAt: times[index],
      weightKg: weights[index],
      waistCm: null,
      note: null,
      ...own,
    })),
  });
}

test.each([
  ['newest-first.csv', { note: 'rest day, slept in' }],
  ['translated.csv', { note: 'reposée' }],
  ['unit-in-comment.csv', { weights: LB }],
  ['spaces.txt', {}],
  ['zero-for-missing.csv', { waistCm: 74.5, answers: { weightKgUnit: 'kg', waistCmUnit: 'cm' } }],
  ['time-column.csv', { waistCm: 74.5, answers: { weightKgUnit: 'kg', waistCmUnit: 'cm' } }],
  ['date-rows.csv', { weights: LB }],
  ['two-tables.csv', { times: NOON, answers: { weightKgUnit: 'kg' } }],
  ['dates-only.csv', { times: NOON, weights: LB, answers: { weightKgUnit: 'lb' } }],
  ['spreadsheet.csv', { waistCm: 74.5 }],
])('%s', async (name, expected) => {
  await expectTwo(readFileSync(`test/fixtures/imports/${name}`), expected);
});

test.each([
  ['Time of Measurement,Fat-free Body Weight(kg),Weight(kg)', 'D,50,W'],
  ['Weight Date,Goal weight (kg),Body Weight in kg', 'D,60,W'],
  ['Day,Date,Average weight (kg),Max weight (kg)', 'Monday,D,W,99'],
  ['Last Updated,Measurement Date,Timezone,weightKg', '2026-06-01 10:00,D,America/New_York,W'],
  ['Weight\tWeight unit\tDate/Time', 'W\tkg\tD'],
  ['date|kg', 'D|W'],
  ['Date,Weight (kg),BMI at 1.75 m,7-day average', 'D,W,22,60'],
  ['Date,Weight\n,(kg)', 'D,W'],
  ['Date,Weight (st),Weight (kg)', 'D,10,W'],
  ['Date Weight (kg)', 'D   W'],
  ['"Date", "Weight (kg)"', '"D", "W"'],
  ['Дата;Вес (кг)', 'D;W'],
  ['日時,体重(kg)', 'D,W'],
  ['Begun,Date,First weight (kg),Weight now (kg),Gained', '2026-01-09,D,66,W,2'],
  ['From,To,kilos,pounds', 'D,D,W,149.4'],
  ['Date,Weight 2025 (kg),,Target,61', 'D,W,,,'],
  [',weight kg', 'D,W'],
  ['Height,168\nExported,2026-06-01\n,Weight\nDate,(kg)', 'D,W'],
  ['when,amount,unit,logId,Remarks', 'D,W,kg,1772505000000,--'],
  [
    'type,unit,endDate,startDate,value',
    'HKQuantityTypeIdentifierBodyMass,kg,,D,W\nBodyMassIndex,count,,D,23.6\nLeanBodyMass,kg,,D,50',
  ],
  ['Day,Metric,Unit,Amount', 'D,Weight,kg,W\nD,Heart Rate,bpm,60'],
])('finds the columns of %j', async (header, row) => {
  const line = (date, weight) => row.replace(/\bD\b/g, date).replace(/\bW\b/, weight);
  await expectTwo([header, line('2026-05-04 22:15', 68.2), line('2026-05-19 06:45', 67.35)].join('\r'), {});
});

test.each([
  '2026-05-19T12:45:00+02:00',
  '2026-05-19 06:45:00 -0400',
  '2026/5/19 6:45',
  '2026.05.19 06:45',
  '19.05.26 06:45',
  '19.05.2026 06.45',
  '5/19/26, 6:45:00\u202fAM',
  '19-May-26 06:45',
  'Tuesday, May 19th, 2026 at 6:45 a.m.',
  'Tue May 19 2026 06:45:00 GMT-0400 (Eastern Daylight Time)',
  '19. Mai 2026 6h45',
  '06:45 19/05/2026',
  '2026年5月19日 06:45',
  '20260519T064500',
  '1779187500',
  '1779187500000',
  '46161.28125',
])('reads the date %j', async (date) => {
  expect(await readFile(`Date;Weight (kg)\n${date};70`)).toMatchObject({
    asks: [],
    entries: [{ takenAt: TIMED[1] }],
  });
});

test.each(['10 st 10 lb', '10st10', '150lb', '1.5E+02 lb', '150,0 Pounds'])(
  'reads the weight %j',
  async (weight) => {
    expect(await readFile(`Date;Weight\n2026-05-04;${weight}`)).toMatchObject({
      asks: [],
      entries: [{ weightKg: LB[0] }],
    });
  },
);
