import type { AmountDraft } from '@/domain/amountDraft';
import type { Measure } from '@/hooks/useQuantity';

interface Field {
  error?: string;
  /** New each time that Save stops at this field. */
  cue?: object;
  onLeave?(): void;
}

export interface TextField extends Field {
  text: string;
  onChange(text: string): void;
}

export interface AmountField extends Field {
  measure: Measure;
  texts: readonly string[];
  /** What would be stored, while it is valid. */
  value: number | null;
  onChange(draft: AmountDraft): void;
}

export interface DateTimeProps {
  label: string;
  mode: 'datetime' | 'date' | 'time';
  /** Its text is an instant, or empty while a typed one is incomplete. */
  field: TextField;
}
