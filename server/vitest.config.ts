import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Each worker opens several pools, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['{src,dev,mapPage}/**/__tests__/*.test.ts', 'test/integration/*.test.ts'],
    globalSetup: 'test/setUpSampleDatabase.ts',
    // No test mocks a module, so each worker loads the server's modules once for all of its files.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
