import { useNavigation } from '@react-navigation/native';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { noonOf, type Day } from '@/domain/days';

import { useAction } from './useAction';
import { useOpen } from './useOpen';

/** Opens a day's entry, the list of them if there are several, or else a new one, at noon of an earlier day. */
export function useOpenDay(): (day: Day) => void {
  const { repository } = useServices();
  const { t, today } = useLocale();
  const navigation = useNavigation();
  const open = useOpen();
  return useAction(async (day: Day) => {
    const [entry, another] = await repository.listMeasurements({ days: { from: day, to: day }, limit: 2 });
    if (another) navigation.navigate('Day', { day });
    else if (entry) open.entry(entry.id);
    else open.newEntry(day === today ? undefined : noonOf(day).toISOString());
  }, t('faults.read.title')).run;
}
