export const LONGEST_SEARCH = 100;

/** Letters that Unicode does not take apart into a plain one and its accent. */
const PLAIN: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" };
/** Latin, Greek and Cyrillic, their further accented letters, and punctuation. */
const BLOCKS = [
  [0x20, 0x2af],
  [0x370, 0x52f],
  [0x1e00, 0x201f],
] as const;

function fold(character: string): string {
  const bare = character
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return PLAIN[bare] ?? bare;
}

let spellings: Map<string, string[]> | undefined;

function allSpellings(): Map<string, string[]> {
  const table = new Map<string, string[]>();
  for (const [first, last] of BLOCKS) {
    for (let code: number = first; code <= last; code += 1) {
      const character = String.fromCharCode(code);
      const plain = fold(character);
      table.set(plain, [...(table.get(plain) ?? []), character]);
    }
  }
  return table;
}

/** For each character of a search, all those that it finds: itself in either case, with any accent or none. */
export function searchLetters(search: string): string[][] {
  const table = (spellings ??= allSpellings());
  return Array.from(search.normalize(), (character) =>
    [
      ...new Set([
        character,
        character.toLowerCase(),
        character.toUpperCase(),
        ...(table.get(fold(character)) ?? []),
      ]),
    ].filter((spelling) => spelling.length === character.length),
  );
}

/** A note cut around the first place where it holds the search. Null if it does not. */
export function findInNote(
  note: string,
  search: string,
): [before: string, found: string, after: string] | null {
  const letters = searchLetters(search);
  const characters = Array.from(note);
  const start = characters.findIndex((_, at) =>
    letters.every((found, offset) => found.includes(characters[at + offset] ?? '')),
  );
  const cut = (from: number, to?: number): string => characters.slice(from, to).join('');
  return start < 0 ? null : [cut(0, start), cut(start, start + letters.length), cut(start + letters.length)];
}
