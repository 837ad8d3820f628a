import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Thumbnail } from '../../../../../domain/schemas/media';
import type { ToolContext } from '../../../media/runTool';
import type { PictureFile } from '../../../media/sizes';
import type { Services } from '../../../platform/services';
import type { MediaChange } from '../publishMedia';
import type { MediaRow } from '../tables';

export const SCRATCH_PREFIX = 'circletake-stage-';
// Longer than any stage may run.
const MAX_SCRATCH_AGE_MS = 2 * 24 * 3_600_000;

export interface StageContext extends ToolContext {
  services: Services;
  row: MediaRow;
  /** The original, as a local file that must not be changed. */
  inputPath: string;
}

/** Resolves to the stage's last change. Processing ends unless it names a `nextStage`. */
export type Stage = (context: StageContext) => Promise<MediaChange>;

/** Runs `stage` in a scratch directory, which is deleted afterwards. */
export async function runInScratchDirectory(
  context: Omit<StageContext, 'inputPath' | 'scratchDirectory'>,
  stage: Stage,
): Promise<MediaChange> {
  const { services, row, signal } = context;
  const scratchDirectory = await mkdtemp(join(tmpdir(), SCRATCH_PREFIX));
  try {
    let inputPath = services.storage.findLocalPath(row.storageKey);
    if (!inputPath) {
      inputPath = join(scratchDirectory, 'original');
      const original = await services.storage.readObject(row.storageKey);
      await pipeline(original, createWriteStream(inputPath), { signal });
    }
    // A storage fault must lead to a retry, not to a verdict on the file.
    const { size } = await stat(inputPath);
    if (size !== row.sizeBytes) {
      throw new Error(`Original has ${size} bytes, expected ${row.sizeBytes}`);
    }
    return await stage({ ...context, scratchDirectory, inputPath });
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Deletes the scratch directories that killed workers left on this machine. */
export async function deleteStaleScratchDirectories(): Promise<void> {
  const names = await readdir(tmpdir());
  // A directory may vanish meanwhile, or belong to another user.
  await Promise.allSettled(
    names
      .filter(name => name.startsWith(SCRATCH_PREFIX))
      .map(async name => {
        const path = join(tmpdir(), name);
        if (Date.now() - (await stat(path)).mtimeMs > MAX_SCRATCH_AGE_MS) {
          await rm(path, { recursive: true });
        }
      }),
  );
}

/** Copies a file of the scratch directory to storage. */
export async function storeOutput(
  { services, row, scratchDirectory }: StageContext,
  fileName: string,
): Promise<{ key: string; sizeBytes: number }> {
  const path = join(scratchDirectory, fileName);
  const key = `${row.id}/${fileName}`;
  const { size } = await stat(path);
  await services.storage.writeObject(key, createReadStream(path));
  return { key, sizeBytes: size };
}

export function storeThumbnails(
  context: StageContext,
  files: PictureFile[],
): Promise<Thumbnail[]> {
  return Promise.all(
    files.map(async ({ fileName, width, height }) => {
      const { key } = await storeOutput(context, fileName);
      return { key, width, height };
    }),
  );
}

/** Returns the media key. */
export async function storeJson(
  { services, row }: StageContext,
  fileName: string,
  values: readonly number[],
): Promise<string> {
  const key = `${row.id}/${fileName}`;
  await services.storage.writeObject(
    key,
    Readable.from(Buffer.from(JSON.stringify(values))),
  );
  return key;
}
