import { forEachSliced, type Job } from '../../job';
import { FILE_LIMITS, FileRefusal } from '../fileProblem';

export interface GridRow {
  /** Where it starts in a text file, or its number in a sheet or a list. */
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: GridRow[];
  /** Of delimited text. */
  separator?: string;
  isOwn?: boolean;
}

/** Gives the way to add rows to a sheet, which refuses the first one past a limit. */
export function rowAdder({ rows, isOwn }: Sheet): (row: GridRow) => void {
  let total = 0;
  return ({ line, cells }) => {
    const width = cells.findLastIndex(Boolean) + 1;
    total += cells.length;
    if (width > FILE_LIMITS.columns) throw new FileRefusal('tooWide', line);
    if (total > FILE_LIMITS.cells) throw new FileRefusal('tooManyCells');
    if (width > 0) rows.push({ line, cells: cells.slice(0, width) });
    if (rows.length > FILE_LIMITS.rows + 1 && !isOwn) throw new FileRefusal('tooManyRows');
  };
}

/** A workbook's or a record's value as a text file would hold it. A workbook's dates come as UTC, but have no zone. */
function cellText(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return String(value ?? '').trim();
  const [date = '', time = ''] = (new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? '').split(
    /[T.]/,
  );
  if (value.getUTCFullYear() < 1905) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

export function* sheetOf(name: string, values: readonly (readonly unknown[])[], firstLine = 1): Job<Sheet> {
  const sheet: Sheet = { name, rows: [] };
  const add = rowAdder(sheet);
  yield* forEachSliced(values, (row, index) => add({ line: firstLine + index, cells: row.map(cellText) }));
  return sheet;
}
