import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { isActivity, isHealthMetric } from '@/domain/metrics';
import { endsOnReading, FIGURES } from '@/domain/summary';
import { useFontScale } from '@/hooks/useFontScale';
import { common } from '@/locales/common';
import { UNIT_SYMBOLS } from '@/locales/metrics';
import { withUnit } from '@/locales/numberFormat';
import { figureText, progress as words } from '@/locales/progress';
import { COLUMN_WIDTH, GUTTER } from '@/theme/layout';

import type { Progress } from './useProgress';

/** In points, at the usual text size: a figure's character, its unit's, and the least gap to the next figure. */
const ROOM = { digit: 11.5, letter: 7, gap: 10 };

export function SummaryCard({
  progress: { metric, newest, series, summary, unit },
}: {
  progress: Progress;
}): ReactElement {
  const { format, today } = useLocale();
  const scale = useFontScale();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GUTTER * 4;
  const digits = Math.max(...FIGURES.map((figure) => figureText(summary, figure, unit, format).length));
  const widest =
    Math.max(6, digits + (UNIT_SYMBOLS[unit].length * ROOM.letter) / ROOM.digit) * ROOM.digit * scale +
    ROOM.gap;
  const names = {
    ...words.figures,
    ...(summary && !endsOnReading(series.points, newest, unit) && { latest: words.latestOf[series.grain] }),
  };
  const notes = [
    isHealthMetric(metric) &&
      series.covered &&
      series.covered.from > series.range.from &&
      words.covers(format.dateRange(series.covered)),
    isActivity(metric) && newest?.day === today && words.todayLeftOut,
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      {FIGURES.map((figure) => {
        const value = figureText(summary, figure, unit, format);
        const label = `${names[figure]} ${summary ? withUnit(value, unit) : common.noData}`;
        return (
          <View
            key={figure}
            accessible
            role="group"
            aria-label={label}
            style={widest * 3 > width ? styles.half : styles.third}
          >
            <Text size="caption" tone="muted">
              {names[figure]}
            </Text>
            <Amount size="title" value={value} unit={summary ? UNIT_SYMBOLS[unit] : ''} />
          </View>
        );
      })}
      {notes.length > 0 && (
        <Text size="caption" tone="muted" style={styles.caption}>
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  third: { width: '33.3%' },
  half: { width: '50%' },
  caption: { width: '100%' },
});
