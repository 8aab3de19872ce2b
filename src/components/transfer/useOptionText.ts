import { useLocale } from '@/context/locale';
import type { ChoiceOption } from '@/domain/transfer/reading/choices';
import { useQuantity } from '@/hooks/useQuantity';

/** An option's name, and what tells it from the others. */
export function useOptionText(): (option: ChoiceOption) => { title: string; detail: string } {
  const { t } = useLocale();
  const weight = useQuantity('weight');
  const ours: Record<string, string | undefined> = { ...t('units'), ...t('transfer.options') };
  return ({ id, title, column, examples, count, aboutKg }) => {
    const about = aboutKg && t('transfer.about', { weight: weight.text(aboutKg) });
    return {
      title: title || about || (column ? t('transfer.column', { number: column }) : (ours[id] ?? id)),
      detail: [title && about, examples?.join(', '), count !== undefined && t('transfer.values', { count })]
        .filter(Boolean)
        .join(' · '),
    };
  };
}
