import * as fc from 'fast-check';

import { goalState, standingOf } from '@/domain/goal';

import { TODAY } from '../support/records';

const history = (count, weightAt, ago = 0) =>
  Array.from({ length: count }, (_, age) => ({ day: TODAY - ago - age, value: weightAt(age) })).reverse();
const standingFor = (days) => standingOf({ days, newest: days.at(-1) }, TODAY);
const stateFor = (days, start, goal, unit = 'kg') =>
  goalState(start, goal, standingFor(days), { today: TODAY, heightCm: 175, unit });
const falling = (age) => 85 + age / 10;

test.each([
  [
    'a steady fall',
    history(60, falling),
    90,
    80,
    { kind: 'underway', done: expect.closeTo(0.5), outlook: TODAY + 50 },
  ],
  ['a gain not begun', history(1, () => 70), 70, 80, { kind: 'underway', done: 0, outlook: 'early' }],
  ['one reading past the goal', history(60, (age) => (age ? 81 : 79.9)), 85, 80, { kind: 'underway' }],
  ['a trend past the goal', history(60, falling), 90, 86, { kind: 'reached' }],
  ['a gain that is there', history(9, () => 79.96), 70, 80, { kind: 'reached' }],
  ['keeping a weight', history(9, () => 71.1), 70.2, 70, { kind: 'keeping', side: 'above' }],
  ['four flat weeks', history(28, () => 85.1), 90, 80, { outlook: 'steady' }],
  [
    'a pace within its noise',
    history(28, (age) => 85 + (age % 2) + age / 100),
    90,
    80,
    { outlook: 'steady' },
  ],
  ['a pace that leads away', history(60, falling), 88, 95, { done: 0, outlook: 'away' }],
  ['a very slow pace', history(60, (age) => 85 + age / 200), 90, 80, { outlook: 'far' }],
  ['a weight 14 days old', history(60, falling, 14), 90, 84.9, { outlook: TODAY }],
  ['a weight 15 days old', history(60, falling, 15), 90, 80, { outlook: 'stale' }],
  ['13 days of weights', history(13, falling), 90, 80, { outlook: 'early' }],
  ['a loss to under BMI 18.5', history(60, falling), 90, 55, { outlook: 'underweight' }],
])('%s', (_, days, start, goal, state) => {
  expect(stateFor(days, start, goal)).toMatchObject(state);
});

test('no history gives an impossible figure', () => {
  const kg = fc
    .oneof(fc.integer({ min: 780, max: 860 }), fc.integer({ min: 200, max: 4000 }))
    .map((tenths) => tenths / 10);
  const scattered = fc
    .uniqueArray(fc.tuple(fc.oneof(fc.nat(30), fc.nat(400)), kg), { minLength: 1, selector: ([age]) => age })
    .map((weights) =>
      weights.map(([age, value]) => ({ day: TODAY - age, value })).sort((a, b) => a.day - b.day),
    );
  const sloping = fc
    .tuple(fc.integer({ min: -20, max: 20 }), fc.nat(20))
    .map(([slope, ago]) => history(40, (age) => 82 + (age * slope) / 100, ago));
  const outlooks = new Set();
  fc.assert(
    fc.property(
      fc.oneof(scattered, sloping),
      kg,
      kg,
      fc.constantFrom('kg', 'lb', 'st'),
      (days, start, goal, unit) => {
        const { trendKg, pace } = standingFor(days);
        const { done = 0, outlook = TODAY } = stateFor(days, start, goal, unit);
        expect([trendKg, pace?.perWeek ?? 0].every(Number.isFinite)).toBe(true);
        expect(trendKg).toBeGreaterThan(0);
        expect(done >= 0 && done <= 1).toBe(true);
        expect(typeof outlook === 'string' || (outlook >= TODAY && outlook <= TODAY + 730)).toBe(true);
        outlooks.add(outlook);
      },
    ),
    { numRuns: 2000 },
  );
  expect(outlooks.size).toBeGreaterThan(30);
});
