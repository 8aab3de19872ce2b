import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { PillButton } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/context/theme';
import type { ToastAction, ToastKind } from '@/services/toast';
import { GUTTER, RADIUS } from '@/theme/layout';
import { SHADOWS } from '@/theme/palette';

type Params = ToastConfigParams<{ action?: ToastAction }>;

function Message({ type, text1, hide, props: { action } }: Params): ReactElement {
  const palette = usePalette();
  const failed = type === 'error';
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: palette.card, borderColor: palette.edge }]}>
      <IconDisc icon={failed ? 'alert' : 'checkmark'} tint={failed ? 'coral' : 'green'} />
      <View style={styles.words}>
        <Text size="small" weight="medium" maxScale={1.5} style={styles.text}>
          {text1}
        </Text>
        {action && (
          <PillButton
            label={action.label}
            onPress={() => {
              hide();
              action.run();
            }}
          />
        )}
      </View>
    </View>
  );
}

// A hidden toast would otherwise stay within reach of screen readers and the keyboard.
const render = (params: Params): ReactElement | null => (params.isVisible ? <Message {...params} /> : null);
const KINDS: Record<ToastKind, typeof render> = { success: render, error: render };

export function Toaster(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={KINDS} topOffset={top + 6} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: 8, paddingRight: 10 },
});
