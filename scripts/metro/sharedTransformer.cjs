// Metro caches each platform's transforms apart, although only inlining `Platform` makes them differ.
const { FileStore, stableHash } = require('metro-cache');
const worker = require('metro-transform-worker');

// bundlePhones.ts empties this directory, so the key needs no tool versions.
const store = new FileStore({ root: 'dist/phones/transforms' });

async function transform(config, projectRoot, filename, data, options) {
  const isPlatformSpecific =
    options.type === 'asset' || data.includes('Platform');
  const key = stableHash([
    filename,
    String(data),
    { ...options, platform: isPlatformSpecific ? options.platform : null },
  ]);
  let result = await store.get(key);
  if (!result) {
    result = await worker.transform(
      config,
      projectRoot,
      filename,
      data,
      options,
    );
    await store.set(key, result);
  }
  return result;
}

module.exports = { ...worker, transform };
