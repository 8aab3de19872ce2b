import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Wordmark } from '@/components/ui/Logo';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { RADIUS } from '@/theme/layout';

export function TodayHeader(): ReactElement {
  const { format, today } = useLocale();
  return (
    <Spread style={styles.header}>
      <Wordmark />
      <Card style={styles.date}>
        <Text size="small" weight="semibold" maxScale={1.2}>
          {format.weekdayDate(today)}
        </Text>
      </Card>
    </Spread>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12 },
  date: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADIUS.pill },
});
