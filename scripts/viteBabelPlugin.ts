import type { Plugin } from 'vite';
import { compileModule, OWN_SOURCE } from './compileModule.ts';

// These libraries ship worklets uncompiled; without the plugin their gestures fail silently.
// Reanimated's own worklets need no compiling in a browser, where they run as plain functions.
const WORKLET_LIBRARY =
  /node_modules\/(react-native-(gesture-handler|sortables)|@shopify\/react-native-skia\/.*\/reanimated)\/.*\.js$/;

/** Runs React Compiler and the worklets plugin, as Metro does. */
export function createBabelPlugin(): Plugin {
  return {
    name: 'circletake-babel',
    enforce: 'pre',
    transform: {
      filter: { id: [OWN_SOURCE, WORKLET_LIBRARY] },
      handler: compileModule,
    },
  };
}
