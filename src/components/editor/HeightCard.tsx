import type { ReactElement } from 'react';

import { BigInput } from '@/components/ui/BigInput';
import { Ruler } from '@/components/ui/ruler/Ruler';
import type { RulerScale } from '@/components/ui/ruler/scale';
import { useLocale } from '@/context/locale';
import { fromUnit, toFeetAndInches, toUnit } from '@/domain/units';
import { shownLimits } from '@/domain/validation';
import type { HeightForm } from '@/hooks/useHeightForm';
import { editor } from '@/locales/editor';
import { UNIT_SYMBOLS } from '@/locales/metrics';

import { RulerCard } from './RulerCard';

function footMarks(totalInches: number): string {
  const { feet, inches } = toFeetAndInches(fromUnit(totalInches, 'in'));
  return `${feet}′ ${inches}″`;
}

const SYSTEMS = {
  metric: {
    unit: 'cm',
    parts: [{ part: 'cm', label: editor.fieldIn(editor.height, UNIT_SYMBOLS.cm), symbol: UNIT_SYMBOLS.cm }],
    ticks: { ticksPerUnit: 1, labelEvery: 10, markEvery: 5, labelOf: String },
  },
  imperial: {
    unit: 'in',
    parts: [
      { part: 'feet', label: editor.feet, symbol: UNIT_SYMBOLS.ft },
      { part: 'inches', label: editor.inches, symbol: UNIT_SYMBOLS.in },
    ],
    ticks: { ticksPerUnit: 2, labelEvery: 6, markEvery: 2, labelOf: footMarks },
  },
} as const;

export function HeightCard({ form, onSubmit }: { form: HeightForm; onSubmit: () => void }): ReactElement {
  const { format } = useLocale();
  const { unit, parts, ticks } = SYSTEMS[form.system];
  const scale: RulerScale = {
    ...ticks,
    limits: shownLimits('heightCm', unit, ticks.ticksPerUnit),
    spokenOf: (value) => format.height(fromUnit(value, unit), form.system),
  };

  return (
    <RulerCard
      title={editor.height}
      error={form.error}
      cue={form.cue}
      fields={parts.map(({ part, label, symbol }) => (
        <BigInput
          key={part}
          label={label}
          unit={symbol}
          value={form.texts[part]}
          onChangeText={(text) => form.type(part, text)}
          onBlur={form.onLeave}
          onSubmitEditing={part === 'feet' ? undefined : () => onSubmit()}
        />
      ))}
      ruler={
        <Ruler
          key={unit}
          label={editor.ruler(editor.height)}
          scale={scale}
          value={toUnit(form.cm ?? form.restingCm, unit)}
          idle={form.cm === null}
          onChange={(value) => form.slide(fromUnit(value, unit))}
        />
      }
    />
  );
}
