// Everything of a release phone build that needs no SDK. Output goes to dist/phones.
import { readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative, resolve, sep } from 'node:path';
import prettyBytes from 'pretty-bytes';
import { checkNativeModules } from './checkNativeModules';
import {
  PLATFORMS,
  runProgram,
  runReactNative,
  type Platform,
} from './runReactNative';

const OUTPUT_DIRECTORY = 'dist/phones';
const FORBIDDEN_SOURCE = /^(dev|test|bench|server|web|src\/device\/browser)\//;

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermesc',
);

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const paths = sources.map(path => relative('.', path).replaceAll(sep, '/'));
  if (!paths.includes('App.tsx')) {
    throw new Error(`${sourceMapPath} does not list App.tsx`);
  }
  const forbiddenPaths = paths.filter(path => FORBIDDEN_SOURCE.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`A release bundle holds ${forbiddenPaths.join(', ')}`);
  }
}

async function buildBundle(platform: Platform): Promise<void> {
  const directory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(directory, 'index.bundle');
  const bytecodePath = join(directory, 'index.hbc');
  await runReactNative('bundle', {
    platform,
    config: resolve('scripts/metro/bundle.config.cjs'),
    dev: 'false',
    // Gradle and Xcode also leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': directory,
    'max-workers': String(Math.ceil(availableParallelism() / 4)),
  });
  checkSources(`${bundlePath}.map`);
  await runProgram(HERMESC_PATH, [
    // The optimizer rejects no source, and takes nine tenths of the time.
    '-O0',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${prettyBytes(statSync(bytecodePath).size)}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
await checkNativeModules(OUTPUT_DIRECTORY);
for (const platform of PLATFORMS) {
  await buildBundle(platform);
}
