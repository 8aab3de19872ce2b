const { expect, test } = require('./fixtures');

test('onboarding, logging and deleting work by keyboard alone', async ({ app, page }) => {
  async function reach(control, ...keys) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 30_000 });
    for (const key of keys) await page.keyboard.press(key);
  }

  await page.goto(process.env.WEB_URL);
  await reach(app.button('I understand'), 'Enter');
  await reach(app.radio('Imperial'), 'Space', 'ArrowLeft');
  await reach(page.getByRole('slider'), ...Array(5).fill('ArrowRight'));
  await reach(app.button('Continue'), 'Enter');
  await reach(app.button('Add measurement'), 'Enter');
  await expect(app.field('Weight')).toBeFocused();
  await page.keyboard.type('70\n');
  await expect(app.text('22.9')).toBeVisible();

  await reach(page.getByRole('tab', { name: 'History' }), 'Space');
  await reach(app.button('Today, '), 'Delete');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Cancel' })).toBeFocused();
  await reach(app.button('Delete'), 'Enter');
  await expect(app.text('No entries yet.')).toBeVisible();
});

test('a wide window shows a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.openDemo('entries=5');
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
});

test('with only a keyboard’s leavings of height, Save stays in view', async ({ app, page }) => {
  await app.openDemo('entries=5');
  await app.press('Add measurement');
  await page.setViewportSize({ width: 320, height: 300 });
  for (const control of [app.button('Save'), app.field('Weight')])
    await expect(control).toBeInViewport({ ratio: 1 });
});

for (const [reducedMotion, glides] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the tab indicator ${glides ? 'glides' : 'jumps under reduced motion'}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openDemo('entries=5');
    const indicator = page.getByRole('tablist').locator('div').first();
    await indicator.evaluate((element) => {
      window.glided = false;
      element.addEventListener('transitionstart', () => (window.glided = true));
    });
    await app.tab('Settings');
    await expect
      .poll(() => indicator.boundingBox())
      .toEqual(await page.getByRole('tab', { name: 'Settings' }).boundingBox());
    expect(await page.evaluate(() => window.glided)).toBe(glides);
  });
}
