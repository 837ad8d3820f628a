import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import { apiKeys } from '../../../server/src/features/apiKeys/tables';
import { requestApproval } from '../../support/approvalSteps';
import { postComment } from '../../support/comments';
import { subscribeToProject } from '../../support/liveClient';
import {
  getMediaPath,
  MAX_REVOCATION_DELAY_MS,
} from '../../support/mediaPaths';
import { createOtherProject, makePrivate } from '../../support/projectSteps';
import { createKey } from '../../support/scriptingSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openVisit } from '../../support/shareSteps';
import { addMember, seedAsset } from '../../support/studio';
import { getMemberId } from '../../support/teamSteps';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);

async function listKeys() {
  const { admin, workspace } = studio;
  return (await admin.get(`/workspaces/${workspace.id}/api-keys`)).items;
}

const revokeKey = key => studio.admin.delete(`/api-keys/${key.id}`);

async function readStatus(caller, url: string) {
  return (await caller.send('GET', url.replace(server.url, ''))).status;
}

async function seedAssetWithThumbnail() {
  const id = randomUUID();
  const thumbKey = `${id}/previews-a/thumb-640.jpg`;
  await server.services.storage.writeObject(thumbKey, Readable.from(['jpeg']));
  const thumbnails = [{ key: thumbKey, width: 640, height: 360 }];
  return seedAsset(studio, {
    media: { id, thumbKey, previews: { ...EMPTY_PREVIEWS, thumbnails } },
  });
}

test('the token is neither stored nor listed', async () => {
  const { token } = await createKey(studio);
  const rows = await server.db.select().from(apiKeys);
  expect(JSON.stringify([rows, await listKeys()])).not.toContain(
    token.slice(4),
  );
});

