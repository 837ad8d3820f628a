import { describe, expect, test } from 'vitest';
import {
  createItemClient,
  listErrorCodes,
  toRef,
} from '../../support/itemSteps';
import { createFolder } from '../../support/seedFolder';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  createStudio,
  createUser,
  seedAsset,
  seedVisitor,
  updateProjectRow,
} from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

/** Sends each action once as `role`, on the member's uploads. Returns the HTTP status of each. */
async function sendEachAction(role, projectSettings = {}) {
  const studio = await createStudio(server);
  const asset = await seedAsset(studio, { uploader: studio.member });
  const folder = await createFolder(studio, 'A');
  const { deletionIds } = await createItemClient(studio).delete([
    await seedAsset(studio, { uploader: studio.member }),
  ]);
  const actors = {
    ...studio,
    visitor: await seedVisitor(studio, [asset]),
    outsider: await createUser(server),
    anonymous: server.anonymous,
  };
  await updateProjectRow(studio, { archived: false, ...projectSettings });

  const items = [toRef(asset)];
  const buildEdit = patch => ({
    targets: [{ assetId: asset.id }],
    patch,
    updatedAt: new Date().toISOString(),
  });
  const requests = {
    rename: ['items/rename', { ...items[0], name: 'New.mp4' }],
    copy: ['items/copy', { items, folderId: folder.id }],
    move: ['items/move', { items, folderId: folder.id, keepBoth: true }],
    export: ['exports', { items }],
    approve: ['field-edits', buildEdit({ status: 'approved' })],
    status: ['field-edits', buildEdit({ status: 'in_progress' })],
    rating: ['field-edits', buildEdit({ rating: 3 })],
    tag: ['field-edits', buildEdit({ addTags: ['hero'] })],
    undo: ['field-edits/undo', { undoId: asset.id }],
    delete: ['items/delete', { items }],
    trash: ['trash'],
    restore: ['trash/restore', { deletionIds }],
  };
  const statuses = {};
  for (const [action, [path, body]] of Object.entries(requests)) {
    const reply = await actors[role].send(
      body ? 'POST' : 'GET',
      `/projects/${studio.project.id}/${path}`,
      body,
    );
    statuses[action] = reply.body.results?.[0].error?.code ?? reply.status;
  }
  statuses.newFolder = (
    await actors[role].send('POST', '/folders', {
      parentId: folder.id,
      name: 'B',
    })
  ).status;
  return statuses;
}

test.each([
  ['admin', {}, 200, {}],
  ['member', {}, 200, {}],
  ['reviewer', {}, 403, { approve: 200, undo: 200 }],
  [
    'reviewer',
    { reviewersCanDownload: true, reviewersCanApprove: false },
    403,
    { export: 200 },
  ],
  ['visitor', {}, 403, { approve: 200 }],
  ['outsider', {}, 404, {}],
  ['anonymous', {}, 401, {}],
  ['admin', { archived: true }, 403, { export: 200, trash: 200 }],
])(
  '%s with project settings %j gets %i, except %j',
  async (role, projectSettings, defaultStatus, exceptions) => {
    const statuses = await sendEachAction(role, projectSettings);
    const defaults = Object.fromEntries(
      Object.keys(statuses).map(action => [action, defaultStatus]),
    );
    expect(statuses).toEqual({ ...defaults, ...exceptions });
  },
);

describe('a member', () => {
  test('deletes only own uploads and own folders that hold nothing else', async () => {
    const studio = await createStudio(server);
    const { member } = studio;
    const client = createItemClient(studio, member);
    const [ownFolder, withForeignAsset, withForeignFolder] = await Promise.all(
      ['A', 'B', 'C'].map(name => client.createFolder(name)),
    );
    await seedAsset(studio, { folderId: ownFolder.id, uploader: member });
    const nested = await client.createFolder('Nested', withForeignAsset.id);
    await seedAsset(studio, { folderId: nested.id });
    await createFolder(studio, 'Nested', withForeignFolder.id);
    const reply = await client.delete([
      await seedAsset(studio, { uploader: member }),
      ownFolder,
      await seedAsset(studio),
      await createFolder(studio, 'D'),
      withForeignAsset,
      withForeignFolder,
    ]);
    expect(listErrorCodes(reply)).toEqual([
      null,
      null,
      ...Array(4).fill('forbidden'),
    ]);
  });

  test("cannot restore someone else's upload", async () => {
    const studio = await createStudio(server);
    const { deletionIds } = await createItemClient(studio).delete([
      await seedAsset(studio),
    ]);
    const client = createItemClient(studio, studio.member);
    expect(listErrorCodes(await client.restore(deletionIds))).toEqual([
      'forbidden',
    ]);
    expect((await client.listTrash()).items).toMatchObject([
      { canRestore: false },
    ]);
  });
});
