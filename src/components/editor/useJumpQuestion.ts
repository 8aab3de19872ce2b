import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { suddenJump } from '@/domain/jump';
import type { EntryCursor, EntryValues } from '@/domain/model';
import { readNeighbour } from '@/hooks/data/entries';
import { useQuantity } from '@/hooks/useQuantity';
import { joinParts } from '@/locales/quantity';

/** True unless the weight looks like a slip and the person takes it back. */
export function useJumpQuestion(): (values: EntryValues, place: EntryCursor) => Promise<boolean> {
  const { t } = useLocale();
  const { repository } = useServices();
  const confirm = useConfirm();
  const weight = useQuantity('weight');
  return async (values, place) => {
    const neighbours = await Promise.all(
      (['before', 'after'] as const).map((side) => readNeighbour(repository, 'weightKg', side, place)),
    );
    const jump = suddenJump(
      values,
      neighbours.filter((neighbour) => neighbour !== null),
    );
    if (!jump || !values.weightKg) return true;
    const way = values.weightKg < jump.fromKg ? 'below' : 'above';
    return confirm({
      title: t(`editor.jump.${jump.side}.${way}`, {
        size: joinParts(weight.distance(jump.fromKg, values.weightKg)),
      }),
      message: t('editor.jumpDetail', {
        entered: weight.text(values.weightKg),
        other: weight.text(jump.fromKg),
      }),
      confirm: t('editor.saveAnyway'),
      harmless: true,
    });
  };
}
