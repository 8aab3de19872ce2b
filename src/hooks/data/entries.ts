import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/context/services';
import { dayOf } from '@/domain/days';
import type { BodyField, EntryCursor, Measurement } from '@/domain/model';
import type { Repository } from '@/services/database/repository';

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
