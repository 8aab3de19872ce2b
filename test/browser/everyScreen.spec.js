const { AxeBuilder } = require('@axe-core/playwright');

const { launchOptions, PHONE } = require('../support/chromium');
const { interpreter } = require('../support/words');
const { drive } = require('./app');
const { expect, test } = require('./fixtures');
const { PARTS } = require('./tour');

const OWN_FILES =
  /^GET \/((assets|_expo\/static)\/[^?]+|favicon\.ico|\??(entries=0&)?((health|notifications|folder)=\w+)?)$/;

function watch(context) {
  const seen = { requests: [], logs: [] };
  context.on('request', (request) =>
    seen.requests.push(`${request.method()} ${request.url().replace(process.env.DEMO_URL, '/')}`),
  );
  context.on('page', (page) => page.on('websocket', (socket) => seen.requests.push(socket.url())));
  // What Chromium says of its own accord has no arguments.
  context.on('console', (message) => message.args().length > 0 && seen.logs.push(message.text()));
  context.on('weberror', (failure) => seen.logs.push(failure.error().message));
  return seen;
}

/** Runs in the page: visible words that leave their box or the screen, or are broken in two. */
function clippedWords() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const holder = node.parentElement;
    const scrollsSideways = holder.closest('[role=slider], [data-testid=chips]');
    const seen = holder.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!seen || scrollsSideways || getComputedStyle(holder).textOverflow === 'ellipsis') continue;
    for (const { 0: word, index } of node.data.matchAll(/[\d.,\p{sc=Latin}\p{sc=Cyrillic}]+|\p{L}/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      let fits = range.getClientRects().length === 1;
      let scrolled = false;
      for (let box = holder; box && fits; box = box.parentElement) {
        const edges = box.getBoundingClientRect();
        scrolled ||= getComputedStyle(box).overflowY === 'auto';
        const middle = (top + bottom) / 2;
        fits =
          edges.height === 0 ||
          (left >= edges.left - 1 &&
            right <= edges.right + 1 &&
            (scrolled || (middle > edges.top && middle < edges.bottom)));
        if (getComputedStyle(box).marginLeft.startsWith('-')) break;
      }
      if (!fits) clipped.push(word);
    }
  }
  return clipped;
}

const SMALL = { width: 320, height: 640 };

for (const [locale, colorScheme, percent] of [
  ['en-GB', 'dark', 100],
  ['en-GB', 'light', 200],
  ['de-DE', 'dark', 200],
  ['ru-RU', 'light', 200],
  ['ja-JP', 'dark', 200],
]) {
  for (const part of Object.values(PARTS)) {
    test(`${part.name} in ${locale}, ${colorScheme}, text at ${percent}%: passes axe, clips, sends and logs nothing`, async ({
      playwright,
    }) => {
      const args = [...launchOptions.args, `--blink-settings=defaultFontSize=${0.16 * percent}`];
      const browser = await playwright.chromium.launch({ ...launchOptions, args });
      const context = await browser.newContext({ ...PHONE, locale, colorScheme, viewport: SMALL });
      const { requests, logs } = watch(context);
      const page = await context.newPage();
      const app = drive(page, interpreter(locale.slice(0, 2)));
      await part(app, async (name, text) => {
        if (text) await app.text(text).waitFor();
        await page.waitForTimeout(500);
        if (process.env.PICTURES)
          await page.screenshot({ path: `${process.env.PICTURES}/${locale}-${percent}/${name}.png` });
        // A swiped row is meant to slide out of sight.
        if (name !== 'history-swiped') expect.soft(await page.evaluate(clippedWords), name).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
      });
      await expect(page.locator('html')).toHaveCSS('font-size', `${0.16 * percent}px`);
      expect([...requests.filter((request) => !OWN_FILES.test(request)), ...logs]).toEqual([]);
      expect(requests.join()).toContain('.wasm');
      await browser.close();
    });
  }
}
