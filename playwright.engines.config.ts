import { defineConfig } from '@playwright/test';
import endToEndConfig from './playwright.config';

// Playwright is only the test runner here, since it cannot drive Debian's WebKit or Firefox.
export default defineConfig({
  ...endToEndConfig,
  testDir: 'test/engines',
  outputDir: 'test-results/engines',
  globalSetup: [
    './scripts/bundleServer.ts',
    './test/support/createTemplateDatabase.ts',
    './test/engines/preparePages.ts',
  ],
  expect: { timeout: 30_000 },
});
