// Lets the plugins import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { NATIVE_WORDS } from './plugins/nativeWords';
import { words } from './src/locales/words/en';

const PAGE = { light: '#F9F7F5', dark: '#000000' };

const HEALTH_READS = [
  'STEPS',
  'ACTIVE_CALORIES_BURNED',
  'DISTANCE',
  'HEART_RATE',
  'RESTING_HEART_RATE',
  'HEALTH_DATA_HISTORY',
];

/**
 * Apple's codes for why the libraries call these system APIs, as their own manifests give them, less 0A2A.1, which
 * only an SDK may declare. CocoaPods would merge that back in, so its aggregation is off.
 */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Evenkeel',
  slug: 'evenkeel',
  scheme: 'evenkeel',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: NATIVE_WORDS,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: 'app.evenkeel',
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: 'app.evenkeel',
    versionCode: 2,
    allowBackup: false,
    permissions: HEALTH_READS.map((name) => `android.permission.health.READ_${name}`),
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      // The notification library declares these, and an inexact alarm needs none of them.
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE.light,
    },
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    './plugins/withSealedAndroid',
    './plugins/withNoICloudBackup',
    './plugins/withPrivacyActivity',
    './plugins/withReminders',
    './plugins/withLeanBytecode',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: words.permissions.NSHealthShareUsageDescription,
        // The App Store refuses a HealthKit app without this text, even one that only reads.
        NSHealthUpdateUsageDescription: words.permissions.NSHealthUpdateUsageDescription,
      },
    ],
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: 26 },
        ios: { enableSceneSupport: true, privacyManifestAggregationEnabled: false },
      },
    ],
    ['expo-local-authentication', { faceIDPermission: words.permissions.NSFaceIDUsageDescription }],
    ['expo-localization', { supportsRTL: false, supportedLocales: Object.keys(NATIVE_WORDS) }],
    ['expo-navigation-bar', { enforceContrast: false }],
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
