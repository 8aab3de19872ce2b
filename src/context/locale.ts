import { createContext } from 'react';

import type { Day } from '@/domain/days';
import type { Conventions } from '@/locales/conventions';
import type { DateFormat } from '@/locales/dateFormat';
import type { NumberFormat } from '@/locales/numberFormat';
import type { Translate } from '@/locales/translate';

import { useRequired } from './required';

export interface Locale extends Conventions {
  /** The language's tag. */
  language: string;
  today: Day;
  zone: string | null;
  t: Translate;
  format: NumberFormat & DateFormat;
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  return useRequired(LocaleContext);
}
