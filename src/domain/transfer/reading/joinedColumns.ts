import { parseDecimal } from '../../decimal';
import type { Job } from '../../job';
import { isAmount } from '../cells/amountCell';
import { isPlainlyWhen, LONGEST_VALUE } from '../cells/dateCell';
import { fieldNamedIn, HEADINGS, isUnit, unitNamedIn, wordsOf } from '../cells/vocabulary';
import type { GridRow } from '../grid/sheet';
import { columnOf, mostly, type Column } from './columns';
import type { Section } from './sections';

type Join = (rows: readonly GridRow[], columns: readonly Column[]) => Column[];

const joined = (
  rows: readonly GridRow[],
  parts: readonly Column[],
  write: (...cells: string[]) => string,
): Column =>
  columnOf(
    rows,
    parts.map(({ heading }) => heading).join(' + '),
    parts.flatMap(({ places }) => places),
    (row) => write(...parts.map((part) => part.cellOf(row))),
  );

const yearMonthDay: Join = (rows, columns) => {
  const parts = [/^(year|yyyy)$/, /^(month|mm)$/, /^(day|dd|date)$/].flatMap(
    (name) => columns.find((column) => name.test(column.words) && !mostly(column, isPlainlyWhen)) ?? [],
  );
  return parts.length === 3 ? [{ ...joined(rows, parts, (...cells) => cells.join('-')), words: 'date' }] : [];
};

const stonesAndPounds: Join = (rows, columns) =>
  columns.flatMap((stones, place) => {
    const [pounds, ounces] = columns.slice(place + 1, place + 3);
    const isRest =
      pounds &&
      unitNamedIn(pounds.words) === 'lb' &&
      !mostly(pounds, (cell) => (parseDecimal(cell) ?? 0) > 14);
    if (unitNamedIn(stones.words) !== 'st' || !isRest) return [];
    const parts =
      ounces && /\b(oz|ounces?)\b/.test(ounces.words) ? [stones, pounds, ounces] : [stones, pounds];
    const number = (cell = ''): number => parseDecimal(cell || '0') ?? NaN;
    return {
      ...joined(rows, parts, (st, lb, oz) =>
        st ? `${number(st)} st ${number(lb) + number(oz) / 16} lb` : '',
      ),
      words: stones.words,
    };
  });

/** Where each row names its kind in one column and has its amount in another, each kind of ours is a column. */
const kindAndAmount: Join = (rows, columns) =>
  columns.flatMap((kinds) => {
    const wordsFor = (kind: string): string => wordsOf(kind).replace(/.*identifier /, '');
    const amounts = columns.filter((column) => column !== kinds && mostly(column, isAmount));
    if (
      HEADINGS.note.test(kinds.words) ||
      mostly(kinds, (cell) => /\d/.test(cell)) ||
      amounts.some(({ words }) => fieldNamedIn(words))
    )
      return [];
    const ours = [...new Set(rows.map(kinds.cellOf))].filter(
      (kind) => kind.length <= LONGEST_VALUE && fieldNamedIn(wordsFor(kind)) && !isUnit(kind),
    );
    return ours.slice(0, 4).flatMap((kind) =>
      amounts.map((amount) => ({
        ...columnOf(
          rows,
          amounts.length > 1 ? `${kind}: ${amount.heading}` : kind,
          [...amount.places, ...kinds.places],
          (row) => (kinds.cellOf(row) === kind ? amount.cellOf(row) : ''),
        ),
        words: wordsFor(kind),
      })),
    );
  });

/** A section's columns. Where several make one value, that stands in their place. */
export function* columnsOf({ headings, rows }: Section): Job<Column[]> {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headings.length);
  const plain: Column[] = [];
  for (let place = 0; place < width; place += 1) {
    plain.push(columnOf(rows, headings[place] ?? '', [place], ({ cells }) => cells[place] ?? ''));
    yield;
  }
  const joins = [yearMonthDay, stonesAndPounds, kindAndAmount].flatMap((join) => join(rows, plain));
  return [...joins, ...plain.filter((_, place) => !joins.some(({ places }) => places.includes(place)))];
}
