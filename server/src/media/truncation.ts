import { listTopLevelBoxes, type ReadBytes } from './containers';
import { readCafSize } from './declaredSizes/caf';
import { UNKNOWN_SIZE, type ReadDeclaredSize } from './declaredSizes/fileTail';
import { readMatroskaSize } from './declaredSizes/matroska';
import {
  PACK_START_CODE,
  readProgramStreamSize,
  readTransportStreamSize,
} from './declaredSizes/mpeg';
import { OGG_SIGNATURE, readOggSize } from './declaredSizes/ogg';
import { readMxfPartition } from './mxfPartitions';
import { PreviewError } from './previewErrors';

// FFmpeg reads most truncated files without an error, as shorter ones. Their containers tell.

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
  position: number,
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

async function readMxfSize(readBytes: ReadBytes): Promise<number> {
  return (await readMxfPartition(readBytes, 0)).footerPosition;
}

/** By the signature's offset, and its bytes in Latin-1. */
const SIZE_READERS: [number, string, ReadDeclaredSize][] = [
  [4, 'ftyp', readMp4Size],
  [0, 'RIFF', readBytes => readRiffSize(readBytes, 0)],
  [0, 'RF64', readRf64Size],
  [0, 'FORM', readAiffSize],
  [0, '\x1a\x45\xdf\xa3', readMatroskaSize],
  [0, '\x06\x0e\x2b\x34\x02\x05\x01\x01', readMxfSize],
  [0, 'caff', readCafSize],
  [0, OGG_SIGNATURE, readOggSize],
  [0, PACK_START_CODE, readProgramStreamSize],
  [0, 'G', readTransportStreamSize],
  [4, 'G', readTransportStreamSize],
];

async function readDeclaredSize(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number> {
  const header = (await readBytes(0, 8)).toString('latin1');
  const [, , readSize] =
    SIZE_READERS.find(([offset, signature]) =>
      header.startsWith(signature, offset),
    ) ?? [];
  return readSize ? readSize(readBytes, sizeBytes) : UNKNOWN_SIZE;
}

/** Throws if the file is shorter than its container declares. */
export async function assertCompleteFile(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<void> {
  const declaredSize = await readDeclaredSize(readBytes, sizeBytes);
  if (sizeBytes < declaredSize) {
    throw new PreviewError(
      'incomplete',
      `File has ${sizeBytes} bytes, container declares ${declaredSize}`,
    );
  }
}
