import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Confirmation } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { SHADOWS } from '@/theme/palette';

import { Overlay } from './Overlay';
import { TapShield } from './TapShield';

interface Props {
  confirmation: Confirmation;
  onAnswer: (confirmed: boolean) => void;
}

export function Dialog({
  confirmation: { title, message, confirm, harmless, instead },
  onAnswer,
}: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const cancel = (): void => onAnswer(false);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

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
            <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
            <Button
              kind={harmless ? 'primary' : 'destructive'}
              label={confirm}
              onPress={() => onAnswer(true)}
            />
            {instead && (
              <Button
                label={instead.label}
                onPress={() => {
                  cancel();
                  instead.run();
                }}
              />
            )}
          </View>
        </Card>
      </ScrollView>
      <TapShield />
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
