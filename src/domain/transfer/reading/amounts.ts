import type { BodyField } from '../../model';
import { withinLimits } from '../../validation';
import { isAmount, readAmountCell, toStored, type WrittenAmount } from '../cells/amountCell';
import {
  fieldNamedIn,
  FILE_UNITS,
  HEADINGS,
  isUnit,
  unitNamedIn,
  wordsOf,
  type FileUnit,
} from '../cells/vocabulary';
import type { GridRow } from '../grid/sheet';
import type { Decide } from './choices';
import { best, chooseColumn, median, mostly, spread, varies, type Column } from './columns';
import { namesBodyValue, type SurveyedSheet, type Table } from './table';

/** In kg or cm: how far rounding to whole numbers can part one value in two units. */
const ROUNDING = 0.75;

export interface AmountReading {
  column: Column;
  /** Every column that it is read from. */
  used: Column[];
  /** In stored units: null for no value, and NaN for a cell that holds none. */
  valueOf(row: GridRow): number | null;
}

const amountsIn = ({ sample }: Column): WrittenAmount[] =>
  sample.flatMap((cell) => readAmountCell(cell) ?? []).filter(({ value }) => value > 0);

/** The units in which a column's usual value is within the app's limits. */
function plausibleUnits(column: Column, field: BodyField): FileUnit[] {
  const amounts = amountsIn(column);
  return FILE_UNITS[field].filter((unit) => {
    const values = amounts.map((amount) => toStored(amount, amount.unit ?? unit, field));
    const allPounds = (): boolean =>
      !values.some(Number.isNaN) && amounts.some((amount) => !amount.unit && !Number.isInteger(amount.value));
    return withinLimits(field, median(values.filter(Boolean))) && (unit !== 'stlb' || allPounds());
  });
}

const isDerived = ({ words }: Column): boolean => HEADINGS.derived.test(words);

/** The columns of numbers that could be this field. Stones and grams fit too much to count without a heading. */
export function amountColumns(columns: readonly Column[], field: BodyField): Column[] {
  const named = columns.filter(
    (column) => fieldNamedIn(column.words) === field && column.sample.some(isAmount),
  );
  const others = columns.filter(
    (column) =>
      !fieldNamedIn(column.words) &&
      !HEADINGS.note.test(column.words) &&
      mostly(column, isAmount) &&
      plausibleUnits(column, field).some((unit) => !/^(st|g)/.test(unit)),
  );
  return [...named, ...others.filter((column) => !isDerived(column)), ...others.filter(isDerived)];
}

/** A column's unit is in its cells, in a column of units, in its heading or on a line of its own. */
function unitSources(
  column: Column,
  field: BodyField,
  { columns }: Table,
  sheet: SurveyedSheet,
): { units?: Column; stated?: FileUnit; inCells: boolean } {
  const isOurs = (unit: FileUnit | undefined): boolean => !!unit && FILE_UNITS[field].includes(unit);
  const [place = 0] = column.places;
  const [units] = best(
    columns.filter(
      (other) =>
        (HEADINGS.unit.test(other.words) || mostly(other, isUnit)) &&
        other.sample.some((cell) => isOurs(unitNamedIn(wordsOf(cell)))),
    ),
    ({ places }) => places[0] === place + 1,
  );
  return {
    units,
    stated: [unitNamedIn(column.words), ...sheet.statedUnits].find(isOurs),
    inCells: amountsIn(column).every(({ unit }) => unit),
  };
}

function readerOf(
  column: Column,
  field: BodyField,
  units: Column | undefined,
  unit: FileUnit | undefined,
): AmountReading['valueOf'] {
  return (row) => {
    const amount = readAmountCell(column.cellOf(row));
    return (
      amount &&
      toStored(amount, amount.unit ?? (units && unitNamedIn(wordsOf(units.cellOf(row)))) ?? unit, field)
    );
  };
}

/** The column that the file itself points to: null for none, and undefined where only the person can say. */
function evidentColumn(field: BodyField, table: Table, sheet: SurveyedSheet): Column | null | undefined {
  const candidates = table.amounts[field];
  const sourcesOf = (column: Column): ReturnType<typeof unitSources> =>
    unitSources(column, field, table, sheet);
  // A column that never changes is no measurement, unless there is no other.
  const named = best(
    candidates.filter(({ words }) => fieldNamedIn(words) === field),
    varies,
  );
  const [only, rival] = best(
    candidates.filter((column) => !isDerived(column)),
    varies,
  );

  if (named.length === 0) {
    if (field === 'waistCm' || namesBodyValue(table)) return null;
    return only && !rival && (only.heading === '' || sourcesOf(only).inCells || sourcesOf(only).units)
      ? only
      : undefined;
  }
  if (field === 'weightKg' && only && !named.includes(only) && table.rows.length > 3) return undefined;

  const fineness = (column: Column): number =>
    column.count * 100 +
    median(column.sample.map((cell) => cell.replace(/\D/g, '').length)) +
    (sourcesOf(column).stated === 'kg' ? 0.5 : 0);
  const finestFirst = [...named].sort((a, b) => fineness(b) - fineness(a));
  const readers = finestFirst.map((column) =>
    readerOf(column, field, sourcesOf(column).units, sourcesOf(column).stated ?? FILE_UNITS[field][0]),
  );
  const slack = new Set(named.map((column) => sourcesOf(column).stated)).size === named.length ? ROUNDING : 0;
  // Columns that only repeat the finest one are no question.
  const agree = spread(table.rows).every((row) => {
    const [finest, ...others] = readers.map((read) => read(row));
    return others.every((value) => !value || Math.abs(value - (finest ?? NaN)) <= slack);
  });
  return agree ? finestFirst[0] : undefined;
}

/** Settles a field's column and unit. Null where the table has none, and undefined while a question is open. */
export function chooseAmounts(
  field: BodyField,
  table: Table,
  sheet: SurveyedSheet,
  decide: Decide,
): AmountReading | null | undefined {
  const evident = evidentColumn(field, table, sheet);
  const offered =
    evident === undefined
      ? best(table.amounts[field], (column) => varies(column) || fieldNamedIn(column.words) === field)
      : table.amounts[field];
  const column = chooseColumn(
    decide,
    `${field}Column`,
    offered,
    evident,
    field === 'waistCm' || evident !== undefined,
  );
  if (!column) return column;

  const { units, stated, inCells } = unitSources(column, field, table, sheet);
  const reading = (unit?: FileUnit): AmountReading => ({
    column,
    used: units ? [column, units] : [column],
    valueOf: readerOf(column, field, units, unit),
  });
  if (inCells || units) return reading(stated);

  const plausible = plausibleUnits(column, field);
  const usual = FILE_UNITS[field].slice(0, 2);
  const options = FILE_UNITS[field].filter(
    (unit) => unit === stated || plausible.includes(unit) || (usual.includes(unit) && stated !== 'st'),
  );
  // Under a bare "st", 12.10 may be 12 st 10 lb.
  const doubted =
    stated &&
    plausible.length > 0 &&
    (!plausible.includes(stated === 'stlb' ? 'st' : stated) ||
      (stated === 'st' && plausible.includes('stlb')));
  const chosen = decide(
    `${field}Unit`,
    options.map((id) => ({ id })),
    doubted ? undefined : stated,
    column.examples[0],
  );
  return chosen === undefined ? undefined : reading(options.find((unit) => unit === chosen));
}
