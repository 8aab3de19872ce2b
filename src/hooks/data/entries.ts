import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';

import { useServices } from '@/context/services';
import { dayOf } from '@/domain/days';
import type { BodyField, EntryCursor, EntryValues, ImportedValues, Measurement } from '@/domain/model';
import { round } from '@/domain/rounding';
import { inBatches } from '@/domain/transfer/batches';
import type { Repository } from '@/services/database/repository';

import { WRITE } from './client';
import { refreshHistory, restartHistory } from './history';

/** Begins the key of each query that a write to an entry outdates. History keeps its own rows up to date. */
export const ENTRIES = 'entries';

/** An entry as it is stored when the editor opens, never as a list remembers it. Null if it has been deleted. */
export function useEntry(id: string): UseQueryResult<Measurement | null> {
  const { repository } = useServices();
  const opening = useId();
  return useQuery({
    queryKey: ['entry', id, opening],
    gcTime: 0,
    queryFn: async () => (await repository.listMeasurements({ ids: [id] }))[0] ?? null,
  });
}

/** The nearest other entry with a value, on one side of a place. One dated after today does not count. */
export async function readNeighbour(
  repository: Repository,
  having: BodyField,
  side: 'before' | 'after',
  place: EntryCursor,
): Promise<Measurement | null> {
  const found = await repository.listMeasurements({
    having,
    [side]: place,
    days: { to: dayOf(new Date()) },
    limit: 2,
  });
  return found.filter(({ id }) => id !== place.id).at(side === 'before' ? 0 : -1) ?? null;
}

/** Undefined until it is known. */
export function useEntryBefore(having: BodyField, place: EntryCursor): Measurement | null | undefined {
  const { repository } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['entryBefore', having, place],
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryFn: () => readNeighbour(repository, having, 'before', place),
  });
  return isError ? null : data;
}

/** Shows a write on every screen. `places` are where one entry was and is; without them, any may have changed. */
export function useEntriesChanged(): (places?: readonly EntryCursor[]) => Promise<void> {
  const { repository } = useServices();
  const client = useQueryClient();
  return async (places) => {
    if (places) await refreshHistory(client, repository, places);
    else restartHistory(client);
    // A first read that is still under way would otherwise land, as fresh, with what it saw before the write.
    void client.cancelQueries({ queryKey: [ENTRIES] });
    void client.invalidateQueries({ queryKey: [ENTRIES] });
  };
}

export function useInsertEntry(): (entry: Measurement) => Promise<void> {
  const { repository } = useServices();
  const changed = useEntriesChanged();
  return useMutation({
    mutationKey: WRITE,
    mutationFn: (entry: Measurement) => repository.saveMeasurement(entry),
    onSuccess: (_, entry) => changed([entry]),
  }).mutateAsync;
}

interface Update {
  entry: EntryCursor;
  changes: Partial<EntryValues>;
}

/** Gives null if the entry has been deleted. */
export function useUpdateEntry(): (update: Update) => Promise<Measurement | null> {
  const { repository } = useServices();
  const changed = useEntriesChanged();
  return useMutation({
    mutationKey: WRITE,
    mutationFn: ({ entry, changes }: Update) =>
      repository.updateMeasurement(entry.id, { ...changes, updatedAt: new Date().toISOString() }),
    onSuccess: (stored, { entry }) => changed([entry, stored ?? entry]),
  }).mutateAsync;
}

/** Gives the entry as it was stored. */
export function useDeleteEntry(): (entry: EntryCursor) => Promise<Measurement | null> {
  const { repository } = useServices();
  const changed = useEntriesChanged();
  return useMutation({
    mutationKey: WRITE,
    mutationFn: ({ id }: EntryCursor) => repository.deleteMeasurement(id),
    onSuccess: (_, entry) => changed([entry]),
  }).mutateAsync;
}

export function useAddEntries(
  onProgress: (share: number) => void,
): (entries: readonly ImportedValues[]) => Promise<void> {
  const { repository } = useServices();
  const changed = useEntriesChanged();
  return useMutation({
    mutationKey: WRITE,
    mutationFn: (entries: readonly ImportedValues[]) =>
      repository.addMeasurements(inBatches(entries, randomUUID, new Date()), (written) =>
        onProgress(round(written / entries.length, 2)),
      ),
    onSuccess: () => changed(),
  }).mutateAsync;
}

export function useRemoveImport(): () => ReturnType<Repository['undoImport']> {
  const { repository } = useServices();
  const changed = useEntriesChanged();
  return useMutation({
    mutationKey: WRITE,
    mutationFn: () => repository.undoImport(),
    onSuccess: () => changed(),
  }).mutateAsync;
}
