import type { BodyField } from '../model';
import { fieldNamedIn, HEADINGS, unitNamedIn, wordsOf, type FileUnit } from './vocabulary';

export interface ValueColumn {
  index: number;
  unit?: FileUnit;
  /** The column that says, row by row, whether the amount is this field. */
  kindIndex?: number;
}

export interface Columns extends Partial<Record<BodyField, ValueColumn>> {
  width: number;
  /** The columns that may hold the date or the time, likeliest first. */
  when: number[];
  dateHeading?: string;
  units: number[];
  note?: number;
}

/** Where several headings fit, the plainest one wins: "Weight (kg)" over "Max weight (kg)". */
function plainestFirst(headings: readonly string[], fits: (words: string) => boolean): number[] {
  const length = (index: number): number =>
    (headings[index] ?? '').replace(/ (kg|lbs?|cm|in)$|^(start|measurement) /g, '').split(' ').length;
  return headings.flatMap((words, index) => (fits(words) ? index : [])).sort((a, b) => length(a) - length(b));
}

/** What a row's cells mean, if it is a header. */
export function columnsOf(cells: readonly string[]): Columns {
  const headings = cells.map(wordsOf);
  const find = (pattern: RegExp): number[] =>
    plainestFirst(
      headings,
      (words) => pattern.test(words) && !HEADINGS.otherDate.test(words) && !fieldNamedIn(words),
    );

  function valueColumn(field: BodyField): ValueColumn | undefined {
    const [index] = plainestFirst(headings, (words) => fieldNamedIn(words) === field);
    if (index !== undefined) return { index, unit: unitNamedIn(headings[index] ?? '', field) };
    const [amount] = find(HEADINGS.amount);
    const kindIndex = find(HEADINGS.kind).find((kind) => kind !== amount);
    return amount === undefined || kindIndex === undefined ? undefined : { index: amount, kindIndex };
  }

  const when = [...new Set([...find(HEADINGS.date), ...find(HEADINGS.vagueDate)])];
  return {
    width: cells.length,
    when,
    dateHeading: when.map((index) => headings[index])[0],
    weightKg: valueColumn('weightKg'),
    waistCm: valueColumn('waistCm'),
    units: find(HEADINGS.unit),
    note: find(HEADINGS.note)[0],
  };
}

export function isReadable(columns: Columns): boolean {
  return columns.when.length > 0 && (columns.weightKg ?? columns.waistCm) !== undefined;
}

const NUMBER_DATE_OR_TIME = /^[\d.,-]*\d$|\d[-/.]\w{1,3}[-/.]\d|\d:\d\d|(19|20)\d\d/;

/** A header holds no number, date or time, so a note that says "weight" never starts a table. */
export function couldBeHeader(cells: readonly string[]): boolean {
  return !cells.some((cell) => NUMBER_DATE_OR_TIME.test(cell));
}

const BARE_DATE_HEADING = /^((start |end )?(date|time|timestamp)|date ?(and )?time|day|datum|dato|fecha)$/;

/**
 * A table ends at a bare date heading, or at its own date heading again. A remark that only mentions a day or
 * a time must not hide the rows below.
 */
export function startsTable(cells: readonly string[], current: Columns): boolean {
  const headings = cells.filter(Boolean).map(wordsOf);
  return (
    headings.length > 1 &&
    headings.some((words) => words === current.dateHeading || BARE_DATE_HEADING.test(words))
  );
}
