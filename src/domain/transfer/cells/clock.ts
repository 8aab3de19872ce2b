export interface WrittenTime {
  hours: number;
  minutes: number;
  milliseconds: number;
  /** Minutes east of UTC, where the cell gives a zone. */
  offset?: number;
}

/** 21:30, 21:30:05.5, 21h30, or the 9 of 9 pm. */
const CLOCK = /(?:^|[\st,_])(\d{1,2})(?:[:h](\d\d)(?::(\d\d(?:[.,]\d+)?))?|(?=\s*[ap]\.?\s?m\b))/;
const HALF_OF_DAY = /^\s*([ap])\.?\s?m\b\.?/;
const ZONE = /^\s*(z\b|utc|gmt)?\s*(?:([+-])(\d{1,2}):?(\d\d)?(?!\d))?/;

/** Z, UTC or an offset at the start of lower-case text, and what follows it. */
export function takeOffset(text: string): { offset?: number; rest: string } {
  const [zone = '', utc, sign, hours, minutes = '0'] = ZONE.exec(text) ?? [];
  const offset = sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : utc ? 0 : undefined;
  return { offset, rest: text.slice(zone.length) };
}

function hourOfDay(hour: number, half: string | undefined): number {
  if (!half || hour > 12) return half === 'a' ? NaN : hour;
  return (hour % 12) + (half === 'p' ? 12 : 0);
}

/** The time of day in lower-case text, and the text without it. */
export function takeTime(text: string): { time?: WrittenTime; rest: string } {
  const clock = CLOCK.exec(text);
  if (!clock) return { rest: text };
  const [whole, hours, minutes = '0', seconds = '0'] = clock;
  const after = text.slice(clock.index + whole.length);
  const [suffix = '', half] = HALF_OF_DAY.exec(after) ?? [];
  const { offset, rest } = takeOffset(after.slice(suffix.length));
  return {
    time: {
      hours: hourOfDay(Number(hours), half),
      minutes: Number(minutes),
      milliseconds: Math.floor(Number(seconds.replace(',', '.')) * 1000 + 1e-6),
      offset,
    },
    rest: `${text.slice(0, clock.index)} ${rest}`.trim(),
  };
}
