import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/** Writes each text to its path under the Android project's `app/src`. */
export function withAndroidFiles(config: ExpoConfig, files: Record<string, string>): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [file, text] of Object.entries(files)) {
        const target = path.join(mod.modRequest.platformProjectRoot, 'app/src', file);
        await mkdir(path.dirname(target), { recursive: true });
        await writeFile(target, text);
      }
      return mod;
    },
  ]);
}
