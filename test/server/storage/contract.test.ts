import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import type { S3 } from '@aws-sdk/client-s3';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { CHUNK_BYTES } from '../../../domain/limits';
import { openStorage } from '../../../server/src/platform/storage/openStorage';
import {
  StorageFullError,
  type Storage,
} from '../../../server/src/platform/storage/storage';
import { createClip } from '../../support/mediaFixtures';
import { startSeaweedServer } from '../../support/seaweedServer';
import { createStudio } from '../../support/studio';
import { startTestServer } from '../../support/testServer';
import { downloadOriginal } from '../../support/uploadSteps';

const createKey = () => `${randomUUID()}/file`;
const toStream = (content: string | Buffer) =>
  Readable.from([Buffer.from(content)]);

function defineContractTests(getStorage: () => Storage) {
  const readBytes = async (...args: Parameters<Storage['readObject']>) =>
    buffer(await getStorage().readObject(...args));
  const beginMultipart = async (sizeBytes: number) => {
    const key = createKey();
    return {
      key,
      multipartId: await getStorage().beginMultipart(key, sizeBytes),
    };
  };

  test.each([0, 10, CHUNK_BYTES, CHUNK_BYTES + 1])(
    'returns an object of %i bytes unchanged',
    async sizeBytes => {
      const [key, bytes] = [createKey(), randomBytes(sizeBytes)];
      await getStorage().writeObject(key, toStream(bytes));
      expect(await getStorage().findObjectSize(key)).toBe(sizeBytes);
      expect(bytes.equals(await readBytes(key))).toBe(true);
    },
  );

  test('reads an inclusive range', async () => {
    const key = createKey();
    await getStorage().writeObject(key, toStream('0123456789'));
    expect(String(await readBytes(key, { start: 2, end: 5 }))).toBe('2345');
  });

  test('reports a missing object', async () => {
    expect(await getStorage().findObjectSize(createKey())).toBeNull();
    await expect(getStorage().readObject(createKey())).rejects.toThrow();
  });

  test('keeps the previous object when a write fails midway', async () => {
    const key = createKey();
    await getStorage().writeObject(key, toStream('previous'));
    async function* failMidway() {
      yield Buffer.from('partial');
      throw new Error('source failed');
    }
    await expect(
      getStorage().writeObject(key, Readable.from(failMidway())),
    ).rejects.toThrow('source failed');
    expect(String(await readBytes(key))).toBe('previous');
  });

  test('deletes a prefix, and not a longer one', async () => {
    const storage = getStorage();
    const prefix = randomUUID();
    const keys = [`${prefix}/a`, `${prefix}/nested/b`, `${prefix}-other/c`];
    await Promise.all(keys.map(key => storage.writeObject(key, toStream('x'))));
    await storage.deletePrefix(prefix);
    expect(
      await Promise.all(keys.map(key => storage.findObjectSize(key))),
    ).toEqual([null, null, 1]);
  });

  test('lists the keys under a prefix, and not a longer one', async () => {
    const storage = getStorage();
    const prefix = randomUUID();
    expect(await storage.listKeys(prefix)).toEqual([]);
    const keys = [`${prefix}/a`, `${prefix}/nested/b`];
    for (const key of [...keys, `${prefix}-other/c`]) {
      await storage.writeObject(key, toStream('x'));
    }
    expect((await storage.listKeys(prefix)).sort()).toEqual(keys);
  });

  test('measures the objects under a prefix', async () => {
    const storage = getStorage();
    const prefix = randomUUID();
    for (const key of [
      `${prefix}/a`,
      `${prefix}/nested/b`,
      `${prefix}-other/c`,
    ]) {
      await storage.writeObject(key, toStream('xyz'));
    }
    expect(await storage.measurePrefix(prefix)).toBe(6);
  });

  test('deletes an object, also twice', async () => {
    const key = createKey();
    await getStorage().writeObject(key, toStream('x'));
    await getStorage().deleteObject(key);
    await getStorage().deleteObject(key);
    expect(await getStorage().findObjectSize(key)).toBeNull();
  });

  test('assembles parts that arrive out of order or twice, however often it is finished', async () => {
    const storage = getStorage();
    const [first, last] = [randomBytes(CHUNK_BYTES), randomBytes(5)];
    const multipart = await beginMultipart(CHUNK_BYTES + 5);
    await storage.writePart(multipart, 1, randomBytes(5));
    const lastTag = await storage.writePart(multipart, 1, last);
    const firstTag = await storage.writePart(multipart, 0, first);
    await storage.finishMultipart(multipart, [firstTag, lastTag]);
    await storage.finishMultipart(multipart, [firstTag, lastTag]);
    expect(
      Buffer.concat([first, last]).equals(await readBytes(multipart.key)),
    ).toBe(true);
  });

  test('leaves nothing of an aborted multipart object', async () => {
    const storage = getStorage();
    const multipart = await beginMultipart(5);
    await storage.writePart(multipart, 0, randomBytes(5));
    await storage.abortMultipart(multipart);
    await storage.abortMultipart(multipart);
    expect(await storage.findObjectSize(multipart.key)).toBeNull();
  });
}

