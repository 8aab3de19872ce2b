import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { waistToHeight } from '@/domain/bmi';
import { toUnit } from '@/domain/units';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { withUnit } from '@/locales/numberFormat';
import { progress as words } from '@/locales/progress';

import { Fact } from './Fact';
import type { Progress } from './useProgress';

export function BodyFacts({
  progress: { metric, newest, series, unit },
}: {
  progress: Progress;
}): ReactElement {
  const { format } = useLocale();
  const { heightCm } = useProfile();
  const healthy = useHealthyRange();
  const last = series.points.at(-1);
  const { rate } = series;
  return (
    <RowGroup>
      {metric === 'weight' && <Fact title={words.trend} value={last && format.quantity(last.trend, unit)} />}
      {metric === 'bmi' && <Fact {...healthy} />}
      {metric === 'waist' && (
        <Fact title={words.ratio} value={newest && format.number(waistToHeight(newest.value, heightCm), 2)} />
      )}
      <Fact
        title={words.rate}
        value={
          typeof rate === 'string'
            ? null
            : words.per(withUnit(format.signed(toUnit(rate.change, unit), 2), unit), rate.per)
        }
        absence={typeof rate === 'string' ? words.noRate[rate] : undefined}
      />
    </RowGroup>
  );
}
