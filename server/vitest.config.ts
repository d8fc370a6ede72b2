import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.ts',
    // Each file has a database of its own, so workers can reuse loaded modules.
    isolate: false,
    // Stays under PostgreSQL's default of 100 connections on any machine.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
