import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join, relative } from 'node:path';
import { transformSync, type PluginItem } from '@babel/core';
import type { Rolldown } from 'vite';
import packageJson from '../package.json' with { type: 'json' };

const CACHE_DIRECTORY = 'node_modules/.cache/web-babel';
export const OWN_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;

// Babel is most of a cold build, so each plugin runs only on files that it could change.
const HOOK_OR_JSX = /\buse[A-Z(]|\/>|<\//;
export const WORKLET_TRIGGER =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule|execute)On(UI|Runtime)\w*)[(<]|\bGesture\./;

const TOOL_VERSIONS = [
  packageJson.devDependencies['babel-plugin-react-compiler'],
  packageJson.dependencies['react-native-worklets'],
].join();

function selectPlugins(code: string, filename: string): PluginItem[] {
  const plugins: PluginItem[] = [];
  if (OWN_SOURCE.test(filename) && HOOK_OR_JSX.test(code)) {
    plugins.push('babel-plugin-react-compiler');
  }
  if (WORKLET_TRIGGER.test(code)) {
    plugins.push([
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ]);
  }
  return plugins;
}

function runBabel(
  code: string,
  filename: string,
  plugins: PluginItem[],
): string {
  const result = transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
    presets: OWN_SOURCE.test(filename) ? ['@babel/preset-typescript'] : [],
    plugins,
  });
  return JSON.stringify({ code: result?.code, map: result?.map });
}

/** Runs React Compiler and the worklets plugin, with a cache on disk. Null if neither applies. */
export function compileModule(
  code: string,
  filename: string,
): Rolldown.SourceDescription | null {
  const plugins = selectPlugins(code, filename);
  if (plugins.length === 0) {
    return null;
  }
  const cacheKey = [
    TOOL_VERSIONS,
    process.env.NODE_ENV === 'development' ? 'development' : 'production',
    relative('.', filename),
    code,
  ].join('\0');
  const cachePath = join(
    CACHE_DIRECTORY,
    createHash('sha1').update(cacheKey).digest('hex'),
  );
  if (!existsSync(cachePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    // The rename keeps a concurrent build from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    writeFileSync(temporaryPath, runBabel(code, filename, plugins));
    renameSync(temporaryPath, cachePath);
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'));
}
