import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { beforeEach, describe, expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { toStorageKey } from '../../../server/src/features/media/keys';
import { insertVersion } from '../../../server/src/features/versions/insertVersion';
import { writeProject } from '../../../server/src/features/writing/writeProject';
import { requestApproval } from '../../support/approvalSteps';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { seedMedia } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';
import { setStatus } from '../../support/teamSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let first, share, guest;

beforeEach(async () => {
  first = await seedAsset(studio);
  share = await createShare(studio, [first], { allowDownload: true });
  guest = await openNamedVisit(server.anonymous, share, 'Rae');
});

/** Adds a version with a stored thumbnail of its own. */
async function addVersion() {
  const id = randomUUID();
  const key = `${id}/thumb.jpg`;
  const mediaId = await seedMedia(studio, {
    id,
    thumbKey: key,
    previews: {
      ...EMPTY_PREVIEWS,
      thumbnails: [{ key, width: 16, height: 9 }],
    },
  });
  await server.services.storage.writeObject(
    toStorageKey(key),
    Readable.from([Buffer.from('x')]),
  );
  await writeProject(
    server.services,
    { projectId: first.projectId, event: 'version.created' },
    write =>
      insertVersion(write, {
        assetId: first.id,
        name: first.name,
        mediaId,
        uploaderId: studio.admin.id,
      }),
  );
  return studio.admin.get(`/assets/${first.id}`);
}

const updateShare = body => studio.admin.patch(`/shares/${share.id}`, body);
const postComment = (text: string) =>
  guest.post(`/assets/${first.id}/comments`, { id: randomUUID(), text });

async function addSharedVersion() {
  const version = await addVersion();
  await updateShare({ updateToLatest: [first.id] });
  return version;
}

async function listGuestVersionNumbers() {
  const asset = await guest.get(`/assets/${first.id}`);
  return [asset, ...asset.olderVersions].map(version => version.versionNumber);
}

test('the threads of a shown version outlast "Update to latest"', async () => {
  await postComment('Too cold');
  await addSharedVersion();
  expect(
    (await guest.get(`/projects/${first.projectId}/changes`)).comments,
  ).toMatchObject([{ text: 'Too cold', versionId: first.versionId }]);
});

test('a decision that names no version is for the newest on the link', async () => {
  await addSharedVersion();
  await addVersion();
  expect(
    await guest.patch(`/assets/${first.id}`, {
      status: 'approved',
      updatedAt: new Date(),
    }),
  ).toMatchObject({
    versionNumber: 2,
    verdict: 'approved',
    olderVersions: [{ verdict: 'waiting' }],
  });
});

test('reordering keeps the shown versions', async () => {
  await addSharedVersion();
  const other = await seedAsset(studio, { name: 'Other.mp4' });
  expect(
    (await updateShare({ assetIds: [other.id, first.id] })).assetIds,
  ).toEqual([other.id, first.id]);
  expect(await listGuestVersionNumbers()).toEqual([2, 1]);
});

test('an asset that is removed and added again starts with its newest version', async () => {
  await addSharedVersion();
  await updateShare({ removedAssetIds: [first.id] });
  await updateShare({ addedAssetIds: [first.id] });
  expect(await listGuestVersionNumbers()).toEqual([2]);
});

test('withdrawing the newest version returns the link to the one before', async () => {
  const { versionId } = await addSharedVersion();
  await updateShare({ withdrawnVersionIds: [versionId] });
  expect(await listGuestVersionNumbers()).toEqual([1]);
});

async function addWithdrawnVersion() {
  const version = await addSharedVersion();
  await postComment('Secret note');
  expect(
    (await guest.send('GET', getMediaPath(guest, version.thumbKey))).status,
  ).toBe(200);
  await updateShare({ withdrawnVersionIds: [version.versionId] });
  server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;
  return version;
}

describe.each([
  ['skipped', addVersion],
  ['withdrawn', addWithdrawnVersion],
])('a %s version', (_name, addAbsentVersion) => {
  let absent;
  beforeEach(async () => {
    absent = await addAbsentVersion();
    await addSharedVersion();
  });

  test("is not in a visitor's records", async () => {
    expect(await listGuestVersionNumbers()).toEqual([3, 1]);
    expect(
      JSON.stringify(await guest.get(`/projects/${first.projectId}/changes`)),
    ).not.toContain(absent.versionId);
  });

  test('answers 404 to a visitor who names it', async () => {
    const { versionId, thumbKey } = absent;
    const path = `/assets/${first.id}`;
    const replies = [
      await guest.send('GET', getMediaPath(guest, thumbKey)),
      await guest.send('POST', `${path}/download-link`, { versionId }),
      await guest.send('POST', `${path}/notes-link`, {
        versionId,
        format: 'csv',
      }),
      await guest.send('POST', `${path}/comments`, {
        id: randomUUID(),
        text: 'Hi',
        versionId,
      }),
      await guest.send('PATCH', path, {
        status: 'approved',
        updatedAt: new Date(),
        versionId,
      }),
    ];
    expect(replies.map(reply => reply.status)).toEqual([
      404, 404, 404, 404, 404,
    ]);
  });
});

test("the share's verdict counts every decision on its newest version", async () => {
  await addSharedVersion();
  await setStatus(guest, first.id, 'approved');
  await setStatus(
    await openNamedVisit(server.anonymous, share, 'Lee'),
    first.id,
    'rejected',
  );
  expect(await studio.admin.get(`/shares/${share.id}`)).toMatchObject({
    approvedCount: 0,
    assets: [{ verdict: 'rejected' }],
  });
});

describe("an approval request's share that was changed in its editor", () => {
  const approver = { email: 'rae@example.com' };
  let other, requestPath;

  beforeEach(async () => {
    other = await seedAsset(studio, { name: 'Other.mp4' });
    const { id, shareId } = await requestApproval(
      studio.admin,
      [first, other],
      [approver],
      { message: 'First cut' },
    );
    share = { id: shareId };
    requestPath = `/approval-requests/${id}`;
  });

  async function askAgain() {
    await addVersion();
    const { shareId } = await studio.admin.post(`${requestPath}/ask-again`);
    return studio.admin.get(`/shares/${shareId}`);
  }

  test.each(['invite', 'public'])(
    'does not get a removed file back from Ask again, with visibility %s',
    async visibility => {
      await updateShare({ removedAssetIds: [other.id], visibility });
      expect((await askAgain()).assetIds).toEqual([first.id]);
    },
  );

  test.each([
    ['Watch with sound', 'Watch with sound'],
    ['First cut', ''],
  ])(
    'with the description "%s" has "%s" after Ask again',
    async (description, expected) => {
      await updateShare({ description });
      expect((await askAgain()).description).toBe(expected);
    },
  );

  test('stays live without invitees when a file is removed from the request', async () => {
    await updateShare({ visibility: 'public', invitees: [] });
    await studio.admin.patch(requestPath, {
      removedVersionIds: [other.versionId],
    });
    expect(await studio.admin.get(`/shares/${share.id}`)).toMatchObject({
      state: 'live',
      assetIds: [first.id],
    });
  });
});
