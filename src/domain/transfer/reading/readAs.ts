import type { Job } from '../../job';
import { BODY_FIELDS } from '../../model';
import { isAmount, readAmountCell } from '../cells/amountCell';
import { isPlainlyWhen } from '../cells/dateCell';
import { HEADINGS } from '../cells/vocabulary';
import type { GridRow } from '../grid/sheet';
import { chooseAmounts } from './amounts';
import { decider, type Answers, type Choice, type Decide } from './choices';
import { best, chooseColumn, median, mostly, type Column } from './columns';
import { chooseDates } from './dates';
import { chooseOwnRows } from './people';
import { listWhole, readRows, type Tally } from './rows';
import { namesBodyValue, type SurveyedSheet, type Table } from './table';

/** A later table may go on with the weights if its numbers are this near theirs. */
const NEAR = 0.4;

/** How a file is read, and what comes of it. There is no tally while a question is open. */
export interface Reading {
  choices: Choice[];
  unused: Column[];
  wordRows: number;
  tally?: Tally;
}

function* readTable(
  table: Table,
  sheet: SurveyedSheet,
  decide: Decide,
  now: Date,
): Job<Pick<Reading, 'unused' | 'tally'>> {
  const dates = yield* chooseDates(table, decide, now);
  const [weightKg, waistCm] = BODY_FIELDS.map((field) => chooseAmounts(field, table, sheet, decide));
  const left = table.columns.filter(
    (column) => ![dates, weightKg, waistCm].some((part) => part?.used.includes(column)),
  );
  const [named = null] = left.filter(
    ({ words }) => HEADINGS.note.test(words) && !HEADINGS.derived.test(words) && !HEADINGS.date.test(words),
  );
  const texts = left.filter(
    (column) =>
      column === named ||
      mostly(column, (cell) => /[^\d\W]|[^ -~]/.test(cell) && !isAmount(cell) && !isPlainlyWhen(cell)),
  );
  const note = chooseColumn(decide, 'noteColumn', texts, named, true) ?? null;
  const deleted = left.find(({ words }) => /^(is )?deleted$/.test(words));
  const unused = left.filter((column) => column !== note && column !== deleted && column.count > 0);
  if (!dates || weightKg === undefined || waistCm === undefined) return { unused };

  const tally = yield* readRows(table, { dates, weightKg, waistCm, note, deleted }, sheet, now);
  const isOwn = sheet.isOwn ? () => true : yield* chooseOwnRows(tally.read, unused, decide);
  if (!isOwn) return { unused };
  const others = tally.read.filter((read) => !isOwn(read)).map(({ row }) => listWhole(row, 'otherPerson'));
  return { unused, tally: { ...tally, read: tally.read.filter(isOwn), listed: tally.listed.concat(others) } };
}

/** The column of another table that is no narrower than the main one, and has dates and similar numbers in its places. */
function continuation(table: Table, main: Table): Column | undefined {
  const [[dates], [weights]] = [main.dates, main.amounts.weightKg];
  const widthOf = ({ rows }: Table): number =>
    median(rows.slice(0, 50).map(({ cells }) => cells.filter((cell) => /\d/.test(cell)).length));
  if (widthOf(table) < widthOf(main)) return undefined;
  const usual = ({ sample }: Column): number =>
    median(sample.flatMap((cell) => readAmountCell(cell)?.value || []));
  const isAt =
    (other: Column | undefined) =>
    ({ places }: Column): boolean =>
      places[0] === other?.places[0];
  const column = table.columns.find(isAt(weights));
  return weights &&
    column &&
    table.dates.some(isAt(dates)) &&
    Math.abs(usual(column) / usual(weights) - 1) < NEAR
    ? column
    : undefined;
}

/** Reads a file as it and the person's answers settle it. */
export function* readAs(sheets: readonly SurveyedSheet[], answers: Answers, now: Date): Job<Reading> {
  const choices: Choice[] = [];
  const [first, rival] = best(sheets, ({ main }) => namesBodyValue(main));
  const options = sheets.map(({ name, main }) => ({ id: name, title: name, count: main.rows.length }));
  const name =
    sheets.length > 1
      ? decider(choices, answers)('sheet', options, rival ? undefined : first?.name)
      : first?.name;
  const sheet = sheets.find((other) => other.name === name);
  if (!sheet) return { choices, unused: [], wordRows: 0 };

  const parts: Pick<Reading, 'unused' | 'tally'>[] = [];
  const mainRows: GridRow[][] = [];
  for (const [index, table] of sheet.tables.entries()) {
    const decide = decider(choices, answers, `${index} `);
    const standsAlone = table.dates.length > 0 && namesBodyValue(table);
    const column = !standsAlone && continuation(table, sheet.main);
    if (
      table === sheet.main ||
      (column &&
        decide(
          'continues',
          [{ id: 'yes' }, { id: 'no' }],
          undefined,
          column.heading || column.examples[0],
        ) === 'yes')
    )
      mainRows.push(table.rows);
    else if (standsAlone) parts.push(yield* readTable(table, sheet, decide, now));
    else
      parts.push({
        unused: [],
        tally: { read: [], withoutValue: 0, listed: table.rows.map((row) => listWhole(row, 'otherTable')) },
      });
  }
  const mainChoices: Choice[] = [];
  parts.unshift(
    yield* readTable({ ...sheet.main, rows: mainRows.flat() }, sheet, decider(mainChoices, answers), now),
  );
  choices.splice(Number(sheets.length > 1), 0, ...mainChoices);

  const tallies = parts.flatMap(({ tally }) => tally ?? []);
  return {
    choices,
    unused: parts.flatMap(({ unused }) => unused),
    wordRows: sheet.wordRows,
    tally: choices.every(({ chosen }) => chosen !== undefined)
      ? {
          read: tallies.flatMap(({ read }) => read),
          listed: tallies.flatMap(({ listed }) => listed).sort((a, b) => a.line - b.line),
          withoutValue: tallies.reduce((sum, { withoutValue }) => sum + withoutValue, 0),
        }
      : undefined,
  };
}
