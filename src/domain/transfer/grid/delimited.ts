import { parse } from 'papaparse';

import type { Job } from '../../job';
import { isAmount } from '../cells/amountCell';
import { readDateCell } from '../cells/dateCell';
import { isOwnExport } from '../csvExport';
import { FILE_LIMITS, FileRefusal } from '../fileProblem';
import { rowAdder, type Sheet } from './sheet';
import { rejoined } from './spaced';

/** Of two that fit alike, the earlier wins, as a comma may be a decimal one. Any text splits on spaces, so they count for less. */
const SEPARATORS = ['\t', ';', '|', ',', ' '];
/** In characters: what is tried with each separator, and what is parsed between two paints. */
const SAMPLE = 30_000;
const WINDOW = FILE_LIMITS.characters;

function tidy(cells: readonly string[], separator: string): string[] {
  // After ", " the parser takes a quote for text.
  return separator === ' ' ? rejoined(cells) : cells.map((cell) => cell.replace(/^ +"(.*)" *$/, '$1').trim());
}

/** The one that gives the most rows with a date beside a number or, failing that, with a number at all. */
function separatorOf(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const rows = parse<string[]>(text.slice(0, SAMPLE), { delimiter, newline: '\n', preview: 200 }).data.map(
      (cells) => tidy(cells, delimiter),
    );
    const numbered = rows.filter((cells) => cells.length > 1 && cells.some(isAmount));
    return (
      numbered.filter((cells) => cells.some((cell) => Object.values(readDateCell(cell)).some(Boolean)))
        .length *
        (delimiter === ' ' ? 700 : 1000) +
      numbered.length
    );
  });
  return Math.max(...scores) > 0 ? (SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',') : ',';
}

/** A ditto mark opens a quotation that the next one closes, and the rows between them would vanish into a cell. */
function hidesRows(cell: string, separator: string): boolean {
  return cell
    .split('\n')
    .slice(1)
    .some(
      (line) =>
        line.includes(separator) &&
        line.split(separator).some((part) => readDateCell(part).date?.form === 'full'),
    );
}

export function* readDelimited(text: string): Job<Sheet> {
  const isOwn = isOwnExport(text);
  const separator = isOwn ? ',' : separatorOf(text);
  const sheet: Sheet = { name: '', rows: [], separator, isOwn };
  const add = rowAdder(sheet);

  for (let offset = 0, line = 1; offset < text.length; yield) {
    const rows: { cells: string[]; end: number; broken: boolean }[] = [];
    parse<string[]>(text.slice(offset, offset + WINDOW), {
      delimiter: separator,
      newline: '\n',
      fastMode: false,
      step: ({ data, errors, meta }) =>
        void rows.push({ cells: data, end: offset + meta.cursor, broken: errors.length > 0 }),
    });
    // The window may end inside its last row, which then begins the next one.
    const cut = offset + WINDOW < text.length && rows.pop();
    if (cut && rows.length === 0) throw new FileRefusal(cut.broken ? 'openQuote' : 'tooWide', line);
    for (const { cells, broken } of rows) {
      const tall = cells.filter((cell) => cell.includes('\n'));
      if (tall.some((cell) => broken || (!isOwn && hidesRows(cell, separator))))
        throw new FileRefusal('openQuote', line);
      add({ line, cells: tidy(cells, separator) });
      line += tall.join('').split('\n').length;
    }
    offset = (cut && rows.at(-1)?.end) || text.length;
  }
  return sheet;
}
