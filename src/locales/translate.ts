import './plurals';

import { createInstance, type TFunction } from 'i18next';

import type { NumberFormat } from './numberFormat';
import { en } from './words/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    returnObjects: true;
  }
}

/** Keys and placeholders are typed. A key that names a group gives the whole group. */
export type Translate = TFunction;

export function createTranslate(format: NumberFormat): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    returnObjects: true,
    // Sentences go into text views, never into markup.
    interpolation: { escapeValue: false },
  });
  // Separators follow the device's region, whatever the language.
  i18n.services.formatter?.add('number', (value: number) => format.number(value));
  return i18n.t;
}
