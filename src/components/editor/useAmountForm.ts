import { useState } from 'react';

import type { AmountDraft } from '@/domain/amountDraft';
import type { Measure } from '@/hooks/useQuantity';

import type { AmountField } from './fields';

export interface AmountForm extends AmountField {
  /** The amount in stored units, or null after showing what is wrong. */
  submit(): number | null;
}

/**
 * A form of one amount that is required. It is held as a number until it is typed in, so one that is only shown in
 * other units never drifts.
 */
export function useAmountForm(measure: Measure, stored: number | null, missing: string): AmountForm {
  const [draft, setDraft] = useState<AmountDraft | null>(stored);
  const [checked, setChecked] = useState(false);
  const [cue, setCue] = useState<object>();
  const result = draft === null ? null : measure.read(draft);
  const value = typeof result === 'number' ? result : null;

  return {
    measure,
    value,
    cue,
    texts: measure.textsOf(draft),
    error: !checked || typeof result === 'number' ? undefined : result ? measure.explain(result) : missing,
    onChange: (next) => {
      setDraft(next);
      setChecked(false);
    },
    onLeave: () => setChecked(result !== null),
    submit: () => {
      setChecked(true);
      if (value === null) setCue({});
      return value;
    },
  };
}
