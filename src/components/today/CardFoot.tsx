import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function CardFoot({ title, value }: { title: string; value?: string }): ReactElement {
  return (
    <>
      <Divider />
      <Spread style={styles.foot}>
        <Text size="small" tone="muted" style={styles.shrink}>
          {title}
        </Text>
        {value ? (
          <Text size="small" weight="bold" style={styles.shrink}>
            {value}
          </Text>
        ) : null}
      </Spread>
    </>
  );
}

const styles = StyleSheet.create({
  foot: { paddingTop: 12 },
  shrink: { flexShrink: 1 },
});
