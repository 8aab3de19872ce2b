import { fromIsoDate } from '@/domain/days';

const LONG_AGO = '2026-01-01T12:00:00.000Z';

export const TODAY = fromIsoDate('2027-01-07');

export const profile = (changes) => ({
  id: 'me',
  heightCm: 175,
  unitSystem: 'metric',
  ownUnits: {},
  goal: null,
  theme: 'system',
  healthConnected: false,
  disclaimerAcceptedAt: LONG_AGO,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  ...changes,
});

let made = 0;

/** `at` is local time, as 2027-01-07T07:00. */
export function entry(at, weightKg, changes) {
  made += 1;
  const createdAt = new Date(Date.parse(LONG_AGO) + made).toISOString();
  return {
    id: `entry-${made}`,
    takenAt: new Date(at).toISOString(),
    weightKg,
    waistCm: null,
    note: null,
    importKey: null,
    inLastImport: false,
    createdAt,
    updatedAt: createdAt,
    ...changes,
  };
}

/** At 07:00, so many days before 7 January 2027. */
export const daysAgo = (days, weightKg, changes) => entry(new Date(2027, 0, 7 - days, 7), weightKg, changes);