test('the list shows the last use', async () => {
  const key = await createKey(studio);
  expect(await listKeys()).toMatchObject([{ lastUsedAt: null }]);
  await key.get('/projects');
  expect(await listKeys()).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

test('a revoked key is refused', async () => {
  const key = await createKey(studio);
  await revokeKey(key);
  expect(await readStatus(key, '/projects')).toBe(401);
});

test("a key cannot name another workspace's project", async () => {
  const { admin, project } = studio;
  const workspace = await admin.post('/workspaces', { name: 'South' });
  await expect(
    createKey({ admin, workspace }, { projectId: project.id }),
  ).rejects.toThrow('404');
});

test('a key cannot manage accounts or create a credential', async () => {
  const key = await createKey(studio);
  const share = await createShare(studio, [await seedAsset(studio)]);
  for (const [method, path] of [
    ['POST', '/api-keys'],
    ['DELETE', `/api-keys/${key.id}`],
    ['POST', '/webhooks'],
    ['PUT', '/me/password'],
    ['DELETE', '/me'],
    ['POST', '/auth/logout-all'],
    ['POST', `/workspaces/${studio.workspace.id}/members`],
    ['PUT', `/projects/${studio.project.id}/reviewers/${randomUUID()}`],
    ['DELETE', `/projects/${studio.project.id}`],
    ['POST', `/share-links/${share.token}/visits`],
  ]) {
    expect((await key.send(method, path, {})).body.message, path).toBe(
      "An API key doesn't allow this.",
    );
  }
});

test('a key cannot change who sees a project', async () => {
  const key = await createKey(studio);
  await expect(
    key.patch(`/projects/${studio.project.id}`, { isPrivate: true }),
  ).rejects.toThrow('403');
});

test("a read-only key reads no share's link", async () => {
  const { admin, project } = studio;
  const request = await requestApproval(
    admin,
    [await seedAsset(studio)],
    [{ email: 'rae@example.org' }],
  );
  const { token } = await admin.get(`/shares/${request.shareId}`);
  const key = await createKey(studio, { readOnly: true });
  for (const path of [
    '/shares',
    `/shares/${request.shareId}`,
    `/approval-requests/${request.id}`,
    `/projects/${project.id}/changes`,
  ]) {
    const { body } = await key.send('GET', path);
    expect(JSON.stringify(body), path).not.toContain(token);
  }
});

test('a project key cannot copy into another project', async () => {
  const { project } = studio;
  const key = await createKey(studio, { projectId: project.id });
  const other = await createOtherProject(studio);
  await expect(
    key.post(`/projects/${project.id}/items/copy`, {
      items: [{ type: 'asset', id: (await seedAsset(studio)).id }],
      folderId: other.project.rootFolderId,
    }),
  ).rejects.toThrow('404');
});

const sendFile = key =>
  key.send(
    'PUT',
    `/projects/${studio.project.id}/files/Dailies/a.txt`,
    Buffer.from('Script'),
  );

test('a key cannot upload to an archived project', async () => {
  const key = await createKey(studio);
  await studio.admin.patch(`/projects/${studio.project.id}`, {
    archived: true,
  });
  expect((await sendFile(key)).status).toBe(403);
});

test("a key's upload shows on a link that follows its folder", async () => {
  const folder = await createFolder(studio, 'Dailies');
  const share = await createShare(studio, [], { folderId: folder.id });
  await sendFile(await createKey(studio, { projectId: studio.project.id }));
  const { page } = await (
    await openVisit(server.anonymous, share)
  ).get('/visit');
  expect(page.assetIds).toHaveLength(1);
});

describe("a key follows its owner's access", () => {
  async function setUpSecondAdmin() {
    return {
      key: await createKey(studio),
      secondAdmin: await addMember(server, studio.project, 'admin'),
      ownerPath: `/members/${await getMemberId(studio, studio.admin)}`,
    };
  }

  test('it takes the role of a demoted owner', async () => {
    const { key, secondAdmin, ownerPath } = await setUpSecondAdmin();
    await secondAdmin.patch(ownerPath, { role: 'member' });
    await expect(
      key.patch(`/projects/${studio.project.id}`, { name: 'Renamed' }),
    ).rejects.toThrow('Only admins can change this project.');
  });

  test('it loses a private project with a demoted owner', async () => {
    const { key, secondAdmin, ownerPath } = await setUpSecondAdmin();
    await secondAdmin.patch(ownerPath, { role: 'member' });
    await makePrivate({ ...studio, admin: secondAdmin });
    expect((await sendFile(key)).status).toBe(404);
  });

  test('it reads no team-only comment once the owner is a reviewer', async () => {
    const { key, secondAdmin, ownerPath } = await setUpSecondAdmin();
    const asset = await seedAsset(studio);
    await postComment(studio.member, asset, { audience: 'team' });
    const { id } = await secondAdmin.patch(ownerPath, { role: 'reviewer' });
    await secondAdmin.put(`/projects/${studio.project.id}/reviewers/${id}`);
    expect((await key.get(`/assets/${asset.id}/comments`)).items).toEqual([]);
    expect((await sendFile(key)).status).toBe(403);
  });

  test('it ends when the owner is removed', async () => {
    const { key, secondAdmin, ownerPath } = await setUpSecondAdmin();
    await secondAdmin.delete(ownerPath);
    expect(await readStatus(key, '/projects')).toBe(401);
  });

  test("it ends with the owner's account", async () => {
    const { key } = await setUpSecondAdmin();
    await studio.admin.delete('/me');
    expect(await readStatus(key, '/projects')).toBe(401);
  });
});

describe('revoking a key ends', () => {
  test("its media addresses, and not its owner's", async () => {
    const key = await createKey(studio);
    const asset = await seedAssetWithThumbnail();
    const { thumbUrl } = await key.get(`/assets/${asset.id}`);
    expect(await readStatus(server.anonymous, thumbUrl)).toBe(200);
    await revokeKey(key);
    server.clock.offsetMs = MAX_REVOCATION_DELAY_MS;
    const ownerPath = getMediaPath(studio.admin.session, asset.thumbKey);
    expect(await readStatus(server.anonymous, ownerPath)).toBe(200);
    expect(await readStatus(server.anonymous, thumbUrl)).toBe(404);
  });

  test('its download links', async () => {
    const key = await createKey(studio, { readOnly: true });
    const { assetId } = await studio.admin.put(
      `/projects/${studio.project.id}/files/Script.txt`,
      Buffer.from('Script'),
    );
    const { url } = await key.post(`/assets/${assetId}/download-link`, {});
    expect(await readStatus(server.anonymous, url)).toBe(200);
    await revokeKey(key);
    expect(await readStatus(server.anonymous, url)).toBe(404);
  });

  test('its sockets', async () => {
    const asset = await seedAsset(studio);
    const key = await createKey(studio);
    const client = await subscribeToProject(key, studio.project.id);
    await postComment(studio.member, asset);
    await client.waitForMessage('comment.created');
    await revokeKey(key);
    await postComment(studio.member, asset);
    expect(await client.closed).toBe(4401);
  });
});
