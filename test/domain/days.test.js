import { dayOf, daysIn, fromIsoDate, startOf, toIsoDate, valuesIn } from '@/domain/days';
import { pickedMoment } from '@/domain/moments';
import { rangeOf, shifted } from '@/domain/periods';
import { modelProgress } from '@/domain/progress';
import { summarize } from '@/domain/summary';

import { TODAY } from '../support/records';
import { inEveryZone } from '../support/zones';

const valuesOn = (values) =>
  Object.entries(values).map(([date, value]) => ({ day: fromIsoDate(date), value }));
const periodRange = (period, today) => rangeOf({ period }, today);
const modelOf = (metric, days, frame, calendar) =>
  modelProgress(
    { metric, frame, readings: { days, newest: days.at(-1) } },
    { heightCm: 175 },
    {
      today: TODAY,
      firstWeekday: 1,
      ...calendar,
    },
  );
const buildSeries = (metric, days, period, calendar) => modelOf(metric, days, { period }, calendar).series;
const seriesOf = (metric, values, period, firstWeekday = 1) =>
  buildSeries(metric, valuesOn(values), period, { firstWeekday });

inEveryZone(() => {
  test('a day is the device’s calendar day', () => {
    expect(
      ['2026-10-05T00:30', '2026-10-05T23:30'].map((local) =>
        toIsoDate(dayOf(new Date(local).toISOString())),
      ),
    ).toEqual(['2026-10-05', '2026-10-05']);
  });

  test('each day of a year begins where the last ended, and its 7D has seven days', () => {
    for (const today of daysIn(periodRange('1Y', TODAY))) {
      expect([dayOf(startOf(today)), dayOf(new Date(startOf(today) - 1))]).toEqual([today, today - 1]);
      expect(buildSeries('weight', [], '7D', { today, firstWeekday: 1 }).slots).toHaveLength(7);
    }
  });

  test.each([
    ['7D', '2027-01-07', '2027-01-01'],
    ['30D', '2027-01-07', '2026-12-09'],
    ['3M', '2027-01-07', '2026-10-08'],
    ['1Y', '2027-01-07', '2026-01-08'],
    ['3M', '2027-05-31', '2027-03-01'],
    ['3M', '2026-12-05', '2026-09-06'],
    ['1Y', '2028-02-29', '2027-03-01'],
  ])('%s on %s starts on %s', (period, today, first) => {
    expect(toIsoDate(periodRange(period, fromIsoDate(today)).from)).toBe(first);
  });

  test('a week’s point is the mean of its daily values inside the period', () => {
    const { points, slots } = seriesOf(
      'steps',
      { '2026-01-07': 50, '2026-01-08': 8000, '2026-01-10': 10000 },
      '1Y',
    );
    expect(points).toMatchObject([
      { value: 9000, from: fromIsoDate('2026-01-08'), to: fromIsoDate('2026-01-11') },
    ]);
    expect(slots).toHaveLength(53);
  });

  test('weeks start on the locale’s first weekday', () => {
    const weekend = { '2026-09-05': 80, '2026-09-06': 78 };
    expect(
      [0, 1].map((first) => seriesOf('weight', weekend, '1Y', first).points.map(({ value }) => value)),
    ).toEqual([[80, 78], [79]]);
  });

  test('today’s sum stays out of all six figures, and of a week’s mean', () => {
    const steps = { '2027-01-04': 8000, '2027-01-06': 10000, '2027-01-07': 300 };
    expect(summarize(seriesOf('steps', steps, '7D').points)).toEqual({
      start: 8000,
      latest: 10000,
      min: 8000,
      max: 10000,
      average: 9000,
    });
    expect(seriesOf('steps', steps, '1Y').points).toMatchObject([{ value: 9000, soFar: false }]);
  });

  test('points sit at their dates', () => {
    const { points } = seriesOf('weight', { '2026-11-01': 80, '2026-11-02': 80, '2026-11-10': 80 }, '3M');
    expect(points.map(({ at }) => at - points[0].at)).toEqual([0, 1, 9]);
  });

  test('a missing day is missing, not zero', () => {
    const { slots, points } = seriesOf('steps', { '2027-01-02': 6000, '2027-01-05': 8000 }, '7D');
    expect(slots.map((point) => point?.value ?? null)).toEqual([null, 6000, null, null, 8000, null, null]);
    expect(summarize(points).average).toBe(7000);
  });

  test('a day’s trend is the same in every period of days, and weeks have none', () => {
    const weights = {
      '2026-12-01': 85,
      '2026-12-08': 83,
      '2026-12-20': 84,
      '2027-01-04': 80,
      '2027-01-06': 78,
    };
    const [week, ...others] = ['7D', '30D', '3M', '1Y'].map(
      (period) => seriesOf('weight', weights, period).points.at(-1).trend,
    );
    expect([week, ...others]).toEqual([expect.any(Number), week, week, null]);
  });

  test('the last day of an earlier period is finished, not still growing', () => {
    const steps = valuesOn({ '2026-12-30': 8000, '2026-12-31': 2000 });
    expect(modelOf('steps', steps, { period: '7D', back: 1 }).summary).toMatchObject({
      latest: 2000,
      average: 5000,
    });
  });

  test.each(['7D', '30D', '3M', '1Y', 'month'])(
    'pages of %s meet with no gap, and lead back to today',
    (period) => {
      for (const today of ['2027-01-07', '2027-05-31', '2028-02-29'].map(fromIsoDate)) {
        let frame = { period };
        for (let page = 0; page < 14; page += 1) {
          const { from } = rangeOf(frame, today);
          frame = shifted(frame, 1, today);
          expect(rangeOf(frame, today).to).toBe(from - 1);
        }
        expect(shifted(frame, -14, today)).toEqual({ period });
      }
    },
  );

  test.each([
    [120, 'day'],
    [121, 'week'],
    [840, 'week'],
    [841, 'month'],
    [3650, 'month'],
  ])('All over %s days is by %s', (count, grain) => {
    const days = daysIn({ from: TODAY - count + 1, to: TODAY }).map((day) => ({ day, value: 70 }));
    const series = buildSeries('weight', days, 'All', { today: TODAY, firstWeekday: 1 });
    expect(series.grain).toBe(grain);
    expect(series.points.length).toBeLessThanOrEqual(121);
  });
});

test.each([
  ['01:05', '08:10', '08:05'],
  ['01:05', '07:50', '07:05'],
  ['01:50', '08:10', '07:50'],
  ['00:30', '08:10', '06:30'],
])('in Denver’s repeated hour, %s picked for an entry at %s UTC is %s UTC', (clock, was, stored) => {
  setTimeZone('America/Denver');
  const utc = (time) => `2026-11-01T${time}:00.000Z`;
  expect(pickedMoment(new Date(`2026-11-01T${clock}`), utc(was), new Date(utc('08:15')))).toBe(utc(stored));
  setTimeZone();
});

test('a range takes exactly its days’ values, at either end or past both', () => {
  const days = [2, 3, 5, 8].map((day) => ({ day, value: day }));
  for (const from of daysIn({ from: 0, to: 10 }))
    for (const to of daysIn({ from: 0, to: 10 }))
      expect(valuesIn(days, { from, to })).toEqual(days.filter(({ day }) => day >= from && day <= to));
});
