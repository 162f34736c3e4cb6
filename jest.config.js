const reactNativeProject = {
  preset: 'jest-expo',
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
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
