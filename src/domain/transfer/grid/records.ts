import { forEachSliced, type Job } from '../../job';
import { FILE_LIMITS, FileRefusal } from '../fileProblem';
import { sheetOf, type Sheet } from './sheet';

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;
const DEEPEST = 4;

/** The longest list in a document, which many apps wrap in an object. */
function listIn(value: unknown, depth = 0): unknown[] {
  if (Array.isArray(value)) return value;
  const lists =
    isObject(value) && depth < DEEPEST ? Object.values(value).map((inner) => listIn(inner, depth + 1)) : [];
  return lists.reduce((longest, list) => (list.length > longest.length ? list : longest), []);
}

/** A record's values, with a nested one under its keys in a row. */
function fieldsOf(value: unknown, keys: string[] = []): [string, unknown][] {
  if (!isObject(value)) return [[keys.join(' '), value]];
  return keys.length < DEEPEST
    ? Object.entries(value).flatMap(([key, inner]) => fieldsOf(inner, [...keys, key]))
    : [];
}

/** A JSON list of records is a table with their keys as its headings. An object's keys are a column of their own. */
export function* readJson(text: string): Job<Sheet> {
  let document: object;
  try {
    document = JSON.parse(text);
  } catch {
    // The parser's own message quotes the file.
    throw new FileRefusal('badJson');
  }
  const list = listIn(document);
  const records =
    list.length > 0
      ? list
      : Object.entries(document).map(([key, value]) => ({ key, ...(isObject(value) ? value : { value }) }));
  if (records.length > FILE_LIMITS.rows) throw new FileRefusal('tooManyRows');
  if (records.every(Array.isArray)) return yield* sheetOf('', records);

  const places = new Map<string, number>();
  const rows: unknown[][] = [];
  yield* forEachSliced(records, (record, index) => {
    const row: unknown[] = [];
    for (const [key, value] of fieldsOf(record)) {
      const place = places.get(key) ?? places.size;
      if (place >= FILE_LIMITS.columns) throw new FileRefusal('tooWide', index + 1);
      places.set(key, place);
      row[place] = value;
    }
    rows.push(Array.from(row));
  });
  return yield* sheetOf('', [[...places.keys()], ...rows], 0);
}
