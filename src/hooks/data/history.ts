import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services';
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
import type { Repository } from '@/services/database/repository';
import { attempt } from '@/services/report';

const HISTORY = 'history';
const PAGE = 60;

function readPage(
  repository: Repository,
  direction: Direction,
  edge?: EntryCursor,
): Promise<ComparedEntry[]> {
  return repository.listCompared({ [direction === 'older' ? 'before' : 'after']: edge, limit: PAGE });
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
  for (const [queryKey, stretch] of client.getQueriesData<Stretch>({ queryKey: [HISTORY] })) {
    if (!stretch) return restartHistory(client);
    const ids = touchedBy(stretch, places);
    await orRestart(
      client,
      repository.listCompared({ ids }).then((fresh) => {
        client.setQueryData<Stretch>(queryKey, (held) => held && refreshed(held, ids, fresh));
      }),
    );
  }
}

interface History {
  items?: HistoryItem[];
  loadMore(direction: Direction): void;
  /** Given while the database cannot be read. */
  retry?: () => void;
}

/** The history from its newest entry or from `start`, growing a page at a time either way. */
export function useHistory(start?: EntryCursor): History {
  const { repository } = useServices();
  const client = useQueryClient();
  const queryKey = [HISTORY, start];
  const { data, isError, refetch } = useQuery({
    queryKey,
    gcTime: 0,
    structuralSharing: false,
    queryFn: async () =>
      extended(
        { rows: [], newer: start ?? null, older: null },
        'older',
        await readPage(repository, 'older', start),
        PAGE,
      ),
  });

  async function loadMore(direction: Direction): Promise<void> {
    const edge = data?.[direction];
    if (!edge) return;
    const page = await readPage(repository, direction, edge);
    client.setQueryData<Stretch>(queryKey, (held) =>
      held?.[direction] === edge ? extended(held, direction, page, PAGE) : undefined,
    );
  }

  return {
    items: data && historyItems(data.rows),
    loadMore: (direction) => void orRestart(client, loadMore(direction)),
    retry: isError ? () => void refetch() : undefined,
  };
}
