import type { BodyField } from '../model';
import { cleanNote } from '../validation';
import { readAmountCell, type Amount } from './amountCell';
import type { Columns } from './columns';
import { readDateCell, type DateCell } from './dateCell';
import { unguard } from './formulaGuard';
import type { Row } from './rows';
import { fieldNamedIn, unitNamedIn, wordsOf } from './vocabulary';

/** A row as written, before its unit and date order are settled. */
export interface FileRecord extends DateCell, Record<BodyField, Amount | null> {
  line: number;
  note: string | null;
  /** A number seems cut in two, as by a decimal comma in a comma-separated file. */
  split: boolean;
}

/** No date or amount is longer, and the cap bounds the work that one cell can cause. */
const LONGEST_VALUE = 100;

function cellAt(cells: readonly string[], index: number): string {
  const cell = cells[index] ?? '';
  return cell.length > LONGEST_VALUE ? '…' : cell;
}

function readAmount(cells: readonly string[], columns: Columns, field: BodyField): Amount | null {
  const column = columns[field];
  if (!column) return null;
  const kind = column.kindIndex === undefined ? undefined : wordsOf(cellAt(cells, column.kindIndex));
  if (kind !== undefined && fieldNamedIn(kind.replace(/.*identifier ?/, '')) !== field) return null;

  const amount = readAmountCell(cellAt(cells, column.index), field);
  if (!amount || amount.unit) return amount;
  const named = [...columns.units.map((index) => wordsOf(cellAt(cells, index))), ...(kind ? [kind] : [])];
  return { ...amount, unit: named.map((words) => unitNamedIn(words, field)).find(Boolean) ?? column.unit };
}

function readNote(cells: readonly string[], { note, width }: Columns, separator: string): string | null {
  if (note === undefined) return null;
  // A last column keeps the separators that were typed into it without quotes.
  const parts = cells.slice(note, note === width - 1 ? undefined : note + 1).filter(Boolean);
  return cleanNote(unguard(parts.join(`${separator.trim()} `)));
}

export function readRecord({ line, cells }: Row, columns: Columns, separator: string): FileRecord {
  const moments = columns.when.map((index) => readDateCell(cellAt(cells, index)));
  const dated = moments.find((moment) => moment.date);
  const isCut = (index: number): boolean =>
    /^\d+ \d+ ?[a-z]{0,3}$/i.test(`${cells[index]} ${cells[index + 1]}`);
  return {
    line,
    date: dated?.date,
    time: dated?.time ?? moments.find((moment) => moment.time && !moment.date)?.time,
    weightKg: readAmount(cells, columns, 'weightKg'),
    waistCm: readAmount(cells, columns, 'waistCm'),
    note: readNote(cells, columns, separator),
    split:
      separator === ',' &&
      cells.length > columns.width &&
      [columns.weightKg, columns.waistCm].some((column) => column && isCut(column.index)),
  };
}

/** Whether the date columns hold a time of day and nothing else. */
export function hasOnlyTime({ cells }: Row, columns: Columns): boolean {
  return /^\d{1,2}:\d\d[\d:.]*\s*[apm. ]*$/i.test(columns.when.map((index) => cellAt(cells, index)).join(''));
}
