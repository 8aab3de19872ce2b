import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { LocaleContext, type Locale } from '@/context/locale';
import { dayOf } from '@/domain/days';
import { createDateFormat } from '@/locales/dateFormat';
import { createNumberFormat } from '@/locales/numberFormat';
import { createTranslate } from '@/locales/translate';
import { deviceZone, watchClock } from '@/services/clock';
import { deviceConventions } from '@/services/conventions';
import { appLanguage } from '@/services/language';

function currentLocale(): Locale {
  const conventions = deviceConventions();
  const today = dayOf(new Date());
  const language = appLanguage.get();
  const numbers = createNumberFormat(conventions, language.thousands);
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
