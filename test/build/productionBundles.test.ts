import { relative } from 'node:path';
import type { Metafile } from 'esbuild';
import { build, type Plugin } from 'vite';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { writeServerBundles } from '../../scripts/bundleServer';
import { dependencies } from '../../server/package.json';
import { listFontPackages } from '../../server/src/platform/text/fonts';

// `npm run bundle` makes the same check on the phone bundles.
const DEVELOPMENT_PATH = /^(dev|test|bench)\//;

test('the web build holds nothing from dev/ or test/', async () => {
  vi.stubEnv('NODE_ENV', 'production');
  const paths: string[] = [];
  const recorder: Plugin = {
    name: 'record-modules',
    moduleParsed: ({ id }) => {
      paths.push(relative('.', id));
    },
  };
  await build({
    configFile: 'vite.config.ts',
    logLevel: 'error',
    plugins: [recorder],
    build: { write: false, minify: false },
  });

  expect(paths).toContain('web/main.ts');
  expect(paths.filter(path => DEVELOPMENT_PATH.test(path))).toEqual([]);
}, 300_000);

describe('the server build', () => {
  let metafile: Metafile;

  beforeAll(async () => {
    metafile = await writeServerBundles();
  });

  test('holds nothing from dev/ or test/', () => {
    const paths = Object.keys(metafile.inputs);
    expect(paths).toContain('server/src/server.ts');
    expect(paths.filter(path => DEVELOPMENT_PATH.test(path))).toEqual([]);
  });

  test("uses exactly the server's dependencies", () => {
    const packageNames = Object.values(metafile.outputs)
      .flatMap(output => output.imports)
      .filter(({ external, path }) => external && !path.startsWith('node:'))
      .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
    expect(new Set([...packageNames, ...listFontPackages('')])).toEqual(
      new Set(Object.keys(dependencies)),
    );
  });
});
