import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,server,sync,build,releases}/**/*.test.ts'],
    globalSetup: 'test/support/createTemplateDatabase.ts',
    experimental: { fsModuleCache: true },
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
