// Draws the icon, adaptive icon, splash images and favicon from the logo that the app itself shows.
const { chromium } = require('@playwright/test');

const logo = require('../src/theme/logo.json');
const { launchOptions } = require('../test/support/chromium');

const INK = '#2D2A26';
const IVORY = '#FFFFF0';
const PAGE = '#F9F7F5';
const CORAL = '#FF6B6B';

// `share` is the logo's part of the width. Android masks an adaptive icon to its middle 61%.
const IMAGES = [
  { name: 'icon', pixels: 1024, share: 0.68, ink: INK, ground: PAGE },
  { name: 'adaptive-icon', pixels: 1024, share: 0.5, ink: INK },
  { name: 'splash-light', pixels: 720, share: 0.62, ink: INK },
  { name: 'splash-dark', pixels: 720, share: 0.62, ink: IVORY },
  { name: 'favicon', pixels: 96, share: 0.8, ink: INK, ground: PAGE, corner: '22%' },
];

function markup({ pixels, share, ink, ground = 'transparent', corner = 0 }) {
  return `<body style="margin:0">
    <div style="display:grid;place-items:center;height:${pixels}px;background:${ground};border-radius:${corner}">
      <svg width="${pixels * share}" viewBox="0 0 ${logo.size} ${logo.size}">
        <path d="${logo.hull}" fill="none" stroke="${ink}" stroke-width="${logo.strokeWidth}" stroke-linecap="round"/>
        <circle cx="${logo.sun.cx}" cy="${logo.sun.cy}" r="${logo.sun.r}" fill="${CORAL}"/>
      </svg>
    </div>`;
}

async function main() {
  const browser = await chromium.launch(launchOptions);
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.pixels, height: image.pixels } });
    await page.setContent(markup(image));
    await page.screenshot({ path: `assets/${image.name}.png`, omitBackground: true });
  }
  await browser.close();
}

main();
