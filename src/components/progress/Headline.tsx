import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { PillButton } from '@/components/ui/Button';
import { CategoryPill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { isActivity, METRICS } from '@/domain/metrics';

import type { Progress } from './useProgress';

export function Headline({
  progress: { metric, newest, series, quantity },
  onToday,
}: {
  progress: Progress;
  onToday: () => void;
}): ReactElement {
  const { t, format, today } = useLocale();
  const category = newest && METRICS[metric].categoryOf?.(newest.value);
  const isToday = newest?.day === today;
  return (
    <Spread style={styles.headline}>
      <View style={styles.shrink}>
        <Text size="caption" tone="muted">
          {[t(`metrics.${metric}`), newest && (isToday ? t('dates.today') : format.pastDate(newest.day))]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {newest && (
          <Spread style={styles.reading}>
            <Amount
              size="large"
              parts={quantity.parts(newest.value)}
              note={isToday && isActivity(metric) ? t('common.soFar') : undefined}
            />
            {category && <CategoryPill category={category} />}
          </Spread>
        )}
      </View>
      {series.range.to < today && <PillButton label={t('common.backToToday')} onPress={onToday} />}
    </Spread>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 58 },
  shrink: { flexShrink: 1 },
  reading: { justifyContent: 'flex-start' },
});
