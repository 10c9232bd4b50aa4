import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': `${import.meta.dirname}/src/` } },
  test: {
    include: [
      'src/**/*.test.ts',
      'core/src/**/*.test.ts',
      'server/src/**/*.test.ts',
      'tools/**/*.test.ts',
      'test/server/**/*.test.ts',
    ],
    setupFiles: ['test/support/seed-properties.ts'],
    // Far from the programme's zone, so that a rule which leans on the machine's zone fails.
    env: { TZ: 'America/Toronto' },
    // Each file runs a server or two, and a stock PostgreSQL takes 100 connections.
    maxWorkers: 2,
    // No test mocks a module, so the files of a worker can share one import of the server.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});
