const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  projects: [
    {
      displayName: 'core',
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/test/{domain,services,native}/**/*.test.js'],
      moduleNameMapper,
    },
  ],
};
