import { dayOf, firstOfMonth, type Day } from './days';
import { isOlder } from './entryOrder';
import { BODY_FIELDS, type BodyField, type EntryCursor, type EntryValues, type Measurement } from './model';

export interface ComparedEntry {
  entry: Measurement;
  /** The last value of the entry's leading field before it, however far back that lies. */
  previous: number | null;
}

export interface HistoryEntry extends ComparedEntry {
  kind: 'entry';
  key: string;
  month: Day;
}

export type HistoryItem = HistoryEntry | { kind: 'month'; key: string; month: Day };

export type Direction = 'newer' | 'older';

/** The part of the history that has been read. Each direction has the place where it stops, or null at the end. */
export interface Stretch extends Record<Direction, EntryCursor | null> {
  /** Newest first. */
  rows: readonly HistoryEntry[];
}

/** A row's big number and its change are the weight's, or the waist's where there is no weight. */
export function leadingField({ weightKg }: EntryValues): BodyField {
  return weightKg === null ? 'waistCm' : 'weightKg';
}

function toRow({ entry, previous }: ComparedEntry): HistoryEntry {
  return { kind: 'entry', key: entry.id, month: firstOfMonth(dayOf(entry.takenAt)), entry, previous };
}

function without(rows: Stretch['rows'], ids: readonly string[]): HistoryEntry[] {
  const gone = new Set(ids);
  return rows.filter(({ key }) => !gone.has(key));
}

/** Adds the page that follows one end. A page short of `pageSize` is the last that way. */
export function extended<Held extends Stretch>(
  stretch: Held,
  direction: Direction,
  page: readonly ComparedEntry[],
  pageSize: number,
): Held {
  const added = page.map(toRow);
  const kept = without(
    stretch.rows,
    added.map(({ key }) => key),
  );
  const edge = (index: number): EntryCursor | null =>
    (page.length === pageSize && page.at(index)?.entry) || null;
  return direction === 'older'
    ? { ...stretch, rows: [...kept, ...added], older: edge(-1) }
    : { ...stretch, rows: [...added, ...kept], newer: edge(0) };
}

/** The rows that a write at these places can alter: the entry's own, and the next one to lead with each field. */
export function touchedBy({ rows }: Stretch, places: readonly EntryCursor[]): string[] {
  return places.flatMap((place) => [
    place.id,
    ...BODY_FIELDS.flatMap(
      (field) =>
        rows.findLast(({ entry }) => leadingField(entry) === field && isOlder(place, entry))?.key ?? [],
    ),
  ]);
}

/** Puts what the database now holds for these ids in place of their rows. */
export function refreshed<Held extends Stretch>(
  stretch: Held,
  ids: readonly string[],
  fresh: readonly ComparedEntry[],
): Held {
  const { newer, older } = stretch;
  const rows = without(stretch.rows, ids);
  for (const row of fresh.map(toRow)) {
    if ((older && isOlder(row.entry, older)) || (newer && isOlder(newer, row.entry))) continue;
    rows.splice(rows.findLastIndex(({ entry }) => isOlder(row.entry, entry)) + 1, 0, row);
  }
  return { ...stretch, rows };
}

/** The rows under a header for each month. */
export function historyItems(rows: Stretch['rows']): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const row of rows) {
    const { month } = row;
    if (month !== items.at(-1)?.month) items.push({ kind: 'month', key: String(month), month });
    items.push(row);
  }
  return items;
}
