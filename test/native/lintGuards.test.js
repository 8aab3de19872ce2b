import { spawnSync } from 'node:child_process';

const FORBIDDEN = {
  "import { saveQuantitySample } from '@kingstinct/react-native-healthkit';": 'no-restricted-imports',
  "import HealthKit from '@kingstinct/react-native-healthkit';": 'no-restricted-imports',
  "import { insertRecords } from 'react-native-health-connect';": 'no-restricted-imports',
  "import * as connect from 'react-native-health-connect';": 'no-restricted-imports',
  "import { noise } from '../../dev/noise';": 'import/no-restricted-paths',
  "import { useOpen } from '@/hooks/useOpen';": 'import/no-restricted-paths',

  "void fetch('/');": 'no-restricted-globals',
  "void globalThis.fetch('/');": 'no-restricted-properties',
  'new XMLHttpRequest();': 'no-restricted-globals',
  "navigator.sendBeacon('/');": 'no-restricted-properties',
  'console.log(70);': 'no-console',
};

test('lint refuses health writes, network calls, logs and imports against the layers', () => {
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--format=json',
    '--stdin',
    '--stdin-filename=src/services/haptics.ts',
  ];
  const { stdout } = spawnSync(process.execPath, args, { input: Object.keys(FORBIDDEN).join('\n') });
  const found = JSON.parse(stdout)[0].messages.map(({ line, ruleId }) => `${line} ${ruleId}`);
  expect(found).toEqual(
    expect.arrayContaining(Object.values(FORBIDDEN).map((rule, index) => `${index + 1} ${rule}`)),
  );
});
