export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_ROWS = 200_000;

type FileProblem =
  'tooLarge' | 'tooManyRows' | 'notText' | 'empty' | 'noDateColumn' | 'noWeightColumn' | 'openQuote';

/** Why a whole file is refused. */
export class FileRefusal extends Error {
  constructor(
    readonly problem: FileProblem,
    readonly line = 0,
  ) {
    super(problem);
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MEGABYTES * 1024 * 1024) throw new FileRefusal('tooLarge');
}
