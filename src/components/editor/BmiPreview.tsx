import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryPill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { bmiOf } from '@/domain/bmi';
import { useQuantity } from '@/hooks/useQuantity';

/** With no weight, its children or else a hint stand where the category will. */
export function BmiPreview({
  weightKg,
  children,
}: PropsWithChildren<{ weightKg: number | null }>): ReactElement {
  const { t } = useLocale();
  const quantity = useQuantity('bmi');
  const { heightCm } = useProfile();
  const bmi = weightKg === null ? null : bmiOf(weightKg, heightCm);
  return (
    <Spread style={styles.preview}>
      <View accessible style={styles.reading}>
        <Text size="small" tone="muted">
          {t('metrics.bmi')}
        </Text>
        <Text size="title" weight={bmi ? 'bold' : 'regular'} tone={bmi ? 'ink' : 'muted'} tabular>
          {bmi ? quantity.text(bmi.value) : t('common.noValue')}
        </Text>
      </View>
      {bmi ? (
        <CategoryPill category={bmi.category} />
      ) : (
        (children ?? (
          <Text size="caption" tone="muted" style={styles.hint}>
            {t('editor.noBmi')}
          </Text>
        ))
      )}
    </Spread>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 52, paddingTop: 8 },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  hint: { flexShrink: 1 },
});
