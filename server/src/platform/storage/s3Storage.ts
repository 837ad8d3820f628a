import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import {
  paginateListObjectsV2,
  type S3,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import { chunk, sumBy } from 'es-toolkit';
import { CHUNK_BYTES } from '../../../../domain/limits';
import { createS3Client, setReadTimeout } from './s3Client';
import { splitIntoParts } from './splitIntoParts';
import {
  StorageFullError,
  StorageUnavailableError,
  type ByteRange,
  type Multipart,
  type Storage,
} from './storage';

// For each of the SDK's three attempts.
const INACTIVITY_TIMEOUT_MS = 30_000;
const DELETE_CONCURRENCY = 50;

function hasStatus(error: unknown, status: number): boolean {
  return (error as S3ServiceException).$metadata?.httpStatusCode === status;
}

function ignoreNotFound(error: unknown): null {
  if (hasStatus(error, 404)) {
    return null;
  }
  throw error;
}

function translateWriteError(error: unknown): never {
  throw hasStatus(error, 507) || (error as Error).name === 'QuotaExceeded'
    ? new StorageFullError('The bucket is full', { cause: error })
    : error;
}

export class S3Storage implements Storage {
  private constructor(
    private readonly client: S3,
    private readonly readClient: S3,
    private readonly bucket: string,
    private readonly keyPrefix: string,
    private readonly timeoutMs: number,
  ) {}

  /** `url` is `s3://[KEY:SECRET@]BUCKET[/PREFIX][?region=…&endpoint=…]`. */
  static async open(
    url: URL,
    timeoutMs = INACTIVITY_TIMEOUT_MS,
  ): Promise<S3Storage> {
    const client = createS3Client(url, { socketTimeout: timeoutMs });
    // A paused player leaves its socket inactive for any time.
    const readClient = createS3Client(url, {
      socketTimeout: 0,
      requestTimeout: timeoutMs,
    });
    await client.headBucket({ Bucket: url.hostname });
    const path = decodeURIComponent(url.pathname).replace(/^\/|\/$/g, '');
    return new S3Storage(
      client,
      readClient,
      url.hostname,
      path && `${path}/`,
      timeoutMs,
    );
  }

  async writeObject(key: string, body: Readable): Promise<void> {
    let multipart: Multipart | undefined;
    const partTags: string[] = [];
    try {
      for await (const part of splitIntoParts(body)) {
        if (!multipart && part.length < CHUNK_BYTES) {
          await this.client.putObject({
            ...this.locateObject(key),
            Body: part,
          });
        } else {
          multipart ??= { key, multipartId: await this.beginMultipart(key) };
          partTags.push(await this.writePart(multipart, partTags.length, part));
        }
      }
      if (multipart) {
        await this.finishMultipart(multipart, partTags);
      }
    } catch (error) {
      if (multipart) {
        await this.abortMultipart(multipart);
      }
      translateWriteError(error);
    }
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable> {
    const { Body } = await this.readClient.getObject({
      ...this.locateObject(key),
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    const body = Body as IncomingMessage;
    setReadTimeout(body, this.timeoutMs);
    return body;
  }

  async findObjectSize(key: string): Promise<number | null> {
    const head = await this.client
      .headObject(this.locateObject(key))
      .catch(ignoreNotFound);
    return head?.ContentLength ?? null;
  }

  findLocalPath(): null {
    return null;
  }

  private async listObjects(
    prefix: string,
  ): Promise<{ key: string; sizeBytes: number }[]> {
    const { Bucket, Key: Prefix } = this.locateObject(`${prefix}/`);
    const pages = paginateListObjectsV2(
      { client: this.client },
      { Bucket, Prefix },
    );
    const objects = [];
    for await (const { Contents = [] } of pages) {
      objects.push(
        ...Contents.map(({ Key = '', Size = 0 }) => ({
          key: Key.slice(this.keyPrefix.length),
          sizeBytes: Size,
        })),
      );
    }
    return objects;
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.listObjects(prefix)).map(({ key }) => key);
  }

  async measurePrefix(prefix: string): Promise<number> {
    return sumBy(await this.listObjects(prefix), ({ sizeBytes }) => sizeBytes);
  }

  async deleteObject(key: string): Promise<void> {
    const { DeleteMarker } = await this.client.deleteObject(
      this.locateObject(key),
    );
    if (DeleteMarker) {
      await this.deleteVersions(key).catch(error => {
        // An operator keeps old versions by withholding the permission, or with Object Lock.
        if (!hasStatus(error, 403)) {
          throw error;
        }
      });
    }
  }

  /** In a versioned bucket, a plain deletion only hides the object behind a marker. */
  private async deleteVersions(key: string): Promise<void> {
    const { Bucket, Key } = this.locateObject(key);
    const { Versions = [], DeleteMarkers = [] } =
      await this.client.listObjectVersions({ Bucket, Prefix: Key });
    for (const version of [...Versions, ...DeleteMarkers]) {
      if (version.Key === Key) {
        const { VersionId } = version;
        await this.client.deleteObject({ Bucket, Key, VersionId });
      }
    }
  }

  async deletePrefix(prefix: string): Promise<void> {
    for (const keys of chunk(await this.listKeys(prefix), DELETE_CONCURRENCY)) {
      await Promise.all(keys.map(key => this.deleteObject(key)));
    }
  }

  async beginMultipart(key: string): Promise<string> {
    const { UploadId } = await this.client
      .createMultipartUpload(this.locateObject(key))
      .catch(translateWriteError);
    return UploadId as string;
  }

  async writePart(
    { key, multipartId }: Multipart,
    partIndex: number,
    bytes: Buffer,
  ): Promise<string> {
    const { ETag } = await this.client
      .uploadPart({
        ...this.locateObject(key),
        UploadId: multipartId,
        PartNumber: partIndex + 1,
        Body: bytes,
      })
      .catch(translateWriteError);
    return ETag as string;
  }

  async finishMultipart(
    { key, multipartId }: Multipart,
    partTags: string[],
  ): Promise<void> {
    // The 404 is NoSuchUpload, which follows an earlier call, even one that is still running.
    const reply = await this.client
      .completeMultipartUpload({
        ...this.locateObject(key),
        UploadId: multipartId,
        MultipartUpload: {
          Parts: partTags.map((ETag, index) => ({
            ETag,
            PartNumber: index + 1,
          })),
        },
      })
      .catch(ignoreNotFound);
    if (!reply && (await this.findObjectSize(key)) === null) {
      throw new StorageUnavailableError(
        'The multipart upload has ended, but its object does not exist yet',
      );
    }
  }

  async abortMultipart({ key, multipartId }: Multipart): Promise<void> {
    await this.client
      .abortMultipartUpload({
        ...this.locateObject(key),
        UploadId: multipartId,
      })
      .catch(ignoreNotFound);
  }

  private locateObject(key: string): { Bucket: string; Key: string } {
    return { Bucket: this.bucket, Key: this.keyPrefix + key };
  }
}
