const { expect, test } = require('./fixtures');

for (const rate of [1, 4]) {
  test(`a double tap acts once, on a CPU slowed ${rate} times`, async ({ app, page, context }) => {
    await app.openDemo('entries=0');
    await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate });
    await app.doubleTap(app.button('I understand'));
    await expect(page.getByRole('alert')).toHaveCount(0);
    await app.field('Height').fill('175');
    await app.doubleTap(app.button('Continue'));
    await app.press('Connect health data');

    for (let weight = 70; weight < 77; weight += 1) await app.log({ Weight: String(weight) });
    await app.doubleTap(app.button('Add measurement'));
    await page.keyboard.type('77');
    await expect(app.field('Weight')).toHaveValue('77');
    await app.doubleTap(app.button('Save'), { from: 0.92 });
    await expect(app.button('Weight, 77.0 kg')).toBeVisible();

    await app.tab('Settings');
    await app.doubleTap(app.button('Disconnect'), { from: 0.85 });
    await expect(app.radio('System')).toBeChecked();

    await app.tab('History');
    await app.rows().first().press('Delete');
    await app.doubleTap(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
    await expect(app.rows()).toHaveCount(7);
    await app.doubleTap(app.button('Undo'));
    await expect(app.rows()).toHaveCount(8);
  });
}

test('a quick tap elsewhere is never lost', async ({ app, page }) => {
  await app.openDemo();
  const spots = await Promise.all(
    ['Progress', 'History'].map((name) => page.getByRole('tab', { name }).boundingBox()),
  );
  for (const { x, y } of spots) await page.mouse.click(x + 30, y + 25);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('typing straight after sliding the ruler replaces its value', async ({ app, page }) => {
  await app.openDemo();
  await app.press('Add measurement');
  await app.drag(page.getByRole('slider'), { dx: -60, touch: true });
  await page.keyboard.type('68.5');
  await expect(app.field('Weight')).toHaveValue('68.5');
});

test('Save brings the field at fault into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 330 });
  await app.openDemo();
  await app.press('Add measurement');
  await app.field('Weight').fill('7');
  await app.field('Note').fill('Down here');
  await app.press('Save');
  await expect(app.field('Weight')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a card opens Progress and Settings with their subject in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.openDemo('health=partial');
  await app.tab('Settings');
  await app.button('Disclaimer').scrollIntoViewIfNeeded();
  for (let visit = 0; visit < 2; visit += 1) {
    await app.tab('Today');
    await app.press('Weight');
    await expect(app.radio('Weight')).toBeInViewport({ ratio: 1 });
    await app.figure('Rate').scrollIntoViewIfNeeded();
  }
  await app.choose('Heart rate');
  await app.press('Open Settings');
  await expect(app.button('Manage')).toBeInViewport({ ratio: 1 });
});
