import { open } from 'node:fs/promises';

export const BOX_HEADER_BYTES = 8;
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
export async function listTopLevelBoxes(readBytes: ReadBytes): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let position = 0; boxes.length < MAX_TOP_LEVEL_BOXES;) {
    const header = await readBytes(position, 16);
    const shortSize = header.readUInt32BE(0);
    const size = shortSize === 1 ? header.readUIntBE(10, 6) : shortSize;
    boxes.push({ type: header.toString('latin1', 4, 8), position, size });
    if (size < BOX_HEADER_BYTES) {
      break;
    }
    position += size;
  }
  return boxes;
}
