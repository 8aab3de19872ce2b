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
  return text.replace(/\r\n?/g, '\n').trimEnd();
}

/** Stops at the first line past the limit, which is the header and `MAX_FILE_ROWS` under it. */
export function linesOf(text: string): string[] {
  if (text === '') throw new FileRefusal('empty');
  const lines = text.split('\n', MAX_FILE_ROWS + 2);
  if (lines.length > MAX_FILE_ROWS + 1) throw new FileRefusal('tooManyRows');
  return lines;
}
