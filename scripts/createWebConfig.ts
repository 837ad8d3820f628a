import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { createBabelPlugin } from './viteBabelPlugin.ts';

// Libraries ship their browser code in `.web.js` files. Our own source has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The browser build of the `index.html` and `share.html` in `entryDirectory`. */
export function createWebConfig(
  entryDirectory: string,
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    root: resolve(entryDirectory),
    base: '/app/',
    publicDir: resolve('web/public'),
    // Not react({ compiler: true }): that port outlines closures, which hides them from the worklets plugin.
    plugins: [createBabelPlugin(), react()],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    build: {
      assetsDir: 'static',
      assetsInlineLimit: 0,
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {
        input: ['index.html', 'share.html'].map(page =>
          resolve(entryDirectory, page),
        ),
        moduleTypes: { '.js': 'jsx' },
        checks: { pluginTimings: false },
        // CanvasKit names `fs` and `path` in a branch that only Node takes.
        onLog: (level, log, writeLog) => {
          if (!/externalized.*canvaskit-wasm/.test(log.message)) {
            writeLog(level, log);
          }
        },
      },
    },
  };
}
