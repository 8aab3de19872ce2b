import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/App';
import { deviceFiles } from '@/services/files/device';
import { createPreferences } from '@/services/preferences';

import { phone } from './mocks/fileSystem';
import { profile as makeProfile } from './records';
import { openSqlite } from './sqlite';

const LOCALES = {
  'en-GB': { regionCode: 'GB', measurementSystem: 'uk', decimalSeparator: '.', digitGroupingSeparator: ',' },
  'en-US': { regionCode: 'US', measurementSystem: 'us', decimalSeparator: '.', digitGroupingSeparator: ',' },
  'de-DE': {
    regionCode: 'DE',
    measurementSystem: 'metric',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  },
};

/** Lets time pass, and whatever that starts finish. */
export async function settle(ms = 60) {
  for (const step of [ms, 1, 1, 1]) await act(() => jest.advanceTimersByTimeAsync(step));
}

/** The real app on real SQLite. `profile: null` is a first run; anything else replaces part of the environment. */
export async function launch({ profile = {}, entries = [], locale = 'en-GB', storage = {}, ...others } = {}) {
  const american = locale === 'en-US';
  getLocales.mockReturnValue([{ languageTag: locale, ...LOCALES[locale] }]);
  getCalendars.mockImplementation(() => [
    {
      uses24hourClock: !american,
      firstWeekday: american ? 1 : 2,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  ]);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(storage));

  const { repository, connection } = await openSqlite();
  if (profile) await repository.saveProfile(makeProfile(profile));
  for (const entry of entries) await repository.saveMeasurement(entry);

  const environment = {
    openRepository: async () => repository,
    health: null,
    lock: null,
    notifier: null,
    preferences: createPreferences('evenkeel'),
    files: deviceFiles,
    ...others,
  };
  const start = () => {
    render(<App environment={environment} />);
    return settle();
  };
  await start();
  return {
    repository,
    connection,
    relaunch: () => {
      screen.unmount();
      return start();
    },
  };
}

const starting = (name) => (name instanceof RegExp ? name : new RegExp(`^${name}`));

export const controls = (role, name, scope = screen) => scope.queryAllByRole(role, { name: starting(name) });
const nameOf = (element) => element.props['aria-label'] ?? element.props.accessibilityLabel;
export const names = (role, name) => controls(role, name).map(nameOf);
export const rows = () => names('button', /^[^.]*, \d+:\d\d/);

async function activate(role, name, scope = screen, event) {
  fireEvent.press(scope.getAllByRole(role, { name: starting(name) }).at(-1), event);
  await settle();
}

export const press = (name) => activate('button', name);
export const choose = (name) => activate('radio', name);
export const tab = (name) => activate('tab', name);

export const answer = (name) => activate('button', name, within(screen.getByTestId('dialog')));

/** A press by a finger, which unlike the others has a place on the screen. */
export const tapAt = (name, pageX, pageY) =>
  activate('button', name, screen, { nativeEvent: { pageX, pageY } });

export const field = (name) =>
  screen.getAllByLabelText(starting(name)).find(({ type }) => type === 'TextInput');
export const fill = (name, text) => fireEvent.changeText(field(name), text);

export async function log(fields) {
  await press('Add measurement');
  for (const [name, text] of Object.entries(fields)) fill(name, text);
  await press('Save');
}

/** From Settings. */
export async function setUnits(units) {
  await press('Each unit');
  for (const [kind, unit] of Object.entries(units))
    await activate('radio', unit, within(screen.getByLabelText(`${kind} unit`)));
  await press('Back');
}

export function pickFile(content, name = 'weights.csv') {
  phone.picks = { name, content };
  return press(/^(Import measurements|Choose another|Restore or import)/);
}

export async function pickMoment(date, name = 'Date') {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(starting(name)), 'valueChange', {}, date);
    return;
  }
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) => onValueChange({}, date));
  await press(`${name}, `);
}

export const nudgeRuler = (actionName) =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const setAppState = (state) =>
  act(() => [...appStateListeners].forEach((listener) => listener(state)));

export async function flip(name) {
  const toggle = screen.getAllByLabelText(name).at(-1);
  fireEvent(toggle, 'valueChange', !toggle.props.value && !toggle.props.on);
  await settle();
}

export async function returnToForeground(awayMs = 0) {
  setAppState('background');
  jest.setSystemTime(Date.now() + awayMs);
  setAppState('active');
  await settle();
}

export async function swipe(entry) {
  const moves = [0, -40, -90].map((translationX) => ({ translationX, velocityX: 0 }));
  act(() => fireGestureHandler(getByGestureTestId(`swipe-${entry.id}`), moves));
  await settle(300);
}

expect.extend({
  toBeShown(text) {
    const pass = screen.queryAllByText(text).length > 0;
    const all = () =>
      screen
        .queryAllByText(/./)
        .flatMap(({ props }) => props.children)
        .filter((child) => typeof child === 'string');
    return {
      pass,
      message: () => `Expected ${text} ${pass ? 'not ' : ''}to be shown among: ${all().join(' | ')}`,
    };
  },
});
