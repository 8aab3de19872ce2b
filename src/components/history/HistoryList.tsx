import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/Section';
import { TabTitle } from '@/components/ui/TabPage';
import { useLocale } from '@/context/locale';
import type { Day } from '@/domain/days';
import type { Direction, HistoryItem } from '@/domain/history';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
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

const renderItem = ({ item }: { item: HistoryItem }): ReactElement =>
  item.kind === 'month' ? <MonthHeader day={item.month} /> : <SwipeRow item={item} />;

export function HistoryList({
  items,
  onNearEnd,
}: {
  items: HistoryItem[];
  onNearEnd: (direction: Direction) => void;
}): ReactElement {
  const { t } = useLocale();
  const { clearance } = useTabBarSpace();
  const list = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      CellRendererComponent={OrderedCell}
      onStartReached={() => onNearEnd('newer')}
      onStartReachedThreshold={2}
      onEndReached={() => onNearEnd('older')}
      onEndReachedThreshold={2}
      // Anchored to its old top row, the list would hide a new month's first entry above itself.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={<TabTitle title={t('common.tabs.History')} />}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: clearance }}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: 10 },
});
