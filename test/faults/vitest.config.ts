import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: ['test/faults/build-server.ts', 'test/support/template-database.ts'],
    // These tests mostly wait for the server's own timers, so more of them fit than there are cores.
    maxWorkers: 4,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 200 } },
  },
});
