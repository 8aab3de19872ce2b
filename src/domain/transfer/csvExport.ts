import { unparse } from 'papaparse';

import { twoDigits } from '../days';
import type { EntryValues, Instant } from '../model';
import { FORMULA } from './formulaGuard';

/** The byte order mark is how Excel knows that the notes are UTF-8. */
export const CSV_HEADER = '\uFEFFDate,Weight (kg),Waist (cm),Note\r\n';

/** Nothing in such a file needs doubting. */
export function isOwnExport(text: string): boolean {
  const header = CSV_HEADER.trim();
  return (
    text.startsWith(header) &&
    /^\s+[\d-]{10}T[\d:.]{12}[+-]\d\d:\d\d,/.test(text.slice(header.length, header.length + 40))
  );
}

/** Shifts the instant by the offset that it writes, so it stays exact where an old offset had seconds. */
function withOffset(instant: Instant): string {
  const date = new Date(instant);
  const offset = -Math.round(date.getTimezoneOffset());
  const local = new Date(date.getTime() + offset * 60_000).toISOString().slice(0, -1);
  return `${local}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(Math.abs(offset) / 60))}:${twoDigits(Math.abs(offset) % 60)}`;
}

export function csvLines(entries: readonly EntryValues[]): string {
  const rows = entries.map((entry) => [withOffset(entry.takenAt), entry.weightKg, entry.waistCm, entry.note]);
  return `${unparse(rows, { quotes: [false, false, false, true], escapeFormulae: FORMULA })}\r\n`;
}
