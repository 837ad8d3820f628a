import type { ReadBytes } from '../containers';

const FILE_HEADER_BYTES = 8;
const CHUNK_HEADER_BYTES = 12;
const EDIT_COUNT_BYTES = 4;
// In the description, which is always the first chunk.
const PACKET_LENGTH_POSITION = 36;
const MAX_CHUNK_COUNT = 100;

/** The end of the audio data and, if packets vary in length, of their table. */
export async function readCafSize(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number> {
  const packetLength = (
    await readBytes(PACKET_LENGTH_POSITION, 4)
  ).readUInt32BE();
  const missingTypes = new Set(packetLength > 0 ? ['data'] : ['data', 'pakt']);
  let position = FILE_HEADER_BYTES;
  for (
    let count = 0;
    count < MAX_CHUNK_COUNT && missingTypes.size > 0;
    count += 1
  ) {
    if (position >= sizeBytes) {
      return Infinity;
    }
    const header = await readBytes(position, CHUNK_HEADER_BYTES);
    const chunkSize = Number(header.readBigInt64BE(4));
    position += CHUNK_HEADER_BYTES;
    // A writer that cannot seek leaves -1, and the data runs to the end of the file.
    if (chunkSize < 0) {
      const dataLength = sizeBytes - position - EDIT_COUNT_BYTES;
      return packetLength > 0 && dataLength % packetLength !== 0
        ? Infinity
        : sizeBytes;
    }
    missingTypes.delete(header.toString('latin1', 0, 4));
    position += chunkSize;
  }
  return position;
}
