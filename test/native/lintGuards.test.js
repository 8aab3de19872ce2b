import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ts = require('typescript');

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

  '[2, 1].toSorted();': 'no-restricted-properties',
  'new Intl.PluralRules();': 'no-restricted-properties',
  "new Intl.Locale('en');": 'no-restricted-properties',
  'new Intl.RelativeTimeFormat();': 'no-restricted-properties',
};

test('lint refuses health writes, network calls, logs, imports against the layers and what Hermes lacks', () => {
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

test('the type check refuses the newer built-ins that Hermes lacks', () => {
  const lines = [
    'Object.groupBy([1], String);',
    'Map.groupBy([1], String);',
    'Array.fromAsync([1]);',
    '[1].values().map(String);',
    "RegExp.escape('.');",
    '[1].findLast(Boolean);',
  ];
  // In the whole program, since any library's types can bring a newer edition in.
  const { options, fileNames } = ts.getParsedCommandLineOfConfigFile('tsconfig.json', {}, ts.sys);
  const probe = path.resolve('src/main.ts');
  const host = ts.createCompilerHost(options);
  host.readFile = (name) => (path.resolve(name) === probe ? lines.join('\n') : ts.sys.readFile(name));
  const program = ts.createProgram(fileNames, options, host);
  const refused = program
    .getSemanticDiagnostics(program.getSourceFile(probe))
    .map(({ file, start }) => lines[file.getLineAndCharacterOfPosition(start).line]);
  expect(refused).toEqual(lines.slice(0, -1));
});
