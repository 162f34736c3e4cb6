const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

const reactNativeProject = {
  preset: 'jest-expo',
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/'],
  setupFiles: ['<rootDir>/test/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Reading a global is slow in Jest's sandbox, and React's development build reads these constantly.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String', 'Symbol'],
};

module.exports = {
  // Jest's default leaves one core idle.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker's heap grows with each test file, and a large one exceeds Jest's exit timeout.
  workerIdleMemoryLimit: '512MB',
  testTimeout: 60_000,
  projects: [
    {
      ...reactNativeProject,
      displayName: 'app',
      testMatch: ['**/*.test.ts?(x)', '!**/*.data.test.ts'],
    },
    { ...reactNativeProject, displayName: 'data', testMatch: ['**/*.data.test.ts'] },
    {
      displayName: 'browser',
      roots: ['<rootDir>/e2e'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
      setupFiles: ['<rootDir>/e2e/harness/defineDisposeSymbol.ts'],
      globalSetup: '<rootDir>/e2e/harness/globalSetup.ts',
      globalTeardown: '<rootDir>/e2e/harness/globalTeardown.ts',
    },
  ],
};
