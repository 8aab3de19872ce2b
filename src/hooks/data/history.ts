import {
  keepPreviousData,
  useIsFetching,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { startOf, type Day } from '@/domain/days';
import { cursorAfter } from '@/domain/entryOrder';
import {
  extended,
  historyItems,
  refreshed,
  touchedBy,
  type ComparedEntry,
  type Direction,
  type HistoryItem,
  type Stretch,
} from '@/domain/history';
import type { EntryCursor } from '@/domain/model';
import type { EntryFilter, Repository } from '@/services/database/repository';
import { attempt } from '@/services/report';

const HISTORY = 'history';
const PAGE = 60;

/** Which entries to list, and the day to start from if not the newest. */
export interface HistoryView extends Pick<EntryFilter, 'search' | 'days'> {
  start?: Day;
  /** Tells apart two lists that start alike. */
  visit?: number;
}

type Listed = Stretch & { view: HistoryView };

function readPage(
  repository: Repository,
  view: HistoryView,
  direction: Direction,
  edge?: EntryCursor,
): Promise<ComparedEntry[]> {
  return repository.listCompared({
    ...view,
    [direction === 'older' ? 'before' : 'after']: edge,
    limit: PAGE,
  });
}

export function restartHistory(client: QueryClient): void {
  void client.resetQueries({ queryKey: [HISTORY] });
}

/** A list that has missed a read starts afresh, which shows the failure if it lasts. */
async function orRestart(client: QueryClient, read: Promise<void>): Promise<void> {
  if (!(await attempt('reading history', read))) restartHistory(client);
}

/** Reads again only the rows that a write at these places can alter, so its cost is the same however far one scrolled. */
export async function refreshHistory(
  client: QueryClient,
  repository: Repository,
  places: readonly EntryCursor[],
): Promise<void> {
  for (const [queryKey, stretch] of client.getQueriesData<Listed>({ queryKey: [HISTORY] })) {
    if (!stretch) return restartHistory(client);
    const ids = touchedBy(stretch, places);
    await orRestart(
      client,
      repository.listCompared({ ...stretch.view, ids }).then((fresh) => {
        client.setQueryData<Listed>(queryKey, (held) => held && refreshed(held, ids, fresh));
      }),
    );
  }
}

export interface History {
  /** The last view's stay until the next one's are read. */
  items?: HistoryItem[];
  view?: HistoryView;
  loadMore(direction: Direction): void;
  /** Given while the database cannot be read. */
  retry?: () => void;
}

/** The list grows a page at a time either way. */
export function useHistory(view: HistoryView): History {
  const { repository } = useServices();
  const client = useQueryClient();
  const queryKey = [HISTORY, view];
  const { data, isError, refetch } = useQuery({
    queryKey,
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
    queryFn: async (): Promise<Listed> => {
      const start =
        view.start === undefined
          ? undefined
          : cursorAfter(new Date(startOf(view.start + 1).getTime() - 1).toISOString());
      return extended(
        { view, rows: [], newer: start ?? null, older: null },
        'older',
        await readPage(repository, view, 'older', start),
        PAGE,
      );
    },
  });

  async function loadMore(direction: Direction): Promise<void> {
    const edge = data?.[direction];
    if (!edge) return;
    const page = await readPage(repository, view, direction, edge);
    client.setQueryData<Listed>(queryKey, (held) =>
      held?.[direction] === edge ? extended(held, direction, page, PAGE) : undefined,
    );
  }

  return {
    view: data?.view,
    items: data && historyItems(data.rows),
    loadMore: (direction) => void orRestart(client, loadMore(direction)),
    retry: isError ? () => void refetch() : undefined,
  };
}

/** What was typed, once the search before it has ended. Letters typed meanwhile share one pass over the notes. */
export function useSearch(typed: string): string {
  const [search, setSearch] = useState(typed);
  const reading = useIsFetching({
    predicate: ({ queryKey: [key, kind] }) => key === HISTORY || kind === 'count',
  });
  if (search !== typed && (reading === 0 || !typed)) setSearch(typed);
  return search;
}
