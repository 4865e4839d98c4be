const UNIT_TEST_DIRECTORIES = '(constants|domain|store|sync|utils)';

const sharedConfig = {
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
};

/** Screens, components and native services run once per phone platform. */
function buildPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    // The preset's mocks store their arguments, which would keep the app of every earlier test in memory.
    clearMocks: true,
    // fflate keeps the queueMicrotask that it finds on import. A fake one would belong to an earlier test.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    testMatch: ['<rootDir>/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', `<rootDir>/src/${UNIT_TEST_DIRECTORIES}/`],
    setupFilesAfterEnv: [
      '@testing-library/react-native',
      '<rootDir>/test/setup/nativeModules.js',
      '<rootDir>/test/setup/failOnConsole.js',
    ],
  };
}

module.exports = {
  // With an empty cache, the first test of a worker also compiles the modules that it imports lazily.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: [`<rootDir>/src/${UNIT_TEST_DIRECTORIES}/**/*.test.js`],
    },
    buildPlatformProject('ios'),
    buildPlatformProject('android'),
  ],
};
