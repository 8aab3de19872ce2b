const shared = {
  testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list))',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/seed.js', '<rootDir>/test/support/reports.js'],
};

/** The screens run once under each phone's preset, compiled as Metro compiles them. */
function phone(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/test/screens/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/hermes.js'],
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/test/support/phone.js'],
    transform: { '^(?!.*node_modules).*[\\\\/]src[\\\\/].*\\.tsx?$': ['babel-jest', { caller }] },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/test/{domain,services,native}/*.test.js'],
    },
    phone('ios'),
    phone('android'),
    { displayName: 'bundles', testMatch: ['<rootDir>/test/bundles/*.test.js'] },
  ],
};
