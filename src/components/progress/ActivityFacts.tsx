import type { ReactElement } from 'react';

import { MetricDisc } from '@/components/ui/Icon';
import { RetryRow } from '@/components/ui/RetryRow';
import { RowGroup } from '@/components/ui/Row';
import { Footnote, SectionTitle } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { DayRange } from '@/domain/days';
import type { HealthMetric } from '@/domain/health';
import { dailyAverage } from '@/domain/series';
import { useHealthReadings, type ReadingsState } from '@/hooks/data/health';
import { useQuantity } from '@/hooks/useQuantity';

import { Fact } from './Fact';

const SHOWN = ['steps', 'activeEnergy', 'restingHR'] as const;

function Average({
  metric,
  range,
  state = 'loading',
}: {
  metric: HealthMetric;
  range: DayRange;
  state?: ReadingsState;
}): ReactElement {
  const { t, format, today } = useLocale();
  const quantity = useQuantity(metric);
  const missing = typeof state === 'string';
  const average = missing ? null : dailyAverage(metric, state.days, range, today);
  return (
    <Fact
      lead={<MetricDisc metric={metric} />}
      title={t(`metrics.${metric}`)}
      caption={average ? format.dateRange(average) : undefined}
      value={average && quantity.text(average.value)}
      absence={missing ? t(`health.states.${state}`) : undefined}
    />
  );
}

export function ActivityFacts({ range }: { range: DayRange }): ReactElement {
  const { t } = useLocale();
  const { states, retry } = useHealthReadings(SHOWN, range.from);
  return (
    <>
      <SectionTitle title={t('progress.activity')} />
      {retry && <RetryRow title={t('health.notUpdated')} onRetry={retry} />}
      <RowGroup>
        {SHOWN.map((metric, index) => (
          <Average key={metric} metric={metric} range={range} state={states[index]} />
        ))}
      </RowGroup>
      <Footnote text={t('progress.activityCaption')} />
    </>
  );
}
