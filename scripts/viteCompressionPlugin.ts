import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  // Quality 10 saves 7% and takes seven times as long, which pays only for what a page waits for.
  const quality = path.endsWith('.wasm') ? 9 : 10;
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(content, {
      params: { [constants.BROTLI_PARAM_QUALITY]: quality },
    }),
  );
}

/** Writes the `.gz` and `.br` files that the server sends in place of each bundle file. */
export function createCompressionPlugin(): Plugin {
  return {
    name: 'circletake-compression',
    async writeBundle({ dir = '' }, bundle) {
      const fileNames = Object.keys(bundle).filter(name =>
        /\.(js|css|wasm)$/.test(name),
      );
      await Promise.all(
        fileNames.map(name => writeCompressedCopies(join(dir, name))),
      );
    },
  };
}
