import type { Locale as DateNames } from 'date-fns/locale';

import * as english from './words/en';

/** A file of `words/`. A test holds each one's sentences and placeholders to the English. */
export interface Language {
  tag: string;
  dateNames: DateNames;
  words: object;
  /** Shortens an axis's numbers, where readers know such a sign. */
  thousands?: string;
}

export const ENGLISH: Language = english;

/** Each under its own name, and loaded only when it is used. */
export const LANGUAGES: readonly { code: string; name: string; load(): Promise<Language> }[] = [
  { code: 'de', name: 'Deutsch', load: () => import('./words/de') },
  { code: 'en', name: 'English', load: async () => ENGLISH },
  { code: 'es', name: 'Español', load: () => import('./words/es') },
  { code: 'fr', name: 'Français', load: () => import('./words/fr') },
  { code: 'pt', name: 'Português (Brasil)', load: () => import('./words/pt') },
  { code: 'ru', name: 'Русский', load: () => import('./words/ru') },
  { code: 'ja', name: '日本語', load: () => import('./words/ja') },
];

export function codeOf(tag: string): string {
  return tag.replace(/-.*/, '');
}
