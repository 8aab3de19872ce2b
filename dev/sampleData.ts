import { dayOf, startOf, toIsoDate } from '@/domain/days';
import type { EntryValues, Profile } from '@/domain/model';
import { round } from '@/domain/rounding';

import { noise } from './noise';

const NOTES = ['After a long walk', 'Back from holiday', 'New scale', 'Slept badly', 'Before breakfast'];

const LONG_NOTES = ['A long day, and a long note about it. ', 'Долгий день и длинная заметка о нём. '];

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

/** Other kinds of history than the usual one, for the benchmark. */
const SHAPES: Partial<Record<string, { gap?: number; years?: number; longNotes?: boolean }>> = {
  weekly: { gap: 7, years: 70 },
  thirtyYears: { years: 30 },
  longNotes: { longNotes: true },
};

/** Invented entries, oldest first, ending today: most days have one, or several once the years are full. */
export function sampleEntries(count: number, now: Date, shape = ''): EntryValues[] {
  const { gap = 1.2, years = 10, longNotes } = SHAPES[shape] ?? {};
  const daysApart = Math.min(gap, (years * 365) / count);
  return Array.from({ length: count }, (_, index) => {
    const age = index * daysApart;
    const takenAt = startOf(dayOf(now) - Math.floor(age));
    takenAt.setHours(7, round(15 + noise(index) * 20 + (daysApart < 1 ? (1 - (age % 1)) * 800 : 0), 0));
    const note = NOTES[index % NOTES.length] ?? null;
    const drift = 8 * (1 - Math.exp(-age / 110)) + 1.1 * Math.sin(age / 47) + 2.5 * Math.sin(age / 420);
    return {
      takenAt: new Date(Math.min(takenAt.getTime(), now.getTime() - (index + 1) * 60_000)).toISOString(),
      weightKg: index % 40 === 12 ? null : round(74.4 + drift + noise(index * 3) * 0.35, 1),
      waistCm: index % 4 === 0 ? round(84.5 + drift * 0.9 + noise(index * 7) * 0.3, 1) : null,
      note: longNotes ? `${LONG_NOTES[index % 2]?.repeat(12)}${note}` : index % 17 === 2 ? note : null,
    };
  }).reverse();
}
