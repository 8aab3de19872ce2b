import type { Job } from '../../job';
import { FileRefusal } from '../fileProblem';

const CHUNK_BYTES = 65_536;

/** Strict, so that another encoding is refused by name and never garbles a note. */
export function* decodeUtf8(bytes: Uint8Array): Job<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    try {
      pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch (error) {
      throw new FileRefusal('notText', 0, error);
    }
    yield;
  }
  return pieces.join('').replace(/\r\n?/g, '\n').trimEnd();
}
