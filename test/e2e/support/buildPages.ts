import { resolve } from 'node:path';

export const PAGES_DIRECTORY = resolve('node_modules/.cache/e2e-pages');

/** Playwright's global setup: an optimized build of the dev entry, which hands in the stand-ins. */
export default async function buildPages() {
  const { build, mergeConfig } = await import('vite');
  const { createWebConfig } = await import('../../../scripts/createWebConfig');
  await build(
    mergeConfig(createWebConfig('dev/web', 'production'), {
      configFile: false,
      logLevel: 'warn',
      build: { outDir: PAGES_DIRECTORY, minify: false },
    }),
  );
}
