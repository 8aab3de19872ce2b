import { useState } from 'react';

import { useLocale } from '@/context/locale';
import { readHeightDraft, type HeightDraft } from '@/domain/heightDraft';
import type { UnitSystem } from '@/domain/model';
import { toFeetAndInches } from '@/domain/units';
import { heightMessage } from '@/locales/problems';

const RESTING_CM = 170;
const BLANK: HeightDraft = { cm: '', feet: '', inches: '' };

export interface HeightForm {
  system: UnitSystem;
  texts: HeightDraft;
  /** The height that would be stored, while it is valid. */
  cm: number | null;
  /** Where the ruler rests without one. */
  restingCm: number;
  error?: string;
  /** New each time that submitting stops at an error. */
  cue?: object;
  unsaved: boolean;
  setSystem(system: UnitSystem): void;
  type(part: keyof HeightDraft, text: string): void;
  slide(cm: number): void;
  onLeave(): void;
  /** The height in centimetres, or null after showing what is wrong. */
  submit(): number | null;
}

/** A height is held as a number until it is typed in, so one that is only shown in other units never drifts. */
export function useHeightForm(storedCm: number | null, firstSystem: UnitSystem): HeightForm {
  const { format } = useLocale();
  const [system, setSystem] = useState(firstSystem);
  const [height, setHeight] = useState<number | HeightDraft>(storedCm ?? BLANK);
  const [checked, setChecked] = useState(false);
  const [cue, setCue] = useState<object>();

  function toTexts(cm: number): HeightDraft {
    const { feet, inches } = toFeetAndInches(cm);
    return { cm: format.short(cm), feet: String(feet), inches: format.short(inches) };
  }
  function change(next: number | HeightDraft): void {
    setHeight(next);
    setChecked(false);
  }

  const texts = typeof height === 'number' ? toTexts(height) : height;
  const result = typeof height === 'number' ? height : readHeightDraft(height, system);
  const cm = typeof result === 'number' ? result : null;

  return {
    system,
    texts,
    cm,
    restingCm: storedCm ?? RESTING_CM,
    cue,
    error: checked && typeof result === 'string' ? heightMessage(result, system, format) : undefined,
    unsaved: cm !== storedCm,
    setSystem: (next) => {
      change(cm ?? BLANK);
      setSystem(next);
    },
    type: (part, text) => change({ ...texts, [part]: text }),
    slide: change,
    onLeave: () => setChecked(result !== 'missing'),
    submit: () => {
      setChecked(true);
      if (cm === null) setCue({});
      return cm;
    },
  };
}
