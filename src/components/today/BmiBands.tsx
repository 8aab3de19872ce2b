import type { ReactElement } from 'react';

import { CategoryDot } from '@/components/ui/Pill';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { weightBands, type Span } from '@/domain/bmi';
import { unitOf } from '@/domain/metrics';
import type { Unit } from '@/domain/units';
import { CATEGORY_NAMES, METRIC_NAMES } from '@/locales/metrics';
import { withUnit } from '@/locales/numberFormat';
import { aboutBmi } from '@/locales/today';

export function BmiBands(): ReactElement {
  const { format } = useLocale();
  const { heightCm, unitSystem } = useProfile();
  const weightUnit = unitOf('weight', unitSystem);

  function describe(span: Span, unit: Unit): string {
    const end = (value: number): string => withUnit(format.number(value, 1), unit);
    if ('below' in span) return aboutBmi.below(end(span.below));
    return 'from' in span ? aboutBmi.from(end(span.from)) : `${format.number(span.min, 1)}–${end(span.max)}`;
  }

  return (
    <RowGroup>
      {weightBands(heightCm, weightUnit).map(({ category, bmi, weight }) => (
        <Row
          key={category}
          lead={<CategoryDot category={category} size={12} />}
          title={CATEGORY_NAMES[category]}
          detail={`${METRIC_NAMES.bmi.label} ${describe(bmi, 'bmi')}`}
        >
          <Text size="small" weight="bold">
            {describe(weight, weightUnit)}
          </Text>
        </Row>
      ))}
    </RowGroup>
  );
}
