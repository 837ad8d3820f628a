import { open } from 'node:fs/promises';

const BOX_HEADER_BYTES = 8;
const MAX_MOVIE_BOX_BYTES = 64 * 1024 * 1024;
// A fragmented MP4 has two boxes for every few seconds.
const MAX_TOP_LEVEL_BOXES = 20_000;

/** Bytes past the end of the file read as 0. */
export type ReadBytes = (position: number, length: number) => Promise<Buffer>;

interface Box {
  type: string;
  position: number;
  /** As declared, with the header. 0 means "to the end of the file". */
  size: number;
}

export async function readFileRanges<Result>(
  path: string,
  parse: (readBytes: ReadBytes) => Promise<Result>,
): Promise<Result> {
  const file = await open(path);
  try {
    return await parse(
      async (position, length) =>
        (await file.read(Buffer.alloc(length), 0, length, position)).buffer,
    );
  } finally {
    await file.close();
  }
}

/** The boxes of an MP4, MOV or HEIF file. A vendor's trailer may appear as a box of any type. */
export async function listTopLevelBoxes(
  readBytes: ReadBytes,
  lastType?: string,
): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let position = 0; boxes.length < MAX_TOP_LEVEL_BOXES;) {
    const header = await readBytes(position, 16);
    const shortSize = header.readUInt32BE(0);
    const size = shortSize === 1 ? header.readUIntBE(10, 6) : shortSize;
    const type = header.toString('latin1', 4, 8);
    boxes.push({ type, position, size });
    if (size < BOX_HEADER_BYTES || type === lastType) {
      break;
    }
    position += size;
  }
  return boxes;
}

/** The content of the `moov` box. */
export async function readMovieBox(
  readBytes: ReadBytes,
): Promise<Buffer | null> {
  const box = (await listTopLevelBoxes(readBytes, 'moov')).at(-1);
  return box?.type === 'moov' && box.size <= MAX_MOVIE_BOX_BYTES
    ? (await readBytes(box.position, box.size)).subarray(BOX_HEADER_BYTES)
    : null;
}

/** The contents of the boxes that the path of `types` leads to. */
export function listBoxes(
  parent: Buffer,
  [type, ...childTypes]: string[],
): Buffer[] {
  const boxes: Buffer[] = [];
  for (let offset = 0; offset + BOX_HEADER_BYTES <= parent.length;) {
    const end =
      offset + Math.max(BOX_HEADER_BYTES, parent.readUInt32BE(offset));
    if (parent.toString('latin1', offset + 4, offset + 8) === type) {
      boxes.push(parent.subarray(offset + BOX_HEADER_BYTES, end));
    }
    offset = end;
  }
  return childTypes.length > 0
    ? boxes.flatMap(box => listBoxes(box, childTypes))
    : boxes;
}

/** An empty buffer when the box is missing. */
export function getBox(parent: Buffer, path: string): Buffer {
  return listBoxes(parent, path.split('/'))[0] ?? Buffer.alloc(0);
}

export function listTracks(movie: Buffer, handler: 'vide' | 'soun'): Buffer[] {
  return listBoxes(movie, ['trak']).filter(
    track => getBox(track, 'mdia/hdlr').toString('latin1', 8, 12) === handler,
  );
}

export function getSampleEntry(track: Buffer, codecType: string): Buffer {
  const entries = getBox(track, 'mdia/minf/stbl/stsd').subarray(8);
  return getBox(entries, codecType);
}

/** The profile, level and parameter sets of an H.264 track. */
export function getAvcConfiguration(track: Buffer): Buffer {
  return getBox(getSampleEntry(track, 'avc1').subarray(78), 'avcC');
}

/** A `catch` handler for a box that is shorter than its fields. */
export function ignoreShortBox(error: unknown): null {
  if (error instanceof RangeError) {
    return null;
  }
  throw error;
}
