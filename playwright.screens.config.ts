import { defineConfig } from '@playwright/test';
import endToEndConfig from './playwright.config';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  ...endToEndConfig,
  testDir: 'test/screens',
  globalSetup: [
    './scripts/bundleServer.ts',
    './test/support/createTemplateDatabase.ts',
    './test/screens/support/buildScreenPages.ts',
  ],
  workers: 2,
  timeout: 600_000,
  // axe runs long enough to need V8's optimizing compilers.
  use: { ...endToEndConfig.use, launchOptions: getLaunchOptions() },
});
