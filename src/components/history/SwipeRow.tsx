import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/locale';
import type { HistoryEntry } from '@/domain/history';
import { useFailure } from '@/hooks/useFailure';
import { useOpen } from '@/hooks/useOpen';
import { useRemoveEntry } from '@/hooks/useRemoveEntry';
import { RADIUS } from '@/theme/layout';
import { DESTRUCTIVE } from '@/theme/palette';

import { EntryCard } from './EntryCard';
import { SWIPE_WIDTH, useSwipe } from './useSwipe';

export function SwipeRow({ item, search }: { item: HistoryEntry; search?: string }): ReactElement {
  const { t } = useLocale();
  const { announceFailure } = useFailure();
  const open = useOpen();
  const remove = useRemoveEntry();
  const { gesture, offset, phase, close } = useSwipe(item.key);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // A swipe by mouse ends in a click, which arrives while the row is still moving.
  function press(): void {
    if (phase === 'closed') open.entry(item.key);
    if (phase === 'open') close();
  }

  function askToDelete(): void {
    close();
    remove(item.entry).catch((error) => announceFailure(t('editor.deleteFailed'), error));
  }

  return (
    <View style={styles.row}>
      {phase !== 'closed' && (
        <Touchable label={t('common.delete')} onPress={askToDelete} style={styles.delete}>
          <Icon name="trash" size={20} color={DESTRUCTIVE.text} />
          <Text size="small" weight="semibold" maxScale={1.5} style={styles.label}>
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={slide}>
          <EntryCard item={item} search={search} onPress={press} onDelete={askToDelete} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 8, borderRadius: RADIUS.card, overflow: 'hidden' },
  delete: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SWIPE_WIDTH + RADIUS.card,
    paddingLeft: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DESTRUCTIVE.fill,
  },
  label: { color: DESTRUCTIVE.text },
});
