import { MINUTE_MS } from '../../moments';
import { takeOffset } from '../cells/clock';
import { HEADINGS } from '../cells/vocabulary';
import type { GridRow } from '../grid/sheet';
import type { Decide } from './choices';
import { mostly, type Column } from './columns';
import type { Table } from './table';

const NAMED_ZONE = /^[A-Z][a-z]+\/[A-Z][\w/+-]+$/;

/** Minutes east of UTC for a row's time on the wall clock. NaN in a zone that is not known. */
type OffsetOf = (row: GridRow, wallClock: number) => number | undefined;

function offsetsIn(timeZone: string): (wallClock: number) => number {
  let clock: Intl.DateTimeFormat;
  try {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return () => NaN;
  }
  function offsetAt(instant: number): number {
    const [month = 0, day, year = 0, hours = 0, minutes] = (clock.format(instant).match(/\d+/g) ?? []).map(
      Number,
    );
    return (Date.UTC(year, month - 1, day, hours % 24, minutes) - instant) / MINUTE_MS;
  }
  return (wallClock) => offsetAt(wallClock - offsetAt(wallClock) * MINUTE_MS);
}

function offsetsFrom(column: Column): OffsetOf {
  const zones = new Map<string, (wallClock: number) => number>();
  return (row, wallClock) => {
    const cell = column.cellOf(row);
    if (!NAMED_ZONE.test(cell)) return takeOffset(cell.toLowerCase()).offset;
    const offsets = zones.get(cell) ?? offsetsIn(cell);
    zones.set(cell, offsets);
    return Number.isNaN(wallClock) ? NaN : offsets(wallClock);
  };
}

/** Settles the zone of times that name none: this device's, UTC, or the one in a column of zones. */
export function chooseZone(
  { columns }: Table,
  when: readonly Column[],
  decide: Decide,
): { offsetOf: OffsetOf; used: Column[] } {
  const zones = columns.find(
    (column) =>
      mostly(
        column,
        (cell) => NAMED_ZONE.test(cell) || /^(utc|gmt)$|^(utc|gmt)[+-]\d|^[+-]\d\d:?\d\d$/i.test(cell),
      ) && !HEADINGS.note.test(column.words),
  );
  // Samsung Health writes UTC, with an offset such as UTC-0500 that only says what the clock showed.
  const inUtc =
    when.some(({ words }) => /\b(utc|gmt)\b/.test(words)) ||
    (zones && mostly(zones, (cell) => /^UTC[+-]\d{4}$/.test(cell)));
  const options = [
    { id: 'local' },
    { id: 'utc' },
    ...(zones ? [{ id: 'column', title: zones.heading, examples: zones.examples }] : []),
  ];
  const chosen = decide('zone', options, inUtc ? 'utc' : zones ? 'column' : 'local');
  return zones && chosen === 'column'
    ? { offsetOf: offsetsFrom(zones), used: [zones] }
    : { offsetOf: () => (chosen === 'utc' ? 0 : undefined), used: [] };
}
