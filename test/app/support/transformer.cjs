// babel-jest, reading React Compiler's output from the web build's cache where it is the same.
// Library files that need only their module syntax converted go through esbuild, which is far faster.
const { relative } = require('node:path');
const createCacheKeyFunction =
  require('@jest/create-cache-key-function').default;
const { createTransformer } = require('babel-jest');
const esbuild = require('esbuild');
const tsx = require('tsx/cjs/api');

const { compileModule, WORKLET_TRIGGER } = tsx.require(
  '../../../scripts/compileModule.ts',
  module.filename,
);

const APP_SOURCE = /^(src|domain)\//;
const PLAIN_LIBRARY_FILE =
  /^node_modules\/(@noble|@react-navigation|@shopify|p-queue|uuid|react-native-(gesture-handler|reanimated|screens|sortables|worklets))\/.*\.js$/;
const BABEL_TRIGGER = /@flow|\bcodegenNative|\bjest\./;
const plugins = [require.resolve('./dynamicImportPlugin.cjs')];
const sourceTransformer = createTransformer({ plugins });
const pluginsWithoutCompiler = [
  ...plugins,
  ['babel-plugin-react-compiler', false],
];

function processModule(code, filename, options) {
  const path = relative('.', filename);
  const hasWorklets = WORKLET_TRIGGER.test(code);
  if (
    PLAIN_LIBRARY_FILE.test(path) &&
    !hasWorklets &&
    !BABEL_TRIGGER.test(code)
  ) {
    return esbuild.transformSync(code, {
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
      sourcefile: filename,
      sourcemap: true,
    });
  }
  // The web build compiles worklets without their native data.
  if (!APP_SOURCE.test(path) || hasWorklets) {
    return sourceTransformer.process(code, filename, options);
  }
  const compiled = compileModule(code, filename);
  return createTransformer({
    plugins: pluginsWithoutCompiler,
    inputSourceMap: compiled?.map,
  }).process(compiled?.code ?? code, filename, options);
}

module.exports = {
  // babel-jest's own key loads Babel's configuration again for each module.
  getCacheKey: createCacheKeyFunction([
    module.filename,
    ...plugins,
    'babel.config.cjs',
    'package-lock.json',
  ]),
  process: processModule,
};
