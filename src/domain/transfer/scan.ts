import { twoDigits } from '../days';
import type { Job } from '../job';
import { BODY_FIELDS, type BodyField } from '../model';
import type { DateOrder } from './dateCell';
import { possibleOrders } from './dateOrder';
import { findSeparator } from './rows';
import { readTables, type Tables } from './tables';
import { decodeUtf8, linesOf } from './text';
import { FILE_UNITS, type FileUnit } from './vocabulary';

export interface Answers extends Partial<Record<BodyField, FileUnit>> {
  dateOrder?: DateOrder;
}

/** Something that the file does not settle, with a value from it to judge by. */
export interface Question {
  about: keyof Answers;
  options: readonly (FileUnit | DateOrder)[];
  example: string;
}

export interface ScannedFile extends Tables {
  dateOrder: DateOrder;
  questions: Question[];
}

/** Finds a file's tables and columns by meaning and reads its rows as written. Throws `FileRefusal`. */
export function* scanFile(bytes: Uint8Array, now: Date): Job<ScannedFile> {
  const text = yield* decodeUtf8(bytes);
  const { records, blankRows } = yield* readTables(text, yield* findSeparator(linesOf(text)));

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
    const example = (unclear?.parts ?? []).map(twoDigits).join('/');
    questions.push({ about: 'dateOrder', options: orders, example });
  }
  return { records, blankRows, questions, dateOrder: orders[0] ?? 'dmy' };
}
