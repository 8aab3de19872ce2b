import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { useServices } from '@/context/services';
import { suddenJump } from '@/domain/jump';
import { unitOf } from '@/domain/metrics';
import type { EntryCursor, EntryValues } from '@/domain/model';
import { fromUnit, shownChange } from '@/domain/units';
import { readNeighbour } from '@/hooks/data/entries';
import { editor } from '@/locales/editor';

/** True unless the weight looks like a slip and the person takes it back. */
export function useJumpQuestion(): (values: EntryValues, place: EntryCursor) => Promise<boolean> {
  const { repository } = useServices();
  const { format } = useLocale();
  const confirm = useConfirm();
  const unit = unitOf('weight', useProfile().unitSystem);
  return async (values, place) => {
    const neighbours = await Promise.all(
      (['before', 'after'] as const).map((side) => readNeighbour(repository, 'weightKg', side, place)),
    );
    const jump = suddenJump(
      values,
      neighbours.filter((neighbour) => neighbour !== null),
    );
    if (!jump || !values.weightKg) return true;
    const change = shownChange(jump.fromKg, values.weightKg, unit);
    return confirm({
      title: editor.jump(format.quantity(fromUnit(Math.abs(change), unit), unit), change < 0, jump.side),
      message: editor.jumpDetail(format.quantity(values.weightKg, unit), format.quantity(jump.fromKg, unit)),
      confirm: editor.saveAnyway,
      harmless: true,
    });
  };
}
