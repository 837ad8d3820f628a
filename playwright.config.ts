import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

// Some waits cover FFmpeg, whose niceness gives it little CPU beside another suite.
const WAIT_TIMEOUT_MS = 90_000;
// A page lives for seconds, so V8's optimizing compilers cost more CPU time than they save.
const NO_OPTIMIZER_FLAG = '--js-flags=--no-turbofan --no-maglev';

const launchOptions = getLaunchOptions();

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
  use: {
    launchOptions: {
      ...launchOptions,
      args: [...(launchOptions.args ?? []), NO_OPTIMIZER_FLAG],
    },
    actionTimeout: WAIT_TIMEOUT_MS,
  },
});
