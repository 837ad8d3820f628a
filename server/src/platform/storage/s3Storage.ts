import type { Readable } from 'node:stream';
import {
  paginateListObjectsV2,
  S3,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import { chunk, sumBy } from 'es-toolkit';
import { CHUNK_BYTES } from '../../../../domain/limits';
import { splitIntoParts } from './splitIntoParts';
import {
  StorageFullError,
  type ByteRange,
  type Multipart,
  type Storage,
} from './storage';

const CONNECTION_TIMEOUT_MS = 10_000;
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
    private readonly bucket: string,
    private readonly keyPrefix: string,
  ) {}

  /** `url` is `s3://[KEY:SECRET@]BUCKET[/PREFIX][?region=…&endpoint=…]`. */
  static async open(url: URL): Promise<S3Storage> {
    const endpoint = url.searchParams.get('endpoint') ?? undefined;
    const client = new S3({
      endpoint,
      forcePathStyle: endpoint !== undefined,
      region:
        url.searchParams.get('region') ?? process.env.AWS_REGION ?? 'us-east-1',
      credentials: url.username
        ? {
            accessKeyId: decodeURIComponent(url.username),
            secretAccessKey: decodeURIComponent(url.password),
          }
        : undefined,
      // Many S3-compatible services reject the SDK's default CRC checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      // A paused player holds its socket, so the default cap of 50 would stall other requests.
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        httpAgent: { maxSockets: Infinity },
        httpsAgent: { maxSockets: Infinity },
      },
    });
    await client.headBucket({ Bucket: url.hostname });
    const path = decodeURIComponent(url.pathname).replace(/^\/|\/$/g, '');
    return new S3Storage(client, url.hostname, path && `${path}/`);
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
    const { Body } = await this.client.getObject({
      ...this.locateObject(key),
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    return Body as Readable;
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
    await this.client.deleteObject(this.locateObject(key));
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
    // The 404 is NoSuchUpload, which an earlier call that succeeded leaves behind.
    await this.client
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
