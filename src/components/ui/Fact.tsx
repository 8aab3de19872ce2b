import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/locale';

import { Row } from './Row';
import { Text } from './Text';

interface Props {
  lead?: ReactNode;
  title: string;
  caption?: string;
  value: string | null | undefined;
  /** Why there is no value. */
  absence?: string;
}

export function Fact({ lead, title, caption, value, absence: why }: Props): ReactElement {
  const { t } = useLocale();
  const absence = why ?? t('common.noData');
  return (
    <View
      accessible
      role="group"
      aria-label={[`${title} ${value ?? absence}`, caption].filter(Boolean).join(', ')}
    >
      <Row lead={lead} title={title} caption={caption} tone="muted">
        {value ? (
          <Text weight="bold">{value}</Text>
        ) : (
          <Text size="small" tone="muted" style={styles.absence}>
            {absence}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  absence: { flex: 1, minWidth: '50%', paddingVertical: 8, textAlign: 'right' },
});
