import type { Job, JobRunner } from '../../job';
import { FileRefusal } from '../fileProblem';
import { readDelimited } from './delimited';
import { readJson } from './records';
import { sheetOf, type Sheet } from './sheet';
import { decodeUtf8 } from './text';
import { readWorkbook } from './workbook';

function* readText(bytes: Uint8Array): Job<Sheet> {
  const text = yield* decodeUtf8(bytes);
  const opening = text.slice(0, 1000).trimStart();
  if (opening.includes('\0')) throw new FileRefusal('notText');
  if (/^<[?!a-z]/i.test(opening)) throw new FileRefusal('xml');
  return yield* /^(\[\s*[{[\]]|\{\s*")/.test(opening) ? readJson(text) : readDelimited(text);
}

/** The first step: a file as grids of text. `run` does the long work. Throws `FileRefusal`. */
export async function readSheets(bytes: Uint8Array, run: JobRunner): Promise<Sheet[]> {
  const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
  if (!isZip) return [await run(readText(bytes))];
  return Promise.all((await readWorkbook(bytes)).map(({ sheet, data }) => run(sheetOf(sheet, data))));
}
