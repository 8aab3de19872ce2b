import { readSheets } from '@/domain/transfer/grid/readSheets';
import { previewImport } from '@/domain/transfer/preview';
import { readAs } from '@/domain/transfer/reading/readAs';
import { surveySheets } from '@/domain/transfer/reading/survey';

export const NOW = new Date('2027-01-07T14:41:00Z');

export function finish(job) {
  for (let step = job.next(); ; step = job.next()) if (step.done) return step.value;
}

/**
 * The importer from bytes to preview. `answers` names an option for a topic, by its id, title or column; any other
 * question gets its first option. `asks` lists what was asked, and `rows` counts the file's rows that are not empty.
 */
export async function readFile(content, { answers = {}, stored = [], now = NOW } = {}) {
  const grids = await readSheets(Uint8Array.from(Buffer.from(content)), async (job) => finish(job));
  const sheets = finish(surveySheets(grids));
  const given = {};
  for (;;) {
    const reading = finish(readAs(sheets, given, now));
    const next = reading.choices.find(
      ({ key, topic, chosen }) => chosen === undefined || (topic in answers && !(key in given)),
    );
    if (!next) {
      const questions = reading.choices.filter(({ asked }) => asked);
      return {
        ...reading,
        ...finish(previewImport(reading.tally, stored)),
        questions,
        asks: questions.map(({ topic }) => topic),
        rows: grids[0].rows.length,
      };
    }
    const wanted = answers[next.topic];
    const option = wanted
      ? next.options.find(({ id, title, column }) => [id, title, column].includes(wanted))
      : next.options[0];
    if (!option && next.topic !== 'year') throw new Error(`${next.topic} does not offer ${wanted}.`);
    given[next.key] = option?.id ?? wanted;
  }
}
