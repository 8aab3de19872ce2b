import './plurals';

import { createInstance, type TFunction } from 'i18next';

import { codeOf, type Language } from './languages';
import type { NumberFormat } from './numberFormat';
import type * as english from './words/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english.words };
    returnObjects: true;
  }
}

/** Keys and placeholders are typed. A key that names a group gives the whole group. */
export type Translate = TFunction;

export function createTranslate({ tag, words }: Language, format: NumberFormat): Translate {
  const i18n = createInstance();
  void i18n.init({
    // With a region, the plural rules would look for Intl.Locale, which Hermes lacks.
    lng: codeOf(tag),
    resources: { [codeOf(tag)]: { translation: words } },
    initAsync: false,
    returnObjects: true,
    // Sentences go into text views, never into markup.
    interpolation: { escapeValue: false },
  });
  // Separators follow the device's region, whatever the language.
  i18n.services.formatter?.add('number', (value: number) => format.number(value));
  return i18n.t;
}
