import { Linking } from 'react-native';

import { fromIsoDate } from '@/domain/days';
import { HEALTH_METRICS } from '@/domain/health';
import { healthConnect } from '@/services/health/healthConnect';
import { healthKit } from '@/services/health/healthKit';
import { NotSharedError } from '@/services/health/store';

import * as connect from '../support/mocks/healthConnect';
import * as kit from '../support/mocks/healthKit';
import { hold, state } from '../support/mocks/healthState';
import { TODAY } from '../support/records';
import { inEveryZone } from '../support/zones';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));
jest.mock('@kingstinct/react-native-healthkit', () => require('../support/mocks/healthKit'));
jest.mock('react-native-health-connect', () => require('../support/mocks/healthConnect'));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 41) });
  hold();
});

const week = (store, metric) => store.readDaily(metric, TODAY - 6, TODAY);

describe.each([
  ['HealthKit', healthKit, kit],
  ['Health Connect', healthConnect, connect],
])('the contract, for %s', (_, store, library) => {
  test('tells whether there is a store', async () => {
    expect(await store.isAvailable()).toBe('available');
    hold({ present: false });
    expect(await store.isAvailable()).toBe('unavailable');
  });

  test('asks for reading alone', async () => {
    expect(await store.requestRead(HEALTH_METRICS)).toBe(true);
    expect(state.writes).toEqual([]);
  });

  test.each([
    ['steps', 7999.6, 8000, 'count', 'sum'],
    ['activeEnergy', 412.5, 412.5, 'kcal', 'sum'],
    ['distance', 5900, 5900, 'm', 'sum'],
    ['restingHR', 58, 58, 'bpm', 'avg'],
  ])(
    'gives %s by day, without empty days or days beyond the range',
    async (metric, held, value, unit, aggregation) => {
      hold({
        days: { [metric]: { '2027-01-07': held, '2026-12-31': 1, '2027-01-01': held, '2027-01-08': 1 } },
      });
      expect(await week(store, metric)).toEqual(
        ['2027-01-01', '2027-01-07'].map((date) => ({ metric, date, value, unit, aggregation })),
      );
    },
  );

  test('gives heart rate as daily averages and the newest sample', async () => {
    hold({
      days: { heartRate: { '2027-01-06': 75 } },
      beats: { '2027-01-06T08:00': 90, '2027-01-06T23:30': 61, '2027-01-05T12:00': 70 },
    });
    expect(await week(store, 'heartRate')).toMatchObject([
      { date: '2027-01-06', value: 75, aggregation: 'avg' },
      { date: '2027-01-06', value: 61, aggregation: 'latest' },
    ]);
  });

  test('finds the newest heart rate among hundreds, in a record that began before others, from one small page', async () => {
    const everyMinute = Array.from({ length: 499 }, (_, minute) => [new Date(2027, 0, 7, 0, minute + 1), 70]);
    hold({
      beats: Object.fromEntries(everyMinute),
      workout: { '2027-01-07T08:00:30': 120, '2027-01-07T09:00': 133 },
    });
    expect((await week(store, 'heartRate')).at(-1).value).toBe(133);
    expect(state.handedOver).toBe(store === healthKit ? 1 : 20);
  });

  test.each(HEALTH_METRICS)('gives nothing for %s from an empty store', async (metric) => {
    expect(await week(store, metric)).toEqual([]);
  });

  inEveryZone(() => {
    test.each(['2026-03-08', '2026-03-29', '2026-04-05', '2026-09-06', '2026-11-01'])(
      'reads from midnight to midnight around %s',
      async (date) => {
        hold({ days: { steps: { '2026-01-01': 1, [date]: 8000 } } });
        const day = fromIsoDate(date);
        expect(await store.readDaily('steps', day, day)).toMatchObject([{ date, value: 8000 }]);
        await store.readDaily('steps', day - 1, day + 1);
        const local = (edge) => [
          fromIsoDate(edge.toLocaleDateString('en-CA')),
          edge.toTimeString().slice(0, 8),
        ];
        expect(library.lastRange().map(local)).toEqual([
          [day - 1, '00:00:00'],
          [day + 2, '00:00:00'],
        ]);
      },
    );
  });
});

