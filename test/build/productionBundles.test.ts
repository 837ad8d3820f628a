import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { build, type Plugin } from 'vite';
import { expect, onTestFinished, test, vi } from 'vitest';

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

test('the server build holds nothing from dev/ or test/', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'circletake-build-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const metafilePath = join(directory, 'meta.json');
  await promisify(execFile)('npm', [
    ...['run', 'build', '--workspace', 'server', '--'],
    ...[`--outdir=${directory}`, `--metafile=${metafilePath}`],
  ]);
  const { inputs } = JSON.parse(await readFile(metafilePath, 'utf8'));
  const paths = Object.keys(inputs).map(path => join('server', path));

  expect(paths).toContain('server/src/server.ts');
  expect(paths.filter(path => DEVELOPMENT_PATH.test(path))).toEqual([]);
});
