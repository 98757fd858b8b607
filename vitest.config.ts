import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{apps/server,packages/contracts,dev,test/server}/**/*.test.ts',
      'test/upgrade/server/*.test.ts',
    ],
    globalSetup: 'test/server/global-setup.ts',
    // Each worker runs servers with connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // A worker imports the server once, not once for each file. Files therefore share modules and globals.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 25 } },
  },
});
