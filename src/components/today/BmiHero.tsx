import type { ReactElement } from 'react';

import { CategoryPill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { bmiOf } from '@/domain/bmi';
import type { DayValue } from '@/domain/days';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { useQuantity } from '@/hooks/useQuantity';

import { BmiBar } from './BmiBar';
import { Hero } from './Hero';

export function BmiHero({ weight }: { weight: DayValue }): ReactElement {
  const { t } = useLocale();
  const quantity = useQuantity('bmi');
  const { value, category } = bmiOf(weight.value, useProfile().heightCm);
  const healthy = useHealthyRange();
  const bmi = quantity.text(value);
  return (
    <Hero
      metric="bmi"
      title={t('today.bmi')}
      reading={weight}
      spoken={`${t('metrics.bmi')} ${bmi}, ${t(`categories.${category}`)}`}
      foot={healthy}
    >
      <Spread>
        <Text size="hero" weight="bold">
          {bmi}
        </Text>
        <CategoryPill category={category} />
      </Spread>
      <BmiBar bmi={value} />
    </Hero>
  );
}
