import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { dayOf, type DayRange } from '@/domain/days';
import type { Measurement } from '@/domain/model';
import { useEntryCount, useReading } from '@/hooks/data/readings';
import type { EntryFilter } from '@/services/database/repository';

import type { SheetNotes } from './sheet';

const IN_PREVIEW = 10;

/** The notes of a range, newest first. With no range there are none. */
export function useSheetNotes(days: DayRange | undefined): {
  firstFew: SheetNotes;
  readAll(): Promise<SheetNotes>;
} {
  const { t, format } = useLocale();
  const { repository } = useServices();
  const filter: EntryFilter | undefined = days && { having: 'note', days };
  const read = async (limit?: number): Promise<Measurement[]> =>
    filter ? repository.listMeasurements({ ...filter, limit }) : [];
  const few = useReading(['notes', days], () => read(IN_PREVIEW)).data ?? [];
  const more = (useEntryCount(filter) ?? 0) - IN_PREVIEW;
  const title = t('summary.notes');
  const linesOf = (entries: Measurement[]): SheetNotes['lines'] =>
    entries.map(({ takenAt, note }) => ({ date: format.fullDate(dayOf(takenAt)), text: note ?? '' }));
  return {
    firstFew: {
      title,
      lines: [
        ...linesOf(few),
        ...(filter && more > 0 ? [{ date: t('summary.moreNotes', { count: more }), text: '' }] : []),
      ],
    },
    readAll: async () => ({ title, lines: linesOf(await read()) }),
  };
}
