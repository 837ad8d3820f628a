import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { DISPATCH_ACTIVITIES_JOB } from '../../../server/src/features/activity/recordActivity';
import { RESERVATION_TIMEOUT_MS } from '../../../server/src/features/uploads/shareQuota';
import { listShownPaths, sendNamedFile } from '../../support/folderLinkSteps';
import { proveEmail } from '../../support/guestSteps';
import { createItemClient, listLivePaths } from '../../support/itemSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { seedAsset, updateProjectRow } from '../../support/studio';
import { openUpload } from '../../support/uploadSteps';

const LIMIT_BYTES = 100;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let inbox, share, rae;

beforeEach(async () => {
  inbox = await createFolder(studio, 'Inbox');
  share = await createShare(studio, [], {
    uploadFolderId: inbox.id,
    uploadLimitBytes: LIMIT_BYTES,
  });
  rae = await openNamedVisit(server.anonymous, share, 'Rae');
});

const updateShare = body => studio.admin.patch(`/shares/${share.id}`, body);
const openSizedUpload = (sizeBytes, visitor = rae) =>
  openUpload(visitor, share.id, Buffer.alloc(sizeBytes, 'x'));
const listSentNames = async visitor =>
  (await visitor.get('/visit/files')).items.map(({ name }) => name);

test('the team is notified of each sender, and a reviewer is not', async () => {
  const lee = await openNamedVisit(server.anonymous, share, 'Lee');
  for (const sender of [rae, rae, lee]) {
    await sendNamedFile(sender, share, 'Logo.ai');
  }
  await runQueuedJobs(server, DISPATCH_ACTIVITIES_JOB.name);
  expect((await studio.member.get('/notifications')).items).toMatchObject([
    { action: 'upload', authorName: 'Lee', count: 1 },
    { action: 'upload', authorName: 'Rae', count: 2 },
  ]);
  expect((await studio.reviewer.get('/notifications')).items).toEqual([]);
});

test("the share's page names the sender", async () => {
  const { id } = await sendNamedFile(rae, share, 'Logo.ai');
  expect(await studio.admin.get(`/shares/${share.id}`)).toMatchObject({
    receivedFiles: [
      { name: 'Logo.ai', authorName: 'Rae', target: { assetId: id } },
    ],
  });
});

test('a taken name makes a second file, of which the sender learns nothing', async () => {
  await seedAsset(studio, { name: 'Logo.ai', folderId: inbox.id });
  await sendNamedFile(rae, share, 'Logo.ai');
  expect(await listLivePaths(studio)).toHaveLength(3);
  expect(await listSentNames(rae)).toEqual(['Logo.ai']);
});

test('a guest gives a name first', async () => {
  const guest = await openVisit(server.anonymous, share);
  await expect(openSizedUpload(1, guest)).rejects.toThrow('name_required');
});

test.each(['folderId', 'assetId', 'captionedVersionId'])(
  'a visitor cannot choose %s',
  async name => {
    const asset = await seedAsset(studio, { folderId: inbox.id });
    await updateShare({ addedAssetIds: [asset.id] });
    const ids = {
      folderId: inbox.id,
      assetId: asset.id,
      captionedVersionId: asset.versionId,
    };
    await expect(
      openUpload(rae, share.id, Buffer.from('x'), { [name]: ids[name] }),
    ).rejects.toThrow('403');
  },
);

test('a watermarked link takes files', async () => {
  await updateShare({ watermark: true });
  await sendNamedFile(rae, share, 'Logo.ai');
  expect(await listSentNames(rae)).toEqual(['Logo.ai']);
});

test('devices that prove one address share their list', async () => {
  const tablet = await openNamedVisit(server.anonymous, share, 'Rae');
  await sendNamedFile(tablet, share, 'Logo.ai');
  await proveEmail(server, rae, 'rae@client.example');
  await proveEmail(server, tablet, 'rae@client.example');
  expect(await listSentNames(rae)).toEqual(['Logo.ai']);
});

