import type { Job } from '../job';
import { FileRefusal, MAX_FILE_ROWS } from './fileProblem';

const CHUNK_BYTES = 65_536;

/** Strict, so that another encoding is refused by name and never garbles a note. */
export function* decodeUtf8(bytes: Uint8Array): Job<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    try {
      text += decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    } catch {
      throw new FileRefusal('notText');
    }
    yield;
  }
  return text.replace(/\r\n?/g, '\n');
}

export function checkRowCount(text: string): void {
  const filledLine = /\S.*/g;
  let rowsUnderHeader = -1;
  while (filledLine.test(text)) {
    rowsUnderHeader += 1;
    if (rowsUnderHeader > MAX_FILE_ROWS) throw new FileRefusal('tooManyRows');
  }
  if (rowsUnderHeader < 0) throw new FileRefusal('empty');
}
