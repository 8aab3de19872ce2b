import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PAGE = { light: '#F9F7F5', dark: '#000000' };

const config: ExpoConfig = {
  name: 'Evenkeel',
  slug: 'evenkeel',
  scheme: 'evenkeel',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: 'app.evenkeel' },
  android: {
    package: 'app.evenkeel',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE.light,
    },
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: PAGE.dark },
      },
    ],
  ],
};

export default config;
