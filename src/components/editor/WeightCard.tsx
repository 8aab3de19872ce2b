import type { ReactElement } from 'react';

import { CornerButton } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { BigInput } from '@/components/ui/Input';
import { Ruler } from '@/components/ui/ruler/Ruler';
import type { RulerScale } from '@/components/ui/ruler/scale';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { unitOf } from '@/domain/metrics';
import { toUnit } from '@/domain/units';
import { shownLimits } from '@/domain/validation';
import type { FormField } from '@/hooks/useEntryForm';
import { useOverview } from '@/hooks/useOverview';
import { editor } from '@/locales/editor';
import { METRIC_NAMES, UNIT_SYMBOLS } from '@/locales/metrics';
import { withUnit } from '@/locales/numberFormat';

import { BmiPreview } from './BmiPreview';
import { RulerCard } from './RulerCard';

/** Where the ruler rests before there is any weight. */
const FIRST_RESTING_KG = 70;

interface Props {
  field: FormField;
  weightKg: number | null;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function WeightCard({ field, weightKg, autoFocus, onSubmit }: Props): ReactElement {
  const { format } = useLocale();
  const unit = unitOf('weight', useProfile().unitSystem);
  const restingKg = useOverview().data?.weightKg.newest?.value ?? FIRST_RESTING_KG;
  const { label } = METRIC_NAMES.weight;
  const scale: RulerScale = {
    limits: shownLimits('weightKg', unit),
    ticksPerUnit: 10,
    labelEvery: 10,
    markEvery: 5,
    labelOf: format.short,
    spokenOf: (value) => withUnit(format.number(value, 1), unit),
  };

  return (
    <RulerCard
      title={label}
      error={field.error}
      fields={
        <BigInput
          label={editor.fieldIn(label, UNIT_SYMBOLS[unit])}
          unit={UNIT_SYMBOLS[unit]}
          value={field.text}
          placeholder={format.amount(restingKg, unit)}
          autoFocus={autoFocus}
          onChangeText={field.onChange}
          onBlur={field.onLeave}
          onSubmitEditing={onSubmit}
        />
      }
      ruler={
        <Ruler
          label={editor.ruler(label)}
          scale={scale}
          value={toUnit(weightKg ?? restingKg, unit)}
          onChange={(value) => field.onChange(format.number(value, 1))}
        />
      }
    >
      <Divider />
      <BmiPreview weightKg={weightKg} />
      {field.text !== '' && (
        <CornerButton
          label={editor.clearWeight}
          icon="close-circle-outline"
          onPress={() => field.onChange('')}
        />
      )}
    </RulerCard>
  );
}
