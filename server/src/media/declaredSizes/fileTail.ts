import type { ReadBytes } from '../containers';

export const UNKNOWN_SIZE = 0;

/** Resolves to the least size that the container's structure implies, which may be `Infinity`. */
export type ReadDeclaredSize = (
  readBytes: ReadBytes,
  sizeBytes: number,
) => Promise<number>;

interface FileTail {
  position: number;
  bytes: Buffer;
}

export async function readTail(
  readBytes: ReadBytes,
  sizeBytes: number,
  maxLength: number,
): Promise<FileTail> {
  const position = Math.max(0, sizeBytes - maxLength);
  return { position, bytes: await readBytes(position, sizeBytes - position) };
}

/** Offsets into the searched bytes. `end` is past them if the record is cut. */
interface RecordSpan {
  start: number;
  end: number;
}

/**
 * The last record of a stream whose records follow each other from any `signature` on.
 * `getRecordLength` returns null where no record starts, as in a trailer.
 */
export function findLastRecord(
  bytes: Buffer,
  signature: string,
  getRecordLength: (remainder: Buffer) => number | null,
): RecordSpan | undefined {
  let lastRecord: RecordSpan | undefined;
  let start = bytes.indexOf(signature, 0, 'latin1');
  while (start >= 0 && start < bytes.length) {
    const length = getRecordLength(bytes.subarray(start));
    if (length === null) {
      start = bytes.indexOf(signature, start + 1, 'latin1');
    } else {
      lastRecord = { start, end: start + length };
      start += length;
    }
  }
  return lastRecord;
}
