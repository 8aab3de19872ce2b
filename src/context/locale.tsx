import { useQueryClient } from '@tanstack/react-query';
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

/** Follows the device's date and time zone. In another zone entries fall on other days, so all are read again. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const client = useQueryClient();
  const [locale, setLocale] = useState(currentLocale);

  useEffect(
    () =>
      watchClock(() => {
        const travelled = deviceZone() !== locale.zone;
        if (travelled) void client.invalidateQueries();
        if (travelled || dayOf(new Date()) !== locale.today) setLocale(currentLocale());
      }),
    [client, locale],
  );

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequired(LocaleContext);
}
