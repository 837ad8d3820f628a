import type { Readable } from 'node:stream';
import type { S3ServiceException } from '@aws-sdk/client-s3';

/** How long one call to the file system or to S3 may be silent. */
export const STORAGE_TIMEOUT_MS = 30_000;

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
  /** Resolves to the tag that `finishMultipart` needs. Only then may the caller reuse `bytes`. */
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

/** The same call can succeed later. This one may still take effect. */
export class StorageUnavailableError extends Error {}

/** The call had no effect: the store has aborted the multipart, or an earlier call is finishing it. */
export class MultipartNotFoundError extends StorageUnavailableError {}

const S3_OUTAGE_STATUSES = [undefined, 500, 502, 503, 504];

export function isStorageUnavailableError(error: unknown): boolean {
  const { name, $metadata } = error as Partial<S3ServiceException>;
  const isS3Outage =
    $metadata !== undefined &&
    (name === 'TimeoutError' ||
      S3_OUTAGE_STATUSES.includes($metadata.httpStatusCode));
  return isS3Outage || error instanceof StorageUnavailableError;
}
