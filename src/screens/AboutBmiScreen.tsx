import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BmiBands } from '@/components/today/BmiBands';
import { TextCard } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote, SectionLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/context/profile';
import { usePalette } from '@/context/theme';
import { useMeasure, useQuantity } from '@/hooks/useQuantity';
import { disclaimer } from '@/locales/notices';
import { progress } from '@/locales/progress';
import { aboutBmi, today } from '@/locales/today';

export function AboutBmiScreen(): ReactElement {
  const palette = usePalette();
  const height = useMeasure('heightCm');
  const weight = useQuantity('weight');
  const { heightCm } = useProfile();
  return (
    <Page header={<PageHeader title={aboutBmi.title} />}>
      <TextCard title={today.bmi} detail={aboutBmi.intro}>
        <View style={[styles.formula, { backgroundColor: palette.fill }]}>
          <Text weight="semibold" centered>
            {aboutBmi.formula[weight.unit === 'kg' ? 'metric' : 'imperial']}
          </Text>
        </View>
      </TextCard>
      <SectionLabel title={aboutBmi.bandsAt(height.text(heightCm))} />
      <BmiBands />
      <Footnote text={aboutBmi.source} />
      <TextCard title={aboutBmi.adultsTitle} detail={aboutBmi.adults} />
      <TextCard title={progress.ratio} detail={aboutBmi.ratio} />
      <TextCard title={disclaimer.heading} detail={disclaimer.text} />
    </Page>
  );
}

const styles = StyleSheet.create({
  formula: { padding: 14, borderRadius: 12 },
});
