import { printAsync } from 'expo-print';

import { choose, flip, launch, press, tab } from '../support/app';
import { daysAgo } from '../support/records';

const NOTE = '<script>alert(1)</script> <img src=x>';

async function printed() {
  await press('Print or save PDF');
  return printAsync.mock.lastCall[0].html;
}

beforeEach(async () => {
  await launch({
    profile: { ownUnits: { weight: 'st' } },
    entries: [
      daysAgo(0, 74.4, { waistCm: 86, note: NOTE }),
      daysAgo(2, 74.6),
      daysAgo(14, 75.8),
      daysAgo(900, 90),
    ],
  });
  await tab('Progress');
  await press('Summary page');
});

test('the preview and the page hold the same figures, with kg beside the person’s unit', async () => {
  const html = await printed();
  for (const figure of [
    '11 st 10.0 lb (74.4 kg)',
    '11 st 13.1 lb (75.8 kg)',
    '24 Dec 2026',
    '86.0 cm',
    '24.3',
    '11 st 10.2 lb (74.5 kg)',
    '−1.54 lb (−0.70 kg) / week',
  ]) {
    expect(figure).toBeShown();
    expect(html).toContain(`>${figure}<`);
  }
  await choose('Everything');
  expect(await printed()).toContain('<td>2024</td><td>14 st 2.4 lb (90.0 kg)</td><td>–</td><td>29.4</td>');
});

test('notes are left out until switched on, and then stay text', async () => {
  expect(await printed()).not.toContain('alert');
  await flip('Include notes');
  expect(NOTE).toBeShown();
  expect(await printed()).toContain('&lt;script&gt;alert(1)&lt;/script&gt; &lt;img src=x&gt;');
});

test('closing the dialog is no failure', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await printed();
  expect(/could not be printed/).not.toBeShown();
});
