import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function InlineError({
  message,
  centered,
}: {
  message?: string | false;
  centered?: boolean;
}): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={[styles.line, centered && styles.centered]}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text role="alert" size="small" weight="semibold" tone="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: 10 },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
