const { fileURLToPath, pathToFileURL } = require('node:url');

const { PHONE } = require('../support/chromium');

/** The app's screens as a person uses them, by the start of each control's accessible name. `say` interprets the English. */
exports.drive = (page, say) => {
  const named =
    (role, scope = page) =>
    (name) =>
      scope.getByRole(role, {
        name: name instanceof RegExp ? name : new RegExp(`^${say ? name.replace(/^[^,$]+/, say) : name}`),
      });
  const app = {
    page,
    button: (name) => named('button')(name).first(),
    radio: named('radio'),
    field: named('textbox'),
    figure: named('group'),
    chart: (metric = 'Weight') => page.getByRole('img', { name: new RegExp(say?.(metric) ?? metric) }),
    rows: () => page.getByTestId('history-list').getByRole('button'),
    text: (text) =>
      page
        .getByText(say && typeof text === 'string' ? new RegExp(`^${say(text)}$`) : text, { exact: true })
        .filter({ visible: true })
        .first(),
    tab: (name) => named('tab')(name).click(),
    press: (name) => app.button(name).click(),
    flip: (name) => named('switch')(name).click(),
    choose: (name) => app.radio(name).click(),
    answer: (name) => named('button', page.getByRole('dialog'))(name).click(),
    /** Until another tap would no longer be half of a double tap. */
    pause: () => page.getByTestId('tap-shield').first().waitFor({ state: 'detached' }),

    async openDemo(query = '') {
      await page.goto(`${process.env.DEMO_URL}?${query}`);
      await app.button('I understand').or(app.button('Add measurement')).waitFor();
    },

    /** A first run of the real build. */
    async onboard(heightCm = '175') {
      await page.goto(process.env.WEB_URL);
      await app.press('I understand');
      await app.choose('Metric');
      await app.field('Height').fill(heightCm);
      await app.press('Continue');
      await app.text('Log your first weight.').waitFor();
    },

    async log({ at, ...fields }) {
      await app.press('Add measurement');
      for (const [name, text] of Object.entries(fields)) await app.field(name).fill(text);
      if (at) await page.getByLabel('Date and time').fill(at);
      await app.press('Save');
      await app.button('Save').waitFor({ state: 'hidden' });
    },

    /** `content` is the file's text, or its URL on disk. */
    async pickFile(content, button = 'Import measurements') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(button)]);
      await chooser.setFiles(
        content instanceof URL
          ? fileURLToPath(content)
          : { name: 'weights.csv', mimeType: 'text/csv', buffer: Buffer.from(content) },
      );
    },

    async exportFile(button = 'Export measurements') {
      const [download] = await Promise.all([page.waitForEvent('download'), app.press(button)]);
      return pathToFileURL(await download.path());
    },

    /** From the summary's preview: what the browser is given to print. */
    async printedHtml() {
      const html = page.evaluate(
        () =>
          new Promise((resolve) =>
            document.addEventListener(
              'load',
              ({ target }) =>
                target.srcdoc &&
                target.contentWindow.addEventListener('beforeprint', () => resolve(target.srcdoc)),
              true,
            ),
          ),
      );
      await app.press('Print or save PDF');
      return html;
    },

    /** Two taps on one spot, the second a little off, with no care for what is there by then. */
    async doubleTap(locator, { from = 0.5, gap = 180 } = {}) {
      await locator.click({ trial: true });
      await app.pause();
      const { x, y, width, height } = await locator.boundingBox();
      for (const [slip, wait] of [
        [0, gap],
        [4, 600],
      ]) {
        await page.mouse.click(x + width * from + slip, y + height / 2 - slip);
        await page.waitForTimeout(wait);
      }
    },

    /** A drag from a share of an element's width, by mouse or by a real touch. */
    async drag(locator, { from = 0.5, dx = 0, dy = 0, touch = false }) {
      await app.pause();
      const box = await locator.boundingBox();
      const at = (share) => ({
        x: box.x + box.width * from + dx * share,
        y: box.y + box.height / 2 + dy * share,
      });
      const devtools = await page.context().newCDPSession(page);
      const send = (phase, share) =>
        touch
          ? devtools.send('Input.dispatchTouchEvent', {
              type: ['touchStart', 'touchMove', 'touchEnd'][phase],
              touchPoints: phase === 2 ? [] : [at(share)],
            })
          : devtools.send('Input.dispatchMouseEvent', {
              type: ['mousePressed', 'mouseMoved', 'mouseReleased'][phase],
              button: 'left',
              buttons: phase === 2 ? 0 : 1,
              clickCount: 1,
              ...at(share),
            });
      await send(0, 0);
      // It comes to rest before lifting, so that it is no flick.
      for (let step = 1; step <= 20; step += 1) {
        await send(1, Math.min(1, step / 12) + step / 4000);
        await page.waitForTimeout(16);
      }
      await send(2, 1);
    },
  };
  return app;
};

/** A date in the browser's time zone, as 2027-01-07. */
exports.daysAgo = (days) => {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: PHONE.timezoneId });
  return new Date(Date.parse(today) - days * 86_400_000).toISOString().slice(0, 10);
};
