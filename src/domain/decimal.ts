/** The zero of each script that phone keypads offer; its other nine digits follow it. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0, 0xff10,
];

function toLatinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Reads an unsigned number with a comma or a point, in any script. Anything else is null, never a prefix. */
export function parseDecimal(text: string): number | null {
  const plain = text
    .trim()
    .replace(/[,٫，．]/g, '.')
    .replace(/[^\d.]/g, toLatinDigit);
  return /^(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : null;
}
