import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HistoryEntry } from '@/domain/history';
import { useEntryWrites } from '@/hooks/useEntryWrites';
import { useOpen } from '@/hooks/useOpen';
import { common } from '@/locales/common';
import { editor } from '@/locales/editor';
import { toast } from '@/services/toast';
import { RADIUS } from '@/theme/layout';
import { DESTRUCTIVE } from '@/theme/palette';

import { EntryCard } from './EntryCard';

export function SwipeRow({ item }: { item: HistoryEntry }): ReactElement {
  const open = useOpen();
  const { remove } = useEntryWrites();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useRecyclingState(false, [item.key]);
  // A swipe by mouse ends in a click, which is no tap.
  const dragging = useRef(false);

  // FlashList hands this component on to other rows, open or not.
  useLayoutEffect(() => {
    const row = swipeable.current;
    return swiped ? () => row?.reset() : undefined;
  }, [swiped]);

  function startDrag(): void {
    dragging.current = true;
    setSwiped(true, true);
  }
  function settle(isOpen: boolean): void {
    dragging.current = false;
    setSwiped(isOpen, true);
  }
  function press(): void {
    if (!swiped) open.entry(item.entry);
    else if (!dragging.current) swipeable.current?.close();
  }
  function askToDelete(): void {
    swipeable.current?.close();
    remove(item.entry).catch(() => toast.failed(editor.deleteFailed));
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={startDrag}
      onSwipeableCloseStartDrag={startDrag}
      onSwipeableOpen={() => settle(true)}
      onSwipeableClose={() => settle(false)}
      renderRightActions={() => (
        <View style={styles.slot}>
          {swiped && (
            <Touchable label={common.delete} onPress={askToDelete} style={styles.delete}>
              <Icon name="trash" size={20} color={DESTRUCTIVE.text} />
              <Text size="caption" weight="semibold" maxScale={1.5} style={styles.label}>
                {common.delete}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      <EntryCard item={item} onPress={press} onDelete={askToDelete} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 8, borderRadius: RADIUS.card },
  slot: { width: 92, paddingLeft: 8 },
  delete: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
    backgroundColor: DESTRUCTIVE.fill,
  },
  label: { color: DESTRUCTIVE.text },
});
