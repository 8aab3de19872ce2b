import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import type { ToastKind } from '@/services/toast';
import { GUTTER, RADIUS } from '@/theme/layout';
import { SHADOWS } from '@/theme/palette';

import { IconDisc } from './Icon';
import { Text } from './Text';

interface Props {
  kind: ToastKind;
  message?: string;
  detail?: string;
}

export function ToastCard({ kind, message, detail, children }: PropsWithChildren<Props>): ReactElement {
  const palette = usePalette();
  const failed = kind === 'error';
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: palette.card, borderColor: palette.edge }]}>
      <IconDisc icon={failed ? 'alert' : 'checkmark'} tint={failed ? 'coral' : 'green'} />
      <View style={styles.words}>
        <Text size="small" weight="semibold" maxScale={1.5}>
          {message}
        </Text>
        {detail ? (
          <Text size="caption" tone="muted" numberOfLines={1} maxScale={1.5}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    paddingLeft: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  words: { flex: 1, paddingVertical: 8, paddingLeft: 10, paddingRight: 8 },
});
