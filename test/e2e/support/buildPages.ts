import { resolve } from 'node:path';

export const PAGES_DIRECTORY = resolve('node_modules/.cache/e2e-pages');

/** Writes an optimized build of the pages in `entryDirectory` to where the test server reads them. */
export async function buildEntry(entryDirectory: string) {
  const { build, mergeConfig } = await import('vite');
  const { createWebConfig } = await import('../../../scripts/createWebConfig');
  await build(
    mergeConfig(createWebConfig(entryDirectory, 'production'), {
      configFile: false,
      logLevel: 'warn',
      build: { outDir: PAGES_DIRECTORY, minify: false },
    }),
  );
}

/** Playwright's global setup. The dev entry hands in the stand-ins. */
export default function buildPages() {
  return buildEntry('dev/web');
}
