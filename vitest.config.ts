import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,server,sync,build,releases}/**/*.test.ts'],
    globalSetup: [
      'scripts/bundleServer.ts',
      'test/support/createTemplateDatabase.ts',
    ],
    tags: [
      {
        name: 'ffmpeg',
        description:
          "One test for each command or output that differs between FFmpeg's versions.",
      },
    ],
    experimental: { fsModuleCache: true },
    maxWorkers: 2,
    // Importing the server takes longer than most test files run.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
