import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { dayOf, noonOf, valuesIn, type Day, type DayRange } from '@/domain/days';
import { cursorAfter } from '@/domain/entryOrder';
import { METRICS, type Metric } from '@/domain/metrics';
import type { BodyField } from '@/domain/model';
import { grainOf, rangeOf, slotsOf, type Timeframe } from '@/domain/periods';
import type { ProgressSource } from '@/domain/progress';
import { readingOf } from '@/domain/readings';
import { mean, trendOn, trendReach } from '@/domain/trend';
import { readOverview, type Overview } from '@/services/database/overview';
import type { EntryFilter, Repository } from '@/services/database/repository';

import { ENTRIES, readNeighbour } from './entries';

const CHANGE_SPANS = { week: 7, month: 30, quarter: 90, year: 365 } as const;

export const overviewKey = (today: Day): unknown[] => [ENTRIES, 'overview', today];

export function useOverview(): UseQueryResult<Overview> {
  const { repository } = useServices();
  const { today } = useLocale();
  return useQuery({
    queryKey: overviewKey(today),
    queryFn: () => readOverview(repository, today),
    placeholderData: keepPreviousData,
  });
}

/** A read of the entries that runs only while its screen shows. The last answer stays until the next has come. */
export function useReading<Result>(
  key: readonly unknown[],
  read: ((repository: Repository, today: Day) => Promise<Result>) | undefined,
): UseQueryResult<Result> {
  const { repository } = useServices();
  const { today } = useLocale();
  return useQuery({
    queryKey: [ENTRIES, ...key, today],
    queryFn: read ? () => read(repository, today) : skipToken,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

type BodySource = ProgressSource & { firstDay?: Day };

/** What a body metric's chart is made from: its range, and the trend's reach around that. */
export async function readBodySource(
  repository: Repository,
  { metric, field, frame }: { metric: Metric; field: BodyField; frame: Timeframe },
  today: Day,
): Promise<BodySource> {
  const firstDay = await repository.firstDay(field);
  const range = rangeOf(frame, today, firstDay);
  const [days, [last]] = await Promise.all([
    repository.dailyMeans(field, trendReach(range, today)),
    repository.listMeasurements({ having: field, days: range, limit: 1 }),
  ]);
  return { metric, frame, firstDay, readings: { days, newest: readingOf(last, field) } };
}

export function useBodySource(metric: Metric, frame: Timeframe | undefined): UseQueryResult<BodySource> {
  const { field } = METRICS[metric];
  return useReading(
    ['chart', metric, frame],
    field &&
      frame &&
      (async (repository, today) => {
        const source = await readBodySource(repository, { metric, field, frame }, today);
        const days = rangeOf(frame, today, source.firstDay);
        const noted =
          grainOf(frame.period, days) === 'day'
            ? await repository.listMeasurements({ having: 'note', days })
            : [];
        return { ...source, noted };
      }),
  );
}

async function readTrendOn(
  repository: Repository,
  field: BodyField,
  day: Day,
  today: Day,
): Promise<number | null> {
  return trendOn(await repository.dailyMeans(field, trendReach({ from: day, to: day }, today)), day);
}

/** The weight's trend on a day among the weights, or else at the nearest one. Null before the first. */
export async function readStartWeight(repository: Repository, day: Day, today: Day): Promise<number | null> {
  const noon = cursorAfter(noonOf(day).toISOString());
  const around = await Promise.all(
    (['before', 'after'] as const).map((side) => readNeighbour(repository, 'weightKg', side, noon)),
  );
  const [nearest, other] = around
    .flatMap((entry) => (entry ? dayOf(entry.takenAt) : []))
    .sort((a, b) => Math.abs(a - day) - Math.abs(b - day));
  if (nearest === undefined) return null;
  const between = other === undefined ? null : await readTrendOn(repository, 'weightKg', day, today);
  return between ?? readTrendOn(repository, 'weightKg', nearest, today);
}

export function useStartWeight(day: Day | undefined): number | null | undefined {
  return useReading(
    ['start', day],
    day === undefined ? undefined : (repository, today) => readStartWeight(repository, day, today),
  ).data;
}

interface TrendChanges {
  field: BodyField;
  now: number | null;
  /** The trend at the start of each span that lies inside the history and holds an entry. */
  since: { span: keyof typeof CHANGE_SPANS | 'all'; day: Day; was: number }[];
}

export function useTrendChanges(field: BodyField): TrendChanges | undefined {
  const newest = useOverview().data?.[field].newest?.day;
  const { data } = useReading(
    ['changes', field, newest],
    async (repository, today): Promise<TrendChanges> => {
      const first = await repository.firstDay(field);
      if (first === undefined || newest === undefined) return { field, now: null, since: [] };
      const since = await Promise.all(
        (['week', 'month', 'quarter', 'year', 'all'] as const).map(async (span) => {
          const day = span === 'all' ? first : today - CHANGE_SPANS[span];
          const was = day >= first && day < newest ? await readTrendOn(repository, field, day, today) : null;
          return was === null ? [] : [{ span, day, was }];
        }),
      );
      return { field, now: await readTrendOn(repository, field, newest, today), since: since.flat() };
    },
  );
  return data?.field === field ? data : undefined;
}

export interface MonthFigures extends DayRange {
  entries: number;
  /** Of its daily means, as on Progress. */
  average: number | null;
}

/** The twelve months of a year, and the first day of the whole history. */
export function useMonths(
  field: BodyField,
  year: number,
): UseQueryResult<{ firstDay?: Day; months: MonthFigures[] }> {
  return useReading(['months', field, year], async (repository, today) => {
    const range = { from: dayOf(new Date(year, 0, 1, 12)), to: dayOf(new Date(year, 11, 31, 12)) };
    const days = await repository.dailyMeans(field, { from: range.from, to: Math.min(range.to, today) });
    const months = slotsOf(range, 'month', 0).map(async (month) => {
      const inside = valuesIn(days, month);
      return {
        ...month,
        entries: await repository.countMeasurements({
          days: { from: month.from, to: Math.min(month.to, today) },
        }),
        average: inside.length > 0 ? mean(inside, ({ value }) => value) : null,
      };
    });
    return { months: await Promise.all(months), firstDay: await repository.firstDay() };
  });
}

export function useEntryCount(filter: EntryFilter | undefined): number | undefined {
  const { data, isPlaceholderData } = useReading(
    ['count', filter],
    filter && ((repository) => repository.countMeasurements(filter)),
  );
  return isPlaceholderData ? undefined : data;
}
