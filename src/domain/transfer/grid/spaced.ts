import { readDateCell } from '../cells/dateCell';
import { HEADINGS, isUnit, wordsOf } from '../cells/vocabulary';

/** Splitting on spaces also splits "weight (kg)", "81.5 kg" and "2026-03-02 9:30 PM"; these tails rejoin. */
const TAIL_OF_CELL = /^([([]\D{1,9}[)\]]|time|\d{1,2}:\d\d\S*|[ap]m)$/i;
const isTail = (word: string, before: string | undefined): boolean =>
  before !== undefined && (TAIL_OF_CELL.test(word) || (isUnit(word) && !HEADINGS.date.test(wordsOf(before))));
/** "2026 03 02", or from "Mar" to the year in "Mon Mar 2 21:30:00 EST 2026". */
const WORDS_IN_A_DATE = [3, 4];

function withDateJoined(cells: string[]): string[] {
  if (cells.some((cell) => readDateCell(cell).date)) return cells;
  for (const length of WORDS_IN_A_DATE) {
    const runAt = (start: number): string => cells.slice(start, start + length).join(' ');
    const start = cells.findIndex(
      (_, at) =>
        /^(19|20)\d\d | (19|20)\d\d\b/.test(runAt(at)) &&
        !/\d[.,]\d/.test(runAt(at)) &&
        readDateCell(runAt(at)).date,
    );
    if (start >= 0) return [...cells.slice(0, start), runAt(start), ...cells.slice(start + length)];
  }
  return cells;
}

/** The cells of a line that was split on spaces. */
export function rejoined(words: readonly string[]): string[] {
  return withDateJoined(
    words
      .flatMap((word) => word.split('\t'))
      .reduce<string[]>((cells, word) => {
        if (word !== '') cells.push(isTail(word, cells.at(-1)) ? `${cells.pop()} ${word}` : word);
        return cells[0] === '#' ? [] : cells;
      }, []),
  );
}
