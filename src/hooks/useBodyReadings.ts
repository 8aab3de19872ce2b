import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import type { BodyField } from '@/domain/model';
import { readingOf, type Readings } from '@/domain/readings';

import { ENTRIES } from './queryClient';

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
