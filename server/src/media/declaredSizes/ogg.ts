import { sum } from 'es-toolkit';
import type { ReadBytes } from '../containers';
import { findLastRecord, readTail, UNKNOWN_SIZE } from './fileTail';

/** The capture pattern and the version. */
export const OGG_SIGNATURE = 'OggS\0';

const PAGE_HEADER_BYTES = 27;
const MAX_PAGE_BYTES = 65_307;
/** The highest of a page's three flags. */
const END_OF_STREAM_FLAG = 4;

/** The header ends with the number of segments, and is followed by their lengths. */
function getPageLength(page: Buffer): number | null {
  if (!OGG_SIGNATURE.startsWith(page.toString('latin1', 0, 5))) {
    return null;
  }
  const bodyOffset = PAGE_HEADER_BYTES + (page[PAGE_HEADER_BYTES - 1] ?? 0);
  return bodyOffset + sum([...page.subarray(PAGE_HEADER_BYTES, bodyOffset)]);
}

/** Messaging apps record mono Opus, and some never set the end-of-stream flag. */
async function isVoiceMessage(readBytes: ReadBytes): Promise<boolean> {
  const firstPacket = await readBytes(PAGE_HEADER_BYTES + 1, 10);
  const channelCount = firstPacket.readUInt8(9);
  return (
    firstPacket.toString('latin1', 0, 8) === 'OpusHead' && channelCount === 1
  );
}

export async function readOggSize(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number> {
  const { position, bytes } = await readTail(
    readBytes,
    sizeBytes,
    2 * MAX_PAGE_BYTES,
  );
  const lastPage = findLastRecord(bytes, OGG_SIGNATURE, getPageLength);
  if (!lastPage) {
    return UNKNOWN_SIZE;
  }
  const flags = bytes[lastPage.start + OGG_SIGNATURE.length] ?? 0;
  return flags >= END_OF_STREAM_FLAG || (await isVoiceMessage(readBytes))
    ? position + lastPage.end
    : Infinity;
}
