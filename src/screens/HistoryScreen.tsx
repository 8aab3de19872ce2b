import type { ReactElement } from 'react';

import { HistoryList } from '@/components/history/HistoryList';
import { NoEntries } from '@/components/history/NoEntries';
import { ReadFailure } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabFrame, TabPage, TabTitle } from '@/components/ui/TabPage';
import { useLocale } from '@/context/locale';
import { useHistory } from '@/hooks/data/history';

export function HistoryScreen(): ReactElement {
  const { t } = useLocale();
  const { items, loadMore, retry } = useHistory();

  if (items?.length && !retry) {
    return (
      <TabFrame>
        <HistoryList items={items} onNearEnd={loadMore} />
      </TabFrame>
    );
  }
  return (
    <TabPage>
      <TabTitle title={t('common.tabs.History')} />
      {retry ? (
        <ReadFailure onRetry={retry} />
      ) : items ? (
        <NoEntries />
      ) : (
        [0, 1, 2, 3].map((row) => <Skeleton key={row} card height={69} />)
      )}
    </TabPage>
  );
}
