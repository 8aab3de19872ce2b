import type { EntryCursor, Instant } from './model';

/** The place just after every entry at an instant. */
export function cursorAfter(takenAt: Instant): EntryCursor {
  return { takenAt, createdAt: '~', id: '' };
}

export function isOlder(a: EntryCursor, b: EntryCursor): boolean {
  if (a.takenAt !== b.takenAt) return a.takenAt < b.takenAt;
  return a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt;
}
