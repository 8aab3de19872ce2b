import type { ReactElement } from 'react';

import { Fact } from '@/components/ui/Fact';
import { IconTile } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Footnote, SectionTitle } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { metricValue } from '@/domain/metrics';
import type { BodyField } from '@/domain/model';
import { shownChange } from '@/domain/units';
import { useTrendChanges } from '@/hooks/data/readings';

import type { Progress } from './useProgress';

const ARROWS = ['trending-down', 'remove', 'trending-up'] as const;

export function TrendChanges({
  progress: { metric, quantity },
  field,
}: {
  progress: Progress;
  field: BodyField;
}): ReactElement | null {
  const { t, format } = useLocale();
  const { heightCm } = useProfile();
  const { now, since = [] } = useTrendChanges(field) ?? {};
  if (!now || since.length === 0) return null;
  const to = metricValue(metric, now, heightCm);
  return (
    <>
      <SectionTitle title={t('progress.changes')} />
      <RowGroup>
        {since.map(({ span, day, was }) => {
          const from = metricValue(metric, was, heightCm);
          return (
            <Fact
              key={span}
              lead={
                <IconTile
                  name={ARROWS[Math.sign(shownChange(from, to, quantity.unit)) + 1] ?? 'remove'}
                  tone="muted"
                />
              }
              title={t(`progress.spans.${span}`)}
              caption={span === 'all' ? format.fullDate(day) : undefined}
              value={quantity.change(from, to)}
            />
          );
        })}
      </RowGroup>
      <Footnote text={t('progress.changesCaption')} />
    </>
  );
}
