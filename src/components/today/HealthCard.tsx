import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { CardButton } from '@/components/ui/Card';
import { MetricDisc } from '@/components/ui/Icon';
import { Spread } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import type { Day, DayValue } from '@/domain/days';
import type { HealthMetric } from '@/domain/health';
import { isActivity } from '@/domain/metrics';
import type { Absence, ReadingsState } from '@/hooks/data/health';
import { useOpen } from '@/hooks/useOpen';
import { useQuantity } from '@/hooks/useQuantity';
import { useReadingNote } from '@/hooks/useReadingNote';

/** Yesterday's heart rate is still the latest one, but yesterday's steps are not today's. */
function currentReading(
  metric: HealthMetric,
  state: ReadingsState,
  today: Day,
): DayValue | Absence | 'noneToday' {
  if (typeof state === 'string') return state;
  return state.newest && (state.newest.day === today || !isActivity(metric)) ? state.newest : 'noneToday';
}

export function HealthCard({
  metric,
  state = 'loading',
}: {
  metric: HealthMetric;
  state?: ReadingsState;
}): ReactElement {
  const open = useOpen();
  const { t, today } = useLocale();
  const quantity = useQuantity(metric);
  const reading = currentReading(metric, state, today);
  const missing = typeof reading === 'string';
  const note = useReadingNote(metric, missing ? null : reading);
  const hint = reading === 'noData' && t('health.checkSharing');
  const label = t(`metrics.${metric}`);
  const text = missing ? t(`health.states.${reading}`) : quantity.text(reading.value);

  return (
    <CardButton
      label={[label, text, note, hint].filter(Boolean).join(', ')}
      onPress={() => open.progress(metric)}
      style={styles.card}
    >
      <Spread style={styles.top}>
        <MetricDisc metric={metric} size={28} />
        {note ? (
          <Text size="caption" tone="muted">
            {note}
          </Text>
        ) : null}
      </Spread>
      <View style={styles.value}>
        {reading === 'loading' ? (
          <Skeleton width={56} height={20} />
        ) : missing ? (
          <Text size="caption" weight="semibold">
            {text}
          </Text>
        ) : (
          <Amount size="title" parts={quantity.parts(reading.value)} />
        )}
        {hint ? (
          <Text size="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Text size="caption" tone="muted">
        {t(`health.cards.${metric}`)}
      </Text>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 12, paddingLeft: 10, paddingRight: 2 },
  top: { columnGap: 2, paddingRight: 8, paddingBottom: 4 },
  value: { flexGrow: 1, minHeight: 28, justifyContent: 'center' },
});
