import { readdirSync, readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { CSV_HEADER, csvLines } from '@/domain/transfer/csvExport';
import { FileRefusal } from '@/domain/transfer/fileProblem';
import { checkEntry, cleanNote } from '@/domain/validation';

import { NOW, readFile } from '../support/importing';
import { KINDS } from '../support/importKinds';
import { inEveryZone } from '../support/zones';

const AWKWARD = [
  '"',
  "'",
  ',',
  ';',
  '\t',
  '\n',
  '\r',
  ' ',
  '=',
  '+',
  '-',
  '@',
  '#',
  ':',
  '/',
  '.',
  '0',
  '99',
  '\0',
  '\uFEFF',
  'é',
  '🙂',
  'Date',
  'Weight',
  'kg',
  'PM',
  'Z',
];
const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 2 })),
});
const value = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));

const entry = fc
  .record({
    takenAt: fc
      .date({ min: new Date('1901-01-01'), max: NOW, noInvalidDate: true })
      .map((date) => date.toISOString()),
    weightKg: value(20, 400),
    waistCm: value(30, 250),
    note: text.map(cleanNote),
  })
  .filter(({ weightKg, waistCm }) => weightKg !== null || waistCm !== null);

inEveryZone((zone) => {
  test('an export imports to the same times, values and notes in another zone, and only once', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(entry, { minLength: 1 }), async (unsorted) => {
        const entries = unsorted.toSorted((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
        setTimeZone(zone);
        const file = CSV_HEADER + csvLines(entries);
        setTimeZone('Asia/Tokyo');
        expect(await readFile(file)).toMatchObject({ asks: [], listed: [], entries });
        expect((await readFile(file, { stored: entries })).entries).toEqual([]);
      }),
    );
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the note %s is no formula in a spreadsheet', async (note) => {
  expect(csvLines([{ takenAt: NOW.toISOString(), weightKg: 70, waistCm: null, note }])).toContain(
    `,"'${note}"`,
  );
});

test('a damaged file is refused by name, or gives valid entries alone and accounts for every row', async () => {
  const samples = readdirSync('test/fixtures/imports').map((name) =>
    readFileSync(`test/fixtures/imports/${name}`, 'utf8'),
  );
  const damage = fc.array(fc.tuple(fc.nat(200), fc.nat(6), text), { maxLength: 4 });
  let imported = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        ...samples,
        ...KINDS.filter(({ twoInARow }) => !twoInARow).map(({ text: file }) => file),
      ),
      damage,
      async (sample, cuts) => {
        const file = cuts.reduce(
          (whole, [at, length, insert]) => whole.slice(0, at) + insert + whole.slice(at + length),
          sample,
        );
        const result = await readFile(file).catch((error) => void expect(error).toBeInstanceOf(FileRefusal));
        if (!result) return;
        const { entries, same, differs, wordRows, withoutValue, listed, rows } = result;
        expect(
          entries.length +
            same +
            differs +
            wordRows +
            withoutValue +
            listed.filter(({ partly }) => !partly).length,
        ).toBe(rows);
        for (const row of entries) expect(checkEntry(row, NOW)).toEqual({});
        imported += entries.length;
      },
    ),
    { numRuns: 3000 },
  );
  expect(imported).toBeGreaterThan(1000);
});
