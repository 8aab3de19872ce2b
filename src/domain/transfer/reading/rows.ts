import { forEachSliced, type Job } from '../../job';
import type { BodyField, ImportedValues } from '../../model';
import { checkEntry, cleanNote, type EntryProblems } from '../../validation';
import { importKeyOf } from '../duplicates';
import { unguard } from '../formulaGuard';
import type { GridRow } from '../grid/sheet';
import type { AmountReading } from './amounts';
import type { Column } from './columns';
import type { DateReading } from './dates';
import type { SurveyedSheet, Table } from './table';

export interface ReadRow {
  row: GridRow;
  entry: ImportedValues;
  timed: boolean;
}

export interface ListedLine {
  line: number;
  cell: string;
  reason: EntryProblems | 'split' | 'deleted' | 'otherTable' | 'otherPerson';
  /** Its weight was read all the same. */
  partly?: boolean;
}

/** What has become of the rows so far. Each is in exactly one of these, leaving aside a line that is listed `partly`. */
export interface Tally {
  read: ReadRow[];
  listed: ListedLine[];
  withoutValue: number;
}

interface TableReading extends Record<BodyField, AmountReading | null> {
  dates: DateReading;
  note: Column | null;
  deleted?: Column;
}

export function listWhole({ line, cells }: GridRow, reason: ListedLine['reason']): ListedLine {
  return { line, cell: cells.filter(Boolean).join(', '), reason };
}

function noteIn(
  { cells }: GridRow,
  { places: [place = 0] }: Column,
  table: Table,
  { separator = '' }: SurveyedSheet,
): string | null {
  // A last column keeps the separators that were typed into it without quotes.
  const text = cells
    .slice(place, place === table.headings.length - 1 && separator ? undefined : place + 1)
    .filter(Boolean)
    .join(`${separator.trim()} `);
  return /^-+$/.test(text) ? null : cleanNote(unguard(text));
}

/** Whether a decimal comma seems to have cut a number in two, leaving its decimals where no number belongs. */
function isSplit(
  { cells }: GridRow,
  amounts: AmountReading | null,
  { note }: TableReading,
  { headings }: Table,
): boolean {
  const [place = NaN] = amounts?.column.places ?? [];
  const decimals = /^\d+ (\d+) ?[a-z]{0,3}$/i.exec(`${cells[place]} ${cells[place + 1]}`)?.[1];
  if (!decimals) return false;
  return headings.length === 0
    ? decimals.length === 1
    : cells.length > headings.length || note?.places[0] === place + 1;
}

/** The third step: each row of a table becomes an entry, has no value, or is listed with its reason. */
export function* readRows(table: Table, reading: TableReading, sheet: SurveyedSheet, now: Date): Job<Tally> {
  const tally: Tally = { read: [], listed: [], withoutValue: 0 };
  const { dates, weightKg: weights, waistCm: waists, note, deleted } = reading;
  const maySplit = sheet.separator === ',' && !sheet.isOwn;

  yield* forEachSliced(table.rows, (row, index) => {
    const { takenAt = '', timed = false, asWritten = '' } = dates.times[index] ?? {};
    const entry = {
      takenAt,
      weightKg: weights && weights.valueOf(row),
      waistCm: waists && waists.valueOf(row),
      note: note && noteIn(row, note, table, sheet),
    };
    const { entry: empty, ...problems } = checkEntry(entry, now);
    const fault = (['takenAt', 'weightKg', 'note', 'waistCm'] as const).find((field) => problems[field]);
    const columns = { takenAt: dates.column, weightKg: weights?.column, waistCm: waists?.column, note };
    const partly = fault === 'waistCm' && entry.weightKg !== null;

    if (empty && (takenAt || !/\d/.test(dates.column.cellOf(row)))) tally.withoutValue += 1;
    else if (deleted && /^(true|yes|1)$/i.test(deleted.cellOf(row)))
      tally.listed.push(listWhole(row, 'deleted'));
    else if (maySplit && [weights, waists].some((amounts) => isSplit(row, amounts, reading, table)))
      tally.listed.push(listWhole(row, 'split'));
    else {
      if (fault)
        tally.listed.push({
          line: row.line,
          cell: columns[fault]?.cellOf(row) ?? '',
          reason: { [fault]: problems[fault] },
          partly,
        });
      if (partly) entry.waistCm = null;
      if (!fault || partly)
        tally.read.push({ row, timed, entry: { ...entry, importKey: importKeyOf(asWritten, entry) } });
    }
  });
  return tally;
}
