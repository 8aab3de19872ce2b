import { getLocales } from 'expo-localization';

import { codeOf, ENGLISH, LANGUAGES } from '@/locales/languages';

import { createSignal } from './signal';

export const appLanguage = createSignal(ENGLISH);
let lastAsked: object | undefined;

/** Takes up the chosen language or, with none, the first of the device's that the app has. */
export async function applyLanguage(chosen: string | undefined): Promise<void> {
  const codes = [chosen, ...getLocales().map(({ languageTag }) => codeOf(languageTag))];
  const [asked] = codes.flatMap((wanted) => LANGUAGES.filter(({ code }) => code === wanted));
  lastAsked = asked;
  const language = (await asked?.load()) ?? ENGLISH;
  if (asked === lastAsked && language.tag !== appLanguage.get().tag) appLanguage.set(language);
}
