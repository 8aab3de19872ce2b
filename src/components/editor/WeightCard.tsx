import type { ReactElement } from 'react';

import { BigInput } from '@/components/ui/BigInput';
import { CornerButton, PillButton } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Ruler } from '@/components/ui/ruler/Ruler';
import type { RulerScale } from '@/components/ui/ruler/scale';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { unitOf } from '@/domain/metrics';
import type { EntryCursor } from '@/domain/model';
import { fromUnit, toUnit } from '@/domain/units';
import { shownLimits } from '@/domain/validation';
import { useEntryBefore, useOverview } from '@/hooks/data/entries';
import { editor } from '@/locales/editor';
import { METRIC_NAMES, UNIT_SYMBOLS } from '@/locales/metrics';
import { withUnit } from '@/locales/numberFormat';

import { BmiPreview } from './BmiPreview';
import { RulerCard } from './RulerCard';
import type { EntryForm } from './useEntryForm';

/** Where the ruler rests before there is any weight. */
const FIRST_RESTING_KG = 70;

interface Props {
  form: EntryForm;
  place: EntryCursor;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function WeightCard({ form, place, autoFocus, onSubmit }: Props): ReactElement {
  const { format } = useLocale();
  const unit = unitOf('weight', useProfile().unitSystem);
  const field = form.field('weightKg');
  const { weightKg } = form;
  const lastKg = useEntryBefore('weightKg', place)?.weightKg;
  const newestKg = useOverview().data?.weightKg.newest?.value;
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
      cue={field.cue}
      fields={
        <BigInput
          label={editor.fieldIn(label, UNIT_SYMBOLS[unit])}
          unit={UNIT_SYMBOLS[unit]}
          value={field.text}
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
          value={toUnit(weightKg ?? lastKg ?? newestKg ?? FIRST_RESTING_KG, unit)}
          idle={weightKg === null}
          onChange={(value) => form.setWeight(fromUnit(value, unit))}
        />
      }
    >
      <Divider />
      <BmiPreview weightKg={weightKg}>
        {lastKg ? (
          <PillButton
            icon="repeat"
            label={editor.sameAsLast(format.quantity(lastKg, unit))}
            onPress={() => form.setWeight(lastKg)}
          />
        ) : null}
      </BmiPreview>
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
