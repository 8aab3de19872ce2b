import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BmiBands } from '@/components/today/BmiBands';
import { TextCard } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote, SectionLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { usePalette } from '@/context/theme';
import { useMeasure, useQuantity } from '@/hooks/useQuantity';

export function AboutBmiScreen(): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const height = useMeasure('heightCm');
  const weight = useQuantity('weight');
  const { heightCm } = useProfile();
  return (
    <Page header={<PageHeader title={t('aboutBmi.title')} />}>
      <TextCard title={t('today.bmi')} detail={t('aboutBmi.intro')}>
        <View style={[styles.formula, { backgroundColor: palette.fill }]}>
          <Text weight="semibold" centered>
            {t(`aboutBmi.formula.${weight.unit === 'kg' ? 'metric' : 'imperial'}`)}
          </Text>
        </View>
      </TextCard>
      <SectionLabel title={t('aboutBmi.bandsAt', { height: height.text(heightCm) })} />
      <BmiBands />
      <Footnote text={t('aboutBmi.source')} />
      <TextCard title={t('aboutBmi.adultsTitle')} detail={t('aboutBmi.adults')} />
      <TextCard title={t('progress.ratio')} detail={t('aboutBmi.ratio')} />
      <TextCard title={t('disclaimer.heading')} detail={t('disclaimer.text')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  formula: { padding: 14, borderRadius: 12 },
});
