import type { ReadBytes } from '../containers';
import { findLastRecord, readTail, UNKNOWN_SIZE } from './fileTail';

const CLUSTER_ID = '\x1f\x43\xb6\x75';
// A cluster starts with its checksum or its timestamp, which tells it from a block's payload.
const FIRST_CHILD_IDS = [0xbf, 0xe7];
// Those, position, previous size, simple block, block group and padding.
const CHILD_IDS = [...FIRST_CHILD_IDS, 0xa7, 0xab, 0xa3, 0xa0, 0xec];
// A browser's cluster lasts up to 33 s.
const TAIL_LENGTHS = [1, 8, 64].map(mebibytes => mebibytes * 2 ** 20);

interface ElementHeader {
  length: number;
  /** Null when every bit is set, as in a live recording. */
  contentSize: number | null;
}

/** Null if `bytes` ends inside the header. */
function parseHeader(bytes: Buffer, idLength: number): ElementHeader | null {
  const sizeLength = Math.min(8, Math.clz32(bytes[idLength] ?? 0) - 23);
  const length = idLength + sizeLength;
  if (bytes.length < length) {
    return null;
  }
  const lengthMarker = 2n ** BigInt(7 * sizeLength);
  const size =
    BigInt(`0x${bytes.toString('hex', idLength, length)}`) % lengthMarker;
  const isUnknown =
    size === lengthMarker - 1n || size > Number.MAX_SAFE_INTEGER / 2;
  return { length, contentSize: isUnknown ? null : Number(size) };
}

async function readTopLevelElementEnd(
  readBytes: ReadBytes,
  position: number,
): Promise<number> {
  const header = parseHeader(await readBytes(position, 12), 4);
  return header?.contentSize
    ? position + header.length + header.contentSize
    : UNKNOWN_SIZE;
}

/** A cluster of unknown size counts only its header, so that its children come next. */
function getClusterLength(bytes: Buffer): number | null {
  const header = parseHeader(bytes, CLUSTER_ID.length);
  return header && FIRST_CHILD_IDS.includes(bytes[header.length] ?? 0)
    ? header.length + (header.contentSize ?? 0)
    : null;
}

/** A partial header is no element: Chrome ends whole recordings with the id of another block. */
function getElementLength(bytes: Buffer): number | null {
  if (bytes.toString('latin1', 0, CLUSTER_ID.length) === CLUSTER_ID) {
    return getClusterLength(bytes);
  }
  const header = CHILD_IDS.includes(bytes.readUInt8())
    ? parseHeader(bytes, 1)
    : null;
  return header && header.length + (header.contentSize ?? 0);
}

async function readLastClusterEnd(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number> {
  for (const length of TAIL_LENGTHS) {
    const { position, bytes } = await readTail(readBytes, sizeBytes, length);
    const lastElement = findLastRecord(bytes, CLUSTER_ID, getElementLength);
    if (lastElement) {
      return position + lastElement.end;
    }
  }
  return UNKNOWN_SIZE;
}

/** The EBML header is followed by one Segment, which holds everything else. */
export async function readMatroskaSize(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number> {
  const headerEnd = await readTopLevelElementEnd(readBytes, 0);
  const segmentEnd = await readTopLevelElementEnd(readBytes, headerEnd);
  return segmentEnd === UNKNOWN_SIZE
    ? readLastClusterEnd(readBytes, sizeBytes)
    : segmentEnd;
}
