const { expect, test } = require('./fixtures');

for (const touch of [true, false]) {
  test.describe(touch ? 'by touch' : 'by mouse, with reduced motion', () => {
    test.use({ hasTouch: touch, contextOptions: { reducedMotion: touch ? 'no-preference' : 'reduce' } });

    test('a swipe reveals Delete and does not open the row', async ({ app }) => {
      await app.openDemo('entries=5');
      await app.tab('History');
      await app.drag(app.button('Today, '), { dx: -110, touch });
      await expect(app.text('Edit measurement')).toBeHidden();
      await app.press('Delete');
      await app.answer('Delete');
      await expect(app.rows()).toHaveCount(4);
      await app.press('Undo');
      await app.press('Today, ');
      await expect(app.text('Edit measurement')).toBeVisible();
    });

    test('the ruler sets the weight, and follows a typed one', async ({ app, page }) => {
      await app.openDemo('entries=5');
      await app.press('Add measurement');
      await app.drag(page.getByRole('slider'), { dx: -100, touch });
      await expect(app.field('Weight')).toHaveValue(/^75\.[234]$/);
      await app.field('Weight').fill('86.95');
      await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '87.0 kg');
      await expect(app.text('87')).toBeInViewport();
      await expect(app.field('Weight')).toHaveValue('86.95');
    });

    test('a sideways drag reads the chart out', async ({ app, page }) => {
      await app.openDemo();
      await app.tab('Progress');
      await app.drag(page.getByRole('img', { name: 'Weight chart' }), { dx: 150, touch });
      await expect(page.getByTestId('readout')).toContainText('74.4 kg · 8,000 steps so far');
      await page.getByRole('heading', { name: 'Progress' })[touch ? 'tap' : 'click']();
      await expect(page.getByTestId('readout')).toBeHidden();
      for (const visible of [true, false]) {
        await page.getByRole('img', { name: 'Weight chart' })[touch ? 'tap' : 'click']();
        await app.pause();
        await expect(page.getByTestId('readout')).toBeVisible({ visible });
      }
    });
  });
}

test.describe('scrolling', () => {
  test.use({ hasTouch: true });

  test('an upward drag on the chart scrolls the page', async ({ app, page }) => {
    await app.openDemo();
    await app.tab('Progress');
    await app.drag(page.getByRole('img', { name: 'Weight chart' }), { dy: -200, touch: true });
    await expect(app.radio('Weight')).not.toBeInViewport();
    await expect(page.getByTestId('readout')).toBeHidden();
  });

  test('History pages to its end, and keeps its place through an edit and a change of tab', async ({
    app,
    page,
  }) => {
    await app.onboard();
    await app.tab('History');
    const days = Array.from(
      { length: 200 },
      (_, day) => `${new Date(Date.UTC(2025, 0, 1 + day)).toISOString().slice(0, 10)},70`,
    );
    await app.pickFile(['Date,Weight (kg)', ...days].join('\n'));
    await app.press('Import 200 entries');
    const row = app.button('Fri 3 Jan 2025');
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(app.button('Wed 1 Jan 2025')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50], timeout: 60_000 });
    await row.hover();
    const place = await row.boundingBox();

    await row.click();
    await app.field('Weight').fill('71');
    await app.press('Save');
    await app.tab('Today');
    await app.tab('History');
    await expect(row).toHaveAccessibleName(/71\.0 kg.*\+1\.0 kg/);
    expect(await row.boundingBox()).toEqual(place);
  });

  test('at the top of History, a new entry and an undone delete come into view', async ({ app }) => {
    await app.openDemo();
    await app.tab('History');
    await app.log({ Weight: '79' });
    await expect(app.button(/^Today, .*79\.0 kg/)).toBeInViewport({ ratio: 1 });
    await app.button(/^Today, .*79\.0 kg/).press('Delete');
    await app.answer('Delete');
    await app.press('Undo');
    await expect(app.button(/^Today, .*79\.0 kg/)).toBeInViewport({ ratio: 1 });
    await expect(app.page.getByRole('heading', { name: 'History' })).toBeInViewport({ ratio: 1 });
  });

  test('History is read in the order that it is drawn, after a new entry and after scrolling', async ({
    app,
    page,
  }) => {
    await app.openDemo();
    await app.tab('History');
    await app.log({ Weight: '75' });
    for (const distance of [0, 3000, -1200]) {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, distance);
      await page.waitForTimeout(500);
      const tops = await app.rows().evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
      expect(tops).toEqual(tops.toSorted((a, b) => a - b));
    }
  });
});
