import { resolve } from 'node:path';
import { mergeConfig } from 'vite';
import { createWebConfig } from './scripts/createWebConfig.ts';
import { createCompressionPlugin } from './scripts/viteCompressionPlugin.ts';

export default mergeConfig(createWebConfig('web', 'production'), {
  plugins: [createCompressionPlugin()],
  build: { outDir: resolve('dist/web') },
});
