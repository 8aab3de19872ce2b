import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { isActivity, isHealthMetric } from '@/domain/metrics';
import { endsOnReading, FIGURES, type Figure, type Summary } from '@/domain/summary';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { joinParts, type Part } from '@/locales/quantity';

import type { Progress } from './useProgress';

/** In points, at the usual text size: a figure's character, its unit's, and the least gap to the next figure. */
const ROOM = { digit: 11.5, letter: 7, gap: 10 };

export function SummaryCard({
  progress: { metric, newest, series, quantity },
  summary,
}: {
  progress: Progress;
  summary: Summary;
}): ReactElement {
  const { t, format, today } = useLocale();
  const scale = useFontScale();
  const width = useCardWidth();
  const partsOf = (figure: Figure): Part[] =>
    figure === 'change'
      ? quantity.changeParts(summary.start, summary.latest)
      : quantity.parts(summary[figure]);
  const widthOf = (figure: Figure): number =>
    partsOf(figure).reduce(
      (sum, { value, symbol }) => sum + value.length * ROOM.digit + symbol.length * ROOM.letter,
      0,
    );
  const widest = Math.max(6 * ROOM.digit, ...FIGURES.map(widthOf)) * scale + ROOM.gap;
  const names = {
    ...t('progress.figures'),
    ...(!endsOnReading(series.points, newest, quantity.unit) && {
      latest: t(`progress.latestOf.${series.grain}`),
    }),
  };
  const notes = [
    isHealthMetric(metric) &&
      series.covered &&
      series.covered.from > series.range.from &&
      t('progress.covers', { dates: format.dateRange(series.covered) }),
    isActivity(metric) && newest?.day === today && t('progress.todayLeftOut'),
  ].filter(Boolean);
  return (
    <Card style={styles.card}>
      {FIGURES.map((figure) => {
        const parts = partsOf(figure);
        const label = `${names[figure]} ${joinParts(parts)}`;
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
            <Amount size="title" parts={parts} />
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
