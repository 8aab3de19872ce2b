import { alarmsFor, NO_REMINDER } from '@/domain/reminder';

const alarms = (changes, now, logged = false) =>
  alarmsFor({ ...NO_REMINDER, on: true, ...changes }, new Date(now), logged);

test.each([
  ['off', { on: false }, '2027-01-07T06:00', false, []],
  ['before its time', {}, '2027-01-07T06:00', false, ['2027-01-07T07:30', '2027-01-08T07:30']],
  ['at its time', {}, '2027-01-07T07:30', false, ['2027-01-08T07:30', '2027-01-09T07:30']],
  ['on a logged day', {}, '2027-01-07T06:00', true, ['2027-01-08T07:30', '2027-01-09T07:30']],
  [
    'on Sundays and Mondays',
    { weekdays: [1, 0], time: '00:00' },
    '2027-01-07T06:00',
    false,
    ['2027-01-10T00:00', '2027-01-11T00:00'],
  ],
])('a reminder %s', (_, changes, now, logged, first) => {
  expect(
    alarms(changes, now, logged)
      .slice(0, 2)
      .map(({ id }) => id),
  ).toEqual(first);
});

test.each([[[0, 1, 2, 3, 4, 5, 6]], [[3]]])(
  'on days %j it covers eight weeks within iOS’s 64',
  (weekdays) => {
    const all = alarms({ weekdays }, '2027-01-07T06:00');
    expect(all.length).toBeLessThanOrEqual(64);
    expect(all.at(-1).at - new Date('2027-03-05')).toBeGreaterThan(0);
  },
);

test.each([
  ['Europe/Berlin', '07:30', ['06:30', '05:30', '05:30']],
  ['Europe/Berlin', '02:30', ['01:30', '01:30', '00:30']],
  ['Asia/Tokyo', '07:30', ['22:30', '22:30', '22:30']],
])('in %s, %s keeps to the wall clock as Europe’s clocks go forward', (zone, time, utc) => {
  setTimeZone(zone);
  expect(
    alarms({ time }, '2027-03-27T00:00')
      .slice(0, 3)
      .map(({ at }) => at.toISOString().slice(11, 16)),
  ).toEqual(utc);
});
