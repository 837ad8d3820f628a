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

const CACHE_DIRECTORY = 'node_modules/.cache/web-babel';
const OWN_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
// These libraries ship worklets uncompiled; without the plugin their gestures fail silently.
const WORKLET_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables)|@shopify\/react-native-skia)\/.*\.js$/;

const TOOL_VERSIONS = [
  packageJson.devDependencies['babel-plugin-react-compiler'],
  packageJson.dependencies['react-native-worklets'],
].join();

async function compileModule(code: string, filename: string): Promise<string> {
  const isOwnSource = OWN_SOURCE.test(filename);
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
    presets: isOwnSource ? ['@babel/preset-typescript'] : [],
    plugins: [
      ...(isOwnSource ? ['babel-plugin-react-compiler'] : []),
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
      ],
    ],
  });
  return JSON.stringify({ code: result?.code, map: result?.map });
}

/** Runs React Compiler and the worklets plugin, as Metro does, with a cache on disk. */
export function createBabelPlugin(): Plugin {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return {
    name: 'circletake-babel',
    enforce: 'pre',
    transform: {
      filter: { id: [OWN_SOURCE, WORKLET_LIBRARY] },
      async handler(code, id) {
        const cacheKey = [
          TOOL_VERSIONS,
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
