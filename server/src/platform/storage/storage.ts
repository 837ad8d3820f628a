import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

/** An object that is written in parts of CHUNK_BYTES, in any order. */
export interface Multipart {
  key: string;
  multipartId: string;
}

/** Every write is durable once its promise resolves. */
export interface Storage {
  /** Atomic: readers see the previous object or the whole new one. */
  writeObject(key: string, body: Readable): Promise<void>;
  /** Rejects when the object does not exist. */
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  findObjectSize(key: string): Promise<number | null>;
  /** The object's path, when the store is this machine's file system. */
  findLocalPath(key: string): string | null;
  /** The keys that start with `prefix` and a slash, in any order. */
  listKeys(prefix: string): Promise<string[]>;
  /** The total size of the objects that `listKeys` lists. */
  measurePrefix(prefix: string): Promise<number>;
  /** Idempotent. */
  deleteObject(key: string): Promise<void>;
  /** Deletes every object whose key starts with `prefix` and a slash. */
  deletePrefix(prefix: string): Promise<void>;

  /** Resolves to the `multipartId`. */
  beginMultipart(key: string, sizeBytes: number): Promise<string>;
  /** Resolves to the tag that `finishMultipart` needs. The caller may then reuse `bytes`. */
  writePart(
    multipart: Multipart,
    partIndex: number,
    bytes: Buffer,
  ): Promise<string>;
  /** Idempotent. */
  finishMultipart(multipart: Multipart, partTags: string[]): Promise<void>;
  /** Discards the parts. Idempotent. */
  abortMultipart(multipart: Multipart): Promise<void>;
}

export class StorageFullError extends Error {
  readonly code = 'ENOSPC';
}

export function isStorageFullError(error: unknown): boolean {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ENOSPC' || code === 'EDQUOT';
}

/** The same call can succeed later. */
export class StorageUnavailableError extends Error {}

export function isStorageUnavailableError(error: Error): boolean {
  const isS3Timeout = error.name === 'TimeoutError' && '$metadata' in error;
  return isS3Timeout || error instanceof StorageUnavailableError;
}
