/** A workbook's megabytes are counted unpacked. The app's own export may have any number of rows. */
export const FILE_LIMITS = {
  megabytes: 100,
  rows: 200_000,
  columns: 500,
  cells: 10_000_000,
  characters: 100_000,
} as const;

type FileProblem =
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows'
  | 'tooWide'
  | 'tooManyCells'
  | 'notText'
  | 'archive'
  | 'badWorkbook'
  | 'xml'
  | 'badJson'
  | 'empty'
  | 'noDateColumn'
  | 'noWeightColumn'
  | 'openQuote';

/** Why a whole file is refused. */
export class FileRefusal extends Error {
  constructor(
    readonly problem: FileProblem,
    readonly line = 0,
    cause?: unknown,
  ) {
    super(problem, { cause });
  }
}

export function isTooLarge(bytes: number): boolean {
  return bytes > FILE_LIMITS.megabytes * 1024 * 1024;
}

export function checkFileSize(bytes: number, problem: FileProblem = 'tooLarge'): void {
  if (isTooLarge(bytes)) throw new FileRefusal(problem);
}
