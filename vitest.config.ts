import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The product has no module-level state, so test files can share one load of it.
    isolate: false,
    // More could use up the 100 connections of a stock PostgreSQL.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    setupFiles: ['test/support/seed-properties.ts'],
    projects: [
      { extends: true, test: { name: 'unit', include: ['{apps,packages,dev}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{server,sync,dev}/**/*.test.ts'],
          globalSetup: 'test/support/template-database.ts',
        },
      },
    ],
  },
});
