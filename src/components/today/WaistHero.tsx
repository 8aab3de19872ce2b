import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { ChangePill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { waistToHeight } from '@/domain/bmi';
import type { DayValue } from '@/domain/days';
import { useQuantity } from '@/hooks/useQuantity';

import { Hero } from './Hero';

/** Leads for someone who measures a waist and no weight. */
export function WaistHero({ waist, previous }: { waist: DayValue; previous: DayValue | null }): ReactElement {
  const { t, format } = useLocale();
  const { heightCm } = useProfile();
  const quantity = useQuantity('waist');
  const label = t('metrics.waist');
  const change = previous && quantity.change(previous.value, waist.value);
  return (
    <Hero
      metric="waist"
      title={label}
      reading={waist}
      spoken={[label, quantity.text(waist.value), change && t('today.change', { change })]
        .filter(Boolean)
        .join(', ')}
      foot={{ title: t('progress.ratio'), value: format.number(waistToHeight(waist.value, heightCm), 2) }}
    >
      <Spread style={styles.reading}>
        <Amount size="hero" parts={quantity.parts(waist.value)} />
        <ChangePill text={change ?? t('today.firstEntry')} />
      </Spread>
    </Hero>
  );
}

const styles = StyleSheet.create({
  reading: { paddingBottom: 10 },
});
