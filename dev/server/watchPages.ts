// The child process of `startPageBuilder`.
import { build, mergeConfig, type Rolldown } from 'vite';
import { createWebConfig } from '../../scripts/createWebConfig';
import type { BuildState } from './pageBuilder';

function sendState(state: BuildState): void {
  process.send?.(state);
}

process.on('disconnect', () => process.exit());

const mode =
  process.env.NODE_ENV === 'development' ? 'development' : 'production';
const watcher = (await build(
  mergeConfig(createWebConfig('dev/web', mode), {
    configFile: false,
    logLevel: 'warn',
    clearScreen: false,
    define: { 'import.meta.env.IS_DEV_SERVER': 'true' },
    build: {
      outDir: process.argv[2],
      minify: false,
      sourcemap: mode === 'development',
      watch: {},
    },
  }),
)) as Rolldown.RolldownWatcher;

watcher.on('event', ({ code }) => {
  if (code === 'START' || code === 'END') {
    sendState({ isBuilding: code === 'START' });
  }
});
