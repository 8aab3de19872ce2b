import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { CardButton } from '@/components/ui/Card';
import { MetricDisc } from '@/components/ui/Icon';
import { ChangePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { METRICS } from '@/domain/metrics';
import { useOpen } from '@/hooks/useOpen';
import { useQuantity } from '@/hooks/useQuantity';
import type { Recent } from '@/services/database/overview';
import { TINTS } from '@/theme/palette';

import { Sparkline } from './Sparkline';

export function BodyCard({ metric, recent }: { metric: 'weight' | 'waist'; recent: Recent }): ReactElement {
  const open = useOpen();
  const { t, format, today } = useLocale();
  const quantity = useQuantity(metric);
  const narrow = useWindowDimensions().width < 375;
  const { tint } = METRICS[metric];
  const label = t(`metrics.${metric}`);
  const { newest, previous, line } = recent;
  const change = newest && previous && quantity.change(previous.value, newest.value);
  const date = newest && newest.day !== today && format.pastDate(newest.day);
  const spoken = [
    label,
    newest ? quantity.text(newest.value) : t('common.noData'),
    change && t('today.change', { change }),
    date,
  ];

  return (
    <CardButton
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => open.progress(metric)}
      style={styles.card}
    >
      <View style={styles.line}>
        <View style={styles.title}>
          <Text size="small" tone="muted">
            {label}
          </Text>
          {date ? (
            <Text size="caption" tone="muted">
              {date}
            </Text>
          ) : null}
        </View>
        <MetricDisc metric={metric} size={28} />
      </View>
      {newest ? (
        <View style={styles.reading}>
          <Amount
            size={narrow && quantity.symbols.length > 1 ? 'title' : 'heading'}
            parts={quantity.parts(newest.value)}
          />
          <View style={styles.line}>
            <ChangePill text={change ?? t('today.firstEntry')} />
            <Sparkline days={line} color={TINTS[tint]} />
          </View>
        </View>
      ) : (
        <View style={styles.reading}>
          <Text size="heading" weight="bold" tone="muted">
            {t('common.noValue')}
          </Text>
          <View style={styles.line}>
            <Text size="caption" weight="semibold" tone="muted">
              {t('common.noData')}
            </Text>
          </View>
        </View>
      )}
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', padding: 14 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    minHeight: 26,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  reading: { gap: 4 },
});
