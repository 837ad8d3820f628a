import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import type { Storage } from './storage';

export async function openStorage(storageUrl: string): Promise<Storage> {
  const rootDirectory = fileURLToPath(storageUrl);
  await mkdir(rootDirectory, { recursive: true });
  return {
    writeObject: async (key, body) => {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), { recursive: true });
      await pipeline(body, createWriteStream(path, { flush: true }));
    },
    readObject: async (key, range) =>
      (await open(join(rootDirectory, key))).createReadStream(range),
    deletePrefix: prefix =>
      rm(join(rootDirectory, prefix), { recursive: true, force: true }),
  };
}
