import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { dayOf } from '@/domain/days';
import type { ImportPreview } from '@/domain/transfer/preview';

import { PreviewChart } from './PreviewChart';

export function PreviewCard({
  preview: { entries, same, differs, withoutValue, listed },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { t, format } = useLocale();
  const [first, last] = [entries[0], entries.at(-1)];
  const range = first && last && { from: dayOf(first.takenAt), to: dayOf(last.takenAt) };
  const counts = {
    duplicates: same,
    differing: differs,
    blankRows: withoutValue,
    skipped: listed.filter(({ partly }) => !partly).length,
  };

  return (
    <Card hero role="status" style={styles.card}>
      <Amount
        size="large"
        parts={[
          {
            value: format.number(entries.length),
            symbol: t('transfer.newEntries', { count: entries.length }),
          },
        ]}
      />
      {range && (
        <Text size="small" tone="muted">
          {format.dateRange(range, true)}
        </Text>
      )}
      {range && <PreviewChart entries={entries} range={range} />}
      {(['duplicates', 'differing', 'blankRows', 'skipped'] as const).map(
        (kind) =>
          counts[kind] > 0 && (
            <Text key={kind} size="small" tone="muted">
              {t(`transfer.${kind}`, { count: counts[kind] })}
            </Text>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 16 },
});
