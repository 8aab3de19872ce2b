import type { Job } from '../job';
import { BODY_FIELDS, type BodyField } from '../model';
import { columnsOf, couldBeHeader, hasValues, startsOtherTable, type Columns } from './columns';
import type { DateOrder, WrittenDate } from './dateCell';
import { possibleOrders } from './dateOrder';
import { hasOnlyTime, readRecord, type FileRecord } from './fileRecord';
import { findSeparator, forEachRow } from './rows';
import { checkRowCount, decodeUtf8 } from './text';
import { FILE_UNITS, unitNamedIn, wordsOf, type FileUnit } from './vocabulary';

export interface Answers extends Partial<Record<BodyField, FileUnit>> {
  dateOrder?: DateOrder;
}

/** Something that the file does not settle, with a value from it to judge by. */
export interface Question {
  about: keyof Answers;
  options: readonly (FileUnit | DateOrder)[];
  example: string;
}

export interface ScannedFile {
  records: FileRecord[];
  /** Rows with a date but no weight or waist. */
  blankRows: number;
  dateOrder: DateOrder;
  questions: Question[];
}

/** A title or comment such as "#Units: lbs" gives the unit; one such as "Goal: 70 kg" does not. */
function withUnitsFrom(preamble: readonly string[], columns: Columns): Columns {
  const lines = preamble.map((line) => wordsOf(line).replace(/(^| )\d{1,3} [a-z]+/g, ''));
  const settled = { ...columns };
  for (const field of BODY_FIELDS) {
    const column = columns[field];
    const [unit, other] = new Set(
      lines.flatMap((words) => unitNamedIn(words.replace(/(weigh|check) in$/, ''), field) ?? []),
    );
    if (column && !column.unit && !other) settled[field] = { ...column, unit };
  }
  return settled;
}

function* readTables(text: string, separator: string): Job<Pick<ScannedFile, 'records' | 'blankRows'>> {
  const records: FileRecord[] = [];
  const preamble: string[] = [];
  let blankRows = 0;
  // Undefined above the first header; null inside a table of something else.
  let columns: Columns | null | undefined;
  let dateAbove: WrittenDate | undefined;

  yield* forEachRow(text, separator, (row) => {
    const filled = row.cells.filter(Boolean);
    const header = filled.length > 1 && couldBeHeader(filled) ? columnsOf(row.cells) : undefined;
    if (header && (hasValues(header) ? header.when.length > 0 : columns && startsOtherTable(filled))) {
      columns = hasValues(header) ? withUnitsFrom(preamble, header) : null;
      return;
    }
    if (columns === undefined && preamble.length < 50) preamble.push(filled.join(' '));
    if (!columns || filled.length === 0) return;

    const record = readRecord(row, columns, separator);
    if (!record.weightKg && !record.waistCm) {
      dateAbove = filled.length === 1 ? record.date : undefined;
      if (record.date && row.cells.length >= columns.width) blankRows += 1;
    } else {
      records.push(hasOnlyTime(row, columns) ? { ...record, date: dateAbove } : record);
    }
  });
  return { records, blankRows };
}

/** Finds a file's tables and columns by meaning and reads its rows as written. Throws `FileRefusal`. */
export function* scanFile(bytes: Uint8Array, now: Date): Job<ScannedFile> {
  const text = yield* decodeUtf8(bytes);
  checkRowCount(text);
  const { records, blankRows } = yield* readTables(text, yield* findSeparator(text));

  const questions = BODY_FIELDS.flatMap((field): Question[] => {
    const amount = records.find(({ [field]: cell }) => cell && !cell.unit && !Number.isNaN(cell.value))?.[
      field
    ];
    return amount ? [{ about: field, options: FILE_UNITS[field], example: String(amount.value) }] : [];
  });
  const dates = records.flatMap((record) => record.date ?? []);
  const orders = yield* possibleOrders(dates, now);
  if (orders.length > 1) {
    const unclear = dates.find(({ order, parts }) => !order && parts[0] !== parts[1]) ?? dates[0];
    const example = (unclear?.parts ?? []).map((part) => String(part).padStart(2, '0')).join('/');
    questions.push({ about: 'dateOrder', options: orders, example });
  }
  return { records, blankRows, questions, dateOrder: orders[0] ?? 'dmy' };
}
