import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import type { Day } from '@/domain/days';
import type { HistoryItem } from '@/domain/history';
import type { History } from '@/hooks/data/history';
import { GUTTER } from '@/theme/layout';

import { OrderedCell } from './OrderedCell';
import { SwipeRow } from './SwipeRow';

function MonthHeader({ day }: { day: Day }): ReactElement {
  const { format } = useLocale();
  return (
    <View style={styles.month}>
      <SectionLabel title={format.monthHeading(day)} />
    </View>
  );
}

/** `clearance` is the room under the last row. */
export function HistoryList({
  history: { items, view, loadMore },
  clearance,
}: {
  history: History;
  clearance: number;
}): ReactElement {
  const list = useRef<FlashListRef<HistoryItem>>(null);
  const search = view?.search;
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  return (
    <FlashList
      ref={list}
      testID="history-list"
      data={items}
      renderItem={({ item }) =>
        item.kind === 'month' ? <MonthHeader day={item.month} /> : <SwipeRow item={item} search={search} />
      }
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      CellRendererComponent={OrderedCell}
      onStartReached={() => loadMore('newer')}
      onStartReachedThreshold={2}
      onEndReached={() => loadMore('older')}
      onEndReachedThreshold={2}
      // A list that starts in the past holds its place as rows load above. From the top, that would hide a new entry.
      maintainVisibleContentPosition={{ disabled: view?.start === undefined }}
      keyboardShouldPersistTaps="handled"
      // A browser takes every scroll for a drag, a new search's too.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: clearance }}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: 10 },
});
