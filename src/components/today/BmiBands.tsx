import type { ReactElement } from 'react';

import { CategoryDot } from '@/components/ui/Pill';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { weightBands, type Span } from '@/domain/bmi';
import { useQuantity } from '@/hooks/useQuantity';
import type { Quantity } from '@/locales/quantity';

export function BmiBands(): ReactElement {
  const { t } = useLocale();
  const { heightCm } = useProfile();
  const inWeight = useQuantity('weight');
  const inBmi = useQuantity('bmi');

  function describe(span: Span, { text, range }: Quantity): string {
    if ('below' in span) return t('aboutBmi.below', { value: text(span.below) });
    return 'from' in span ? t('aboutBmi.from', { value: text(span.from) }) : range(span);
  }

  return (
    <RowGroup>
      {weightBands(heightCm, inWeight.unit).map(({ category, bmi, weight }) => (
        <Row
          key={category}
          lead={<CategoryDot category={category} size={12} />}
          title={t(`categories.${category}`)}
          detail={`${t('metrics.bmi')} ${describe(bmi, inBmi)}`}
        >
          <Text size="small" weight="bold">
            {describe(weight, inWeight)}
          </Text>
        </Row>
      ))}
    </RowGroup>
  );
}
