import { range } from 'es-toolkit';
import { ApiActor } from '../../dev/apiActor';
import {
  computeDigest,
  uploadFile,
  waitForProcessing,
  type UploadOptions,
} from '../../dev/uploadFile';
import { countChunks } from '../../domain/chunks';
import { CHUNK_BYTES } from '../../domain/limits';
import type { Studio } from './studio';

/** Opens an upload of `bytes`, and leaves each further request to the test. */
export async function openUpload(
  actor: ApiActor,
  folderId: string,
  bytes: Buffer,
  options: UploadOptions = {},
) {
  const { id } = await actor.post('/uploads', {
    folderId,
    name: 'Data.bin',
    sizeBytes: bytes.length,
    ...options,
  });
  const path = `/uploads/${id}`;
  const chunks = range(countChunks(bytes.length)).map(index =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
  const correctChecksum = computeDigest(chunks.map(computeDigest).join(''));
  return {
    path,
    chunks,
    sendChunk: (index: number, chunk = chunks[index]) =>
      actor.send('PUT', `${path}/chunks/${index}`, chunk),
    complete: (checksum = correctChecksum) =>
      actor.send('POST', `${path}/complete`, { checksum }),
  };
}

/** Uploads to the project's root as the member, and returns the asset once no job remains. */
export async function ingestFile(
  { member, project }: Studio,
  source: string | Uint8Array,
  options?: UploadOptions,
) {
  return waitForProcessing(
    member,
    await uploadFile(member, project.rootFolderId, source, options),
  );
}

export async function downloadOriginal(
  actor: ApiActor,
  assetId: string,
  versionId?: string,
) {
  const link = await actor.post(`/assets/${assetId}/download-link`, {
    versionId,
  });
  return new ApiActor(actor.serverUrl).get<Buffer>(link.url);
}
