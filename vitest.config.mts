import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev,test,bench}/**/*.test.ts'],
    globalSetup: ['test/database/global-setup.ts', 'test/server/build-server.ts'],
    setupFiles: 'test/property-seed.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens its own pools, and PostgreSQL accepts 100 connections by default.
    maxWorkers: 3,
  },
});
