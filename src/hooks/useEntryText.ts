import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { unitOf } from '@/domain/metrics';
import type { EntryValues } from '@/domain/model';
import { history } from '@/locales/history';

/** An entry in words: "Today, 07:12" and "74.4 kg, waist 84.5 cm". */
export function useEntryText(): (entry: EntryValues) => { when: string; values: string } {
  const { format } = useLocale();
  const { unitSystem } = useProfile();
  return ({ takenAt, weightKg, waistCm }) => ({
    when: format.moment(takenAt),
    values: [
      weightKg && format.quantity(weightKg, unitOf('weight', unitSystem)),
      waistCm && `${history.waist} ${format.quantity(waistCm, unitOf('waist', unitSystem))}`,
    ]
      .filter(Boolean)
      .join(', '),
  });
}
