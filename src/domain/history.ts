import { dayOf, type Day } from './days';
import type { BodyField, Measurement } from './model';

type Previous = Record<BodyField, number | null>;

export interface HistoryPage {
  /** Newest first. */
  entries: Measurement[];
  /** The last weight and waist before this page, however far back they lie. */
  before: Previous;
}

export interface HistoryEntry {
  kind: 'entry';
  key: string;
  entry: Measurement;
  previous: Previous;
}

export type HistoryItem = HistoryEntry | { kind: 'month'; key: string; day: Day };

function withPrevious({ entries, before }: HistoryPage): HistoryEntry[] {
  let previous = before;
  return entries.reduceRight<HistoryEntry[]>((items, entry) => {
    items.unshift({ kind: 'entry', key: entry.id, entry, previous });
    previous = { weightKg: entry.weightKg ?? previous.weightKg, waistCm: entry.waistCm ?? previous.waistCm };
    return items;
  }, []);
}

/** The entries, each with the values that its change is measured from, under a header for each month. */
export function historyItems(pages: readonly HistoryPage[]): HistoryItem[] {
  let lastMonth = '';
  return pages.flatMap(withPrevious).flatMap((item): HistoryItem[] => {
    const date = new Date(item.entry.takenAt);
    const month = `${date.getFullYear()}-${date.getMonth()}`;
    if (month === lastMonth) return [item];
    lastMonth = month;
    return [{ kind: 'month', key: month, day: dayOf(date) }, item];
  });
}
