import { randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import {
  access,
  mkdir,
  readdir,
  rename,
  rm,
  stat,
  statfs,
  type FileHandle,
} from 'node:fs/promises';
import { dirname, relative, resolve, sep } from 'node:path';
import { Readable } from 'node:stream';
import { CHUNK_BYTES } from '../../../../domain/limits';
import { FileCallQueue } from './fileCallQueue';
import {
  STORAGE_TIMEOUT_MS,
  StorageFullError,
  type ByteRange,
  type Multipart,
  type Storage,
} from './storage';

const READ_BUFFER_BYTES = 256 * 1024;
const WRITE_SLICE_BYTES = 2 * 1024 * 1024;
// One flush of a whole large file could outlast the deadline.
const MAX_UNFLUSHED_BYTES = 32 * 1024 * 1024;

function ignoreNotFound(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') {
    return null;
  }
  throw error;
}

/** One file per object. Parts are written at their offsets, so finishing copies nothing. */
export class DirectoryStorage implements Storage {
  private constructor(
    private readonly rootDirectory: string,
    private readonly queue: FileCallQueue,
  ) {}

  static async open(
    rootDirectory: string,
    timeoutMs = STORAGE_TIMEOUT_MS,
  ): Promise<DirectoryStorage> {
    const queue = new FileCallQueue(timeoutMs);
    await queue.runCall(() => mkdir(rootDirectory, { recursive: true }));
    await queue.runCall(() => access(rootDirectory, constants.W_OK));
    return new DirectoryStorage(resolve(rootDirectory), queue);
  }

  async writeObject(key: string, body: Readable): Promise<void> {
    const { queue } = this;
    const path = this.findLocalPath(key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    // An error before the iteration starts would be uncaught; the iteration still reports it.
    body.on('error', () => {});
    try {
      await queue.runCall(() => mkdir(dirname(path), { recursive: true }));
      await queue.runWithFile(temporaryPath, 'w', file =>
        this.appendDurably(file, body),
      );
      await queue.runCall(() => rename(temporaryPath, path));
    } catch (error) {
      body.destroy();
      queue.scheduleCleanup(() => rm(temporaryPath, { force: true }));
      throw error;
    }
    await this.syncParentDirectories(path);
  }

  async readObject(
    key: string,
    { start, end }: ByteRange = { start: 0, end: Infinity },
  ): Promise<Readable> {
    const { queue } = this;
    const file = await queue.openFile(this.findLocalPath(key), 'r');
    let position = start;
    const readSlice = async (): Promise<Buffer | null> => {
      if (position > end) {
        return null;
      }
      const length = Math.min(READ_BUFFER_BYTES, end + 1 - position);
      const { buffer, bytesRead } = await queue.runCall(() =>
        file.read(Buffer.allocUnsafeSlow(length), 0, length, position),
      );
      position += bytesRead;
      return bytesRead > 0 ? buffer.subarray(0, bytesRead) : null;
    };
    return new Readable({
      highWaterMark: READ_BUFFER_BYTES,
      read(): void {
        readSlice().then(
          slice => this.push(slice),
          error => this.destroy(error),
        );
      },
      destroy(error, callback): void {
        queue.scheduleCleanup(() => file.close());
        callback(error);
      },
    });
  }

  async findObjectSize(key: string): Promise<number | null> {
    const path = this.findLocalPath(key);
    const stats = await this.queue
      .runCall(() => stat(path))
      .catch(ignoreNotFound);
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
    const path = this.findLocalPath(prefix);
    const entries = await this.queue
      .runCall(() => readdir(path, { recursive: true, withFileTypes: true }))
      .catch(ignoreNotFound);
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
    const path = this.findLocalPath(key);
    await this.queue.runCall(() => rm(path, { force: true }));
  }

  async deletePrefix(prefix: string): Promise<void> {
    // A recursive `rm` of many files would use every thread, and could outlast the deadline.
    for (const key of await this.listKeys(prefix)) {
      await this.deleteObject(key);
    }
    const path = this.findLocalPath(prefix);
    await this.queue.runCall(() => rm(path, { recursive: true, force: true }));
  }

  async beginMultipart(key: string, sizeBytes: number): Promise<string> {
    const { bavail, bsize } = await this.queue.runCall(() =>
      statfs(this.rootDirectory),
    );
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
    await this.queue.runWithFile(this.findLocalPath(key), 'r+', file =>
      this.writeDurably(file, bytes, partIndex * CHUNK_BYTES),
    );
    return String(partIndex);
  }

  async finishMultipart(): Promise<void> {}

  abortMultipart({ key }: Multipart): Promise<void> {
    return this.deleteObject(key);
  }

  private async appendDurably(file: FileHandle, body: Readable): Promise<void> {
    let unflushedBytes = 0;
    for await (const buffer of body) {
      await this.queue.runCall(() => file.appendFile(buffer));
      unflushedBytes += buffer.length;
      if (unflushedBytes >= MAX_UNFLUSHED_BYTES) {
        await this.queue.runCall(() => file.datasync());
        unflushedBytes = 0;
      }
    }
    await this.queue.runCall(() => file.sync());
  }

  /** Flushes each slice while the next is copied to the page cache. */
  private async writeDurably(
    file: FileHandle,
    bytes: Buffer,
    position: number,
  ): Promise<void> {
    const length = Math.min(bytes.length, WRITE_SLICE_BYTES);
    const { bytesWritten } = await this.queue.runCall(() =>
      file.write(bytes, 0, length, position),
    );
    // A disk that fills during the call yields a short write, not an error.
    if (bytesWritten < length) {
      throw new StorageFullError(`Wrote ${bytesWritten} of ${length} bytes`);
    }
    const remainder = bytes.subarray(length);
    await Promise.all([
      this.queue.runCall(() => file.datasync()),
      remainder.length > 0 &&
        this.writeDurably(file, remainder, position + length),
    ]);
  }

  /** A new file survives a power loss only once the directory entries above it are flushed. */
  private async syncParentDirectories(path: string): Promise<void> {
    for (
      let child = path;
      child !== this.rootDirectory;
      child = dirname(child)
    ) {
      await this.queue.runWithFile(dirname(child), 'r', directory =>
        this.queue.runCall(() => directory.sync()),
      );
    }
  }
}
