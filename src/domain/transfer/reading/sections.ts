import { forEachSliced, type Job } from '../../job';
import { isAmount } from '../cells/amountCell';
import { isPlainlyWhen, LONGEST_VALUE } from '../cells/dateCell';
import { fieldNamedIn, HEADINGS, isUnit, wordsOf } from '../cells/vocabulary';
import type { GridRow, Sheet } from '../grid/sheet';

/** Rows under one header, or under none. */
export interface Section {
  headings: string[];
  rows: GridRow[];
}

const NUMBERS_ALONE = /^[^a-z\u00c0-\uffff]*\d[^a-z\u00c0-\uffff]*$|^\d{4}-\d\d-\d\d/i;

const namesDate = (cell: string): boolean => HEADINGS.date.test(wordsOf(cell));
/** Between rows, a sentence is a remark. */
const isHeadingLength = (cell: string): boolean => cell !== '' && cell.split(' ').length <= 3;
const namesColumn = (cell: string): boolean => namesDate(cell) || fieldNamedIn(wordsOf(cell)) !== undefined;

/** A title, a header or a remark. A header may have a stray number beside it, but never a date. */
function isWords({ cells }: GridRow): boolean {
  const short = cells.filter((cell) => cell.length <= LONGEST_VALUE);
  if (short.some(isPlainlyWhen)) return false;
  const firstNumber = short.findIndex((cell) => NUMBERS_ALONE.test(cell) || isAmount(cell));
  return firstNumber < 0 || (firstNumber > 1 && short.slice(0, firstNumber).some(namesDate));
}

/** The header among rows of words, joined with a row of units under it. Null for mere titles or remarks. */
function headingsIn(block: readonly string[][], atTop: boolean): string[] | null {
  const wide = block.filter((cells) => (atTop ? cells : cells.filter(isHeadingLength)).length > 1);
  const header =
    wide.findLast((cells) => cells.some(namesDate)) ??
    wide.findLast((cells) => cells.some(namesColumn)) ??
    wide.at(-1);
  if (!header) return null;
  const [above = [], below = []] = [-1, 1].map((step) => block[block.indexOf(header) + step]);
  return Array.from({ length: Math.max(header.length, below.length) }, (_, index) => {
    const own = header[index] ?? '';
    // A bare unit belongs to the heading above it, unless that row is a title.
    const needsAbove = isUnit(own) && (!above[0] || above.some(namesColumn));
    return [needsAbove && above[index], own, below.length > 1 && below[index]].filter(Boolean).join(' ');
  });
}

/** Tables beside each other, under the same headings, as one below the other. */
function unstacked(section: Section): Section {
  const { headings, rows } = section;
  const first = headings.findIndex(Boolean);
  const starts = headings.flatMap((heading, index) =>
    heading && heading === headings[first] && headings[index + 1] === headings[first + 1] ? index : [],
  );
  if (starts.length < 2) return section;
  const parts = (cells: string[]): string[][] =>
    starts.map((start, part) => cells.slice(start, starts[part + 1]));
  const [own = [], ...others] = parts(headings);
  if (others.some((other) => own.some((heading, index) => heading !== (other[index] ?? '')))) return section;
  return {
    headings: own,
    rows: starts.flatMap((_, part) =>
      rows
        .map(({ line, cells }) => ({ line, cells: parts(cells)[part] ?? [] }))
        .filter(({ cells }) => cells.some(Boolean)),
    ),
  };
}

/** Parts a sheet at its headers. A header that comes again continues its section. */
export function* sectionsOf({ rows }: Sheet): Job<{ sections: Section[]; words: GridRow[] }> {
  const sections = new Map<string, Section>();
  const words: GridRow[] = [];
  let block: string[][] = [];
  let current: Section | undefined;

  yield* forEachSliced(rows, (row) => {
    if (isWords(row)) {
      words.push(row);
      block.push(row.cells);
      return;
    }
    const headings = block.length > 0 ? headingsIn(block, !current) : null;
    if (headings || !current) {
      const key = (headings ?? []).map(wordsOf).join();
      current = sections.get(key) ?? { headings: headings ?? [], rows: [] };
      sections.set(key, current);
    }
    current.rows.push(row);
    block = [];
  });
  return { sections: [...sections.values()].map(unstacked), words };
}
