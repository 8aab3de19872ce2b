import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { CategoryPill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { classifyBmi } from '@/domain/bmi';
import type { Progress } from '@/hooks/useProgress';
import { useReadingNote } from '@/hooks/useReadingNote';
import { common } from '@/locales/common';
import { UNIT_SYMBOLS } from '@/locales/metrics';

export function Headline({
  progress: { metric, newest, series, unit },
}: {
  progress: Progress;
}): ReactElement {
  const { format } = useLocale();
  const note = useReadingNote(metric, newest);
  return (
    <Spread>
      {newest ? (
        <Amount
          size="large"
          value={format.amount(newest.value, unit)}
          unit={[UNIT_SYMBOLS[unit], note].filter(Boolean).join(' · ')}
        />
      ) : (
        <Text size="large" weight="bold" tone="muted">
          {common.noValue}
        </Text>
      )}
      {metric === 'bmi' && newest && <CategoryPill category={classifyBmi(newest.value).category} />}
      <Text size="caption" tone="muted" maxScale={1.5} style={styles.dates}>
        {format.dateRange(series.range)}
      </Text>
    </Spread>
  );
}

const styles = StyleSheet.create({
  // Short of room, the dates take two lines beside the number before they take one under it.
  dates: { flexGrow: 1, flexBasis: 84, textAlign: 'right' },
});
