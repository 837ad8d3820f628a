module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // React Compiler must run first, and the worklets plugin last.
    'babel-plugin-react-compiler',
    // zod's ES build uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
