import { sumBy } from 'es-toolkit';
import { PreviewError } from '../previewErrors';

// An EXR file holds a header for each part, an offset table for each part, and then the chunks.

const FLAGS_POSITION = 4;
const FIRST_HEADER_POSITION = 8;
const SCAN_LINE_FLAGS = 0x002;
const TILED_FLAGS = 0x202;
const MULTIPART_FLAG = 0x1000;
const OFFSET_BYTES = 8;
const PART_NUMBER_BYTES = 4n;

export interface ExrPart {
  header: Buffer;
  attributes: Map<string, Buffer>;
}

export function getAttribute({ attributes }: ExrPart, name: string): Buffer {
  const value = attributes.get(name);
  if (!value) {
    throw new PreviewError('unreadable', `EXR header has no ${name}`);
  }
  return value;
}

function findTerminator(file: Buffer, start: number): number {
  const position = file.indexOf(0, start);
  if (position === -1) {
    throw new PreviewError('incomplete', 'File ends within its EXR header');
  }
  return position;
}

/** An attribute is a name, a type, a length and a value. An empty name ends the header. */
function readPart(file: Buffer, start: number): ExrPart {
  const attributes = new Map<string, Buffer>();
  let position = start;
  while (file[position] !== 0) {
    const nameEnd = findTerminator(file, position);
    const valueStart = findTerminator(file, nameEnd + 1) + 5;
    const valueEnd = valueStart + file.readUInt32LE(valueStart - 4);
    attributes.set(
      file.toString('latin1', position, nameEnd),
      file.subarray(valueStart, valueEnd),
    );
    position = valueEnd;
  }
  return { header: file.subarray(start, position + 1), attributes };
}

function isMultipart(file: Buffer): boolean {
  return file.readUInt32LE(FLAGS_POSITION) >= MULTIPART_FLAG;
}

export function listExrParts(file: Buffer): ExrPart[] {
  const parts: ExrPart[] = [];
  let position = FIRST_HEADER_POSITION;
  do {
    const part = readPart(file, position);
    parts.push(part);
    position += part.header.length;
  } while (isMultipart(file) && file[position] !== 0);
  return parts;
}

/** FFmpeg's `part` option reads the first part's chunks, so `part` becomes a file's only one. */
function isolatePart(file: Buffer, parts: ExrPart[], part: ExrPart): Buffer {
  const getTableBytes = (owner: ExrPart): number =>
    OFFSET_BYTES * getAttribute(owner, 'chunkCount').readUInt32LE();
  const tableStart =
    FIRST_HEADER_POSITION +
    sumBy(parts, ({ header }) => header.length) +
    1 +
    sumBy(parts.slice(0, parts.indexOf(part)), getTableBytes);

  const result = Buffer.from(file);
  const flags = part.attributes.has('tiles') ? TILED_FLAGS : SCAN_LINE_FLAGS;
  result.writeUInt32LE(flags, FLAGS_POSITION);
  part.header.copy(result, FIRST_HEADER_POSITION);
  for (let entry = 0; entry < getTableBytes(part); entry += OFFSET_BYTES) {
    result.writeBigUInt64LE(
      file.readBigUInt64LE(tableStart + entry) + PART_NUMBER_BYTES,
      FIRST_HEADER_POSITION + part.header.length + entry,
    );
  }
  return result;
}

/** FFmpeg leaves missing chunks black without an error. An interrupted render has offsets of 0. */
function assertCompleteChunks(
  file: Buffer,
  { header, attributes }: ExrPart,
): void {
  const tableStart = FIRST_HEADER_POSITION + header.length;
  const chunkCount = attributes.get('chunkCount')?.readUInt32LE() ?? Infinity;
  // A chunk starts with its coordinates and its length.
  const chunkHeaderBytes = attributes.has('tiles') ? 20 : 8;
  let tableEnd = tableStart + OFFSET_BYTES * chunkCount;
  for (let entry = tableStart; entry < tableEnd; entry += OFFSET_BYTES) {
    const offset = Number(file.readBigUInt64LE(entry));
    const dataStart = offset + chunkHeaderBytes;
    if (
      offset === 0 ||
      dataStart > file.length ||
      dataStart + file.readUInt32LE(dataStart - 4) > file.length
    ) {
      throw new PreviewError(
        'incomplete',
        `File has ${file.length} bytes, a chunk's offset is ${offset}`,
      );
    }
    tableEnd = Math.min(tableEnd, offset);
  }
}

/** Returns a complete single-part file. `part` is one of `parts`. */
export function extractExrPart(
  file: Buffer,
  parts: ExrPart[],
  part: ExrPart,
): Buffer {
  if (part.attributes.get('type')?.includes('deep')) {
    throw new PreviewError('unsupported', 'EXR part holds deep data');
  }
  const singlePartFile = isMultipart(file)
    ? isolatePart(file, parts, part)
    : file;
  assertCompleteChunks(singlePartFile, part);
  return singlePartFile;
}
