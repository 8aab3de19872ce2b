const { AxeBuilder } = require('@axe-core/playwright');

const { launchOptions, PHONE } = require('../support/chromium');
const { expect, test } = require('./fixtures');
const { tour } = require('./tour');

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing in ${colorScheme}`, async ({ browser }) => {
    await tour(
      () => browser.newContext({ ...PHONE, colorScheme }),
      async (name, page) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
      },
    );
  });
}

test('no screen asks for anything but the app’s own files, or logs anything', async ({ browser }) => {
  const requests = new Set();
  const logs = [];
  const watched = async () => {
    const context = await browser.newContext(PHONE);
    context.on('request', (request) =>
      requests.add(`${request.method()} ${request.url().replace(process.env.DEMO_URL, '/')}`),
    );
    context.on('page', (page) => page.on('websocket', (socket) => requests.add(socket.url())));
    // What Chromium says of its own accord has no arguments.
    context.on('console', (message) => message.args().length > 0 && logs.push(message.text()));
    context.on('weberror', (failure) => logs.push(failure.error().message));
    return context;
  };
  await tour(watched, () => {});

  const own = /^GET \/((assets|_expo\/static)\/[^?]+|favicon\.ico|\??(entries=0&)?(health=\w+)?)$/;
  expect([...requests].filter((request) => !own.test(request))).toEqual([]);
  expect([...requests].join()).toContain('.wasm');
  expect(logs).toEqual([]);
});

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
    for (const { 0: word, index } of node.data.matchAll(/[\w.,]+/g)) {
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

for (const percent of [100, 200]) {
  test(`nothing clips at 320 wide with text at ${percent}%`, async ({ playwright }) => {
    const args = [...launchOptions.args, `--blink-settings=defaultFontSize=${0.16 * percent}`];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    await tour(
      () => browser.newContext({ ...PHONE, viewport: { width: 320, height: 640 } }),
      async (name, page) => {
        if (name === 'welcome')
          await expect(page.getByText('See the trend')).toHaveCSS('font-size', `${0.16 * percent}px`);
        // A swiped row is meant to slide out of sight.
        if (name !== 'history-swiped') expect.soft(await page.evaluate(clippedWords), name).toEqual([]);
      },
    );
    await browser.close();
  });
}
