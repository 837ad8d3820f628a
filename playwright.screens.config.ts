import { defineConfig } from '@playwright/test';
import endToEndConfig from './playwright.config';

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
});
