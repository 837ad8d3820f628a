import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import type { Metafile } from 'esbuild';
import { build, type Plugin } from 'vite';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { dependencies } from '../../server/package.json';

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
    const directory = await mkdtemp(join(tmpdir(), 'circletake-build-'));
    const metafilePath = join(directory, 'meta.json');
    await promisify(execFile)('npm', [
      ...['run', 'build', '--workspace', 'server', '--'],
      ...[`--outdir=${directory}`, `--metafile=${metafilePath}`],
    ]);
    metafile = JSON.parse(await readFile(metafilePath, 'utf8'));
    return () => rm(directory, { recursive: true });
  });

  test('holds nothing from dev/ or test/', () => {
    const paths = Object.keys(metafile.inputs).map(path =>
      join('server', path),
    );
    expect(paths).toContain('server/src/server.ts');
    expect(paths.filter(path => DEVELOPMENT_PATH.test(path))).toEqual([]);
  });

  test("imports exactly the server's dependencies", () => {
    const packageNames = Object.values(metafile.outputs)
      .flatMap(output => output.imports)
      .filter(({ external, path }) => external && !path.startsWith('node:'))
      .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
    expect(new Set(packageNames)).toEqual(new Set(Object.keys(dependencies)));
  });
});
