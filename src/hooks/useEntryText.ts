import { useLocale } from '@/context/locale';
import type { EntryValues } from '@/domain/model';

import { useQuantity } from './useQuantity';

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
  const { t, format } = useLocale();
  const inWeight = useQuantity('weight');
  const inWaist = useQuantity('waist');
  return ({ takenAt, weightKg, waistCm, note }) => {
    const weight = weightKg === null ? null : inWeight.text(weightKg);
    const waist = waistCm === null ? null : t('history.waistOf', { value: inWaist.text(waistCm) });
    return {
      when: format.moment(takenAt),
      values: [weight, waist].filter(Boolean).join(', '),
      waist,
      note: note?.split('\n')[0],
    };
  };
}
