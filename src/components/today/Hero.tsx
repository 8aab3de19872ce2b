import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CornerButton } from '@/components/ui/Button';
import { CardButton } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import type { DayValue } from '@/domain/days';
import type { BodyMetric } from '@/domain/metrics';
import { useOpen } from '@/hooks/useOpen';
import { useReadingNote } from '@/hooks/useReadingNote';

import { CardFoot } from './CardFoot';

interface Props {
  metric: BodyMetric;
  title: string;
  /** What it is worked out from, whose date shows unless it is today. */
  reading: DayValue;
  spoken: string;
  foot: { title: string; value: string };
}

/** Today's leading card. */
export function Hero({
  metric,
  title,
  reading,
  spoken,
  foot,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const open = useOpen();
  const date = useReadingNote(metric, reading);
  return (
    <View>
      <CardButton
        hero
        label={`${[spoken, date].filter(Boolean).join(', ')}. ${foot.title}: ${foot.value}`}
        onPress={() => open.progress(metric)}
        style={styles.card}
      >
        <Text size="small" tone="muted" style={styles.title}>
          {[title, date].filter(Boolean).join(' · ')}
        </Text>
        {children}
        <CardFoot {...foot} />
      </CardButton>
      <CornerButton
        label={t('aboutBmi.title')}
        icon="information-circle-outline"
        onPress={() => navigation.navigate('AboutBmi')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 16 },
  title: { marginRight: 28 },
});
