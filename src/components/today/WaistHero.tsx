import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { ChangePill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { waistToHeight } from '@/domain/bmi';
import type { DayValue } from '@/domain/days';
import { unitOf } from '@/domain/metrics';
import { METRIC_NAMES, UNIT_SYMBOLS } from '@/locales/metrics';
import { progress } from '@/locales/progress';
import { today } from '@/locales/today';

import { Hero } from './Hero';

/** Leads for someone who measures a waist and no weight. */
export function WaistHero({ waist, previous }: { waist: DayValue; previous: DayValue | null }): ReactElement {
  const { format } = useLocale();
  const { heightCm, unitSystem } = useProfile();
  const unit = unitOf('waist', unitSystem);
  const { label } = METRIC_NAMES.waist;
  const change = previous && format.change(previous.value, waist.value, unit);
  return (
    <Hero
      metric="waist"
      title={label}
      reading={waist}
      spoken={[label, format.quantity(waist.value, unit), change && today.change(change)]
        .filter(Boolean)
        .join(', ')}
      foot={{ title: progress.ratio, value: format.number(waistToHeight(waist.value, heightCm), 2) }}
    >
      <Spread style={styles.reading}>
        <Amount size="hero" value={format.amount(waist.value, unit)} unit={UNIT_SYMBOLS[unit]} />
        <ChangePill text={change ?? today.firstEntry} />
      </Spread>
    </Hero>
  );
}

const styles = StyleSheet.create({
  reading: { paddingBottom: 10 },
});
