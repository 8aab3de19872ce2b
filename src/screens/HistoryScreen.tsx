import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { HistoryList } from '@/components/history/HistoryList';
import { NoEntries } from '@/components/history/NoEntries';
import { SearchField } from '@/components/history/SearchField';
import { RoundButton } from '@/components/ui/Button';
import { Notice, ReadFailure } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabFrame, TabTitle } from '@/components/ui/TabPage';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import type { Day } from '@/domain/days';
import { useHistory, useSearch } from '@/hooks/data/history';
import { useEntryCount } from '@/hooks/data/readings';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { CARD_GAP, GUTTER } from '@/theme/layout';

export function HistoryScreen({ route: { params } }: { route: { params?: { month?: Day } } }): ReactElement {
  const navigation = useNavigation();
  const { t, today } = useLocale();
  const { clearance } = useTabBarSpace();
  const [typed, setTyped] = useState('');
  // Each choice of a month starts a list of its own, even if it is the same month again.
  const [visit, setVisit] = useState({ params, number: 0 });
  if (params !== visit.params) {
    setVisit({ params, number: visit.number + 1 });
    if (params?.month !== undefined) setTyped('');
  }

  const search = useSearch(typed.trim());
  const history = useHistory({ search, start: params?.month, visit: visit.number });
  const { items, view, retry } = history;
  // Counting reads every note, so the first rows go before it.
  const found = useEntryCount(view?.search ? { search: view.search } : undefined);
  const blank = items?.length === 0 && !typed && !view?.search;
  const toToday = (): void => navigation.dispatch(CommonActions.setParams({ month: undefined }));

  function type(text: string): void {
    setTyped(text);
    if (params?.month !== undefined) toToday();
  }

  function instead(): ReactNode {
    if (retry) return <ReadFailure onRetry={retry} />;
    if (!items) return [0, 1, 2, 3].map((row) => <Skeleton key={row} card height={69} />);
    return blank ? (
      <NoEntries />
    ) : (
      <Notice
        icon="search"
        tint="indigo"
        title={t('history.notFoundTitle')}
        detail={t('history.notFoundDetail', { search })}
      />
    );
  }

  return (
    <TabFrame>
      <View style={styles.head}>
        <TabTitle title={t('common.tabs.History')}>
          {params?.month !== undefined && (
            <RoundButton label={t('common.backToToday')} icon="arrow-up" onPress={toToday} />
          )}
          {!blank && (
            <RoundButton
              label={t('months.title')}
              icon="calendar-outline"
              onPress={() =>
                navigation.navigate('Month', {
                  tab: 'History',
                  metric: 'weight',
                  around: params?.month ?? today,
                })
              }
            />
          )}
        </TabTitle>
        {!blank && <SearchField text={typed} onChange={type} />}
        {view?.search && items?.length ? (
          <Text role={found ? 'status' : undefined} size="caption" tone="muted" style={styles.count}>
            {found ? t('common.entries', { count: found }) : '\u00a0'}
          </Text>
        ) : null}
      </View>
      {items?.length && !retry ? (
        <HistoryList key={view?.visit} history={history} clearance={clearance} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          contentContainerStyle={[styles.head, styles.instead, { paddingBottom: clearance }]}
        >
          {instead()}
        </ScrollView>
      )}
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: CARD_GAP },
  count: { paddingHorizontal: 4 },
  instead: { paddingTop: CARD_GAP },
});
