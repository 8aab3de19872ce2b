import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { dayOf, type Day } from '@/domain/days';
import type { Conventions } from '@/locales/conventions';
import { createDateFormat, type DateFormat } from '@/locales/dateFormat';
import { createNumberFormat, type NumberFormat } from '@/locales/numberFormat';
import { deviceZone, watchClock } from '@/services/clock';
import { deviceConventions } from '@/services/conventions';

import { useRequired } from './required';

export type Format = NumberFormat & DateFormat;

interface Locale extends Conventions {
  today: Day;
  zone: string | null;
  format: Format;
}

const LocaleContext = createContext<Locale | null>(null);

function currentLocale(): Locale {
  const conventions = deviceConventions();
  const today = dayOf(new Date());
  return {
    ...conventions,
    today,
    zone: deviceZone(),
    format: { ...createNumberFormat(conventions), ...createDateFormat(conventions, today) },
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

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequired(LocaleContext);
}
