import { readdirSync, readFileSync } from 'node:fs';

const scriptsOf = (folder) =>
  Buffer.concat(
    readdirSync(folder)
      .filter((name) => !name.endsWith('.map'))
      .map((name) => readFileSync(`${folder}/${name}`)),
  );
const bundle = (build, platform) => scriptsOf(`dist/${build}/_expo/static/js/${platform}`);

/** A text from each file of dev/ that has any. */
const DEV_TEXTS = ['evenkeel-demo', 'The fake health store', 'Back from holiday'];
const devTextsIn = (bytes) => DEV_TEXTS.filter((text) => bytes.includes(text));

test('the texts that give dev/ away are in the demo', () => {
  expect(devTextsIn(bundle('demo', 'web'))).toEqual(DEV_TEXTS);
});

test.each([
  ['web', 'web'],
  ['native', 'ios'],
  ['native', 'android'],
])('nothing of dev/ is in the %s bundle for %s', (build, platform) => {
  const bytes = bundle(build, platform);
  expect(bytes.includes('Log your first weight.')).toBe(true);
  expect(devTextsIn(bytes)).toEqual([]);
});

test.each([
  ['ios', 'x-apple-health://', 'ReadHealthDataHistory'],
  ['android', 'ReadHealthDataHistory', 'x-apple-health://'],
])(
  '%s has its own health adapter alone, at most 6.2 MB of Hermes bytecode, and four fonts',
  (platform, own, other) => {
    const bytes = bundle('native', platform);
    const { bundle: file, assets } = JSON.parse(readFileSync('dist/native/metadata.json')).fileMetadata[
      platform
    ];
    expect([own, other].map((text) => bytes.includes(text))).toEqual([true, false]);
    expect(file).toMatch(/\.hbc$/);
    expect(bytes.length).toBeLessThanOrEqual(6_200_000);
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(4);
  },
);

test('a browser’s page loads what Today needs, and no other screen, language or animation', () => {
  const page = readFileSync('dist/web/index.html', 'utf8');
  const first = Buffer.concat(
    [...page.matchAll(/<script src="(.+?)"/g)].map(([, url]) => readFileSync(`dist/web${url}`)),
  );
  const texts = [
    'Log your first weight.',
    'json_group_array',
    'chart-marks',
    'history-list',
    'Trendgerade',
    'AnimatedValue',
  ];
  const foundIn = (bytes) => texts.filter((text) => bytes.includes(text));
  expect(foundIn(bundle('web', 'web'))).toEqual(texts);
  expect(foundIn(first)).toEqual(texts.slice(0, 2));
});
