import { forEachSliced, type Job } from '../job';
import type { BodyField, EntryValues } from '../model';
import { checkEntry, type EntryProblems } from '../validation';
import { toStored } from './amountCell';
import { momentOf } from './dateOrder';
import { duplicateTest } from './duplicates';
import type { Answers, ScannedFile } from './scan';

export interface SkippedLine {
  line: number;
  reason: EntryProblems | 'split';
}

export interface ImportPreview {
  /** Valid and new, oldest first. */
  entries: EntryValues[];
  skipped: SkippedLine[];
  duplicates: number;
  blankRows: number;
}

export function isAnswered({ questions }: ScannedFile, answers: Answers): boolean {
  return questions.every(({ about }) => answers[about] !== undefined);
}

/** Entries at one instant keep the order that the file gives them in time, whichever way it runs. */
function oldestFirst(entries: EntryValues[]): EntryValues[] {
  if ((entries[0]?.takenAt ?? '') > (entries.at(-1)?.takenAt ?? '')) entries.reverse();
  return entries.sort((a, b) => Number(a.takenAt > b.takenAt) - Number(a.takenAt < b.takenAt));
}

/** What importing would add, once the file's questions are answered. */
export function* previewImport(
  file: ScannedFile,
  answers: Answers,
  stored: readonly EntryValues[],
  now: Date,
): Job<ImportPreview> {
  const isDuplicate = yield* duplicateTest(stored);
  const entries: EntryValues[] = [];
  const skipped: SkippedLine[] = [];
  let duplicates = 0;

  yield* forEachSliced(file.records, (record) => {
    const valueOf = (field: BodyField): number | null => {
      const amount = record[field];
      const unit = amount?.unit ?? answers[field];
      return amount && (unit ? toStored(amount.value, unit) : NaN);
    };
    const moment =
      record.date && momentOf(record.date, record.time, answers.dateOrder ?? file.dateOrder, now);
    const entry: EntryValues = {
      takenAt: moment?.toJSON() ?? '',
      weightKg: valueOf('weightKg'),
      waistCm: valueOf('waistCm'),
      note: record.note,
    };
    const problems = checkEntry(entry, now);
    if (record.split) skipped.push({ line: record.line, reason: 'split' });
    else if (Object.keys(problems).length > 0) skipped.push({ line: record.line, reason: problems });
    else if (isDuplicate(entry, record.time !== undefined)) duplicates += 1;
    else entries.push(entry);
  });
  return { entries: oldestFirst(entries), skipped, duplicates, blankRows: file.blankRows };
}
