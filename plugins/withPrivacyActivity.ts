import { AndroidConfig, withAndroidManifest, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

import { words } from '../src/locales/words/en';
import { privacyNote } from './nativeWords';
import { withAndroidFiles } from './withAndroidFiles';

const ACTIVITY = '.PrivacyActivity';

const source = (packageName: string): string => `package ${packageName}

import android.app.Activity
import android.os.Bundle
import android.widget.ScrollView
import android.widget.TextView

class PrivacyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val gutter = (24 * resources.displayMetrics.density).toInt()
    val note = TextView(this)
    note.setText(R.string.privacy_note)
    note.textSize = 16f
    note.setPadding(gutter, gutter, gutter, gutter)
    val page = ScrollView(this)
    page.fitsSystemWindows = true
    page.addView(note)
    setContentView(page)
  }
}
`;

const named = (name: string): { $: { 'android:name': string } }[] => [{ $: { 'android:name': name } }];

/** Health Connect opens the first up to Android 13, and the second from 14, where it shows no prompt without it. */
const RATIONALE = {
  $: { 'android:name': ACTIVITY, 'android:exported': 'true' as const, 'android:theme': '@style/AppTheme' },
  'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
};
const USAGE = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': ACTIVITY,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: named('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

/**
 * Answers the privacy link in Health Connect's prompt. The library's own plugin sends it to the main activity, which
 * is `singleTask` and so would close the prompt above it.
 */
const withPrivacyActivity: ConfigPlugin = (config) => {
  const packageName = config.android?.package ?? '';
  const text = privacyNote(words.privacy);
  const withSource = withAndroidFiles(config, {
    [`main/java/${packageName.replaceAll('.', '/')}/PrivacyActivity.kt`]: source(packageName),
  });
  const withText = withStringsXml(withSource, (mod) => {
    AndroidConfig.Strings.setStringItem([{ $: { name: 'privacy_note' }, _: text }], mod.modResults);
    return mod;
  });
  return withAndroidManifest(withText, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.activity ?? []).filter(({ $ }) => $['android:name'] !== ACTIVITY);
    Object.assign(application, { activity: [...others, RATIONALE], 'activity-alias': [USAGE] });
    return mod;
  });
};

export default withPrivacyActivity;
