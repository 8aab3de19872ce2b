/** SQLite's own words for SQLITE_FULL. They reach us on every platform; Android garbles the number. */
const DISK_FULL = /database or disk is full/;
/** A browser's refusal to create the files, which comes before SQLite runs. */
const OVER_QUOTA = /QuotaExceededError/;
/** A phone's refusal to write a file. */
const NO_ROOM_FOR_FILE = /No space left on device|is out of space/;

export function isOutOfSpace(error: unknown): boolean {
  return [DISK_FULL, OVER_QUOTA, NO_ROOM_FOR_FILE].some((words) => words.test(String(error)));
}
