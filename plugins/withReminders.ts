import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import logo from '../src/theme/logo.json';
import { withAndroidFiles } from './withAndroidFiles';

const RECEIVER = '.TimeZoneReceiver';

/** Each pending reminder's id is its time on the wall clock. */
const source = (packageName: string): string => `package ${packageName};

import android.content.BroadcastReceiver;
import android.content.Context;
import android.content.Intent;
import android.os.Bundle;
import app.notifee.core.Notifee;
import java.time.LocalDateTime;
import java.time.ZoneId;
import java.util.concurrent.atomic.AtomicInteger;

public class TimeZoneReceiver extends BroadcastReceiver {
  @Override
  public void onReceive(Context context, Intent intent) {
    PendingResult broadcast = goAsync();
    Notifee.getInstance().getTriggerNotifications((unread, pending) -> {
      AtomicInteger left = new AtomicInteger(pending.size());
      if (pending.isEmpty()) broadcast.finish();
      for (Bundle reminder : pending) {
        Bundle notification = reminder.getBundle("notification");
        Bundle trigger = reminder.getBundle("trigger");
        LocalDateTime wallClock = LocalDateTime.parse(notification.getString("id"));
        trigger.putDouble("timestamp", wallClock.atZone(ZoneId.systemDefault()).toInstant().toEpochMilli());
        Notifee.getInstance().createTriggerNotification(notification, trigger, (unset, nothing) -> {
          if (left.decrementAndGet() == 0) broadcast.finish();
        });
      }
    });
  }
}
`;

const { cx, cy, r } = logo.sun;
const ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp"
  android:viewportWidth="${logo.size}" android:viewportHeight="${logo.size}">
  <path android:pathData="${logo.hull}" android:strokeColor="#FFF" android:strokeWidth="${logo.strokeWidth}" android:strokeLineCap="round" />
  <path android:pathData="M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0" android:fillColor="#FFF" />
</vector>
`;

/**
 * iOS keeps a reminder to the wall clock by itself. Android's alarms are instants, so a receiver moves them when the
 * time zone changes, whether or not the app is opened.
 */
const withReminders: ConfigPlugin = (config) => {
  const packageName = config.android?.package ?? '';
  const withFiles = withAndroidFiles(config, {
    [`main/java/${packageName.replaceAll('.', '/')}/TimeZoneReceiver.java`]: source(packageName),
    'main/res/drawable/ic_reminder.xml': ICON,
  });
  return withAndroidManifest(withFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER),
      {
        $: { 'android:name': RECEIVER, 'android:exported': 'false' },
        'intent-filter': [{ action: [{ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } }] }],
      },
    ];
    return mod;
  });
};

export default withReminders;
