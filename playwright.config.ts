import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

// Some waits cover FFmpeg, whose niceness gives it little CPU beside another suite.
const WAIT_TIMEOUT_MS = 90_000;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: [
    './scripts/bundleServer.ts',
    './test/support/createTemplateDatabase.ts',
    './test/e2e/support/buildPages.ts',
  ],
  workers: 1,
  timeout: 360_000,
  expect: { timeout: WAIT_TIMEOUT_MS, toPass: { timeout: WAIT_TIMEOUT_MS } },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: WAIT_TIMEOUT_MS },
});
