import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ApiActor } from '../../dev/apiActor';
import { waitForProcessing } from '../../dev/uploadFile';
import { rebuildOutdatedMedia } from '../../server/src/features/media/rebuildOutdatedMedia';
import * as ffmpeg from '../../server/src/media/ffmpeg';
import { listComments } from '../support/comments';
import { createPdf } from '../support/documents';
import { createStill } from '../support/mediaFixtures';
import { TEST_PASSWORD } from '../support/studio';
import { FIXTURES_DIRECTORY, startReleaseServer } from './releaseServer';

const VERSION = '1.0.0-f34e0d1';

const { email, records } = JSON.parse(
  readFileSync(`${FIXTURES_DIRECTORY}/${VERSION}/release.json`, 'utf8'),
);
const [asset] = records.assets;

async function upgradeRelease(statements = '') {
  const release = await startReleaseServer(VERSION, statements);
  const { accessToken } = await release.server.anonymous.post('/auth/login', {
    email,
    password: TEST_PASSWORD,
  });
  return { ...release, admin: new ApiActor(release.server.url, accessToken) };
}

async function rebuildWithoutFfmpeg({ services }) {
  const detection = vi
    .spyOn(ffmpeg, 'detectFfmpeg')
    .mockResolvedValue({ isInstalled: false });
  await rebuildOutdatedMedia(services).finally(() => detection.mockRestore());
}

describe('a video that version 1.0 encoded', () => {
  let assetWithoutFfmpeg;
  let statusDuringRebuild;
  let rebuilt;
  let upgraded;

  beforeAll(async () => {
    upgraded = await upgradeRelease();
    const { server, admin, stopServer } = upgraded;
    await rebuildWithoutFfmpeg(server);
    assetWithoutFfmpeg = await admin.get(`/assets/${asset.id}`);
    await rebuildOutdatedMedia(server.services);
    const { renditions } = await admin.get(`/assets/${asset.id}`);
    statusDuringRebuild = (await fetch(renditions[0].url)).status;
    await server.restartWorker();
    rebuilt = await waitForProcessing(admin, asset.id);
    return stopServer;
  });

  test('is not rebuilt without FFmpeg', () => {
    expect(assetWithoutFfmpeg.processing).toBe(false);
  });

  test('plays while its rebuild waits', () => {
    expect(statusDuringRebuild).toBe(200);
  });

  test('gets new renditions, with measured sound', () => {
    expect(rebuilt.renditions[0].key).not.toBe(asset.renditions[0].key);
    expect(rebuilt.programmes[0].loudnessLufs).toBeLessThan(0);
  });

  test('keeps the frames that its comments refer to', () => {
    expect(rebuilt.frameTiming).toEqual(asset.frameTiming);
  });

  test('is rebuilt once', async () => {
    const { server, admin } = upgraded;
    await rebuildOutdatedMedia(server.services);
    expect((await waitForProcessing(admin, asset.id)).thumbKey).toBe(
      rebuilt.thumbKey,
    );
  });
});

test('a failed probe of a file with no known signature keeps its previews', async () => {
  const { server, admin, stopServer } = await upgradeRelease();
  onTestFinished(stopServer);
  await server.services.storage.writeObject(
    asset.storageKey,
    Readable.from(Buffer.alloc(asset.sizeBytes)),
  );
  await rebuildOutdatedMedia(server.services);
  await server.restartWorker();
  expect(await waitForProcessing(admin, asset.id)).toMatchObject({
    kind: 'video',
    previewError: null,
    renditions: asset.renditions.map(({ key }) => ({ key })),
  });
});

describe('a TGA that version 1.0 took for a plain file', () => {
  const key = asset.id;
  let admin;

  beforeAll(async () => {
    const bytes = readFileSync(
      await createStill({ name: 'Logo.tga', width: 32, height: 32 }),
    );
    const mime = 'application/octet-stream';
    const entry = { key, mime, name: 'Logo.TGA', size: bytes.length };
    const commentId = records.comments[0].id;
    const upgraded = await upgradeRelease(`
      update media set kind = 'file', mime = '${mime}', file_extension = '.TGA', size_bytes = ${bytes.length},
        previews = previews || '{"renditions": [], "frameTiming": null}' where kind = 'video';
      update comments set attachments = '${JSON.stringify([entry])}' where id = '${commentId}';
      insert into attachments (key, asset_id, comment_id, uploader_id, size_bytes, mime, created_at)
        values ('${key}', '${asset.id}', '${commentId}', '${key}', ${bytes.length}, '${mime}', now())`);
    const { services } = upgraded.server;
    admin = upgraded.admin;
    for (const storageKey of [
      asset.storageKey,
      `attachments/${key}/original`,
    ]) {
      await services.storage.writeObject(storageKey, Readable.from(bytes));
    }
    await rebuildOutdatedMedia(services);
    await upgraded.server.restartWorker();
    return upgraded.stopServer;
  });

  test('gets a preview as an asset', async () => {
    expect(await waitForProcessing(admin, asset.id)).toMatchObject({
      kind: 'image',
      width: 32,
    });
  });

  test('becomes an image as an attachment', async () => {
    await expect
      .poll(async () =>
        (await listComments(admin, asset)).flatMap(note => note.attachments),
      )
      .toMatchObject([{ mime: 'image/x-tga' }]);
  });
});

test('a PDF that version 1.0 stored gets its pages without FFmpeg', async () => {
  const bytes = await createPdf(1);
  const { server, admin, stopServer } = await upgradeRelease(`
    update media set kind = 'file', mime = 'application/pdf', size_bytes = ${bytes.length},
      previews = previews || '{"renditions": [], "frameTiming": null}' where kind = 'video'`);
  onTestFinished(stopServer);
  await server.services.storage.writeObject(
    asset.storageKey,
    Readable.from(bytes),
  );
  await rebuildWithoutFfmpeg(server);
  await server.restartWorker();
  expect((await waitForProcessing(admin, asset.id)).pageCount).toBe(1);
});

test('pins and drawings on IMX stay on their spot once the blanking is cropped', async () => {
  const { admin, stopServer } = await upgradeRelease(
    `update media set width = 811, height = 608, mime = 'application/mxf', previews = previews || '{"codec": "mpeg2video"}'`,
  );
  onTestFinished(stopServer);
  const notes = await listComments(admin, asset);
  const middleLine = expect.closeTo((304 - 32) / 576, 4);
  expect(notes.find(({ anchor }) => anchor).anchor).toEqual({
    x: 0.25,
    y: middleLine,
  });
  expect(
    notes.find(({ annotation }) => annotation).annotation.strokes[0].points[1],
  ).toEqual([0.6, middleLine]);
});
