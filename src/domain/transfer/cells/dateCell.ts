import { takeTime, type WrittenTime } from './clock';
import { monthNamed } from './vocabulary';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** Three numbers as written. Their order is known when the month is a word or the year comes first, in full. */
export interface WrittenDate {
  parts: [number, number, number];
  order?: DateOrder;
  /** A run of `digits` could as well be any other number. A `yearless` date has a stand-in year. */
  form: 'full' | 'digits' | 'yearless';
}

export interface DateCell {
  date?: WrittenDate;
  time?: WrittenTime;
}

/** No date or amount is longer, and the cap bounds the work that one cell can cause. */
export const LONGEST_VALUE = 100;
const LEAP_YEAR = 2000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function fromDayNumber(text: string): string {
  const days = Number(text.replace(',', '.'));
  return new Date(SPREADSHEET_EPOCH + Math.round(days * 86_400) * 1000)
    .toISOString()
    .slice(0, Number.isInteger(days) ? 10 : 19);
}

/** Each way to write a date as one run of digits, and how to spell it out. */
const DIGIT_RUNS: [RegExp, (...parts: string[]) => string][] = [
  [/^\d{9,10}(\.\d+)?$/, (seconds) => new Date(Number(seconds) * 1000).toISOString()],
  [/^\d{13}$/, (milliseconds) => new Date(Number(milliseconds)).toISOString()],
  [/^[2-5]\d{4}([.,]\d+)?$/, fromDayNumber],
  [/^((?:19|20)?\d\d)([01]\d)([0-3]\d)$/, (_, year, month, day) => `${year}-${month}-${day}`],
  [/^([0-3]\d)([0-3]\d)((?:19|20)?\d\d)$/, (_, first, second, year) => `${first}-${second}-${year}`],
  [
    /^(\d{4})(\d\d)(\d\d)[t_ -]?(\d\d):?(\d\d):?(\d\d)?(z?)$/,
    (_, y, m, d, hh, mm, ss = '00', zone) => `${y}-${m}-${d} ${hh}:${mm}:${ss}${zone}`,
  ],
];

const THREE_NUMBERS = /^\D*(\d{1,4})\s*[-/._\s年년]\s*(\d{1,2})\s*[-/._\s月월]\s*(\d{1,4})\D*$/;
/** With a point, only as 2.3. is it no decimal number. */
const TWO_NUMBERS = /^[^\d-]*(\d{1,2})(?:[-/月]|\.(?=\d+\.))(\d{1,2})\D*$/;
/** A date, then 21.30 for 21:30. */
const DOTTED_CLOCK = /(\d[\s,]+\d{1,2})\.(\d\d)(?:\.(\d\d))?(?=\s*(?:[ap]m)?$)/;

function inNumbers(text: string): WrittenDate | undefined {
  const [, first, second, third] = THREE_NUMBERS.exec(text) ?? TWO_NUMBERS.exec(text) ?? [];
  if (!first) return undefined;
  return {
    parts: [Number(first), Number(second), Number(third ?? LEAP_YEAR)],
    order: first.length > 2 ? 'ymd' : undefined,
    form: third ? 'full' : 'yearless',
  };
}

function withMonthName(text: string): WrittenDate | undefined {
  const words = text.match(/[a-zà-ÿ]{3,}/g) ?? [];
  const [first, second, extra] = text.match(/\d+/g) ?? [];
  if (!first || extra || (!second && (first.length > 2 || words.length > 2))) return undefined;
  // The last such word, since a weekday such as "martes" may begin like a month.
  const month = words.map(monthNamed).findLast((number) => number > 0);
  return month
    ? {
        parts: [Number(first), month, Number(second ?? LEAP_YEAR)],
        order: first.length > 2 ? 'ymd' : 'dmy',
        form: second ? 'full' : 'yearless',
      }
    : undefined;
}

/** The date, the time or both that a cell holds, not yet checked against the calendar. */
export function readDateCell(cell: string): DateCell {
  if (cell.length > LONGEST_VALUE) return {};
  const text = cell.toLowerCase();
  const run = DIGIT_RUNS.find(([pattern]) => pattern.test(text));
  const { time, rest } = takeTime(
    run
      ? text.replace(...run).toLowerCase()
      : text.replace(DOTTED_CLOCK, (clock) => clock.replaceAll('.', ':')),
  );
  const date = inNumbers(rest) ?? withMonthName(rest);
  return { date: date && run ? { ...date, form: 'digits' } : date, time };
}

/** Whether a cell is a date or a time that could be nothing else. */
export function isPlainlyWhen(cell: string): boolean {
  const { date, time } = readDateCell(cell);
  return date ? date.form !== 'digits' : time !== undefined;
}
