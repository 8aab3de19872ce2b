import { parse, type ParseResult } from 'papaparse';

import type { Job } from '../job';
import { columnsOf, couldBeHeader, isReadable } from './columns';
import { FileRefusal } from './fileProblem';
import { HEADINGS, wordsOf } from './vocabulary';

/** Any title splits on spaces, so they are tried last, and only above numbers that they separate. */
const SEPARATORS = [[',', ';', '\t', '|'], [' ']];
const CHUNK_ROWS = 500;
const LONGEST_HEADER = 20_000;

export interface Row {
  line: number;
  cells: string[];
}

function parseRows(text: string, delimiter: string, preview: number): ParseResult<string[]> {
  return parse<string[]>(text, { delimiter, newline: '\n', preview, fastMode: false });
}

/** Splitting on spaces also splits "weight (kg)", "81.5 kg" and "2026-03-02 9:30 PM"; these tails rejoin. */
const TAIL_OF_CELL = /^([([].*|kg|lbs?|cm|in|time|\d{1,2}:\d\d\S*|[ap]m)$/i;

function tidy(cells: readonly string[], separator: string): string[] {
  // After ", " the parser takes a quote for text.
  if (separator !== ' ') return cells.map((cell) => cell.replace(/^ +"(.*)" *$/, '$1').trim());
  return cells.reduce<string[]>((joined, cell) => {
    if (cell !== '')
      joined.push(joined.length > 0 && TAIL_OF_CELL.test(cell) ? `${joined.pop()} ${cell}` : cell);
    return joined[0] === '#' ? [] : joined;
  }, []);
}

/** The separator under which some line reads as a header with a date and a weight or waist. */
export function* findSeparator(lines: readonly string[]): Job<string> {
  let sawDate = false;
  let sawWeight = false;
  for (const separators of SEPARATORS) {
    for (const [index, line] of lines.entries()) {
      if (index % CHUNK_ROWS === 0) yield;
      if (line.length > LONGEST_HEADER) continue;
      const words = wordsOf(line);
      const dated = HEADINGS.date.test(words);
      sawDate ||= dated;
      sawWeight ||= HEADINGS.weightKg.test(words);
      if (!dated && !HEADINGS.vagueDate.test(words)) continue;
      for (const separator of separators.filter((candidate) => line.includes(candidate))) {
        const cells = tidy(parseRows(line, separator, 1).data[0] ?? [], separator);
        if (!couldBeHeader(cells) || !isReadable(columnsOf(cells))) continue;
        const below = lines.slice(index + 1, index + 5).find((next) => /\S/.test(next)) ?? '';
        if (separator !== ' ' || /\d[A-Z]? +\d/.test(below)) return separator;
      }
    }
  }
  if (lines.some((line) => line.includes('\0'))) throw new FileRefusal('notText');
  throw new FileRefusal(sawWeight && !sawDate ? 'noDateColumn' : 'noWeightColumn');
}

function linesIn(cells: readonly string[]): number {
  return cells.reduce(
    (lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines),
    1,
  );
}

/** Visits each row with the line that it starts on. */
export function* forEachRow(text: string, separator: string, visit: (row: Row) => void): Job<void> {
  let line = 1;
  let offset = 0;
  while (offset < text.length) {
    const { data, errors, meta } = parseRows(text.slice(offset), separator, CHUNK_ROWS);
    for (const [index, cells] of data.entries()) {
      const lines = linesIn(cells);
      // A quote that is never closed swallows the rows after it, which would be lost without a word.
      if (lines > 1 && errors.some((error) => error.row === index)) throw new FileRefusal('openQuote', line);
      visit({ line, cells: tidy(cells, separator) });
      line += lines;
    }
    offset = data.length < CHUNK_ROWS ? text.length : offset + meta.cursor;
    yield;
  }
}
