import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,mapPage}/**/__tests__/*.test.ts', 'test/integration/*.test.ts'],
    globalSetup: 'test/setUpSampleDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
