import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Neither Korea nor UTC, so that a date read in local time shows.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['test/{core,server,app,dev}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: 'test/browser/support/buildPage.ts',
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
