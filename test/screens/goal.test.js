import { screen } from '@testing-library/react-native';

import {
  answer,
  choose,
  field,
  fill,
  launch,
  log,
  names,
  pickFile,
  pickMoment,
  press,
  tab,
} from '../support/app';
import { daysAgo } from '../support/records';

const FALLING = Array.from({ length: 60 }, (_, age) => daysAgo(age, 85 + age / 10));
const goal = (weightKg, startKg) => ({ goal: { weightKg, startKg, since: '2026-12-01' } });
const card = () => names('button', 'Goal')[0];

test('a goal is set from Today, counts from a chosen date, and names a month', async () => {
  const { repository } = await launch({ entries: FALLING });
  await press('Set a goal');
  expect(field('Goal weight').props.value).toBe('');
  fill('Goal weight', '80');
  expect(/outside the healthy range/).toBeShown();
  await pickMoment(new Date(2027, 0, 8), 'Counting from');
  await press('Save');
  expect(/cannot be in the future/).toBeShown();
  await pickMoment(new Date(2026, 11, 8), 'Counting from');
  await press('Save');
  expect(card()).toBe(
    'Goal, 5.0 kg to go, Start 88.0 kg, Trend 85.0 kg, Goal 80.0 kg, −0.70 kg / week, At this pace around February',
  );
  expect((await repository.getProfile()).goal).toMatchObject({ weightKg: 80, since: '2026-12-08' });
});

test.each([
  [goal(70, 70.2), 71.1, /^Goal, 1.1 kg above.*Weight to keep 70.0 kg$/],
  [goal(80, 86), 79.5, /^Goal, Goal reached.*Since 1 Dec −6.5 kg$/],
])('the card for %j at %s kg', async (profile, weightKg, words) => {
  await launch({ profile, entries: [daysAgo(0, weightKg)] });
  expect(card()).toMatch(words);
});

test('the card follows an edit, a delete, an import, the height and the units, and keeps its start', async () => {
  await launch({ profile: goal(60, 90), entries: [daysAgo(100, 88), daysAgo(1, 85)] });
  async function inSettings(change) {
    await tab('Settings');
    await change();
    await tab('Today');
  }
  await press('Wed 6 Jan');
  fill('Weight', '84');
  await press('Save');
  expect(card()).toContain('24.0 kg to go');
  await press('Wed 6 Jan');
  await press('Delete');
  await answer('Delete');
  expect(card()).toMatch(/28.0 kg to go.*over two weeks old/);
  await inSettings(() => pickFile('Date,Weight (kg)\n2027-01-05,83').then(() => press('Import 1 entry')));
  expect(card()).toMatch(/23.0 kg to go, Start 90.0 kg.*needs three weights/);
  await inSettings(() =>
    press('Height')
      .then(() => fill('Height', '190'))
      .then(() => press('Save')),
  );
  expect(card()).toContain('under BMI 18.5');
  await inSettings(() => choose('Imperial'));
  expect(card()).toContain('50.7 lb to go');
});

test('a goal set before the first weight has no card until then, and starts from it', async () => {
  await launch();
  await tab('Settings');
  await press('Goal, None');
  fill('Goal weight', '80');
  await press('Save');
  await tab('Today');
  expect(card()).toBeUndefined();
  await log({ Weight: '70' });
  expect(card()).toContain('10.0 kg to go, Start 70.0 kg');
});

test('a failed write keeps the screen and its values, and a removal can be undone', async () => {
  const { repository } = await launch({ profile: goal(80, 90), entries: FALLING });
  jest.spyOn(repository, 'saveProfile').mockRejectedValueOnce(new Error('locked'));
  await press('Goal');
  fill('Goal weight', '78');
  await press('Save');
  expect(/could not be saved/).toBeShown();
  await press('Save');
  await press('Goal');
  await press('Remove goal');
  expect('Set a goal').toBeShown();
  await press('Undo');
  expect(await repository.getProfile()).toMatchObject(goal(78, 90));
});

test('Progress draws a near goal as a line and a far one as a label, and names the pace', async () => {
  await launch({ profile: goal(80, 90), entries: FALLING });
  await press('BMI');
  expect(names('group', 'Pace')).toEqual(['Pace −0.23 / week, Last four weeks']);
  const marks = () => ['goal-label', 'goal-line'].filter((id) => screen.queryByTestId(id, { hidden: true }));
  await choose('Weight');
  expect(marks()).toEqual(['goal-label']);
  await choose('3M');
  expect(marks()).toEqual(['goal-label', 'goal-line']);
});

test('a first day offers a goal without repeating its weight as a trend', async () => {
  await launch({ entries: [daysAgo(1, 80)] });
  expect('Set a goal').toBeShown();
  expect(/^Trend/).not.toBeShown();
  await log({ Weight: '79' });
  expect(/^Trend/).toBeShown();
});
