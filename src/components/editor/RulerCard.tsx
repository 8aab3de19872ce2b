import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { InSight } from '@/components/ui/InSight';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  fields: ReactNode;
  error?: string;
  cue?: object;
  ruler: ReactNode;
}

/** A big typed value over a ruler that runs from edge to edge. */
export function RulerCard({
  title,
  fields,
  error,
  cue,
  ruler,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <InSight cue={cue}>
      <Card hero style={styles.card}>
        <Text size="small" tone="muted" centered>
          {title}
        </Text>
        <View style={styles.fields}>{fields}</View>
        <InlineError message={error} centered />
        <View style={styles.ruler}>{ruler}</View>
        {children}
      </Card>
    </InSight>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12 },
  fields: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  ruler: { marginHorizontal: -20, marginVertical: 4 },
});
