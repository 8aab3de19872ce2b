import type { ReactElement } from 'react';

import { MetricDisc } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Footnote, SectionTitle } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import type { DayRange } from '@/domain/days';
import type { HealthMetric } from '@/domain/health';
import { unitOf } from '@/domain/metrics';
import { dailyAverage } from '@/domain/series';
import { useHealthReadings } from '@/hooks/useHealthReadings';
import { health } from '@/locales/health';
import { METRIC_NAMES } from '@/locales/metrics';
import { progress } from '@/locales/progress';

import { Fact } from './Fact';

const SHOWN = ['steps', 'activeEnergy', 'restingHR'] as const;

function Average({ metric, range }: { metric: HealthMetric; range: DayRange }): ReactElement {
  const { format, today } = useLocale();
  const unit = unitOf(metric, useProfile().unitSystem);
  const state = useHealthReadings(metric, range.from);
  const missing = typeof state === 'string';
  const average = missing ? null : dailyAverage(metric, state.days, range, today);
  return (
    <Fact
      lead={<MetricDisc metric={metric} />}
      title={METRIC_NAMES[metric].label}
      value={average === null ? null : format.quantity(average, unit)}
      absence={missing ? health.states[state] : undefined}
    />
  );
}

export function ActivityFacts({ range }: { range: DayRange }): ReactElement {
  return (
    <>
      <SectionTitle title={progress.activity} />
      <RowGroup>
        {SHOWN.map((metric) => (
          <Average key={metric} metric={metric} range={range} />
        ))}
      </RowGroup>
      <Footnote text={progress.activityCaption} />
    </>
  );
}
