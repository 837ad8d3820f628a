import { CHUNK_BYTES } from './limits';

export function countChunks(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CHUNK_BYTES);
}

export function getChunkLength(sizeBytes: number, chunkIndex: number): number {
  return Math.min(CHUNK_BYTES, sizeBytes - chunkIndex * CHUNK_BYTES);
}
