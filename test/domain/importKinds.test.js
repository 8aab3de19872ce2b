import { readFile } from '../support/importing';
import { KINDS } from '../support/importKinds';

const SAVINGS = {
  'as it is': (text) => text,
  'with semicolons and decimal commas': (text) => text.replaceAll(',', ';').replace(/(;\d+)\.(\d)/g, '$1,$2'),
  'under a title, with CR line ends': (text) => `My log\n\n${text}`.replaceAll('\n', '\r'),
};

describe.each(KINDS)('$kind', ({ kind, text, answers, weights, days }) => {
  test.each(Object.keys(SAVINGS).slice(0, kind === 'JSON' ? 1 : undefined))('%s', async (saving) => {
    const { asks, entries } = await readFile(SAVINGS[saving](text), { answers });
    expect(asks).toEqual(Object.keys(answers));
    expect(entries.map(({ weightKg }) => weightKg)).toEqual(weights.map((kg) => expect.closeTo(kg, 1)));
    expect(entries.map(({ takenAt }) => new Date(takenAt).toLocaleDateString('en-US'))).toEqual(
      days.map((day) => `5/${day}/2026`),
    );
  });
});

test.each([
  ['12/20,70\n1/15,70', [2024, 2025]],
  ['2/20,70\n1/15,70\n12/20,70', [2023, 2024, 2024]],
])('with no year, %j turns it after December', async (rows, years) => {
  const { entries } = await readFile(`Date,kg\n${rows}`, { answers: { year: '2024' } });
  expect(entries.map(({ takenAt }) => new Date(takenAt).getFullYear())).toEqual(years);
});
