import { getCalendars, getLocales } from 'expo-localization';

import { WEEKDAYS } from '@/domain/periods';
import type { Conventions } from '@/locales/conventions';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

/** Browsers leave out of `getCalendars` what their `Intl.Locale` knows. It counts from Monday as 1. */
function firstWeekdayOf(tag: string): number {
  const locale: { baseName: string; getWeekInfo?: () => { firstDay: number } } | undefined =
    // eslint-disable-next-line no-restricted-properties -- Guarded, and a phone names its first weekday.
    'Locale' in Intl ? new Intl.Locale(tag) : undefined;
  return (locale?.getWeekInfo?.().firstDay ?? 1) % 7;
}

export function deviceConventions(): Conventions {
  const [{ languageTag, regionCode, measurementSystem, decimalSeparator, digitGroupingSeparator }] =
    getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const tag = `${languageTag.replace(/(-u-|@).*/, '')}-u-ca-gregory-nu-latn`;
  const probe = new Date(2001, 10, 22, 13);
  const date = probe.toLocaleDateString(tag, { month: 'numeric', day: 'numeric' });
  const imperial = measurementSystem
    ? measurementSystem === 'us'
    : IMPERIAL_REGIONS.includes(regionCode ?? '');
  return {
    // Digits show as Latin, so the Arabic separators give way to the ones that go with them.
    decimal: decimalSeparator === ',' ? ',' : '.',
    grouping: /^[.\s'’]$/.exec(digitGroupingSeparator ?? '')?.[0] ?? (decimalSeparator === ',' ? '' : ','),
    monthFirst: date.indexOf('11') < date.indexOf('22'),
    clock24: uses24hourClock ?? probe.toLocaleTimeString(tag, { hour: 'numeric' }).includes('13'),
    firstWeekday: WEEKDAYS[firstWeekday ? firstWeekday - 1 : firstWeekdayOf(tag)] ?? 1,
    regionalUnits: imperial ? 'imperial' : 'metric',
  };
}
