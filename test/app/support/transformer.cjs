// babel-jest, reading React Compiler's output from the web build's cache where it is the same.
const { relative } = require('node:path');
const createCacheKeyFunction =
  require('@jest/create-cache-key-function').default;
const { createTransformer } = require('babel-jest');
const tsx = require('tsx/cjs/api');

const { compileModule, WORKLET_TRIGGER } = tsx.require(
  '../../../scripts/compileModule.ts',
  module.filename,
);

const APP_SOURCE = /^(src|domain)\//;
const plugins = [require.resolve('./dynamicImportPlugin.cjs')];
const sourceTransformer = createTransformer({ plugins });
const pluginsWithoutCompiler = [
  ...plugins,
  ['babel-plugin-react-compiler', false],
];

function processModule(code, filename, options) {
  // The web build compiles worklets without their native data.
  if (!APP_SOURCE.test(relative('.', filename)) || WORKLET_TRIGGER.test(code)) {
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
