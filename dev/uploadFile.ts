import { createHash } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { countChunks } from '../domain/chunks';
import { CHUNK_BYTES } from '../domain/limits';
import type { AssetWithUrls } from '../domain/schemas/assets';
import type { UploadOutcome } from '../domain/schemas/uploads';
import type { ApiActor } from './apiActor';

const MIN_POLL_INTERVAL_MS = 40;
const MAX_POLL_INTERVAL_MS = 250;

export interface UploadOptions {
  /** Defaults to the file's own name. */
  name?: string;
  /** Uploads a new version of this asset. */
  assetId?: string;
  captionedVersionId?: string;
}

export function computeDigest(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Sends a file, given as its path or its bytes, through the upload routes. Returns the asset's id. */
export async function uploadFile(
  actor: ApiActor,
  folderId: string,
  source: string | Uint8Array,
  options: UploadOptions = {},
): Promise<string> {
  const isPath = typeof source === 'string';
  const blob = isPath
    ? await openAsBlob(source)
    : new Blob([source as Uint8Array<ArrayBuffer>]);
  const name = options.name ?? (isPath ? basename(source) : 'Untitled');
  const { id } = await actor.post('/uploads', {
    folderId,
    name,
    sizeBytes: blob.size,
    assetId: options.assetId,
    captionedVersionId: options.captionedVersionId,
  });

  const digests: string[] = [];
  for (let index = 0; index < countChunks(blob.size); index += 1) {
    const slice = blob.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const chunk = new Uint8Array(await slice.arrayBuffer());
    digests.push(computeDigest(chunk));
    await actor.put(`/uploads/${id}/chunks/${index}`, chunk);
  }

  const outcome = await actor.post<UploadOutcome>(`/uploads/${id}/complete`, {
    checksum: computeDigest(digests.join('')),
  });
  if (outcome.state === 'failed') {
    throw new Error(`Upload of "${name}" failed: ${outcome.error}`);
  }
  return outcome.assetId;
}

/** Polls the asset until `isReady` accepts it or no job remains, and returns it. */
export async function waitForProcessing(
  actor: ApiActor,
  assetId: string,
  isReady: (asset: AssetWithUrls) => boolean = () => false,
): Promise<AssetWithUrls> {
  for (let intervalMs = MIN_POLL_INTERVAL_MS; ; intervalMs *= 1.5) {
    const asset = await actor.get<AssetWithUrls>(`/assets/${assetId}`);
    if (!asset.processing || isReady(asset)) {
      return asset;
    }
    await setTimeout(Math.min(intervalMs, MAX_POLL_INTERVAL_MS));
  }
}
