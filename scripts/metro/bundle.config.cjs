// Metro's configuration for `npm run bundle`, which builds both platforms in turn.
module.exports = {
  ...require('../../metro.config.cjs'),
  transformerPath: require.resolve('./sharedTransformer.cjs'),
};
