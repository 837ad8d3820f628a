import { defineConfig } from '@playwright/test';
import endToEndConfig from './playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: 'test/screens',
  timeout: 600_000,
});
