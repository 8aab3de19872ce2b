import type { UseQueryResult } from '@tanstack/react-query';

import { noonOf, type Day, type DayRange, type DayValue } from '@/domain/days';
import { cursorAfter } from '@/domain/entryOrder';
import { rangeOf, type Period } from '@/domain/periods';
import type { ProgressSource } from '@/domain/progress';
import { readingOf } from '@/domain/readings';
import type { Repository } from '@/services/database/repository';

import { readBodySource, useReading } from './readings';

const MEASURED = [
  { metric: 'weight', field: 'weightKg' },
  { metric: 'waist', field: 'waistCm' },
] as const;

export interface SummarySource {
  range: DayRange;
  measured: (ProgressSource & { metric: 'weight' | 'waist'; oldest: DayValue | null })[];
}

async function readSummary(repository: Repository, period: Period, today: Day): Promise<SummarySource> {
  const frame = { period };
  const range = rangeOf(frame, today, await repository.firstDay());
  const measured = MEASURED.map(async ({ metric, field }) => {
    const [first] = await repository.listMeasurements({
      having: field,
      days: range,
      after: cursorAfter(noonOf(range.from - 1).toISOString()),
      limit: 1,
    });
    return {
      ...(await readBodySource(repository, { metric, field, frame }, today)),
      metric,
      oldest: readingOf(first, field),
    };
  });
  return { range, measured: await Promise.all(measured) };
}

export function useSummarySource(period: Period | undefined): UseQueryResult<SummarySource> {
  return useReading(
    ['summary', period],
    period && ((repository, today) => readSummary(repository, period, today)),
  );
}
