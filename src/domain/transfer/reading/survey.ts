import type { Job } from '../../job';
import { unitNamedIn, wordsOf } from '../cells/vocabulary';
import { FileRefusal } from '../fileProblem';
import type { Sheet } from '../grid/sheet';
import { amountColumns } from './amounts';
import { best } from './columns';
import { dateColumns } from './dates';
import { columnsOf } from './joinedColumns';
import { sectionsOf, type Section } from './sections';
import { namesBodyValue, type SurveyedSheet, type Table } from './table';

function* tableOf(section: Section): Job<Table> {
  const columns = yield* columnsOf(section);
  const dates = dateColumns(columns);
  const others = columns.filter((column) => column !== dates[0]);
  return {
    ...section,
    columns,
    dates,
    amounts: { weightKg: amountColumns(others, 'weightKg'), waistCm: amountColumns(others, 'waistCm') },
  };
}

/** The second step: what each column could be, by its values. Gives the sheets that fit, or throws `FileRefusal`. */
export function* surveySheets(sheets: readonly Sheet[]): Job<SurveyedSheet[]> {
  const fitting: SurveyedSheet[] = [];
  const seen: Table[] = [];
  for (const sheet of sheets) {
    const { sections, words } = yield* sectionsOf(sheet);
    const tables: Table[] = [];
    for (const section of sections) tables.push(yield* tableOf(section));
    seen.push(...best(tables, ({ dates }) => dates.length > 0).slice(0, 1));

    const fit = tables.filter(
      (table) => table.dates.length > 0 && (table.amounts.weightKg.length > 0 || namesBodyValue(table)),
    );
    const [main] = fit.some(namesBodyValue)
      ? fit.filter(namesBodyValue)
      : fit.sort((a, b) => b.rows.length - a.rows.length);
    const stated =
      words.map(({ cells }) => wordsOf(cells.join(' '))).find((line) => /^(weight )?units? /.test(line)) ??
      '';
    const statedUnits = stated.split(' ').flatMap((word) => unitNamedIn(word) ?? []);
    // Lines with no dated weight above the first header, such as "Height, 172", are titles too.
    const [top] = tables;
    const titles =
      top !== main &&
      top?.headings.length === 0 &&
      (top.dates.length === 0 || top.amounts.weightKg.length === 0)
        ? (tables.shift()?.rows ?? [])
        : [];
    if (main)
      fitting.push({
        name: sheet.name,
        separator: sheet.separator,
        isOwn: sheet.isOwn,
        tables,
        main,
        wordRows: words.length + titles.length,
        statedUnits,
      });
  }
  if (fitting.length > 0) return fitting;
  throw new FileRefusal(
    seen.some(({ dates }) => dates.length > 0)
      ? 'noWeightColumn'
      : seen.length > 0
        ? 'noDateColumn'
        : 'empty',
  );
}
