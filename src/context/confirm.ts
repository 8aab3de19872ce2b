import { createContext } from 'react';

import { useRequired } from './required';

export interface Confirmation {
  title: string;
  message: string;
  confirm: string;
  /** A third button, which cancels and does something else. */
  instead?: { label: string; run(): void };
  /** Confirming loses nothing, so its button is not red. */
  harmless?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return useRequired(ConfirmContext);
}
