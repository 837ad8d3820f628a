import type { Readable } from 'node:stream';
import {
  paginateListObjectsV2,
  type S3,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import { chunk, sumBy } from 'es-toolkit';
import { CHUNK_BYTES } from '../../../../domain/limits';
import { createS3Client, createS3ReadClient } from './s3Client';
import { deleteVersions, listVersionsByKey } from './s3Versions';
import { splitIntoParts } from './splitIntoParts';
import {
  MultipartNotFoundError,
  STORAGE_TIMEOUT_MS,
  StorageFullError,
  StorageUnavailableError,
  type ByteRange,
  type Multipart,
  type Storage,
} from './storage';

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

function isMultipartMissing(error: unknown): boolean {
  return (error as Error).name === 'NoSuchUpload';
}

async function deleteInBatches<Item>(
  items: Item[],
  deleteItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const batch of chunk(items, DELETE_CONCURRENCY)) {
    await Promise.all(batch.map(deleteItem));
  }
}

function translateWriteError(error: unknown): never {
  if (isMultipartMissing(error)) {
    throw new MultipartNotFoundError('S3 no longer has the multipart upload');
  }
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
  ) {}

  /** `url` is `s3://[KEY:SECRET@]BUCKET[/PREFIX][?region=…&endpoint=…]`. */
  static async open(
    url: URL,
    timeoutMs = STORAGE_TIMEOUT_MS,
  ): Promise<S3Storage> {
    const client = createS3Client(url, { socketTimeout: timeoutMs });
    const readClient = createS3ReadClient(url, timeoutMs);
    await client.headBucket({ Bucket: url.hostname });
    const path = decodeURIComponent(url.pathname).replace(/^\/|\/$/g, '');
    return new S3Storage(client, readClient, url.hostname, path && `${path}/`);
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

  /** Versions go first: a plain deletion would hide them from the listing that leads to a retry. */
  async deleteObject(key: string): Promise<void> {
    const { client, bucket } = this;
    const location = this.locateObject(key);
    const versionsByKey = await listVersionsByKey(client, location);
    await deleteVersions(client, bucket, versionsByKey[location.Key] ?? []);
    if ((await this.findObjectSize(key)) !== null) {
      await client.deleteObject(location);
    }
  }

  async deletePrefix(prefix: string): Promise<void> {
    const { client, bucket } = this;
    const location = this.locateObject(`${prefix}/`);
    await deleteInBatches(
      Object.values(await listVersionsByKey(client, location)),
      versions => deleteVersions(client, bucket, versions),
    );
    await deleteInBatches(await this.listKeys(prefix), key =>
      client.deleteObject(this.locateObject(key)),
    );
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
    try {
      await this.client.completeMultipartUpload({
        ...this.locateObject(key),
        UploadId: multipartId,
        MultipartUpload: {
          Parts: partTags.map((ETag, index) => ({
            ETag,
            PartNumber: index + 1,
          })),
        },
      });
    } catch (error) {
      // S3 also answers NoSuchUpload after an earlier completion, even one that is still running.
      if (isMultipartMissing(error)) {
        if ((await this.findObjectSize(key)) !== null) {
          return;
        }
        if ((error as S3ServiceException).$metadata.attempts !== 1) {
          throw new StorageUnavailableError(
            'An unanswered attempt may still be completing the multipart upload',
          );
        }
      }
      translateWriteError(error);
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
