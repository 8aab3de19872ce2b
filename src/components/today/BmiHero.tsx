import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CornerButton } from '@/components/ui/Button';
import { CardButton, Divider } from '@/components/ui/Card';
import { CategoryPill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { bmiOf } from '@/domain/bmi';
import { useHealthyRange } from '@/hooks/useHealthyRange';
import { useOpen } from '@/hooks/useOpen';
import { CATEGORY_NAMES, METRIC_NAMES } from '@/locales/metrics';
import { aboutBmi, today } from '@/locales/today';

import { BmiBar } from './BmiBar';

export function BmiHero({ weightKg }: { weightKg: number }): ReactElement {
  const navigation = useNavigation();
  const open = useOpen();
  const { format } = useLocale();
  const { value, category } = bmiOf(weightKg, useProfile().heightCm);
  const healthy = useHealthyRange();
  const bmi = format.amount(value, 'bmi');

  return (
    <View>
      <CardButton
        hero
        label={`${METRIC_NAMES.bmi.label} ${bmi}, ${CATEGORY_NAMES[category]}. ${healthy.title}: ${healthy.value}`}
        onPress={() => open.progress('bmi')}
        style={styles.card}
      >
        <Text size="small" tone="muted" style={styles.title}>
          {today.bmi}
        </Text>
        <Spread>
          <Text size="hero" weight="bold">
            {bmi}
          </Text>
          <CategoryPill category={category} />
        </Spread>
        <BmiBar bmi={value} />
        <Divider />
        <Spread style={styles.range}>
          <Text size="small" tone="muted" style={styles.shrink}>
            {healthy.title}
          </Text>
          <Text size="small" weight="bold">
            {healthy.value}
          </Text>
        </Spread>
      </CardButton>
      <CornerButton
        label={aboutBmi.title}
        icon="information-circle-outline"
        onPress={() => navigation.navigate('AboutBmi')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 16 },
  title: { marginRight: 28 },
  range: { paddingTop: 12 },
  shrink: { flexShrink: 1 },
});
