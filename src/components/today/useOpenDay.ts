import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { noonOf, type Day } from '@/domain/days';
import { useAction } from '@/hooks/useAction';
import { useOpen } from '@/hooks/useOpen';

/** Today adds an entry. An earlier day opens its latest entry, or a new one at its noon. */
export function useOpenDay(): (day: Day) => void {
  const { repository } = useServices();
  const { t, today } = useLocale();
  const open = useOpen();
  return useAction(async (day: Day) => {
    if (day === today) return open.newEntry();
    const [entry] = await repository.listMeasurements({ days: { from: day, to: day }, limit: 1 });
    return entry ? open.entry(entry.id) : open.newEntry(noonOf(day).toISOString());
  }, t('faults.read.title')).run;
}
