import { isWithin, noonOf, type Day, type DayRange } from './days';
import { slotsOf } from './periods';

export type DateStyle = 'weekday' | 'date' | 'month' | 'monthYear' | 'year';

interface DateAxis {
  style: DateStyle;
  ticks: Day[];
}

/** The most characters in a label of each style, with the gap to the next one. */
const LABEL_ROOM: Record<DateStyle, number> = { weekday: 4.2, date: 8, month: 6, monthYear: 10, year: 6 };
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240, 600];

function styleOf(days: number): DateStyle {
  if (days <= 7) return 'weekday';
  if (days <= 120) return 'date';
  if (days <= 380) return 'month';
  return days <= 1100 ? 'monthYear' : 'year';
}

/** Evenly spaced dates whose centred labels neither touch nor leave a plot that is `characters` wide. */
export function dateAxis(range: DayRange, characters: number): DateAxis {
  const days = range.to - range.from + 1;
  const style = styleOf(days);
  const daysPerLabel = (days * LABEL_ROOM[style]) / characters;
  const usable = { from: range.from - 0.5 + daysPerLabel * 0.42, to: range.to };

  if (style === 'weekday' || style === 'date') {
    const step = Math.max(Math.ceil(daysPerLabel), daysPerLabel > 4 ? 7 : 1);
    const count = Math.floor((usable.to - usable.from) / step) + 1;
    return { style, ticks: Array.from({ length: count }, (_, index) => range.to - index * step).reverse() };
  }

  const step = MONTH_STEPS.find((months) => months * 29.5 >= daysPerLabel) ?? 1200;
  const ticks = slotsOf(range, 'month', 0)
    .map((month) => month.from)
    .filter((day) => {
      const date = noonOf(day);
      return isWithin(day, usable) && (date.getFullYear() * 12 + date.getMonth()) % step === 0;
    });
  return { style, ticks };
}
