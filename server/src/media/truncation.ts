import { listTopLevelBoxes, type ReadBytes } from './containers';
import { readMxfPartition } from './mxfPartitions';
import { PreviewError } from './previewErrors';

// FFmpeg reads most truncated files without an error, as shorter ones. Their containers tell.

const UNKNOWN_SIZE = 0;
const MEDIA_BOX_TYPES = ['mdat', 'moov', 'moof'];
const INDEX_BOX_TYPES = ['moov', 'meta'];
// A writer that cannot seek leaves a size near 2 or 4 GiB in the header.
const MIN_PLACEHOLDER_SIZE = 0x7f000000;
// Some writers count the headers or a pad byte twice.
const CHUNK_SIZE_TOLERANCE = 256;

async function readMp4Size(readBytes: ReadBytes): Promise<number> {
  const boxes = await listTopLevelBoxes(readBytes);
  const lastBox = boxes.findLast(({ type }) => MEDIA_BOX_TYPES.includes(type));
  if (!lastBox) {
    return UNKNOWN_SIZE;
  }
  // An export writes the index last.
  return boxes.some(({ type }) => INDEX_BOX_TYPES.includes(type))
    ? lastBox.position + lastBox.size
    : Infinity;
}

function getChunkEnd(position: number, chunkSize: number): number {
  return chunkSize < MIN_PLACEHOLDER_SIZE
    ? position + chunkSize - CHUNK_SIZE_TOLERANCE
    : UNKNOWN_SIZE;
}

/** WAV, WebP and AVI. An AVI continues in another RIFF chunk after each gibibyte. */
async function readRiffSize(
  readBytes: ReadBytes,
  position = 0,
): Promise<number> {
  const chunkSize = (await readBytes(position + 4, 4)).readUInt32LE();
  const nextPosition = position + 8 + chunkSize;
  const nextHeader = (await readBytes(nextPosition, 12)).toString('latin1');
  return /^RIFF.{4}AVIX$/s.test(nextHeader)
    ? readRiffSize(readBytes, nextPosition)
    : getChunkEnd(position, chunkSize);
}

async function readRf64Size(readBytes: ReadBytes): Promise<number> {
  return (await readBytes(20, 6)).readIntLE(0, 6);
}

async function readAiffSize(readBytes: ReadBytes): Promise<number> {
  return getChunkEnd(0, (await readBytes(4, 4)).readUInt32BE());
}

/** For an element with a 4-byte id. A size with every bit set is unknown, as in a live recording. */
async function readEbmlElementEnd(
  readBytes: ReadBytes,
  position: number,
): Promise<number> {
  const field = await readBytes(position + 4, 8);
  const length = Math.min(8, Math.clz32(field.readUInt8()) - 23);
  const lengthMarker = 2n ** BigInt(7 * length);
  const size = BigInt(`0x${field.toString('hex', 0, length)}`) % lengthMarker;
  return size === lengthMarker - 1n || size > Number.MAX_SAFE_INTEGER / 2
    ? UNKNOWN_SIZE
    : position + 4 + length + Number(size);
}

/** The EBML header is followed by one Segment, which holds everything else. */
async function readMatroskaSize(readBytes: ReadBytes): Promise<number> {
  return readEbmlElementEnd(readBytes, await readEbmlElementEnd(readBytes, 0));
}

async function readMxfSize(readBytes: ReadBytes): Promise<number> {
  return (await readMxfPartition(readBytes, 0)).footerPosition;
}

/** By the signature's offset, and its bytes in Latin-1. */
const SIZE_READERS = [
  [4, 'ftyp', readMp4Size],
  [0, 'RIFF', readRiffSize],
  [0, 'RF64', readRf64Size],
  [0, 'FORM', readAiffSize],
  [0, '\x1a\x45\xdf\xa3', readMatroskaSize],
  [0, '\x06\x0e\x2b\x34\x02\x05\x01\x01', readMxfSize],
] as const;

async function readDeclaredSize(readBytes: ReadBytes): Promise<number> {
  const header = (await readBytes(0, 8)).toString('latin1');
  const [, , readSize] =
    SIZE_READERS.find(([offset, signature]) =>
      header.startsWith(signature, offset),
    ) ?? [];
  return readSize ? readSize(readBytes) : UNKNOWN_SIZE;
}

/** Throws if the file is shorter than its container declares. */
export async function assertCompleteFile(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<void> {
  const declaredSize = await readDeclaredSize(readBytes);
  if (sizeBytes < declaredSize) {
    throw new PreviewError(
      'incomplete',
      `File has ${sizeBytes} bytes, container declares ${declaredSize}`,
    );
  }
}