describe('another visitor', () => {
  const followFolder = async ({ id }) =>
    openVisit(
      server.anonymous,
      await createShare(studio, [], { folderId: id }),
    );

  test('of the same link sees nothing of an upload', async () => {
    await updateShare({ folderId: inbox.id });
    await sendNamedFile(rae, share, 'Logo.ai');
    const lee = await openNamedVisit(server.anonymous, share, 'Rae');
    expect([await listShownPaths(lee), await listSentNames(lee)]).toEqual([
      [],
      [],
    ]);
  });

  test('of a later link that follows the folder does not see it', async () => {
    await sendNamedFile(rae, share, 'Logo.ai');
    expect(await listShownPaths(await followFolder(inbox))).toEqual([]);
  });

  test.each(['move', 'copy'])(
    "does not see it after an admin's %s",
    async action => {
      const dailies = await createFolder(studio, 'Dailies');
      const visitor = await followFolder(dailies);
      await sendNamedFile(rae, share, 'Logo.ai');
      await createItemClient(studio)[action]([inbox], dailies);
      expect(await listShownPaths(visitor)).toEqual([]);
    },
  );

  test('does not get it as captions without consent', async () => {
    const clip = await seedAsset(studio, { folderId: inbox.id });
    await sendNamedFile(rae, share, 'Clip.srt');
    expect(await studio.admin.get(`/assets/${clip.id}`)).toMatchObject({
      captionTracks: [{ shareState: 'pending' }],
    });
  });

  test('cannot read a running upload', async () => {
    const { path } = await openSizedUpload(1);
    const lee = await openVisit(server.anonymous, share);
    expect((await lee.send('GET', path)).status).toBe(404);
  });
});

describe('the size limit', () => {
  test('counts received files and running uploads', async () => {
    await sendNamedFile(rae, share, 'Ten by.tes');
    await openSizedUpload(30);
    expect((await rae.get('/visit/files')).remainingBytes).toBe(60);
  });

  test('holds for concurrent uploads', async () => {
    const results = await Promise.allSettled(
      range(8).map(() => openSizedUpload(LIMIT_BYTES / 2)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(
      2,
    );
  });

  test('gives the room of an abandoned upload to a new one', async () => {
    const abandoned = await openSizedUpload(LIMIT_BYTES);
    server.clock.offsetMs = RESERVATION_TIMEOUT_MS + 1000;
    await openSizedUpload(1);
    expect((await abandoned.sendChunk(0)).body.code).toBe('upload_not_found');
  });

  test('gives the room of a paused upload to a new one', async () => {
    const { path } = await openSizedUpload(LIMIT_BYTES);
    await rae.patch(path, { paused: true });
    await openSizedUpload(LIMIT_BYTES);
    expect((await rae.send('GET', path)).status).toBe(404);
  });

  test('keeps an idle upload while there is room', async () => {
    const idle = await openSizedUpload(50);
    server.clock.offsetMs = RESERVATION_TIMEOUT_MS + 1000;
    await openSizedUpload(50);
    expect((await idle.sendChunk(0)).status).toBe(200);
  });
});

describe('during an upload', () => {
  test.each([
    [
      'revoking the link',
      401,
      () => studio.admin.post(`/shares/${share.id}/revoke`),
    ],
    ['archiving', 403, () => updateProjectRow(studio, { archived: true })],
    ['turning uploads off', 403, () => updateShare({ uploadFolderId: null })],
    [
      'deleting the folder',
      403,
      () => createItemClient(studio).delete([inbox]),
    ],
  ])('%s refuses its chunks and its completion', async (_, status, close) => {
    const upload = await openSizedUpload(1);
    await upload.sendChunk(0);
    await close();
    expect([await upload.sendChunk(0), await upload.complete()]).toMatchObject([
      { status },
      { status },
    ]);
  });

  test('choosing another folder redirects it', async () => {
    const upload = await openSizedUpload(1);
    await upload.sendChunk(0);
    await updateShare({ uploadFolderId: studio.project.rootFolderId });
    await upload.complete();
    expect(await listLivePaths(studio)).toEqual(['Data.bin', 'Inbox/']);
  });
});
