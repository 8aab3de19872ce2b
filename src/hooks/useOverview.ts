import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { lastDays, type Day, type DayValue } from '@/domain/days';
import type { BodyField } from '@/domain/model';
import { readingOf, type Readings } from '@/domain/readings';
import type { Repository } from '@/services/database/repository';

import { ENTRIES } from './queryClient';

const SPARKLINE_DAYS = 30;

/** A value's newest two readings, and its days in the month up to the newest. */
export interface Recent extends Readings {
  previous: DayValue | null;
}

type Overview = Record<BodyField, Recent>;

async function readRecent(repository: Repository, field: BodyField, today: Day): Promise<Recent> {
  const [last, beforeLast] = await repository.listMeasurements({
    having: field,
    days: { to: today },
    limit: 2,
  });
  const newest = readingOf(last, field);
  const days = newest ? await repository.dailyMeans(field, lastDays(SPARKLINE_DAYS, newest.day)) : [];
  return { newest, previous: readingOf(beforeLast, field), days };
}

/** All that Today needs, at a cost that does not grow with the history. */
export function overviewQuery(
  repository: Repository,
  today: Day,
): { queryKey: unknown[]; queryFn(): Promise<Overview> } {
  return {
    queryKey: [ENTRIES, 'overview', today],
    queryFn: async () => {
      const [weightKg, waistCm] = await Promise.all([
        readRecent(repository, 'weightKg', today),
        readRecent(repository, 'waistCm', today),
      ]);
      return { weightKg, waistCm };
    },
  };
}

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    ...overviewQuery(useServices().repository, useLocale().today),
    placeholderData: keepPreviousData,
  });
}
