import { addAbortListener } from 'node:events';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ReadBytes } from '../../../media/containers';
import type { EncodePlan } from '../../../media/plans/encodePlan';
import { PreviewError } from '../../../media/previewErrors';
import type { ToolContext } from '../../../media/runTool';
import type { Services } from '../../../platform/services';
import {
  startObjectProxy,
  type ObjectProxy,
} from '../../../platform/storage/objectProxy';
import type { MediaBuild } from '../buildRows';
import { createKeyToken } from '../keys';
import type { MediaChange } from '../publishMedia';
import type { MediaRow } from '../tables';

export const SCRATCH_PREFIX = 'circletake-stage-';
// Longer than any stage may run.
const MAX_SCRATCH_AGE_MS = 2 * 24 * 3_600_000;

interface StageInput extends Omit<ToolContext, 'scratchDirectory'> {
  services: Services;
  row: MediaRow;
}

export interface InputContext extends StageInput, ToolContext {
  /** Where FFmpeg reads the original, which must not be changed. */
  inputLocation: string;
  readInput: ReadBytes;
  /** Part of the key of each preview that this run stores. */
  keyToken: string;
}

export type StageContext = InputContext & MediaBuild;

/**
 * Resolves to the stage's last change, which ends the build unless it has a `state`, or to null if
 * there is nothing to publish.
 */
export type Stage = (
  context: StageContext,
  run: { part?: number; onProgress(encodedFraction: number): void },
) => Promise<MediaChange | null>;

function createInputReader({ services, row }: StageInput): ReadBytes {
  return async (start, length) => {
    const end = Math.min(row.sizeBytes, start + length) - 1;
    if (end < start) {
      return Buffer.alloc(length);
    }
    const range = { start, end };
    const body = await services.storage.readObject(row.storageKey, range);
    return Buffer.concat(await body.toArray(), length);
  };
}

/** A storage fault must lead to a retry, not to a verdict on the file. */
export async function assertOriginalStored({
  services,
  row: { storageKey, sizeBytes },
}: Pick<StageInput, 'services' | 'row'>): Promise<void> {
  const storedBytes = await services.storage.findObjectSize(storageKey);
  if (storedBytes !== sizeBytes) {
    throw new Error(`Original has ${storedBytes} bytes, expected ${sizeBytes}`);
  }
}

/** Runs `task` with the original open, in a scratch directory that is deleted afterwards. */
export async function runInStageContext<Input extends StageInput, Result>(
  input: Input,
  task: (context: Input & InputContext) => Promise<Result>,
): Promise<Result> {
  const { storage } = input.services;
  const { storageKey: key, sizeBytes } = input.row;
  await assertOriginalStored(input);
  const controller = new AbortController();
  const abortTools = (reason?: unknown): void => controller.abort(reason);
  const scratchDirectory = await mkdtemp(join(tmpdir(), SCRATCH_PREFIX));
  const abortListener = addAbortListener(input.signal, () =>
    abortTools(input.signal.reason),
  );
  let proxy: ObjectProxy | undefined;
  try {
    let inputLocation = storage.findLocalPath(key);
    if (!inputLocation) {
      proxy = await startObjectProxy(storage, { key, sizeBytes }, abortTools);
      inputLocation = proxy.url;
    }
    return await task({
      ...input,
      signal: controller.signal,
      scratchDirectory,
      inputLocation,
      readInput: createInputReader(input),
      keyToken: createKeyToken(),
    });
  } catch (error) {
    // A decoder also times out or fails when the directory's mount does.
    if (error instanceof PreviewError) {
      await assertOriginalStored(input);
    }
    throw error;
  } finally {
    abortListener[Symbol.dispose]();
    abortTools();
    proxy?.close();
    await rm(scratchDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** The build's plan, with the source at this run's location. */
export function getPlan({ build, inputLocation }: StageContext): EncodePlan {
  if (!build.plan) {
    throw new Error(`The build of media ${build.mediaId} has no plan`);
  }
  const source = { ...build.plan.source, location: inputLocation };
  return { ...build.plan, source };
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
