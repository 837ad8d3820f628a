import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: [
    './scripts/bundleServer.ts',
    './test/support/createTemplateDatabase.ts',
    './test/e2e/support/buildPages.ts',
  ],
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000 },
});