describe('memory', () => {
  const storage = new MemoryStorage();
  defineContractTests(() => storage);
});

describe('directory', () => {
  let storage: Storage;
  beforeAll(async () => {
    const directory = await mkdtemp(join(tmpdir(), 'circletake storage '));
    storage = await openStorage(`${pathToFileURL(directory)}/`);
    return () => rm(directory, { recursive: true });
  });
  defineContractTests(() => storage);

  test('refuses a key outside its directory', () => {
    expect(() => storage.findLocalPath('../other')).toThrow('outside');
  });

  test('refuses at once a file that the disk cannot hold', async () => {
    await expect(storage.beginMultipart(createKey(), 2 ** 70)).rejects.toThrow(
      StorageFullError,
    );
  });
});

describe.skipIf(!which.sync('weed', { nothrow: true }))('S3', () => {
  let storageUrl: string;
  let client: S3;
  let storage: Storage;
  beforeAll(async () => {
    const seaweed = await startSeaweedServer();
    ({ storageUrl, client } = seaweed);
    return seaweed.stop;
  });
  beforeAll(async () => {
    storage = await openStorage(storageUrl);
  });
  defineContractTests(() => storage);

  test('deletes all versions of one key in a versioned bucket', async () => {
    const Bucket = 'versioned';
    await client.createBucket({ Bucket });
    await client.putBucketVersioning({
      Bucket,
      VersioningConfiguration: { Status: 'Enabled' },
    });
    const versioned = await openStorage(
      storageUrl.replace('@circletake', `@${Bucket}`),
    );
    for (const key of ['media/file', 'media/file', 'media/file2']) {
      await versioned.writeObject(key, toStream('bytes'));
    }
    await versioned.deleteObject('media/file');
    const { Versions, DeleteMarkers = [] } = await client.listObjectVersions({
      Bucket,
    });
    expect([...Versions, ...DeleteMarkers].map(({ Key }) => Key)).toEqual([
      'studio/media/file2',
    ]);
  });

  test('names the setting when the bucket is missing', async () => {
    await expect(
      openStorage(storageUrl.replace('@circletake', '@missing')),
    ).rejects.toThrow('Set STORAGE_URL');
  });

  test('carries a clip from upload through the pipeline to download', async () => {
    const server = await startTestServer({
      environment: { STORAGE_URL: storageUrl },
    });
    onTestFinished(server.stop);
    const { member, project } = await createStudio(server);
    const path = await createClip();
    const asset = await waitForProcessing(
      member,
      await uploadFile(member, project.rootFolderId, path),
    );
    expect(asset.renditions.map(({ label }) => label)).toEqual([
      '360p',
      'original',
    ]);
    expect(
      (await downloadOriginal(member, asset.id)).equals(await readFile(path)),
    ).toBe(true);
  });
});
