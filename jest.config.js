// A zone with daylight-saving time, so that date tests give the same result on every machine.
process.env.TZ = 'Europe/Berlin';

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'd3-',
  'internmap',
  'parse-ingredient',
  'numeric-quantity',
];

const shared = {
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/src', '<rootDir>/test'],
  clearMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/determinism.ts', '<rootDir>/test/setup/console.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

/**
 * @param {'ios' | 'android'} platform
 * @param {string[]} directories
 * @returns {import('jest').Config}
 */
function createPlatformProject(platform, directories) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/test/setup/nativeModules.ts'],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      // Like Metro, use the library's source: Babel cannot find the worklets in its compiled form.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    },
  };
}

module.exports = {
  projects: [
    {
      ...shared,
      displayName: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/src/{commands,data,db,i18n,lib}/**/*.test.ts'],
    },
    createPlatformProject('ios', ['src/services', 'test/acceptance', 'test/screens']),
    createPlatformProject('android', ['src/services', 'test/acceptance', 'test/android']),
  ],
  // The first screen test of a run transforms React Native and every route.
  testTimeout: 240_000,
  // Also on two cores, because the screen tests together would exhaust one process's heap.
  maxWorkers: 3,
  collectCoverageFrom: ['src/lib/**/*.ts', '!**/*.test.ts'],
  coverageReporters: [['text', { skipFull: true }], 'text-summary'],
  coverageThreshold: { global: { branches: 100, functions: 100, lines: 100, statements: 100 } },
};
