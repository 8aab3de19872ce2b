import { wordsOf } from '../cells/vocabulary';
import type { GridRow } from '../grid/sheet';
import { NONE, type ChoiceOption, type Decide, type Topic } from './choices';

const SAMPLE = 200;
/** A column holds a kind of value when over this share of its cells do. The rest are slips, and are listed. */
const MOST = 0.5;

export interface Column {
  id: string;
  heading: string;
  /** The heading, as `wordsOf` gives it. */
  words: string;
  /** Of the file's own columns that it is read from. */
  places: number[];
  cellOf(row: GridRow): string;
  /** How many of its cells are filled, the first of them, and some from all over. */
  count: number;
  examples: string[];
  sample: string[];
}

export function spread<Item>(items: readonly Item[]): Item[] {
  const step = Math.max(1, items.length / SAMPLE);
  return items.filter((_, index) => index % step < 1);
}

export function columnOf(
  rows: readonly GridRow[],
  heading: string,
  places: number[],
  cellOf: Column['cellOf'],
): Column {
  const filled = rows
    .map(cellOf)
    .filter((cell) => cell !== '' && !/^(-+|n\/?a|nan|null|0+([.,]0*)?)$/i.test(cell));
  return {
    id: `${places.join('+')} ${heading}`,
    heading,
    words: wordsOf(heading),
    places,
    cellOf,
    count: filled.length,
    examples: filled.slice(0, 3),
    sample: spread(filled),
  };
}

export function mostly({ sample }: Column, test: (cell: string) => unknown): boolean {
  return sample.filter(test).length > sample.length * MOST;
}

export function varies({ sample }: Column): boolean {
  return new Set(sample).size > 1;
}

export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? NaN;
}

/** Narrows the items by each test in turn, passing over a test that none meets. */
export function best<Item>(items: readonly Item[], ...tests: ((item: Item) => boolean)[]): readonly Item[] {
  return tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), items);
}

/** Records the choice of a column. `settled` is null for none, and undefined for a question; so is the result. */
export function chooseColumn(
  decide: Decide,
  topic: Topic,
  columns: readonly Column[],
  settled: Column | null | undefined,
  optional: boolean,
): Column | null | undefined {
  const options = columns.map(({ id, heading, places: [place = 0], examples, count }): ChoiceOption => ({
    id,
    title: heading,
    column: place + 1,
    examples,
    count,
  }));
  const chosen = decide(
    topic,
    optional ? [...options, { id: NONE }] : options,
    settled === null ? NONE : settled?.id,
  );
  return chosen === NONE ? null : columns.find(({ id }) => id === chosen);
}
