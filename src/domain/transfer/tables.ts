import type { Job } from '../job';
import { BODY_FIELDS } from '../model';
import { columnsOf, couldBeHeader, isReadable, startsTable, type Columns } from './columns';
import type { WrittenDate } from './dateCell';
import { hasOnlyTime, readRecord, type FileRecord } from './fileRecord';
import { forEachRow } from './rows';
import { unitNamedIn, wordsOf } from './vocabulary';

export interface Tables {
  records: FileRecord[];
  /** Rows with a date but no weight or waist. */
  blankRows: number;
}

const MOST_TITLE_ROWS = 50;
/** "Goal: 70 kg" and "Weigh-in" name no column's unit. */
const NOT_A_UNIT = /(^| )\d{1,3} [a-z]+|(weigh|check) in$/g;

/** Gives each column that has no unit the one that the texts about it agree on, as in "#Units: lbs". */
function withUnits(columns: Columns, textsAbout: (index: number) => readonly string[]): Columns {
  return BODY_FIELDS.reduce((settled, field) => {
    const column = settled[field];
    if (!column || column.unit) return settled;
    const named = textsAbout(column.index).flatMap(
      (text) => unitNamedIn(wordsOf(text).replace(NOT_A_UNIT, ''), field) ?? [],
    );
    const [unit, other] = new Set(named);
    return unit && !other ? { ...settled, [field]: { ...column, unit } } : settled;
  }, columns);
}

export function* readTables(text: string, separator: string): Job<Tables> {
  const tables: Tables = { records: [], blankRows: 0 };
  const titles: string[] = [];
  // Undefined above the first header; null inside a table of something else.
  let columns: Columns | null | undefined;
  // Until a dated row proves a header, it may have been a title, and a later header takes its place.
  let proven = false;
  let dateAbove: WrittenDate | undefined;

  /** Takes in a header, or a row of units under one. False for any other row. */
  function takeHeading(cells: readonly string[]): boolean {
    if (!couldBeHeader(cells) || (columns && proven && !startsTable(cells, columns))) return false;
    const before = columns;
    const header = columnsOf(cells);
    if (isReadable(header)) columns = withUnits(header, () => titles);
    else if (columns)
      columns = startsTable(cells, columns)
        ? null
        : withUnits(columns, (index) => cells.slice(index, index + 1));
    proven = false;
    return columns !== before;
  }

  yield* forEachRow(text, separator, (row) => {
    if (!row.cells.some(Boolean) || takeHeading(row.cells)) return;
    if (columns === undefined && titles.length < MOST_TITLE_ROWS) titles.push(row.cells.join(' '));
    if (!columns) return;

    const record = readRecord(row, columns, separator);
    if (!hasOnlyTime(row, columns)) dateAbove = record.date;
    if (record.weightKg ?? record.waistCm) tables.records.push({ ...record, date: dateAbove });
    else if (record.date && row.cells.length >= columns.width) tables.blankRows += 1;
    proven ||= record.date !== undefined;
  });
  return tables;
}
