import { or, sql, type SQL } from 'drizzle-orm/sql';

import { searchLetters } from '@/domain/search';

import { measurement } from './schema';

function pattern(letters: readonly string[][]): string {
  const classes = letters.map((found) =>
    found.length > 1 || '*?['.includes(found.join()) ? `[${found.join('')}]` : found.join(),
  );
  return `*${classes.join('')}*`;
}

/**
 * SQLite folds the case of ASCII alone. For any other note, each letter becomes a GLOB class of its spellings. The first
 * letter's are tried one by one, since GLOB finds a character many times faster than a class.
 */
export function noteHolding(search: string): SQL {
  const { note } = measurement;
  const letters = searchLetters(search);
  const plain = letters.map((found) => found.find((letter) => letter < '\x80') ?? found[0]).join('');
  const [first = [], ...rest] = letters;
  return sql`iif(length(${note}) = length(cast(${note} as blob)),
    instr(lower(${note}), lower(${plain})),
    ${or(...first.map((spelling) => sql`${note} glob ${pattern([[spelling], ...rest])}`))})`;
}
