import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { historyItems, type HistoryItem, type HistoryPage } from '@/domain/history';
import type { EntryCursor } from '@/domain/model';
import { HISTORY_PAGE, readHistoryPage } from '@/services/database/pages';

import { ENTRIES } from './queryClient';

const toItems = ({ pages }: InfiniteData<HistoryPage>): HistoryItem[] => historyItems(pages);

interface History {
  items?: HistoryItem[];
  loadMore(): void;
  /** Given while the database cannot be read. */
  retry?: () => void;
}

export function useHistory(): History {
  const { repository } = useServices();
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: [ENTRIES, 'history'],
    queryFn: ({ pageParam }: { pageParam: EntryCursor | undefined }) =>
      readHistoryPage(repository, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page): EntryCursor | undefined => page.entries[HISTORY_PAGE - 1],
    select: toItems,
  });

  // A refresh under way must finish, or a deleted row would stay; if that is all that ran, the page follows it.
  async function loadMore(): Promise<void> {
    const after = await fetchNextPage({ cancelRefetch: false });
    if (after.hasNextPage && (after.data?.length ?? 0) < (data?.length ?? 0) + HISTORY_PAGE)
      await fetchNextPage({ cancelRefetch: false });
  }

  return { items: data, loadMore: () => void loadMore(), retry: isError ? () => void refetch() : undefined };
}
