import { CHUNK_BYTES } from '../../../../domain/limits';

const MAX_IDLE_BUFFER_COUNT = 8;

const idleBuffers: Buffer[] = [];

/** Lends `task` a buffer of CHUNK_BYTES. Allocating one per chunk costs more in GC than its hash. */
export async function withChunkBuffer(
  task: (buffer: Buffer) => Promise<void>,
): Promise<void> {
  const buffer = idleBuffers.pop() ?? Buffer.alloc(CHUNK_BYTES);
  // A failure drops the buffer, since a write that timed out may still read it.
  await task(buffer);
  if (idleBuffers.length < MAX_IDLE_BUFFER_COUNT) {
    idleBuffers.push(buffer);
  }
}
