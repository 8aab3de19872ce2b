import { monthNamed } from './vocabulary';

/** Three numbers as written. Their order is known when the month is a word or the year comes first, in full. */
export interface WrittenDate {
  parts: [number, number, number];
  order?: DateOrder;
}

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface WrittenTime {
  hours: number;
  minutes: number;
  milliseconds: number;
  /** Minutes east of UTC, where the cell gives a zone. */
  offset?: number;
}

export interface DateCell {
  date?: WrittenDate;
  time?: WrittenTime;
}

const CLOCK = /(?:^|[\st,_])(\d{1,2})(?:[:h](\d\d)(?::(\d\d(?:[.,]\d+)?))?|(?=\s*[ap]\.?\s?m\b))/;
const AFTER_CLOCK = /^\s*(?:([ap])\.?\s?m\b\.?)?\s*(z\b|utc|gmt)?\s*(?:([+-])(\d{1,2}):?(\d\d)?(?!\d))?/;
const DOTTED_CLOCK = /(\d[\s,]+\d{1,2}|^\d{1,2}(?!\.\d+\.))\.(\d\d)(?:\.(\d\d))?(?=\s*(?:[ap]m)?$)/;
const NUMERIC_DATE = /^\D*(\d{1,4})\s*[-/.\s年]\s*(\d{1,2})\s*[-/.\s月]\s*(\d{1,4})\D*$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d)(\d\d)(\d\d)?(z?))?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function readDate(text: string): WrittenDate | undefined {
  const [, first, second, third] = NUMERIC_DATE.exec(text) ?? [];
  if (first && second && third) {
    return {
      parts: [Number(first), Number(second), Number(third)],
      order: first.length > 2 ? 'ymd' : undefined,
    };
  }
  // The last such word, since a weekday such as "martes" may begin like a month.
  const month = (text.match(/[a-zà-ÿ]{3,}/g) ?? []).map(monthNamed).findLast((number) => number > 0);
  const [a, b, extra] = text.match(/\d+/g) ?? [];
  if (!month || !a || !b || extra) return undefined;
  return { parts: [Number(a), month, Number(b)], order: a.length > 2 ? 'ymd' : 'dmy' };
}

/** Rewrites the dates that are one run of digits: Unix time, a spreadsheet's day number, and 20260302. */
function spellOut(text: string): string {
  if (/^(\d{10}(\.\d+)?|\d{13})$/.test(text)) {
    return new Date(/^\d{13}/.test(text) ? Number(text) : Number(text) * 1000).toISOString().toLowerCase();
  }
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    const days = Number(text.replace(',', '.'));
    const written = new Date(SPREADSHEET_EPOCH + Math.round(days * 86_400) * 1000)
      .toISOString()
      .toLowerCase();
    return written.slice(0, Number.isInteger(days) ? 10 : 19);
  }
  const [, year, month, day, hours, minutes, seconds = '00', zone] = COMPACT_DATE.exec(text) ?? [];
  if (year) return `${year}-${month}-${day}${hours ? ` ${hours}:${minutes}:${seconds}${zone}` : ''}`;
  return text.replace(
    DOTTED_CLOCK,
    (_, start: string, mm: string, ss: string = '00') => `${start}:${mm}:${ss}`,
  );
}

function hourOfDay(hour: number, half: string | undefined): number {
  if (!half || hour > 12) return half === 'a' ? NaN : hour;
  return (hour % 12) + (half === 'p' ? 12 : 0);
}

/** The date, the time or both that a cell holds, not yet checked against the calendar. */
export function readDateCell(cell: string): DateCell {
  const text = spellOut(cell.toLowerCase());
  const clock = CLOCK.exec(text);
  if (!clock) return { date: readDate(text) };

  const [whole, hourText, minutes = '0', seconds = '0'] = clock;
  const after = text.slice(clock.index + whole.length);
  const [suffix = '', half, utc, sign, zoneHours, zoneMinutes = '0'] = AFTER_CLOCK.exec(after) ?? [];
  const time: WrittenTime = {
    hours: hourOfDay(Number(hourText), half),
    minutes: Number(minutes),
    milliseconds: Math.floor(Number(seconds.replace(',', '.')) * 1000 + 1e-6),
  };
  if (sign) time.offset = Number(`${sign}1`) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  else if (utc) time.offset = 0;
  return { date: readDate(`${text.slice(0, clock.index)} ${after.slice(suffix.length)}`), time };
}
