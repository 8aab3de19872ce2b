import type { ReactElement } from 'react';

import { Fact } from '@/components/ui/Fact';
import { RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { waistToHeight } from '@/domain/bmi';
import { METRICS } from '@/domain/metrics';
import { paceOf } from '@/domain/rate';
import { useOverview } from '@/hooks/data/readings';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { usePaceText } from '@/hooks/usePaceText';

import type { Progress } from './useProgress';

export function BodyFacts({
  progress: { metric, newest, series, quantity },
}: {
  progress: Progress;
}): ReactElement {
  const { t, format, today } = useLocale();
  const { heightCm } = useProfile();
  const healthy = useHealthyRange();
  const trend = series.points.at(-1)?.trend;
  const { extra, field } = METRICS[metric];
  const overview = useOverview().data;
  const pace = usePaceText(metric, paceOf((field && overview?.[field].days) ?? [], today));
  const { rate } = series;
  return (
    <RowGroup>
      {trend ? <Fact title={t('progress.trend')} value={quantity.text(trend)} /> : null}
      {extra === 'healthyRange' && <Fact {...healthy} />}
      {extra === 'ratio' && (
        <Fact
          title={t('progress.ratio')}
          value={newest && format.number(waistToHeight(newest.value, heightCm), 2)}
        />
      )}
      <Fact
        title={t('progress.rate')}
        caption={typeof rate === 'string' ? undefined : t('progress.fittedLine')}
        value={
          typeof rate === 'string'
            ? null
            : t(`progress.per.${rate.per}`, { change: quantity.rate(rate.change) })
        }
        absence={typeof rate === 'string' ? t(`progress.noRate.${rate}`) : undefined}
      />
      {pace ? <Fact title={t('progress.pace')} caption={t('progress.lastFourWeeks')} value={pace} /> : null}
    </RowGroup>
  );
}
