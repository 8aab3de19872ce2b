const { daysAgo } = require('./app');
const { expect, test } = require('./fixtures');

const YEAR = String(new Date().getFullYear() - 7);

test.beforeEach(async ({ app }) => {
  await app.onboard();
  await app.tab('History');
  const days = Array.from({ length: 3650 }, (_, age) => daysAgo(age + 1));
  await app.pickFile(
    [
      'Date,Weight (kg),Note',
      ...days.map((day) => `${day},80,${day === `${YEAR}-05-28` ? 'Café in Lyon' : ''}`),
    ].join('\n'),
  );
  await app.press('Import 3,650 entries');
});

async function correct(app) {
  const row = app.button(new RegExp(`^... 28 May ${YEAR}`));
  await row.hover();
  const place = await row.boundingBox();
  await row.click();
  await app.field('Weight').fill('81');
  await app.press('Save');
  await expect(row).toHaveAccessibleName(/81\.0 kg.*\+1\.0 kg/);
  expect(await row.boundingBox()).toEqual(place);
}

test('a seven-year-old entry is found by its note and corrected', async ({ app }) => {
  await app.field('Search notes').pressSequentially('cafe');
  await expect(app.text('1 entry')).toBeVisible();
  await correct(app);
  await expect(app.field('Search notes')).toHaveValue('cafe');
});

test('it is found by its month too, from where History scrolls both ways', async ({ app, page }) => {
  await app.press('Go to month');
  await app.choose(YEAR);
  await app.press(`May ${YEAR}`);
  await app.pause();
  await expect(app.text(`May ${YEAR}`)).toBeInViewport({ ratio: 1 });
  await correct(app);
  await page.mouse.move(200, 400);
  for (const [distance, month] of [
    [-500, 'Oct'],
    [500, 'Feb'],
  ]) {
    await expect(async () => {
      await page.mouse.wheel(0, distance);
      await expect(app.button(new RegExp(`^... \\d+ ${month} ${YEAR}`))).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50], timeout: 60_000 });
  }
  await app.press('Back to today');
  await expect(app.button('Yesterday')).toBeInViewport();
});

test('on Progress the keyboard reaches it through its month and its readout', async ({ app, page }) => {
  await app.tab('Progress');
  await app.button('Go to month').press('Enter');
  await app.radio(YEAR).press('Space');
  await app.button(`June ${YEAR}`).press('Enter');
  await app.button('Earlier').press('Enter');
  const chart = page.getByRole('img', { name: `Weight chart, 1 – 31 May ${YEAR}` });
  for (let day = 31; day >= 28; day -= 1) await chart.press('ArrowLeft');
  await expect(page.getByTestId('readout')).toContainText('Café in Lyon');
  await expect(page.getByTestId('note-mark')).toHaveCount(1);
  await chart.press('Enter');
  await expect(app.field('Note')).toHaveValue('Café in Lyon');
});
