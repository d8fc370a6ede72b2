import { getLaunchOptions } from '@lunas/dev/browser';
import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Far from Singapore, so that a date read in the phone's zone fails a test.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
