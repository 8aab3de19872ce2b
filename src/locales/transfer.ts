import type { DateOrder } from '@/domain/transfer/dateCell';
import { MAX_FILE_MEGABYTES, MAX_FILE_ROWS, type FileRefusal } from '@/domain/transfer/fileProblem';
import type { Answers } from '@/domain/transfer/scan';

import { counted, entries } from './common';
import type { NumberFormat } from './numberFormat';

export const transfer = {
  export: 'Export measurements',
  exporting: 'Preparing the file…',
  lastExport: (when: string): string => `Last export: ${when}`,
  neverExported: 'Not exported yet',
  nothingToExport: 'There are no entries to export yet.',
  exportFailed: 'The file could not be exported. Try again.',
  import: 'Import measurements',
  importDetail: 'From a CSV file',
  pickFailed: 'The file could not be opened. Try again.',
  reading: 'Reading the file…',
  refused: 'This file cannot be imported',
  chooseAnother: 'Choose another file',
  questions: {
    weightKg: 'Which unit are the weights in?',
    waistCm: 'Which unit are the waists in?',
    dateOrder: 'How are the dates written?',
  } satisfies Record<keyof Answers, string>,
  orders: { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' } satisfies Record<DateOrder, string>,
  example: (value: string): string => `The file does not say. One of them is ${value}.`,
  answerToContinue: 'Answer to continue',
  newEntries: (count: number): string => (count === 1 ? 'new entry' : 'new entries'),
  duplicates: (count: string): string => `${entries(count)} already in your history`,
  blankRows: (count: string): string => `${counted(count, 'row', 'rows')} with no weight or waist`,
  firstRows: 'First entries',
  skipped: (count: string): string => `${counted(count, 'line', 'lines')} skipped`,
  line: (number: number): string => `Line ${number}`,
  split: 'A number is cut in two by a comma. Write it with a point, or in quotes.',
  showMore: 'Show more',
  confirm: (count: string): string => `Import ${entries(count)}`,
  importing: 'Importing…',
  imported: (count: string): string => `${entries(count)} imported`,
  importFailed: 'The import failed, so nothing was added. Try again.',
} as const;

export function refusalMessage({ problem, line }: FileRefusal, format: NumberFormat): string {
  return {
    tooLarge: `It is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
    tooManyRows: `It has more than ${format.number(MAX_FILE_ROWS)} rows. Split it into smaller files.`,
    notText: 'It is not a UTF-8 text file. Unzip an archive first; in a spreadsheet, save it as “CSV UTF-8”.',
    empty: 'It is empty.',
    noDateColumn: 'It has no date column. The header row needs a heading such as “Date”.',
    noWeightColumn: 'It has no weight column. The header row needs a heading such as “Weight (kg)”.',
    openQuote: `A quotation mark on line ${line} is never closed, which hides the lines after it.`,
  }[problem];
}
