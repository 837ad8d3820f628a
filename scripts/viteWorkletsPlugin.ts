import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join, relative } from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';
import packageJson from '../package.json' with { type: 'json' };

const CACHE_DIRECTORY = 'node_modules/.cache/web-worklets';
const OWN_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
// These libraries ship worklets uncompiled; without the plugin their gestures fail silently.
// Reanimated's own worklets need no compiling in a browser, where they run as plain functions.
const WORKLET_LIBRARY =
  /node_modules\/(react-native-(gesture-handler|sortables)|@shopify\/react-native-skia\/.*\/reanimated)\/.*\.js$/;

// Babel is slow, so it runs only on files that it could change.
const WORKLET_TRIGGER =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule|execute)On(UI|Runtime)\w*)[(<]|\bGesture\./;

async function compileModule(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
    presets: OWN_SOURCE.test(filename) ? ['@babel/preset-typescript'] : [],
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
      ],
    ],
  });
  return JSON.stringify({ code: result?.code, map: result?.map });
}

/** Runs the worklets Babel plugin, with a cache on disk. It must follow React Compiler. */
export function createWorkletsPlugin(): Plugin {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return {
    name: 'circletake-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [OWN_SOURCE, WORKLET_LIBRARY], code: WORKLET_TRIGGER },
      async handler(code, id) {
        const cacheKey = [
          packageJson.dependencies['react-native-worklets'],
          process.env.NODE_ENV,
          relative('.', id),
          code,
        ].join('\0');
        const cachePath = join(
          CACHE_DIRECTORY,
          createHash('sha1').update(cacheKey).digest('hex'),
        );
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          writeFileSync(temporaryPath, await compileModule(code, id));
          renameSync(temporaryPath, cachePath);
        }
        return JSON.parse(readFileSync(cachePath, 'utf8'));
      },
    },
  };
}
