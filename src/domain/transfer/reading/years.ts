import type { Decide } from './choices';
import type { CalendarDate } from './dateOrder';

const YEARS_OFFERED = 4;
/** In days, with every month counted as 31. */
const YEAR = 372;

/**
 * For dates with no year, in the file's order: how many years each lies after the first. The year turns where the
 * months jump back against the way that the file runs.
 */
function yearsOn(dates: readonly (CalendarDate | null)[]): number[] {
  const days = dates.flatMap((date) => (date ? date[1] * 31 + date[2] : []));
  // Each step is taken the shorter way round the year.
  const way =
    days.reduce(
      (sum, day, index) => sum + Math.sign(((day - (days[index - 1] ?? day) + YEAR * 1.5) % YEAR) - YEAR / 2),
      0,
    ) < 0
      ? -1
      : 1;
  let turns = 0;
  let month: number | undefined;
  return dates.map((date) => {
    if (date && month !== undefined && (month - date[1]) * way > 1) turns += way;
    month = date?.[1] ?? month;
    return turns;
  });
}

/** Asks for the first row's year, and gives each row's. Undefined until it is answered. */
export function chooseYears(
  dates: readonly (CalendarDate | null)[],
  example: string | undefined,
  decide: Decide,
  now: Date,
): number[] | undefined {
  const turns = yearsOn(dates);
  const isPast = (first: number): boolean =>
    dates.every((date, index) => !date || new Date(first + (turns[index] ?? 0), date[1], date[2]) <= now);
  const nearest = now.getFullYear() - Math.max(0, turns.at(-1) ?? 0);
  const latest = isPast(nearest) ? nearest : nearest - 1;
  const options = Array.from({ length: YEARS_OFFERED }, (_, back) => String(latest - back));
  const first = decide(
    'year',
    options.map((id) => ({ id, title: id })),
    undefined,
    example,
  );
  return first === undefined ? undefined : turns.map((turn) => Number(first) + turn);
}
