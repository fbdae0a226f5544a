import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          isolate: false,
          include: ['{packages,apps/server,dev,test/fake-server}/**/*.test.ts'],
          setupFiles: ['test/support/seedPropertyTests.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          isolate: false,
          // These tests mostly wait for PostgreSQL and timers, so they overlap even on 2 cores.
          maxWorkers: 3,
          sequence: { groupOrder: 1 },
          globalSetup: ['test/support/server/buildServer.ts'],
          include: ['test/server/**/*.test.ts'],
          setupFiles: ['test/support/seedPropertyTests.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          // The files run in one process, which builds the preview once.
          fileParallelism: false,
          isolate: false,
          testTimeout: 180_000,
          hookTimeout: 600_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
