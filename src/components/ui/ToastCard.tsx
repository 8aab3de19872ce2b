import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { useFontScale } from '@/hooks/useFontScale';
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
  const scale = Math.min(useFontScale(), 1.5);
  const failed = kind === 'error';
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: palette.card, borderColor: palette.edge }]}>
      <IconDisc icon={failed ? 'alert' : 'checkmark'} tint={failed ? 'coral' : 'green'} />
      <View style={[styles.words, { minWidth: 105 * scale }]}>
        <Text size="small" weight="semibold" maxScale={1.5}>
          {message}
        </Text>
        {detail ? (
          <Text size="caption" tone="muted" numberOfLines={1} maxScale={1.5}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: 54,
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    paddingLeft: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  words: { flex: 1, paddingVertical: 8, paddingLeft: 10, paddingRight: 8 },
});
