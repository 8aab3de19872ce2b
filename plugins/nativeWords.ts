import * as de from '../src/locales/words/de';
import * as en from '../src/locales/words/en';
import * as es from '../src/locales/words/es';
import * as fr from '../src/locales/words/fr';
import * as ja from '../src/locales/words/ja';
import * as pt from '../src/locales/words/pt';
import * as ru from '../src/locales/words/ru';

export function privacyNote({ note }: { note: Record<string, { title: string; detail: string }> }): string {
  return Object.values(note)
    .map(({ title, detail }) => `${title}\n${detail}`)
    .join('\n\n');
}

/** What the system shows in the app's name, by language tag. */
export const NATIVE_WORDS = Object.fromEntries(
  [en, de, es, fr, pt, ru, ja].map(({ tag, words }) => [
    tag,
    { ios: words.permissions, android: { privacy_note: privacyNote(words.privacy) } },
  ]),
);
