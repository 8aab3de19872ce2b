import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { dayOf, startOf, type Day } from '@/domain/days';
import type { Conventions } from '@/locales/conventions';
import { createDateFormat, type DateFormat } from '@/locales/dateFormat';
import { createNumberFormat, type NumberFormat } from '@/locales/numberFormat';
import { deviceConventions } from '@/services/conventions';

import { useRequired } from './required';

export type Format = NumberFormat & DateFormat;

interface Locale extends Conventions {
  today: Day;
  format: Format;
}

const LocaleContext = createContext<Locale | null>(null);

/** Moves at midnight, and on return to the foreground, since timers sleep in the background. */
function useCurrentDay(): Day {
  const [today, setToday] = useState(() => dayOf(new Date()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refresh = (): void => {
      const day = dayOf(new Date());
      setToday(day);
      clearTimeout(timer);
      timer = setTimeout(refresh, startOf(day + 1).getTime() - Date.now());
    };
    refresh();
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
  return today;
}

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const [conventions] = useState(deviceConventions);
  const today = useCurrentDay();
  const locale = useMemo(
    () => ({
      ...conventions,
      today,
      format: { ...createNumberFormat(conventions), ...createDateFormat(conventions, today) },
    }),
    [conventions, today],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequired(LocaleContext);
}
