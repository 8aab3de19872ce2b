import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { CoveredContext } from '@/context/covered';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';

import { Overlay } from './Overlay';
import { useLock } from './useLock';

/** At launch nothing is behind the lock yet. Later the screens stay, unseen, so that a half-typed entry survives. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const { state, unlock } = useLock();
  const covered = state !== 'open';
  const locked = covered && state !== 'away';
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <CoveredContext value={covered}>
      <View collapsable={false} aria-hidden={covered} style={[styles.fill, covered && styles.unseen]}>
        {state !== 'launching' && children}
      </View>
      {/* iOS presents a modal screen outside its parent, so there the cover is needed in the background too. */}
      {(Platform.OS === 'ios' ? covered : locked) && (
        <Overlay label={t('lock.locked')} onDismiss={BackHandler.exitApp}>
          <View
            accessibilityViewIsModal
            style={[styles.fill, styles.cover, { backgroundColor: palette.page }]}
          >
            <Logo size={88} />
            <Text heading={1} size="title" weight="bold" centered>
              {t('lock.locked')}
            </Text>
            <View style={styles.button}>
              <Button label={t('lock.unlock')} onPress={unlock} />
            </View>
          </View>
        </Overlay>
      )}
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none', ...(Platform.OS === 'web' && { visibility: 'hidden' }) },
  cover: { alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  button: { width: '100%', maxWidth: 280, paddingTop: 16 },
});
