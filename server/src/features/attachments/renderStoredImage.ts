import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runImageProcess } from '../../media/image/runImageProcess';
import type { ToolContext } from '../../media/runTool';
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

interface ScratchFiles {
  context: ToolContext;
  inputPath: string;
  /** Stores a file of the scratch directory. */
  storeFile(fileName: string, key: string): Promise<void>;
}

/** Runs `task` on a copy of a small stored file, in a scratch directory that is deleted afterwards. */
export async function processStoredFile<Result>(
  storage: Storage,
  { sourceKey, signal }: Pick<RenderRequest, 'sourceKey' | 'signal'>,
  task: (files: ScratchFiles) => Promise<Result>,
): Promise<Result> {
  const scratchDirectory = await mkdtemp(join(tmpdir(), SCRATCH_PREFIX));
  try {
    const inputPath = join(scratchDirectory, 'original');
    await writeFile(inputPath, await storage.readObject(sourceKey), { signal });
    return await task({
      context: { ...RENDER_LIMITS, scratchDirectory, signal },
      inputPath,
      storeFile: (fileName, key) =>
        storage.writeObject(
          key,
          createReadStream(join(scratchDirectory, fileName)),
        ),
    });
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true });
  }
}

/** Makes small, upright pictures of a stored image, in formats that every device shows. */
export function renderStoredImage(
  storage: Storage,
  request: RenderRequest,
): Promise<PreviewFiles> {
  return processStoredFile(
    storage,
    request,
    async ({ context, inputPath, storeFile }) => {
      const { thumbnails, screen } = await runImageProcess(context, inputPath);
      const files = {
        thumbnail: (thumbnails[0] ?? screen).fileName,
        screen: screen.fileName,
      };
      const outputKeys = request.mapOutputKeys(files);
      for (const [fileName, key] of Object.entries(outputKeys)) {
        await storeFile(fileName, key);
      }
      return files;
    },
  );
}
