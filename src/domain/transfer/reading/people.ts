import type { Job } from '../../job';
import { isAmount } from '../cells/amountCell';
import { HEADINGS } from '../cells/vocabulary';
import type { ChoiceOption, Decide } from './choices';
import { best, median, mostly, varies, type Column } from './columns';
import type { ReadRow } from './rows';

/** One person's weight hardly moves by this share within a fortnight. */
const JUMP = 0.05;
const FORTNIGHT_MS = 14 * 86_400_000;
const MOST_PEOPLE = 40;

/** A row with a weight. */
interface Weighing {
  read: ReadRow;
  kg: number;
  at: number;
}

type GroupOf = (read: ReadRow) => string;

/** How many weights jump from the one just before them. */
function jumpsIn(weighings: readonly Weighing[], share = JUMP): number {
  return weighings.filter(({ kg, at }, index) => {
    const last = weighings[index - 1];
    return last && at - last.at <= FORTNIGHT_MS && Math.abs(kg / last.kg - 1) > share;
  }).length;
}

function groupsOf(weighings: readonly Weighing[], groupOf: GroupOf): Map<string, Weighing[]> {
  const groups = new Map<string, Weighing[]>();
  for (const weighing of weighings) {
    const name = groupOf(weighing.read);
    if (!groups.get(name)?.push(weighing)) groups.set(name, [weighing]);
  }
  return groups;
}

/** Parts the weights at the widest gap between them that leaves more than a few slips on each side. */
function byLevel(weighings: readonly Weighing[]): GroupOf {
  const few = Math.ceil(weighings.length / 50);
  const levels = weighings
    .map(({ kg }) => kg)
    .sort((a, b) => a - b)
    .slice(few, -few);
  const gapAt = (index: number): number => (levels[index] ?? 0) - (levels[index - 1] ?? Infinity);
  const edge =
    levels[levels.reduce((widest, _, index) => (gapAt(index) > gapAt(widest) ? index : widest), 0)] ?? 0;
  return ({ entry }) => ((entry.weightKg ?? 0) >= edge ? 'higher' : 'lower');
}

/**
 * Weights that keep jumping are several people's, or no body weights at all. A column of a few names, or failing that
 * two levels, explains the jumps if few are left within its groups. Gives the test for the rows to keep, or undefined
 * while a question is open.
 */
export function* chooseOwnRows(
  rows: readonly ReadRow[],
  unused: readonly Column[],
  decide: Decide,
): Job<((read: ReadRow) => boolean) | undefined> {
  const weighings = rows
    .flatMap((read) =>
      read.entry.weightKg ? { read, kg: read.entry.weightKg, at: Date.parse(read.entry.takenAt) } : [],
    )
    .sort((a, b) => a.at - b.at);
  yield;
  const jumps = jumpsIn(weighings);
  const explains = (groupOf: GroupOf): boolean =>
    jumps >= 2 &&
    [...groupsOf(weighings, groupOf).values()].reduce((left, group) => left + jumpsIn(group), 0) <=
      jumps / 10;

  function ask(topic: 'person' | 'level', groupOf: GroupOf): ((read: ReadRow) => boolean) | undefined {
    const options = [...groupsOf(weighings, groupOf)]
      .slice(0, MOST_PEOPLE)
      .map(([name, group]): ChoiceOption => ({
        id: `only ${name}`,
        title: topic === 'person' ? name : undefined,
        aboutKg: median(group.map(({ kg }) => kg)),
        count: group.length,
      }));
    const chosen = options.length > 1 ? decide(topic, [...options, { id: 'all' }], undefined) : 'all';
    return chosen === undefined
      ? undefined
      : (read) => chosen === 'all' || chosen === `only ${groupOf(read)}`;
  }

  const isNamed = ({ words }: Column): boolean => HEADINGS.person.test(words) || words === 'name';
  const ofNames = unused.filter((column) => {
    const { size } = new Set(column.sample);
    return (
      size <= Math.min(MOST_PEOPLE, isNamed(column) ? Infinity : column.sample.length / 2) &&
      !mostly(column, (cell) => /\d[.,:/]\d/.test(cell))
    );
  });
  const people =
    ofNames.find((column) => isNamed(column) && varies(column)) ??
    best(
      ofNames.filter((column) => explains(({ row }) => column.cellOf(row))),
      (column) => !mostly(column, isAmount),
    )[0];
  if (people) return ask('person', ({ row }) => people.cellOf(row));
  if (jumps >= 3 && explains(byLevel(weighings))) return ask('level', byLevel(weighings));
  const doubtful = (jumps >= 3 && jumps > weighings.length / 6) || jumpsIn(weighings, JUMP * 5) >= 10;
  return !doubtful || decide('bodyWeights', [{ id: 'anyway' }], undefined) ? () => true : undefined;
}
