import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { waistToHeight } from '@/domain/bmi';
import { METRICS } from '@/domain/metrics';
import { useHealthyRange } from '@/hooks/useHealthyRange';

import { Fact } from './Fact';
import type { Progress } from './useProgress';

export function BodyFacts({
  progress: { metric, newest, series, quantity },
}: {
  progress: Progress;
}): ReactElement {
  const { t, format } = useLocale();
  const { heightCm } = useProfile();
  const healthy = useHealthyRange();
  const trend = series.points.at(-1)?.trend;
  const { extra } = METRICS[metric];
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
        value={
          typeof rate === 'string'
            ? null
            : t(`progress.per.${rate.per}`, { change: quantity.rate(rate.change) })
        }
        absence={typeof rate === 'string' ? t(`progress.noRate.${rate}`) : undefined}
      />
    </RowGroup>
  );
}
