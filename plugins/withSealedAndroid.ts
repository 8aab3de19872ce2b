import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFiles } from './withAndroidFiles';

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

/** A phone-to-phone transfer is started by the owner and reaches no server. It carries the database alone. */
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
  </device-transfer>
</data-extraction-rules>
`;

/** For release builds alone: `blockedPermissions` would also cut a debug build off from Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

const FILES = {
  'main/res/xml/data_extraction_rules.xml': RULES,
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
};

/** Closes Android's ways to a server: cloud backup and the network. */
const withSealedAndroid: ConfigPlugin = (config) => {
  return withAndroidManifest(withAndroidFiles(config, FILES), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};

export default withSealedAndroid;
