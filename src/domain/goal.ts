import { bmiOf } from './bmi';
import type { Day } from './days';
import { paceOf, type Pace } from './rate';
import type { Readings } from './readings';
import { clamp, round } from './rounding';
import { trendOn } from './trend';
import { shownChange, type Unit } from './units';

/** A goal this near its start is to keep that weight. */
const KEEP_WITHIN_KG = 0.5;
const STALE_DAYS = 14;
const FURTHEST_DAYS = 730;

/** Where the weight stands: its trend on the day of the newest one, and its pace. */
export interface Standing {
  day: Day;
  trendKg: number;
  pace: Pace | null;
}

type NoDate = 'stale' | 'underweight' | 'early' | 'steady' | 'away' | 'far';

type GoalState =
  | { kind: 'keeping'; side: 'above' | 'below' | 'at' }
  | { kind: 'reached' }
  /** `done` runs from 0 to 1. The outlook is the day that the pace leads to, or why it leads to none. */
  | { kind: 'underway'; done: number; outlook: Day | NoDate };

/** Null before the first weight. */
export function standingOf({ days, newest }: Readings, today: Day): Standing | null {
  return (
    newest && {
      day: newest.day,
      trendKg: trendOn(days, newest.day) ?? newest.value,
      pace: paceOf(days, today),
    }
  );
}

interface Circumstances {
  today: Day;
  heightCm: number;
  /** Weights are compared as they show in it, so a goal is never "0.0 to go". */
  unit: Unit;
}

function outlookOf(goalKg: number, standing: Standing, { today, heightCm }: Circumstances): Day | NoDate {
  const { day, trendKg, pace } = standing;
  if (today - day > STALE_DAYS) return 'stale';
  if (goalKg < trendKg && bmiOf(goalKg, heightCm).category === 'under') return 'underweight';
  if (!pace) return 'early';
  if (pace.steady) return 'steady';
  const daysLeft = ((goalKg - trendKg) / pace.perWeek) * 7;
  if (daysLeft < 0) return 'away';
  return daysLeft > FURTHEST_DAYS ? 'far' : Math.max(today, day + round(daysLeft, 0));
}

export function goalState(
  startKg: number,
  goalKg: number,
  standing: Standing,
  now: Circumstances,
): GoalState {
  const toGo = shownChange(standing.trendKg, goalKg, now.unit);
  const whole = round(goalKg - startKg, 6);
  if (Math.abs(whole) <= KEEP_WITHIN_KG)
    return { kind: 'keeping', side: toGo === 0 ? 'at' : toGo < 0 ? 'above' : 'below' };
  if (toGo * whole <= 0) return { kind: 'reached' };
  return {
    kind: 'underway',
    done: clamp((standing.trendKg - startKg) / whole, { min: 0, max: 1 }),
    outlook: outlookOf(goalKg, standing, now),
  };
}
