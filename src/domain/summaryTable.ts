import { dayOf, yearOf, type Day, type DayRange } from './days';
import { slotsOf } from './periods';

const MOST_MONTHS = 15;
const MOST_ROWS = 25;

interface SummaryRows {
  by: 'month' | 'year';
  spans: DayRange[];
}

/** The rows of a table that has to fit one page: months, then years, then several years each. */
export function summaryRows(range: DayRange): SummaryRows {
  const months = slotsOf(range, 'month', 0);
  if (months.length <= MOST_MONTHS) return { by: 'month', spans: months };
  const first = yearOf(range.from);
  const years = yearOf(range.to) - first + 1;
  const step = Math.ceil(years / MOST_ROWS);
  const start = (row: number): Day => dayOf(new Date(first + row * step, 0, 1, 12));
  return {
    by: 'year',
    spans: Array.from({ length: Math.ceil(years / step) }, (_, row) => ({
      from: start(row),
      to: Math.min(start(row + 1) - 1, range.to),
    })),
  };
}
