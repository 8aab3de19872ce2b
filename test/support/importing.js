import { previewImport } from '@/domain/transfer/preview';
import { scanFile } from '@/domain/transfer/scan';

export const NOW = new Date('2027-01-07T14:41:00Z');

function finish(job) {
  for (let step = job.next(); ; step = job.next()) if (step.done) return step.value;
}

/** The reader from bytes to preview, with what it asked on the way. */
export function readFile(content, { answers = {}, stored = [], now = NOW } = {}) {
  const file = finish(scanFile(Buffer.from(content), now));
  return {
    questions: file.questions,
    asks: file.questions.map(({ about }) => about),
    ...finish(previewImport(file, answers, stored, now)),
  };
}
