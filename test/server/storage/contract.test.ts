import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { S3 } from '@aws-sdk/client-s3';
import { eq } from 'drizzle-orm';
import { once } from 'es-toolkit';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import which from 'which';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { waitForProcessing } from '../../../dev/uploadFile';
import { CHUNK_BYTES } from '../../../domain/limits';
import { getMultipart } from '../../../server/src/features/uploads/records';
import { uploads } from '../../../server/src/features/uploads/tables';
import { openStorage } from '../../../server/src/platform/storage/openStorage';
import {
  StorageFullError,
  type Storage,
} from '../../../server/src/platform/storage/storage';
import { holdEncodes } from '../../support/heldEncodes';
import { decodeMedia, generateMedia } from '../../support/mediaFixtures';
import { startSeaweedServer } from '../../support/seaweedServer';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { listSegments, uploadForGuest } from '../../support/streamSteps';
import { saveSegments } from '../../support/timedClips';
import { downloadOriginal, openUpload } from '../../support/uploadSteps';
import {
  countMarkedPixels,
  FLAT_SIZE,
  listMarkedPixels,
  openMarkedVisit,
  requestMedia,
} from '../../support/watermarkSteps';
import {
  expectIdenticalDownload,
  startInterruptedUpload,
} from '../../sync/transfers/uploaderSteps';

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

  describe('a versioned bucket', () => {
    const Bucket = 'versioned';
    let versioned: Storage;
    let prefix: string;

    beforeAll(async () => {
      await client.createBucket({ Bucket });
      await client.putBucketVersioning({
        Bucket,
        VersioningConfiguration: { Status: 'Enabled' },
      });
      versioned = await openStorage(
        storageUrl.replace('@circletake', `@${Bucket}`),
      );
    });
    beforeEach(async () => {
      prefix = randomUUID();
      for (const name of ['file', 'file', 'file2']) {
        await versioned.writeObject(`${prefix}/${name}`, toStream('bytes'));
      }
    });

    async function listVersionNames() {
      const { Versions = [], DeleteMarkers = [] } =
        await client.listObjectVersions({
          Bucket,
          Prefix: `studio/${prefix}/`,
        });
      return [...Versions, ...DeleteMarkers].map(({ Key }) => basename(Key));
    }

    test('deletes all versions of one key', async () => {
      await versioned.deleteObject(`${prefix}/file`);
      expect(await listVersionNames()).toEqual(['file2']);
    });

    test('deletes the versions under a prefix, also behind a delete marker', async () => {
      await client.deleteObject({ Bucket, Key: `studio/${prefix}/file` });
      await versioned.deletePrefix(prefix);
      expect(await listVersionNames()).toEqual([]);
    });

    test('still lists a key after the deletion of a version failed', async () => {
      const { deleteObject } = S3.prototype;
      const deleteSpy = vi
        .spyOn(S3.prototype, 'deleteObject')
        .mockImplementationOnce(deleteObject)
        .mockRejectedValueOnce(new Error('socket hang up'));
      onTestFinished(() => deleteSpy.mockRestore());
      await expect(versioned.deleteObject(`${prefix}/file`)).rejects.toThrow(
        'hang up',
      );
      expect(await versioned.listKeys(prefix)).toContain(`${prefix}/file`);
    });
  });

  test('names the setting when the bucket is missing', async () => {
    await expect(
      openStorage(storageUrl.replace('@circletake', '@missing')),
    ).rejects.toThrow('Set STORAGE_URL');
  });

  describe('a server', () => {
    const environment = { STORAGE_URL: '' };
    beforeAll(() => {
      environment.STORAGE_URL = storageUrl;
    });
    const server = setUpTestServer({ environment });
    const studio = setUpStudio(server, beforeAll);

    /** What a bucket's lifecycle rule does. */
    async function abortInBucket(uploadId: string) {
      const isUpload = eq(uploads.id, uploadId);
      const [upload] = await server.db.select().from(uploads).where(isUpload);
      await storage.abortMultipart(getMultipart(upload));
    }

    test("resumes the app's upload after a restart", async () => {
      const uploader = await startInterruptedUpload(server);
      await uploader.app.restartApp();
      await expectIdenticalDownload(uploader);
      expect(uploader.app.files.sentChunks).toEqual([0, 1, 1, 2]);
    });

    test('has the app start again once the bucket has aborted its upload', async () => {
      const uploader = await startInterruptedUpload(server);
      await abortInBucket(uploader.app.listUploads()[0].uploadId);
      await uploader.app.restartApp();
      await expectIdenticalDownload(uploader);
      expect(uploader.app.files.sentChunks).toEqual([0, 1, 1, 0, 1, 2]);
    });

    test('reports at completion that an aborted upload is gone', async () => {
      const { member, project } = studio;
      const upload = await openUpload(
        member,
        project.rootFolderId,
        randomBytes(5),
      );
      await upload.sendChunk(0);
      await abortInBucket(basename(upload.path));
      expect((await upload.complete()).body.code).toBe('upload_not_found');
    });

    describe('with a flat clip', () => {
      let path: string;
      let assetId: string;
      let streamUrl: string;

      beforeAll(async () => {
        path = await generateMedia(
          'Flat.mp4',
          '-f lavfi -i color=gray:s=320x180:r=1:d=2 -pix_fmt yuv420p',
        );
        await holdEncodes(server);
        const shared = await uploadForGuest(studio, path);
        [assetId, streamUrl] = [shared.asset.id, shared.streamUrl];
      });

      const finishEncodes = once(async () => {
        await server.restartWorker();
        return waitForProcessing(studio.member, assetId);
      });

      async function listMarkedFrames(url: string) {
        const segments = await listSegments(url, '360p');
        const pixels = await decodeMedia(
          await saveSegments(server.storageDirectory, url, '360p', segments),
          '-fps_mode passthrough -pix_fmt gray -f rawvideo',
        );
        return listMarkedPixels(pixels, FLAT_SIZE.width * FLAT_SIZE.height).map(
          indexes => indexes.length > 0,
        );
      }

      test('streams it before any rendition exists', async () => {
        expect(await listMarkedFrames(streamUrl)).toEqual([false, false]);
      });

      test('carries it through the pipeline to download', async () => {
        const { renditions } = await finishEncodes();
        expect(renditions.map(({ label }) => label)).toEqual([
          '360p',
          'original',
        ]);
        expect(await downloadOriginal(studio.member, assetId)).toEqual(
          await readFile(path),
        );
      });

      test('watermarks its stream and its thumbnail', async () => {
        const guest = await openMarkedVisit(studio, [await finishEncodes()]);
        const { renditions, thumbKey } = await guest.get(`/assets/${assetId}`);
        expect(await listMarkedFrames(renditions[0].url)).toEqual([true, true]);
        const { body } = await requestMedia(guest, thumbKey);
        expect((await countMarkedPixels(body))[0]).toBeGreaterThan(0);
      });
    });
  });
});
