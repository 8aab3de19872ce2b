import type { ReactElement } from 'react';

import { CategoryDot } from '@/components/ui/Pill';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/context/profile';
import { weightBands, type Span } from '@/domain/bmi';
import { useQuantity } from '@/hooks/useQuantity';
import { CATEGORY_NAMES, METRIC_NAMES } from '@/locales/metrics';
import type { Quantity } from '@/locales/quantity';
import { aboutBmi } from '@/locales/today';

export function BmiBands(): ReactElement {
  const { heightCm } = useProfile();
  const inWeight = useQuantity('weight');
  const inBmi = useQuantity('bmi');

  function describe(span: Span, { text, range }: Quantity): string {
    if ('below' in span) return aboutBmi.below(text(span.below));
    return 'from' in span ? aboutBmi.from(text(span.from)) : range(span);
  }

  return (
    <RowGroup>
      {weightBands(heightCm, inWeight.unit).map(({ category, bmi, weight }) => (
        <Row
          key={category}
          lead={<CategoryDot category={category} size={12} />}
          title={CATEGORY_NAMES[category]}
          detail={`${METRIC_NAMES.bmi.label} ${describe(bmi, inBmi)}`}
        >
          <Text size="small" weight="bold">
            {describe(weight, inWeight)}
          </Text>
        </Row>
      ))}
    </RowGroup>
  );
}
