import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { isActivity } from '@/domain/metrics';
import { FIGURES } from '@/domain/summary';
import { useStacked } from '@/hooks/useFontScale';
import type { Progress } from '@/hooks/useProgress';
import { common } from '@/locales/common';
import { UNIT_SYMBOLS } from '@/locales/metrics';
import { withUnit } from '@/locales/numberFormat';
import { figureText, progress as words } from '@/locales/progress';

export function SummaryCard({
  progress: { metric, series, summary, unit },
}: {
  progress: Progress;
}): ReactElement {
  const { format } = useLocale();
  const stacked = useStacked();
  return (
    <Card style={styles.card}>
      {FIGURES.map((figure) => {
        const value = figureText(summary, figure, unit, format);
        const label = `${words.figures[figure]} ${summary ? withUnit(value, unit) : common.noData}`;
        return (
          <View
            key={figure}
            accessible
            role="group"
            aria-label={label}
            style={stacked ? styles.half : styles.third}
          >
            <Text size="caption" tone="muted">
              {words.figures[figure]}
            </Text>
            <Amount size="title" value={value} unit={summary ? UNIT_SYMBOLS[unit] : ''} />
          </View>
        );
      })}
      <Text size="caption" tone="muted" style={styles.caption}>
        {words.caption(series.grain, isActivity(metric))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  third: { width: '33.3%' },
  half: { width: '50%' },
  caption: { width: '100%' },
});
