import { createContext } from 'react';

import { useRequired } from './required';

export interface Confirmation {
  title: string;
  message: string;
  confirm: string;
  /** What confirming costs; by default, something small. */
  loses?: 'nothing' | 'everything';
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  return useRequired(ConfirmContext);
}
