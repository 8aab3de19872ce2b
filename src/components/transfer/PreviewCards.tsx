import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { dayOf } from '@/domain/days';
import type { ImportPreview } from '@/domain/transfer/preview';
import { useEntryText } from '@/hooks/useEntryText';

import { SkippedLines } from './SkippedLines';

const FIRST_ROWS = 3;

export function PreviewCards({
  preview: { entries, skipped, duplicates, blankRows },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { t, format } = useLocale();
  const textOf = useEntryText();
  const first = entries[0];
  const last = entries.at(-1);
  const leftOut = [
    duplicates > 0 && t('transfer.duplicates', { count: duplicates }),
    blankRows > 0 && t('transfer.blankRows', { count: blankRows }),
  ].filter((line) => line !== false);

  return (
    <>
      <Card hero role="status" style={styles.total}>
        <Amount
          size="hero"
          parts={[
            {
              value: format.number(entries.length),
              symbol: t('transfer.newEntries', { count: entries.length }),
            },
          ]}
        />
        {first && last && (
          <Text weight="medium">
            {format.dateRange({ from: dayOf(first.takenAt), to: dayOf(last.takenAt) })}
          </Text>
        )}
        {leftOut.map((line) => (
          <Text key={line} size="small" tone="muted">
            {line}
          </Text>
        ))}
      </Card>
      {first && (
        <>
          <SectionLabel title={t('transfer.firstRows')} />
          <RowGroup>
            {entries.slice(0, FIRST_ROWS).map((entry, index) => {
              const { when, values, note } = textOf(entry);
              return (
                <Row key={index} strong title={values} detail={[when, note].filter(Boolean).join(' · ')} />
              );
            })}
          </RowGroup>
        </>
      )}
      {skipped.length > 0 && <SkippedLines skipped={skipped} />}
    </>
  );
}

const styles = StyleSheet.create({
  total: { gap: 2, paddingTop: 12 },
});
