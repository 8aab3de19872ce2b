import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { choose, field, fill, launch, nudgeRuler, press } from '../support/app';
import { daysAgo, profile } from '../support/records';

async function toHeightStep(options) {
  const app = await launch({ profile: null, ...options });
  await press('I understand');
  return app;
}

test('the placeholder height is not a value', async () => {
  const { repository } = await toHeightStep();
  await press('Continue');
  expect('Type your height or slide the ruler.').toBeShown();
  nudgeRuler('increment');
  await press('Continue');
  expect((await repository.getProfile()).heightCm).toBe(171);
  expect(await AsyncStorage.getItem('evenkeel.onboarded')).toBe('true');
});

test('an American phone starts in feet and inches', async () => {
  const { repository } = await toHeightStep({ locale: 'en-US' });
  fill('Feet', '9');
  await press('Continue');
  expect('Height must be between 1 ft 8 in and 8 ft 2 in.').toBeShown();
  fill('Feet', '5');
  fill('Inches', '9');
  await press('Continue');
  expect(await repository.getProfile()).toMatchObject({ heightCm: 175.26, unitSystem: 'imperial' });
});

test('looking at the other units leaves the typed height alone', async () => {
  const { repository } = await toHeightStep();
  fill('Height', '182,5');
  await choose('Imperial');
  expect([field('Feet').props.value, field('Inches').props.value]).toEqual(['6', '0']);
  await press('Continue');
  expect((await repository.getProfile()).heightCm).toBe(182.5);
});

test('a failed save says so and keeps the height', async () => {
  const { repository } = await toHeightStep();
  jest.spyOn(repository, 'saveProfile').mockRejectedValueOnce(new Error('disk full'));
  fill('Height', '175');
  await press('Continue');
  expect('Your profile could not be saved. Try again.').toBeShown();
  await press('Continue');
  expect('Log your first weight.').toBeShown();
});

test('going back returns to the step before', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await toHeightStep();
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else await press('Back');
  expect('For information only').toBeShown();
});

test('a profile whose flag was lost is left as it was, and gets the flag back', async () => {
  const { repository } = await launch();
  expect('Log your first weight.').toBeShown();
  expect(await repository.getProfile()).toEqual(profile());
  expect(await AsyncStorage.getItem('evenkeel.onboarded')).toBe('true');
});

test('a flag without a profile is taken away, and the first run keeps the entries', async () => {
  await toHeightStep({ storage: { 'evenkeel.onboarded': 'true' }, entries: [daysAgo(0, 70)] });
  expect(await AsyncStorage.getItem('evenkeel.onboarded')).toBeNull();
  fill('Height', '175');
  await press('Continue');
  expect('22.9').toBeShown();
});
