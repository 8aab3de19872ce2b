import { isExists } from 'date-fns/isExists';

import { dayOf } from '../../days';
import { forEachSliced, type Job } from '../../job';
import type { Instant } from '../../model';
import { takeTime, type WrittenTime } from '../cells/clock';
import { isPlainlyWhen, LONGEST_VALUE, readDateCell, type DateCell, type DateOrder } from '../cells/dateCell';
import { fieldNamedIn, HEADINGS } from '../cells/vocabulary';
import type { GridRow } from '../grid/sheet';
import type { Decide } from './choices';
import { best, chooseColumn, mostly, spread, varies, type Column } from './columns';
import { calendarDate, momentOf, possibleOrders, type CalendarDate } from './dateOrder';
import type { Table } from './table';
import { chooseYears } from './years';
import { chooseZone } from './zones';

export interface RowTime {
  /** Empty where the row has no real date and time. */
  takenAt: Instant;
  timed: boolean;
  /** The same in any time zone that the device is in. */
  asWritten: string;
}

export interface DateReading {
  column: Column;
  used: Column[];
  /** One for each row. */
  times: RowTime[];
}

const namesDate = ({ words }: Column): boolean => HEADINGS.date.test(words);
const hintsAtDate = (column: Column): boolean => namesDate(column) || HEADINGS.vagueDate.test(column.words);
const isPlain = (column: Column): boolean => mostly(column, isPlainlyWhen);

function likeliest(candidates: readonly Column[]): readonly Column[] {
  return best(
    candidates,
    ({ words }) => !HEADINGS.otherDate.test(words) && !HEADINGS.note.test(words),
    (column) => isPlain(column) || hintsAtDate(column),
    (column) => mostly(column, (cell) => readDateCell(cell).date?.form !== 'yearless'),
    varies,
    hintsAtDate,
    isPlain,
    (column) => mostly(column, (cell) => readDateCell(cell).time),
  );
}

/** The columns of dates, likeliest first. A time alone counts, since a date may have a row of its own above it. */
export function dateColumns(columns: readonly Column[]): Column[] {
  const candidates = columns.filter(
    (column) =>
      column.sample.some((cell) => readDateCell(cell).date) &&
      mostly(column, (cell) => Object.values(readDateCell(cell)).some(Boolean)) &&
      !fieldNamedIn(column.words),
  );
  return [...new Set([...likeliest(candidates), ...candidates])];
}

/** The first of the likeliest, if it is plainly a date and the others are within a day of it, as a start and an end are. */
function evidentColumn({ dates, rows }: Table, now: Date): Column | undefined {
  const [first, ...rivals] = likeliest(dates);
  if (!first || !(isPlain(first) || hintsAtDate(first) || first.heading === '')) return undefined;
  const dayIn = (column: Column, row: GridRow, order: DateOrder): number => {
    const { date } = readDateCell(column.cellOf(row));
    const known = date && calendarDate(date, order, now);
    return known ? dayOf(new Date(...known, 12)) : NaN;
  };
  const agrees = (rival: Column): boolean =>
    (['dmy', 'mdy'] as const).some(
      (order) =>
        !spread(rows).some((row) => Math.abs(dayIn(first, row, order) - dayIn(rival, row, order)) > 1),
    );
  return rivals.every(agrees) ? first : undefined;
}

/** Under its own heading, 6.45 is a time too. */
const timeIn = (cell: string): WrittenTime | undefined => {
  const { time, rest } = takeTime(
    cell
      .slice(0, LONGEST_VALUE)
      .toLowerCase()
      .replace(/^(\d{1,2})\.(?=\d\d$)/, '$1:'),
  );
  return /\d/.test(rest) ? undefined : time;
};

function chooseTimeColumn({ columns }: Table, dates: Column, decide: Decide): Column | null | undefined {
  const clocks = columns.filter(
    (column) =>
      column !== dates && mostly(column, (cell) => (namesDate(column) || cell.includes(':')) && timeIn(cell)),
  );
  const [evident = null] = clocks
    .filter(
      (column) => (namesDate(column) || column.heading === '') && !HEADINGS.otherDate.test(column.words),
    )
    .sort((a, b) => a.words.length - b.words.length);
  return clocks.length > 0 ? chooseColumn(decide, 'timeColumn', clocks, evident, true) : null;
}

/** Settles when each row was taken. Undefined while a question is open. */
export function* chooseDates(table: Table, decide: Decide, now: Date): Job<DateReading | undefined> {
  const column = chooseColumn(decide, 'dateColumn', table.dates, evidentColumn(table, now), false);
  if (!column) return undefined;
  const clock = chooseTimeColumn(table, column, decide);
  const used = clock ? [column, clock] : [column];

  const cells: DateCell[] = [];
  yield* forEachSliced(table.rows, (row) => {
    const cell = column.cellOf(row);
    const { date, time } = readDateCell(cell);
    cells.push({
      date: date ?? (timeIn(cell) && cells.at(-1)?.date),
      time: time?.hours || time?.minutes ? time : ((clock && timeIn(clock.cellOf(row))) ?? time),
    });
  });

  const written = cells.flatMap(({ date }) => date ?? []);
  const unclear = cells.findIndex(({ date }) => date && !date.order && date.parts[0] !== date.parts[1]);
  const example = table.rows[unclear] && column.cellOf(table.rows[unclear]);
  const possible = yield* possibleOrders(written, now);
  const [order, rival] = possible;
  const orders: DateOrder[] = rival ? possible : ['dmy', 'mdy', 'ymd'];
  const answer = example
    ? decide(
        'dateOrder',
        orders.map((id) => ({ id })),
        rival ? undefined : order,
        example,
      )
    : order;
  const chosen = orders.find((id) => id === answer);
  if (!chosen) return undefined;

  const dates: (CalendarDate | null)[] = [];
  yield* forEachSliced(cells, ({ date }) => void dates.push(date ? calendarDate(date, chosen, now) : null));
  const yearless = dates.map((date, index) => (cells[index]?.date?.form === 'yearless' ? date : null));
  const years = yearless.some(Boolean) ? chooseYears(yearless, column.examples[0], decide, now) : [];
  if (!years) return undefined;

  const zone = cells.some(({ time }) => time && time.offset === undefined)
    ? chooseZone(table, used, decide)
    : undefined;
  const times: RowTime[] = [];
  yield* forEachSliced(table.rows, (row, index) => {
    const [year = NaN, month = NaN, day = NaN] = dates[index] ?? [];
    const date: CalendarDate = [(yearless[index] && years[index]) || year, month, day];
    const time = cells[index]?.time;
    const wallClock = Date.UTC(...date, time?.hours ?? 0, time?.minutes ?? 0);
    const offset = time && (time.offset ?? zone?.offsetOf(row, wallClock));
    const takenAt = (isExists(...date) && momentOf(date, time && { ...time, offset }, now)?.toJSON()) || '';
    const local = new Date(wallClock + (time?.milliseconds ?? 0)).toJSON() ?? '';
    times.push({
      takenAt,
      timed: time !== undefined,
      asWritten: offset === undefined ? local.slice(0, time ? -1 : 10) : takenAt,
    });
  });
  return { column, used: [...used, ...(zone?.used ?? [])], times };
}
