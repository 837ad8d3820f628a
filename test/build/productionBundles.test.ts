import { relative } from 'node:path';
import type { Metafile } from 'esbuild';
import { build, type Plugin, type Rolldown } from 'vite';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { writeServerBundles } from '../../scripts/bundleServer';
import { dependencies } from '../../server/package.json';
import { listFontPackages } from '../../server/src/platform/text/fonts';

// `npm run bundle` makes the same check on the phone bundles.
const DEVELOPMENT_PATH = /^(dev|test|bench)\//;
const DEFERRED_PATH =
  /\/(features\/player|react-native-(reanimated|gesture-handler))\//;

describe('the web build', () => {
  const paths: string[] = [];
  let chunks: Rolldown.OutputChunk[];

  beforeAll(async () => {
    vi.stubEnv('NODE_ENV', 'production');
    const recorder: Plugin = {
      name: 'record-modules',
      moduleParsed: ({ id }) => {
        paths.push(relative('.', id));
      },
      generateBundle: (_options, bundle) => {
        chunks = Object.values(bundle).filter(file => file.type === 'chunk');
      },
    };
    await build({
      configFile: 'vite.config.ts',
      logLevel: 'error',
      plugins: [recorder],
      build: { write: false, minify: false },
    });
  }, 300_000);

  test('holds nothing from dev/ or test/', () => {
    expect(paths).toContain('web/main.ts');
    expect(paths.filter(path => DEVELOPMENT_PATH.test(path))).toEqual([]);
  });

  test("keeps the Player and gesture libraries out of the share page's first script", () => {
    const entry = chunks.find(({ name }) => name === 'share');
    const moduleIds = chunks
      .filter(
        chunk => chunk === entry || entry.imports.includes(chunk.fileName),
      )
      .flatMap(chunk => chunk.moduleIds);
    expect(moduleIds).toContainEqual(expect.stringMatching(/\/Gallery\.tsx$/));
    expect(moduleIds.filter(id => DEFERRED_PATH.test(id))).toEqual([]);
  });
});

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
