import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const project = mkdtempSync(path.join(tmpdir(), 'evenkeel-prebuild-'));
const read = (file) => readFileSync(path.resolve(project, file), 'utf8');
const squeezed = (file) => read(file).replace(/>\s+</g, '><');

function run(cwd, bin, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [path.resolve('node_modules/expo/bin', bin), ...args], {
    cwd,
    env,
    stdio: 'pipe',
  });
}

/** The manifests of every library that autolinking puts into an Android release. */
function libraryManifests() {
  const linked = (command) => JSON.parse(run('.', 'autolinking', command, '--platform', 'android', '--json'));
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
    path.resolve('node_modules/react-native/ReactAndroid'),
  ];
  const names = ['main/AndroidManifest.xml', 'main/AndroidManifestNew.xml', 'release/AndroidManifest.xml'];
  return folders.flatMap((folder) => names.map((name) => path.join(folder, 'src', name))).filter(existsSync);
}

function mergedPermissions(manifests) {
  const tags = manifests.flatMap((file) => read(file).match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins', 'src']) {
    cpSync(name, path.join(project, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  run(project, 'cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(project, { recursive: true }));

test('the system’s texts are in each language', () => {
  expect(read('ios/Evenkeel/Supporting/ja.lproj/InfoPlist.strings')).toMatch(
    /NSHealthShareUsageDescription.*歩数/,
  );
  expect(
    readdirSync(path.join(project, 'ios/Evenkeel/Supporting')).filter((name) => name.endsWith('.lproj')),
  ).toHaveLength(readdirSync('src/locales/words').length);
  expect(read('android/app/src/main/res/values-b+fr/strings.xml')).toContain('"privacy_note">"Rien');
});

test('an iOS release compiles its bytecode as `build:native` does', () => {
  expect(read('ios/Evenkeel.xcodeproj/project.pbxproj')).toContain('SOURCEMAP_FILE = "$(TEMP_DIR)/');
});

describe('Android', () => {
  const MAIN = 'android/app/src/main/AndroidManifest.xml';

  test('a release holds exactly these permissions, the libraries’ own included', () => {
    const libraries = libraryManifests();
    expect(mergedPermissions(libraries)).toContain('INTERNET');
    expect(mergedPermissions([MAIN, 'android/app/src/release/AndroidManifest.xml', ...libraries])).toEqual([
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_DISTANCE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEART_RATE',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_STEPS',
    ]);
  });

  test('a debug build can still reach Metro', () => {
    expect(mergedPermissions([MAIN, 'android/app/src/debug/AndroidManifest.xml'])).toContain('INTERNET');
  });

  test.each([
    'android:allowBackup="false"',
    'android:fullBackupContent="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    '"expo.modules.updates.ENABLED" android:value="false"',
  ])('the manifest has %s', (setting) => {
    expect(read(MAIN)).toContain(setting);
  });

  test('a phone-to-phone transfer carries the database alone', () => {
    expect(squeezed('android/app/src/main/res/xml/data_extraction_rules.xml')).toContain(
      '<device-transfer><include domain="file" path="SQLite" /></device-transfer>',
    );
  });

  test('cloud backup excludes every domain', () => {
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml').split('cloud-backup')[1];
    expect(rules.match(/(?<=<exclude domain=")\w+/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test('a change of time zone reaches the receiver that moves the reminders', () => {
    expect(squeezed(MAIN)).toMatch(/".TimeZoneReceiver"[^>]*><intent-filter><action [^>]*TIMEZONE_CHANGED/);
    expect(read('android/app/src/main/java/app/evenkeel/TimeZoneReceiver.java')).toMatch(
      /^package app.evenkeel;/,
    );
    expect(read('android/app/src/main/res/drawable/ic_reminder.xml')).toMatch(/^<vector/);
  });

  test('minSdk is 26', () => {
    expect(read('android/gradle.properties')).toMatch(/^android\.minSdkVersion=26$/m);
  });

  test.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('%s opens the privacy note in an activity of its own', (action) => {
    const holders = read(MAIN)
      .split('<activity')
      .filter((element) => element.includes(action));
    expect(holders).toEqual([expect.stringContaining('".PrivacyActivity"')]);
    expect(holders[0]).not.toContain('launchMode');
    expect(read('android/app/src/main/java/app/evenkeel/PrivacyActivity.kt')).toMatch(
      /^package app.evenkeel.*R.string.privacy_note/s,
    );
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /"privacy_note">Nothing leaves this device.*Health data is only read/,
    );
  });
});

describe('iOS', () => {
  const keysOf = (file) => read(file).match(/(?<=<key>)[^<]+/g);

  test('the one entitlement is HealthKit, with no background delivery or iCloud', () => {
    expect(keysOf('ios/Evenkeel/Evenkeel.entitlements')).toEqual(['com.apple.developer.healthkit']);
  });

  test('asks for exactly these things, and says that it never writes', () => {
    const asked = keysOf('ios/Evenkeel/Info.plist').filter((key) =>
      /Usage|BackgroundModes|FileSharing|InPlace/.test(key),
    );
    expect(asked).toEqual([
      'NSFaceIDUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    expect(read('ios/Evenkeel/Info.plist')).toContain('Evenkeel never writes');
    // The last is the development launcher's, which has a build phase to take it out of a release.
    expect(read('ios/Evenkeel.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys for Release');
  });

  test('the database’s folder is excluded from backup at launch', () => {
    expect(read('ios/Evenkeel/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*ReactNativeDelegate\(\)/s,
    );
  });

  test('it launches through a scene, as the current iOS SDK requires', () => {
    expect(squeezed('ios/Evenkeel/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate/,
    );
    expect(read('ios/Evenkeel/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('the privacy manifest has every library’s reasons but the one for SDKs, which CocoaPods cannot add', () => {
    const reasonsIn = (files) =>
      new Set(files.flatMap((file) => read(file).match(/\b[0-9A-F]{4}\.\d\b/g) ?? []));
    const libraries = reasonsIn(
      Object.keys(require('../../package.json').dependencies).flatMap((name) =>
        readdirSync(`node_modules/${name}`, { recursive: true })
          .filter((file) => file.endsWith('.xcprivacy'))
          .map((file) => path.resolve('node_modules', name, file)),
      ),
    );
    expect(libraries.delete('0A2A.1')).toBe(true);
    expect(reasonsIn(['ios/Evenkeel/PrivacyInfo.xcprivacy'])).toEqual(libraries);
    expect(JSON.parse(read('ios/Podfile.properties.json'))['apple.privacyManifestAggregationEnabled']).toBe(
      'false',
    );
  });

  test('the privacy manifest declares no collection and no tracking', () => {
    const manifest = squeezed('ios/Evenkeel/PrivacyInfo.xcprivacy');
    expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('the HealthKit library is patched to merge phone and watch', () => {
    expect(read('node_modules/@kingstinct/react-native-healthkit/ios/Helpers.swift')).not.toContain(
      'opts.insert(.separateBySource)',
    );
  });
});
