import { useLocale } from '@/context/locale';
import { FIRST_YEAR, MAX_NOTE_LENGTH, type EntryProblems } from '@/domain/validation';

import { useMeasure } from './useQuantity';

/** Puts what is wrong with an entry into words, whether it was typed or imported. */
export function useEntryMessages(): (
  problems: EntryProblems,
) => Partial<Record<keyof EntryProblems, string>> {
  const { t } = useLocale();
  const weight = useMeasure('weightKg');
  const waist = useMeasure('waistCm');
  return ({ takenAt, weightKg, waistCm, note, entry }) => ({
    takenAt: takenAt && t(`entryProblems.${takenAt}`, { year: FIRST_YEAR }),
    weightKg: weightKg && weight.explain(weightKg),
    waistCm: waistCm && waist.explain(waistCm),
    note: note && t('entryProblems.tooLong', { most: MAX_NOTE_LENGTH }),
    entry: entry && t('entryProblems.empty'),
  });
}