describe('HealthKit', () => {
  test('never queries a type that was not asked for', async () => {
    hold({ neverAsked: ['steps'] });
    await expect(week(healthKit, 'steps')).rejects.toBeInstanceOf(NotSharedError);
    expect(kit.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
  });

  test('a locked phone is a failure, not an empty day', async () => {
    kit.queryStatisticsCollectionForQuantity.mockRejectedValueOnce(
      new Error('Error Domain=com.apple.healthkit Code=6'),
    );
    await expect(week(healthKit, 'steps')).rejects.toThrow('Code=6');
  });

  test('Manage opens the Health app', async () => {
    await healthKit.manage();
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('Health Connect', () => {
  test('asks once at a time, for five types and history', async () => {
    await Promise.all([healthConnect.requestRead(HEALTH_METRICS), healthConnect.requestRead(HEALTH_METRICS)]);
    expect(await healthConnect.requestRead(['walkingHRAvg'])).toBe(false);
    expect(connect.requestPermission.mock.calls.flat(2).map(({ recordType }) => recordType)).toEqual([
      'Steps',
      'ActiveCaloriesBurned',
      'Distance',
      'HeartRate',
      'RestingHeartRate',
      'ReadHealthDataHistory',
    ]);
  });

  test('a partial grant connects and names what was refused; none does not connect', async () => {
    hold({ refused: ['heartRate'] });
    expect(await healthConnect.requestRead(HEALTH_METRICS)).toBe(true);
    await expect(week(healthConnect, 'heartRate')).rejects.toBeInstanceOf(NotSharedError);
    hold({ refused: HEALTH_METRICS });
    expect(await healthConnect.requestRead(HEALTH_METRICS)).toBe(false);
  });

  test.each([
    ['trims', false],
    ['refuses', true],
  ])('without history access, where the store %s a year, only whole days come', async (_, oldAndroid) => {
    const steps = { '2026-06-01': 8000, '2026-12-08': 8000, '2026-12-09': 8000 };
    hold({ oldAndroid, readableFrom: new Date(2026, 11, 8, 9, 41), days: { steps } });
    expect(await healthConnect.readDaily('steps', TODAY - 364, TODAY)).toMatchObject([
      { date: '2026-12-09', value: 8000 },
    ]);
    expect(await healthConnect.readDaily('steps', TODAY - 59, TODAY - 30)).toEqual([]);
  });

  test('thirty years are cut to the last ten, whose first day stays', async () => {
    hold({ days: { steps: { '2010-01-01': 1, '2018-01-01': 8000 } } });
    expect(await healthConnect.readDaily('steps', TODAY - 11_000, TODAY)).toMatchObject([
      { date: '2018-01-01' },
    ]);
  });

  test.each([
    'SERVICE_UNAVAILABLE',
    'UNDERLYING_ERROR',
    'ARGUMENT_VALIDATION_ERROR',
    'IO_EXCEPTION',
    'UNKNOWN_ERROR',
  ])('%s is passed on, with no retry', async (code) => {
    connect.aggregateGroupByPeriod.mockRejectedValueOnce(connect.failure(code));
    await expect(week(healthConnect, 'steps')).rejects.toMatchObject({ code });
    expect(connect.aggregateGroupByPeriod).toHaveBeenCalledTimes(1);
  });

  test('SDK_VERSION_ERROR means no store', async () => {
    connect.getSdkStatus.mockRejectedValueOnce(connect.failure('SDK_VERSION_ERROR'));
    expect(await healthConnect.isAvailable()).toBe('unavailable');
  });

  test('Manage opens the settings only when the provider is there, and else its store page', async () => {
    connect.getSdkStatus.mockResolvedValueOnce(2);
    await healthConnect.manage();
    expect(Linking.openURL).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
    await healthConnect.manage();
    expect(connect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });
});
