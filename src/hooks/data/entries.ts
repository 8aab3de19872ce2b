import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { dayOf, lastDays, type Day, type DayValue } from '@/domain/days';
import type { BodyField, EntryCursor, EntryValues, Measurement } from '@/domain/model';
import { readingOf, type Readings } from '@/domain/readings';
import { round } from '@/domain/rounding';
import { inBatches } from '@/domain/transfer/batches';
import type { Repository } from '@/services/database/repository';

import { refreshHistory, restartHistory } from './history';

/** Begins the key of each query that a write to an entry outdates. History keeps its own rows up to date. */
const ENTRIES = 'entries';
const SPARKLINE_DAYS = 30;

/** A value's newest two readings, and its days in the month up to the newest. */
export interface Recent extends Readings {
  previous: DayValue | null;
}

type Overview = Record<BodyField, Recent>;

async function readRecent(repository: Repository, field: BodyField, today: Day): Promise<Recent> {
  const [last, beforeLast] = await repository.listMeasurements({
    having: field,
    days: { to: today },
    limit: 2,
  });
  const newest = readingOf(last, field);
  const days = newest ? await repository.dailyMeans(field, lastDays(SPARKLINE_DAYS, newest.day)) : [];
  return { newest, previous: readingOf(beforeLast, field), days };
}

/** All that Today needs, at a cost that does not grow with the history. */
export function overviewQuery(
  repository: Repository,
  today: Day,
): { queryKey: unknown[]; queryFn(): Promise<Overview> } {
  return {
    queryKey: [ENTRIES, 'overview', today],
    queryFn: async () => {
      const [weightKg, waistCm] = await Promise.all([
        readRecent(repository, 'weightKg', today),
        readRecent(repository, 'waistCm', today),
      ]);
      return { weightKg, waistCm };
    },
  };
}

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    ...overviewQuery(useServices().repository, useLocale().today),
    placeholderData: keepPreviousData,
  });
}

/** A value's whole history as one number a day, from which every period is cut. Read only while on screen. */
export function useBodyReadings(field: BodyField): UseQueryResult<Readings> {
  const { repository } = useServices();
  const { today } = useLocale();
  return useQuery({
    queryKey: [ENTRIES, 'days', field, today],
    enabled: useIsFocused(),
    structuralSharing: false,
    queryFn: async () => {
      const [days, [last]] = await Promise.all([
        repository.dailyMeans(field, { to: today }),
        repository.listMeasurements({ having: field, days: { to: today }, limit: 1 }),
      ]);
      return { days, newest: readingOf(last, field) };
    },
  });
}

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
function useEntriesChanged(): (places?: readonly EntryCursor[]) => Promise<void> {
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
    mutationFn: ({ id }: EntryCursor) => repository.deleteMeasurement(id),
    onSuccess: (_, entry) => changed([entry]),
  }).mutateAsync;
}

export function useAddEntries(
  onProgress: (share: number) => void,
): (entries: readonly EntryValues[]) => Promise<void> {
  const { repository } = useServices();
  const changed = useEntriesChanged();
  return useMutation({
    mutationFn: (entries: readonly EntryValues[]) =>
      repository.addMeasurements(inBatches(entries, randomUUID, new Date()), (written) =>
        onProgress(round(written / entries.length, 2)),
      ),
    onSuccess: () => changed(),
  }).mutateAsync;
}
