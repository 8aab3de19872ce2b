import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { CategoryPill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { METRICS } from '@/domain/metrics';
import { useFontScale } from '@/hooks/useFontScale';
import { useReadingNote } from '@/hooks/useReadingNote';

import type { Progress } from './useProgress';

const HALF_A_CHARACTER = 3.6;
const MAX_SCALE = 1.5;

export function Headline({
  progress: { metric, newest, series, quantity },
}: {
  progress: Progress;
}): ReactElement {
  const { t, format } = useLocale();
  const note = useReadingNote(metric, newest);
  const category = newest && METRICS[metric].categoryOf?.(newest.value);
  const scale = Math.min(useFontScale(), MAX_SCALE);
  // Short of room, the dates break at their dash beside the number before they move under it.
  const dates = format.dateRange(series.range).replace(/([^–]) /g, '$1\u00a0');
  return (
    <Spread>
      {newest ? (
        <Amount size="large" parts={quantity.parts(newest.value)} note={note} />
      ) : (
        <Text size="large" weight="bold" tone="muted">
          {t('common.noValue')}
        </Text>
      )}
      {category && <CategoryPill category={category} />}
      <Text
        size="caption"
        tone="muted"
        maxScale={MAX_SCALE}
        style={[styles.dates, { flexBasis: dates.length * HALF_A_CHARACTER * scale }]}
      >
        {dates}
      </Text>
    </Spread>
  );
}

const styles = StyleSheet.create({
  dates: { flexGrow: 1, textAlign: 'right' },
});
