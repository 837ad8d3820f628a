import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { sumBy } from 'es-toolkit';
import {
  StorageFullError,
  type ByteRange,
  type Multipart,
  type Storage,
} from '../server/src/platform/storage/storage';

/** Storage in memory that fails on cue. Hand it to the server as `services.storage`. */
export class MemoryStorage implements Storage {
  /** While true, each finished upload loses its last byte, so the server answers "File corrupted". */
  forceMismatch = false;
  /** While true, every write fails as on a full disk. */
  isFull = false;

  readonly objects = new Map<string, Buffer>();
  readonly partsByMultipartId = new Map<string, Buffer[]>();

  async writeObject(key: string, body: Readable): Promise<void> {
    const bytes = await buffer(body);
    this.assertFreeSpace();
    this.objects.set(key, bytes);
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable> {
    const bytes = this.objects.get(key);
    if (!bytes) {
      throw new Error(`No object has the key "${key}"`);
    }
    return Readable.from(
      range ? bytes.subarray(range.start, range.end + 1) : bytes,
    );
  }

  async findObjectSize(key: string): Promise<number | null> {
    return this.objects.get(key)?.length ?? null;
  }

  findLocalPath(): null {
    return null;
  }

  async listKeys(prefix: string): Promise<string[]> {
    return [...this.objects.keys()].filter(key => key.startsWith(`${prefix}/`));
  }

  async measurePrefix(prefix: string): Promise<number> {
    return sumBy(
      await this.listKeys(prefix),
      key => this.objects.get(key)?.length ?? 0,
    );
  }

  async deleteObject(key: string): Promise<void> {
    this.objects.delete(key);
  }

  async deletePrefix(prefix: string): Promise<void> {
    for (const key of await this.listKeys(prefix)) {
      this.objects.delete(key);
    }
  }

  async beginMultipart(): Promise<string> {
    this.assertFreeSpace();
    const multipartId = randomUUID();
    this.partsByMultipartId.set(multipartId, []);
    return multipartId;
  }

  async writePart(
    { multipartId }: Multipart,
    partIndex: number,
    bytes: Buffer,
  ): Promise<string> {
    this.assertFreeSpace();
    const parts = this.partsByMultipartId.get(multipartId);
    if (!parts) {
      throw new Error(`No multipart upload has the id "${multipartId}"`);
    }
    parts[partIndex] = Buffer.from(bytes);
    return String(partIndex);
  }

  async finishMultipart({ key, multipartId }: Multipart): Promise<void> {
    const parts = this.partsByMultipartId.get(multipartId);
    if (parts) {
      const bytes = Buffer.concat(parts);
      this.objects.set(key, this.forceMismatch ? bytes.subarray(0, -1) : bytes);
      this.partsByMultipartId.delete(multipartId);
    }
  }

  async abortMultipart({ multipartId }: Multipart): Promise<void> {
    this.partsByMultipartId.delete(multipartId);
  }

  private assertFreeSpace(): void {
    if (this.isFull) {
      throw new StorageFullError('MemoryStorage.isFull is set');
    }
  }
}
