const { daysAgo } = require('./app');
const { expect, test } = require('./fixtures');

for (const years of [1.15, 30, 70]) {
  test(`${years} years in stones print on one page of A4 or Letter`, async ({ app, context }) => {
    const rows = Array.from(
      { length: 200 },
      (_, row) => `${daysAgo(1 + Math.round((row * years * 365) / 200))},${120 + (row % 9)},99`,
    );
    await app.onboard();
    await app.tab('Settings');
    await app.press('Each unit');
    await app.choose('st');
    await app.press('Back');
    await app.pickFile(['Date,Weight (kg),Waist (cm)', ...rows].join('\n'));
    await app.press('Import 200 entries');
    await app.tab('Progress');
    await app.press('Summary page');
    await app.choose('Everything');
    await app.page.getByText(new RegExp(`^Self-recorded.*${rows.at(-1).slice(0, 4)} –`)).waitFor();
    const html = await app.printedHtml();
    const paper = await context.newPage();
    await paper.setContent(html);
    for (const format of ['A4', 'Letter'])
      expect(String(await paper.pdf({ format })).match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
