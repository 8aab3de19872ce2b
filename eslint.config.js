const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports point down this list. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['theme', 'locales'],
  ['domain'],
];
const inSource = (folders) => folders.map((folder) => `./src/${folder}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: inSource(layer),
  from: inSource(LAYERS.slice(0, index + 1).flat()),
}));

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection', 'WebTransport'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];
const NO_NETWORK = 'Nothing leaves the device.';
const NOT_ON_HERMES = 'Hermes, which runs the phone app, does not have this.';
const READ_ONLY = 'The health store is read-only: only its read calls may be imported.';

const restrictedImports = {
  paths: [
    { name: 'expo/fetch', message: NO_NETWORK },
    { name: 'expo-file-system/legacy', message: NO_NETWORK },
    {
      name: '@kingstinct/react-native-healthkit',
      message: READ_ONLY,
      allowTypeImports: true,
      allowImportNames: [
        'AuthorizationRequestStatus',
        'getRequestStatusForAuthorization',
        'isHealthDataAvailable',
        'queryQuantitySamples',
        'queryStatisticsCollectionForQuantity',
        'requestAuthorization',
      ],
    },
    {
      name: 'react-native-health-connect',
      message: READ_ONLY,
      allowTypeImports: true,
      allowImportNames: [
        'SdkAvailabilityStatus',
        'aggregateGroupByPeriod',
        'getGrantedPermissions',
        'getSdkStatus',
        'initialize',
        'openHealthConnectSettings',
        'readRecords',
        'requestPermission',
      ],
    },
  ],
  patterns: [
    {
      group: [
        '@kingstinct/react-native-healthkit/*',
        '@react-native-healthkit/*',
        'react-native-health-connect/*',
      ],
      message: READ_ONLY,
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '.expo/', 'test-results/'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components/ui', from: './src/components', except: ['./ui'] },
            { target: './src', from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: NO_NETWORK }))],
      'no-restricted-imports': ['error', restrictedImports],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK, ...NETWORK_METHODS].map((property) => ({ property, message: NO_NETWORK })),
        { property: 'toSorted', message: NOT_ON_HERMES },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: NOT_ON_HERMES,
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|date-fns/|(papaparse|superstruct|fflate|read-excel-file/universal)$)',
              message: 'The domain is pure: no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
]);
