import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { dayOf, type Day } from '@/domain/days';
import type { Conventions } from '@/locales/conventions';
import { createDateFormat, type DateFormat } from '@/locales/dateFormat';
import { createNumberFormat, type NumberFormat } from '@/locales/numberFormat';
import { createTranslate, type Translate } from '@/locales/translate';
import { deviceZone, watchClock } from '@/services/clock';
import { deviceConventions } from '@/services/conventions';
import { appLanguage } from '@/services/language';

import { useRequired } from './required';

interface Locale extends Conventions {
  /** The language's tag. */
  language: string;
  today: Day;
  zone: string | null;
  t: Translate;
  format: NumberFormat & DateFormat;
}

const LocaleContext = createContext<Locale | null>(null);

function currentLocale(): Locale {
  const conventions = deviceConventions();
  const today = dayOf(new Date());
  const numbers = createNumberFormat(conventions);
  const language = appLanguage.get();
  const t = createTranslate(language, numbers);
  return {
    ...conventions,
    language: language.tag,
    t,
    today,
    zone: deviceZone(),
    format: { ...numbers, ...createDateFormat(conventions, today, t, language) },
  };
}

/** Follows the device's date and time zone. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const [locale, setLocale] = useState(currentLocale);

  useEffect(
    () =>
      watchClock(() => {
        if (deviceZone() !== locale.zone || dayOf(new Date()) !== locale.today) setLocale(currentLocale());
      }),
    [locale],
  );

  useEffect(() => appLanguage.subscribe(() => setLocale(currentLocale())), []);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale.language;
  }, [locale.language]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequired(LocaleContext);
}
