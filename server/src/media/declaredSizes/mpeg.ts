import { range } from 'es-toolkit';
import type { ReadBytes } from '../containers';
import { findLastRecord, readTail, UNKNOWN_SIZE } from './fileTail';

// Neither kind of stream declares its length, so only a cut inside a packet shows.

export const PACK_START_CODE = '\0\0\x01\xba';

const PROGRAM_END_ID = 0xb9;
const PACK_ID = 0xba;
const MAX_PES_PACKET_BYTES = 65_541;

/** Plain, with the timestamp prefix of AVCHD and Blu-ray, and with error correction. */
const TRANSPORT_PACKET_LAYOUTS = [
  { length: 188, syncOffset: 0 },
  { length: 192, syncOffset: 4 },
  { length: 204, syncOffset: 0 },
];
const SYNC_BYTE = 0x47;
/** Other data has this many sync bytes in step about once in 10^16 files. */
const CHECKED_PACKET_COUNT = 8;

/** The length of the pack header or PES packet that starts `bytes`. */
function getProgramUnitLength(bytes: Buffer): number | null {
  const header = Buffer.concat([bytes], 14);
  const streamId = header.readUInt8(3);
  if (header.readUIntBE(0, 3) !== 1 || streamId < PROGRAM_END_ID) {
    return null;
  }
  switch (streamId) {
    case PROGRAM_END_ID:
      return 4;
    case PACK_ID: {
      const isMpeg2 = header.readUInt8(4) >= 0x40;
      const stuffingLength = header.readUInt8(13) % 8;
      return isMpeg2 ? 14 + stuffingLength : 12;
    }
    default:
      return 6 + header.readUInt16BE(4);
  }
}

export async function readProgramStreamSize(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number> {
  const { position, bytes } = await readTail(
    readBytes,
    sizeBytes,
    4 * MAX_PES_PACKET_BYTES,
  );
  const lastUnit = findLastRecord(bytes, PACK_START_CODE, getProgramUnitLength);
  return lastUnit ? position + lastUnit.end : UNKNOWN_SIZE;
}

/** Unknown for a file that does not end in transport packets. */
export async function readTransportStreamSize(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number> {
  const { bytes } = await readTail(readBytes, sizeBytes, 4096);
  const missingCounts = TRANSPORT_PACKET_LAYOUTS.flatMap(
    ({ length, syncOffset }) =>
      range(length).filter(missingCount => {
        const lastPacketOffset = bytes.length + missingCount - length;
        return range(1, CHECKED_PACKET_COUNT + 1).every(
          index =>
            bytes[lastPacketOffset - index * length + syncOffset] === SYNC_BYTE,
        );
      }),
  );
  // Another header byte can equal the sync byte in every packet.
  return missingCounts.length > 0
    ? sizeBytes + Math.min(...missingCounts)
    : UNKNOWN_SIZE;
}
