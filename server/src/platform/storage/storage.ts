import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface Storage {
  writeObject(key: string, body: Readable): Promise<void>;
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  /** Deletes every object whose key starts with `prefix` and a slash. */
  deletePrefix(prefix: string): Promise<void>;
}
