import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { unitOf } from '@/domain/metrics';
import type { EntryValues } from '@/domain/model';
import { history } from '@/locales/history';

interface EntryText {
  /** Today, 07:12 */
  when: string;
  /** 74.4 kg, waist 84.5 cm */
  values: string;
  /** waist 84.5 cm */
  waist: string | null;
  /** The note's first line. */
  note: string | undefined;
}

export function useEntryText(): (entry: EntryValues) => EntryText {
  const { format } = useLocale();
  const { unitSystem } = useProfile();
  return ({ takenAt, weightKg, waistCm, note }) => {
    const weight = weightKg === null ? null : format.quantity(weightKg, unitOf('weight', unitSystem));
    const waist =
      waistCm === null ? null : `${history.waist} ${format.quantity(waistCm, unitOf('waist', unitSystem))}`;
    return {
      when: format.moment(takenAt),
      values: [weight, waist].filter(Boolean).join(', '),
      waist,
      note: note?.split('\n')[0],
    };
  };
}
