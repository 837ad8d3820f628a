import { CHUNK_BYTES } from '../../../../domain/limits';

/** Yields parts of exactly CHUNK_BYTES, then the rest, which is empty only for an empty `body`. */
export async function* splitIntoParts(
  body: AsyncIterable<Uint8Array>,
): AsyncGenerator<Buffer> {
  let buffers: Uint8Array[] = [];
  let bufferedBytes = 0;
  for await (const buffer of body) {
    buffers.push(buffer);
    bufferedBytes += buffer.length;
    while (bufferedBytes > CHUNK_BYTES) {
      const joined = Buffer.concat(buffers);
      yield joined.subarray(0, CHUNK_BYTES);
      buffers = [joined.subarray(CHUNK_BYTES)];
      bufferedBytes -= CHUNK_BYTES;
    }
  }
  yield Buffer.concat(buffers);
}
