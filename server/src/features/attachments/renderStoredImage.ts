import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runImageProcess } from '../../media/image/runImageProcess';
import type { Storage } from '../../platform/storage/storage';
import { SCRATCH_PREFIX } from '../media/stages/stageContext';
import type { PreviewFiles } from './tables';

const RENDER_LIMITS = { timeoutMs: 2 * 60_000, niceness: 5 };

interface RenderRequest {
  sourceKey: string;
  /** Maps the name of each rendered file that should be kept to its storage key. */
  mapOutputKeys(files: PreviewFiles): Record<string, string>;
  signal: AbortSignal;
}

/** Makes small, upright pictures of a stored image, in formats that every device shows. */
export async function renderStoredImage(
  storage: Storage,
  { sourceKey, mapOutputKeys, signal }: RenderRequest,
): Promise<PreviewFiles> {
  const scratchDirectory = await mkdtemp(join(tmpdir(), SCRATCH_PREFIX));
  try {
    const inputPath = join(scratchDirectory, 'original');
    await writeFile(inputPath, await storage.readObject(sourceKey), { signal });
    const { thumbnails, screen } = await runImageProcess(
      { ...RENDER_LIMITS, scratchDirectory, signal },
      inputPath,
    );
    const files = {
      thumbnail: (thumbnails[0] ?? screen).fileName,
      screen: screen.fileName,
    };
    for (const [fileName, key] of Object.entries(mapOutputKeys(files))) {
      await storage.writeObject(
        key,
        createReadStream(join(scratchDirectory, fileName)),
      );
    }
    return files;
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true });
  }
}
