import type { ReactElement } from 'react';

import { CornerButton, PillButton } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { useLocale } from '@/context/locale';
import type { EntryCursor } from '@/domain/model';
import { useEntryBefore } from '@/hooks/data/entries';
import { useOverview } from '@/hooks/data/readings';

import { BmiPreview } from './BmiPreview';
import type { AmountField } from './fields';
import { RulerCard } from './RulerCard';

/** Where the ruler rests before there is any weight. */
export const FIRST_RESTING_KG = 70;

interface Props {
  field: AmountField;
  place: EntryCursor;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function WeightCard({ field, place, autoFocus, onSubmit }: Props): ReactElement {
  const { t } = useLocale();
  const lastKg = useEntryBefore('weightKg', place)?.weightKg;
  const newestKg = useOverview().data?.weightKg.newest?.value;

  return (
    <RulerCard
      field={field}
      resting={lastKg ?? newestKg ?? FIRST_RESTING_KG}
      autoFocus={autoFocus}
      onSubmit={onSubmit}
    >
      <Divider />
      <BmiPreview weightKg={field.value}>
        {lastKg ? (
          <PillButton
            icon="repeat"
            label={t('editor.sameAsLast', { weight: field.measure.text(lastKg) })}
            onPress={() => field.onChange(lastKg)}
          />
        ) : null}
      </BmiPreview>
      {field.texts.some(Boolean) && (
        <CornerButton
          label={t('editor.clearWeight')}
          icon="close-circle-outline"
          onPress={() => field.onChange(field.measure.textsOf(null))}
        />
      )}
    </RulerCard>
  );
}
