import * as fc from 'fast-check';

import { dateAxis } from '@/domain/dateAxis';
import { lastDays } from '@/domain/days';
import { rateOf } from '@/domain/rate';
import { trendLine, trendOn } from '@/domain/trend';
import { valueAxis } from '@/domain/valueAxis';
import { createDateFormat } from '@/locales/dateFormat';
import { ENGLISH } from '@/locales/languages';

import { t } from '../support/english';
import { TODAY } from '../support/records';

const days = (values) => Object.entries(values).map(([day, value]) => ({ day: Number(day), value }));
const axisOf = (metric, unit, values) =>
  valueAxis(
    metric,
    values.map((value) => ({ value, trend: value })),
    unit,
  );

const sixtyDays = (valueOn) => Array.from({ length: 60 }, (_, day) => ({ day, value: valueOn(59 - day) }));

test('the trend does not trail a steady fall, and one odd day moves it little', () => {
  expect(
    trendOn(
      sixtyDays((age) => 85 + age / 10),
      59,
    ),
  ).toBeCloseTo(85, 1);
  expect(
    trendOn(
      sixtyDays((age) => (age ? 80 : 82)),
      59,
    ),
  ).toBeCloseTo(80.4, 1);
});

test('the trend looks 42 days each way, and has a line of its own from five days in reach', () => {
  expect([-43, -42, 42, 43].map((day) => trendOn(days({ 0: 80 }), day))).toEqual([
    null,
    expect.closeTo(80),
    expect.closeTo(80),
    null,
  ]);
  const four = { 0: 80, 10: 79, 20: 78, 30: 77 };
  expect(trendLine(days({ ...four, 80: 70 }), { from: 0, to: 90 })).toBeNull();
  expect(trendLine(days({ ...four, 40: 76 }), { from: 25, to: 90 })).toHaveLength(2);
});

test('the rate is the least-squares slope, from three points spanning seven days', () => {
  const rate = (values) => rateOf(days(values), { from: 0, to: 29 });
  expect(rate({ 0: 80, 7: 80, 14: 79, 21: 77 }).change).toBeCloseTo(-1);
  expect(rate({ 1: 80, 4: 80.3, 7: 80.6 }).change).toBeCloseTo(0.7);
  expect(rate({ 1: 80, 4: 79, 6: 78 })).toBe('shortSpan');
  expect(rate({ 0: 80, 20: 76 })).toBe('fewDays');
});

test.each([
  [92, 'week', 7],
  [93, 'month', 30.4375],
  [731, 'month', 30.4375],
  [732, 'year', 365.25],
])('over %s days the rate is per %s', (count, per, change) => {
  expect(rateOf(days({ 0: 60, 5: 65, 10: 70 }), { from: 0, to: count - 1 })).toEqual({ per, change });
});

test.each([
  ['weight', 'kg', [76, 80], 75, 81],
  ['weight', 'kg', [70, 70, 70], 69.4, 70.6],
  ['weight', 'st', [76, 90], 161, 203],
  ['bmi', 'bmi', [16, 16.2], 15, 19],
  ['bmi', 'bmi', [44, 45], 20, 50],
  ['steps', 'steps', [8000, 11384], 0, 12000],
])('the axis of %s in %s over %j', (metric, unit, values, min, max) => {
  expect(axisOf(metric, unit, values)).toMatchObject({ min, max });
});

test('a value axis holds its data, on few round ticks, and BMI’s shows some of the band', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.integer({ min: 50, max: 900 }).map((value) => value / 10),
        { minLength: 2 },
      ),
      (values) => {
        const { min, max, ticks } = axisOf('bmi', 'bmi', values);
        expect(min).toBeLessThan(Math.min(...values, 24.9));
        expect(max).toBeGreaterThan(Math.max(...values, 18.5));
        expect(ticks.length).toBeLessThanOrEqual(7);
        expect((ticks[1] - ticks[0]).toExponential(4)).toMatch(/^[125]\.0000e/);
      },
    ),
  );
});

test('date labels never touch or leave the plot', () => {
  const format = createDateFormat({ monthFirst: false }, TODAY, t, ENGLISH);
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: 7, max: 1200 }), fc.integer({ min: 7, max: 20_000 })),
      fc.integer({ min: 22, max: 55 }),
      (count, characters) => {
        const range = lastDays(count, TODAY);
        const { style, ticks } = dateAxis(range, characters);
        let edge = 0;
        for (const day of ticks) {
          const centre = ((day - range.from + 0.5) / count) * characters;
          expect(centre - format[style](day).length / 2).toBeGreaterThan(edge);
          edge = centre + format[style](day).length / 2;
        }
        expect(ticks.length).toBeGreaterThan(0);
      },
    ),
  );
});
