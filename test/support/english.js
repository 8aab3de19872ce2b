import { ENGLISH } from '@/locales/languages';
import { createNumberFormat } from '@/locales/numberFormat';
import { createTranslate } from '@/locales/translate';

export const format = createNumberFormat({ decimal: '.', grouping: ',' });
export const t = createTranslate(ENGLISH, format);
