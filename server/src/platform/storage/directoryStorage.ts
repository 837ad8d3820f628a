import { randomUUID } from 'node:crypto';
import { constants, createWriteStream } from 'node:fs';
import {
  access,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  statfs,
  type FileHandle,
} from 'node:fs/promises';
import { dirname, relative, resolve, sep } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CHUNK_BYTES } from '../../../../domain/limits';
import {
  StorageFullError,
  type ByteRange,
  type Multipart,
  type Storage,
} from './storage';

const READ_BUFFER_BYTES = 256 * 1024;
const WRITE_SLICE_BYTES = 2 * 1024 * 1024;

function ignoreNotFound(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') {
    return null;
  }
  throw error;
}

/** Flushes each slice while the next is copied to the page cache. */
async function writeDurably(
  file: FileHandle,
  bytes: Buffer,
  position: number,
): Promise<void> {
  const length = Math.min(bytes.length, WRITE_SLICE_BYTES);
  const { bytesWritten } = await file.write(bytes, 0, length, position);
  // A disk that fills during the call yields a short write, not an error.
  if (bytesWritten < length) {
    throw new StorageFullError(`Wrote ${bytesWritten} of ${length} bytes`);
  }
  const remainder = bytes.subarray(length);
  await Promise.all([
    file.datasync(),
    remainder.length > 0 && writeDurably(file, remainder, position + length),
  ]);
}

/** One file per object. Parts are written at their offsets, so finishing copies nothing. */
export class DirectoryStorage implements Storage {
  private constructor(private readonly rootDirectory: string) {}

  static async open(rootDirectory: string): Promise<DirectoryStorage> {
    await mkdir(rootDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
    return new DirectoryStorage(resolve(rootDirectory));
  }

  async writeObject(key: string, body: Readable): Promise<void> {
    const path = this.findLocalPath(key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    // An error before `pipeline` subscribes would be uncaught; `pipeline` still reports it.
    body.on('error', () => {});
    await mkdir(dirname(path), { recursive: true });
    try {
      const fd = await open(temporaryPath, 'w');
      await pipeline(body, createWriteStream('', { fd, flush: true }));
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
    await this.syncParentDirectories(path);
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.findLocalPath(key));
    return file.createReadStream({
      ...range,
      highWaterMark: READ_BUFFER_BYTES,
    });
  }

  async findObjectSize(key: string): Promise<number | null> {
    const stats = await stat(this.findLocalPath(key)).catch(ignoreNotFound);
    return stats?.size ?? null;
  }

  findLocalPath(key: string): string {
    const path = resolve(this.rootDirectory, key);
    if (!path.startsWith(this.rootDirectory + sep)) {
      throw new Error(`Key "${key}" resolves outside the storage directory`);
    }
    return path;
  }

  async listKeys(prefix: string): Promise<string[]> {
    const entries = await readdir(this.findLocalPath(prefix), {
      recursive: true,
      withFileTypes: true,
    }).catch(ignoreNotFound);
    return (entries ?? [])
      .filter(entry => entry.isFile())
      .map(entry =>
        relative(this.rootDirectory, resolve(entry.parentPath, entry.name)),
      );
  }

  async measurePrefix(prefix: string): Promise<number> {
    let totalBytes = 0;
    for (const key of await this.listKeys(prefix)) {
      totalBytes += (await this.findObjectSize(key)) ?? 0;
    }
    return totalBytes;
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.findLocalPath(key), { force: true });
  }

  async deletePrefix(prefix: string): Promise<void> {
    await rm(this.findLocalPath(prefix), { recursive: true, force: true });
  }

  async beginMultipart(key: string, sizeBytes: number): Promise<string> {
    const { bavail, bsize } = await statfs(this.rootDirectory);
    if (sizeBytes > bavail * bsize) {
      throw new StorageFullError(
        `Need ${sizeBytes} bytes, ${bavail * bsize} are free`,
      );
    }
    await this.writeObject(key, Readable.from([]));
    return key;
  }

  async writePart(
    { key }: Multipart,
    partIndex: number,
    bytes: Buffer,
  ): Promise<string> {
    const file = await open(this.findLocalPath(key), 'r+');
    try {
      await writeDurably(file, bytes, partIndex * CHUNK_BYTES);
    } finally {
      await file.close();
    }
    return String(partIndex);
  }

  async finishMultipart(): Promise<void> {}

  abortMultipart({ key }: Multipart): Promise<void> {
    return this.deleteObject(key);
  }

  /** A new file survives a power loss only once the directory entries above it are flushed. */
  private async syncParentDirectories(path: string): Promise<void> {
    for (
      let child = path;
      child !== this.rootDirectory;
      child = dirname(child)
    ) {
      const directory = await open(dirname(child));
      await directory.sync().finally(() => directory.close());
    }
  }
}
