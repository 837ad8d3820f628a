import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { InputContext } from './stageContext';

/** The original's path, for a decoder that reads all of a file, and only a local one. */
export async function ensureLocalOriginal({
  services: { storage },
  row: { storageKey },
  scratchDirectory,
  signal,
}: InputContext): Promise<string> {
  let path = storage.findLocalPath(storageKey);
  if (!path) {
    path = join(scratchDirectory, 'original');
    await writeFile(path, await storage.readObject(storageKey), { signal });
  }
  return path;
}
