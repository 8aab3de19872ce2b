import { dayOf, startOf, toIsoDate } from '@/domain/days';
import type { EntryValues, Profile } from '@/domain/model';
import { round } from '@/domain/rounding';

import { noise } from './noise';

const TEN_YEARS = 3650;
const NOTES = ['After a long walk', 'Back from holiday', 'New scale', 'Slept badly', 'Before breakfast'];

export function sampleProfile(now: Date): Profile {
  const at = now.toISOString();
  return {
    id: 'me',
    heightCm: 175,
    unitSystem: 'metric',
    ownUnits: {},
    goal: { weightKg: 70, since: toIsoDate(dayOf(now) - 115), startKg: 81 },
    theme: 'system',
    healthConnected: true,
    disclaimerAcceptedAt: at,
    createdAt: at,
    updatedAt: at,
  };
}

/** Invented entries, oldest first, ending today: most days have one, or several once ten years are full. */
export function sampleEntries(count: number, now: Date): EntryValues[] {
  const daysApart = Math.min(1.2, TEN_YEARS / count);
  return Array.from({ length: count }, (_, index) => {
    const age = index * daysApart;
    const takenAt = startOf(dayOf(now) - Math.floor(age));
    takenAt.setHours(7, round(15 + noise(index) * 20 + (daysApart < 1 ? (1 - (age % 1)) * 800 : 0), 0));
    const drift = 8 * (1 - Math.exp(-age / 110)) + 1.1 * Math.sin(age / 47) + 2.5 * Math.sin(age / 420);
    return {
      takenAt: new Date(Math.min(takenAt.getTime(), now.getTime() - (index + 1) * 60_000)).toISOString(),
      weightKg: index % 40 === 12 ? null : round(74.4 + drift + noise(index * 3) * 0.35, 1),
      waistCm: index % 4 === 0 ? round(84.5 + drift * 0.9 + noise(index * 7) * 0.3, 1) : null,
      note: index % 17 === 2 ? (NOTES[index % NOTES.length] ?? null) : null,
    };
  }).reverse();
}
