const { daysAgo } = require('./app');
const { expect, test } = require('./fixtures');

const boxes = (locator) =>
  locator.evaluateAll((all) => all.map((element) => element.getBoundingClientRect().toJSON()));
const middle = ({ top, bottom }) => (top + bottom) / 2;
const centre = ({ left, right }) => (left + right) / 2;

/** Reads a height on the screen off the chart's own grid lines and labels. */
async function axisOf(page) {
  const lines = (await boxes(page.getByTestId('grid-line'))).map(middle);
  const values = (await page.getByTestId('value-label').allTextContents()).map((text) =>
    Number(text.replace('k', 'e3')),
  );
  return (y) => values[0] + ((y - lines[0]) / (lines.at(-1) - lines[0])) * (values.at(-1) - values[0]);
}

/** At 200 cm a BMI is a quarter of the weight. */
async function showBmi(app, weightsByAge) {
  await app.onboard('200');
  await app.tab('History');
  await app.pickFile(
    ['Date,Weight (kg)', ...weightsByAge.map(([age, kg]) => `${daysAgo(age)},${kg}`)].join('\n'),
  );
  await app.press(`Import ${weightsByAge.length} entries`);
  await app.tab('Today');
  await app.press('BMI');
  await app.page.getByTestId('healthy-band').waitFor();
  const [band] = await boxes(app.page.getByTestId('healthy-band'));
  return { band, valueAt: await axisOf(app.page) };
}

for (const width of [320, 390]) {
  test(`at ${width} wide the band meets 18.5 and 24.9, and points sit at their values and dates`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    const { band, valueAt } = await showBmi(app, [
      [10, 68],
      [9, 90],
      [1, 108],
    ]);
    expect([band.bottom, band.top].map(valueAt)).toEqual([18.5, 24.9].map((bmi) => expect.closeTo(bmi, 2)));

    const dots = await boxes(page.getByTestId('chart-marks').locator('circle'));
    expect(dots.map(middle).map(valueAt)).toEqual([17, 22.5, 27].map((bmi) => expect.closeTo(bmi, 2)));
    const dayAt = (x) => ((x - band.left) / band.width) * 30 - 0.5;
    expect(dots.map(centre).map(dayAt)).toEqual([19, 20, 28].map((day) => expect.closeTo(day, 2)));
  });
}

test('far above the band, its near edge shows and the rest is clipped to the plot', async ({ app }) => {
  const { band, valueAt } = await showBmi(app, [
    [5, 180],
    [1, 178],
  ]);
  expect([band.bottom, band.top].map(valueAt)).toEqual([20, 24.9].map((bmi) => expect.closeTo(bmi, 2)));
});

test('a bar rises from zero to its value, over its date', async ({ app, page }) => {
  await app.openDemo();
  await app.press('Steps, 8,000');
  await page.getByRole('img', { name: 'Steps chart' }).waitFor();
  const valueAt = await axisOf(page);
  const today = (await boxes(page.getByTestId('chart-marks').locator('rect[fill="#FCA549"]'))).at(-1);
  expect([today.bottom, today.top].map(valueAt)).toEqual([0, 8000].map((steps) => expect.closeTo(steps, -1)));
  await expect(page.getByTestId('chart-marks').locator('rect[opacity="0.45"]')).toHaveCount(1);
  expect(centre(today)).toBeCloseTo(centre((await boxes(page.getByTestId('date-label'))).at(-1)), -0.4);
});

test('date labels never collide at 320 wide', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await app.openDemo('entries=3650');
  await app.tab('Progress');
  await page.getByRole('img', { name: 'Weight chart' }).waitFor();
  for (const period of ['7D', '30D', '3M', '1Y', 'All']) {
    await app.choose(period);
    await app.pause();
    const labels = await boxes(page.getByTestId('date-label'));
    expect(labels.length).toBeGreaterThan(2);
    expect(Math.min(...labels.slice(1).map(({ left }, index) => left - labels[index].right))).toBeGreaterThan(
      3,
    );
  }
});

test('four-digit figures keep apart at 320 wide', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await app.openDemo('health=athlete');
  await app.press('Active energy, 1,');
  const texts = page.getByRole('group').getByText(/^[+−]?[\d,]+ kcal$/);
  await expect(texts).toHaveCount(6);
  const figures = await texts.evaluateAll((all) =>
    all.map((text) => {
      const range = new Range();
      range.selectNodeContents(text);
      return range.getBoundingClientRect().toJSON();
    }),
  );
  const gaps = figures
    .slice(1)
    .flatMap(({ left, top }, index) => (top === figures[index].top ? left - figures[index].right : []));
  expect(Math.min(...gaps)).toBeGreaterThan(8);
});
