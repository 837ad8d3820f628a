import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { assets } from '../../../server/src/features/assets/tables';
import { revisions } from '../../../server/src/features/writing/tables';
import { writeProject } from '../../../server/src/features/writing/writeProject';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createUser,
  seedAsset,
  seedVisitor,
  updateProjectRow,
} from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

const readChanges = (actor, query = {}) =>
  actor.get(
    `/projects/${studio.project.id}/changes?${new URLSearchParams(query)}`,
  );

const postComment = (actor, fields) =>
  actor.post(`/assets/${asset.id}/comments`, { id: randomUUID(), ...fields });

test('pages deliver each record once', async () => {
  const secondAsset = await seedAsset(studio);
  const first = await readChanges(studio.admin, { limit: 2 });
  const second = await readChanges(studio.admin, {
    limit: 2,
    cursor: first.cursor,
  });
  expect(first).toMatchObject({
    reset: true,
    hasMore: true,
    assets: [{ id: asset.id }],
  });
  expect(second).toMatchObject({
    reset: false,
    hasMore: false,
    assets: [{ id: secondAsset.id }],
  });
});

test('catch-up returns only what changed since the cursor', async () => {
  const { cursor } = await readChanges(studio.admin);
  await postComment(studio.member, { text: 'New' });
  expect(await readChanges(studio.admin, { cursor })).toMatchObject({
    assets: [],
    folders: [],
    comments: [{ text: 'New', authorName: 'Mika Kim' }],
  });
});

test('a deletion arrives as a tombstone', async () => {
  const { cursor } = await readChanges(studio.admin);
  await writeProject(
    server.services,
    { projectId: studio.project.id, event: 'item.deleted' },
    ({ tx, revision }) =>
      tx
        .update(assets)
        .set({ deleted: true, revision })
        .where(eq(assets.id, asset.id)),
  );
  expect((await readChanges(studio.admin, { cursor })).removed).toEqual([
    { type: 'assets', id: asset.id },
  ]);
});

test('a cursor from another history, as after a restored backup, resets the project', async () => {
  const { cursor } = await readChanges(studio.admin);
  await server.db.update(revisions).set({ nonce: sql`gen_random_uuid()` });
  expect(await readChanges(studio.admin, { cursor })).toMatchObject({
    reset: true,
    assets: [{ id: asset.id }],
  });
});

test('a change of rights resets the project', async () => {
  const { cursor } = await readChanges(studio.reviewer);
  await updateProjectRow(studio, { reviewersCanDownload: true });
  expect((await readChanges(studio.reviewer, { cursor })).reset).toBe(true);
});

test('each audience reaches only its readers', async () => {
  const visitor = await seedVisitor(studio, [asset]);
  await postComment(studio.member, { text: 'project' });
  await postComment(studio.member, { text: 'team', audience: 'team' });
  await postComment(visitor, { text: 'share' });
  const readTexts = async actor =>
    (await readChanges(actor)).comments.map(comment => comment.text).sort();
  expect(await readTexts(studio.member)).toEqual(['project', 'share', 'team']);
  expect(await readTexts(studio.reviewer)).toEqual(['project']);
  expect(await readTexts(visitor)).toEqual(['share']);
});

test('a visitor gets only the shared asset, without fields, path or uploader', async () => {
  await seedAsset(studio);
  await studio.admin.patch(`/assets/${asset.id}`, {
    rating: 2,
    addTags: ['weak'],
    updatedAt: new Date(),
  });
  const visitor = await seedVisitor(studio, [asset]);
  expect(await readChanges(visitor)).toMatchObject({
    folders: [],
    assets: [
      {
        id: asset.id,
        rating: 0,
        tags: [],
        uploaderId: null,
        storageKey: null,
        folderId: visitor.shareId,
      },
    ],
  });
});

test('a user outside the workspace gets 404', async () => {
  const outsider = await createUser(server);
  expect(
    (await outsider.send('GET', `/projects/${studio.project.id}/changes`))
      .status,
  ).toBe(404);
});
