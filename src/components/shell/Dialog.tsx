import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Confirmation } from '@/context/confirm';
import { usePalette } from '@/context/theme';
import { common } from '@/locales/common';
import { SHADOWS } from '@/theme/palette';

import { Overlay } from './Overlay';

const DOUBLE_TAP_MS = 500;

interface Props {
  confirmation: Confirmation;
  onAnswer: (confirmed: boolean) => void;
}

export function Dialog({ confirmation: { title, message, confirm, loses }, onAnswer }: Props): ReactElement {
  const palette = usePalette();
  const cancel = (): void => onAnswer(false);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  // The button can appear right under the finger that opened the dialog, where a double tap would press it.
  const [armed, setArmed] = useState(loses !== 'everything');
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Overlay label={title} onDismiss={cancel}>
      <ScrollView
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={styles.scrim}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <Card
          hero
          testID="dialog"
          accessibilityViewIsModal
          onAccessibilityEscape={cancel}
          style={[styles.dialog, { borderColor: palette.hairline }]}
        >
          <Text heading={2} size="title" weight="bold" centered>
            {title}
          </Text>
          <Text size="small" tone="muted" centered>
            {message}
          </Text>
          {/* Cancel is drawn last but comes first, so that the focus never starts on what destroys. */}
          <View style={styles.buttons}>
            <Button kind="secondary" label={common.cancel} onPress={cancel} />
            <Button
              disabled={!armed}
              kind={loses === 'nothing' ? 'primary' : 'destructive'}
              label={confirm}
              onPress={() => onAnswer(true)}
            />
          </View>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: 8,
    paddingTop: 24,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  buttons: { flexDirection: 'column-reverse', gap: 8, paddingTop: 12 },
});
