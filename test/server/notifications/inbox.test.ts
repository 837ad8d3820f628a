import { beforeEach, expect, test } from 'vitest';
import type { Asset } from '../../../domain/schemas/assets';
import { postComment } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset } from '../../support/studio';
import { deleteAsset } from '../../support/teamSteps';
import { readFeed, waitForDelivery } from './deliverySteps';

const server = setUpTestServer();
const studio = setUpStudio(server);
let asset: Asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

async function postDeliveredComment(fields = {}) {
  const comment = await postComment(studio.member, asset, fields);
  await waitForDelivery(server);
  return comment;
}

const countUnread = async user =>
  (await user.get('/notifications/unread-count')).count;

test('pages list every item once, newest first', async () => {
  const texts = Array.from({ length: 32 }, (_, index) => `Note ${index}`);
  for (const text of texts) {
    await postComment(studio.member, asset, {
      text,
      mentionedUserIds: [studio.admin.id],
    });
  }
  await waitForDelivery(server);
  const firstPage = await studio.admin.get('/notifications');
  const lastPage = await studio.admin.get(
    `/notifications?cursor=${firstPage.nextCursor}`,
  );
  expect(
    [...firstPage.items, ...lastPage.items].map(item => item.excerpt),
  ).toEqual(texts.reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test('marking one item as read leaves the others unread', async () => {
  await postDeliveredComment();
  await postComment(studio.reviewer, asset);
  const [newest] = await readFeed(server, studio.admin);
  await studio.admin.post(`/notifications/${newest.id}/read`);
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { read: true },
    { read: false },
  ]);
});

test('marking all as read affects only the caller', async () => {
  await postDeliveredComment();
  await studio.admin.post('/notifications/read');
  expect([
    await countUnread(studio.admin),
    await countUnread(studio.reviewer),
  ]).toEqual([0, 1]);
});

test("another user's notification is not found", async () => {
  await postDeliveredComment();
  const [{ id }] = await readFeed(server, studio.admin);
  expect(
    (await studio.reviewer.send('POST', `/notifications/${id}/read`)).status,
  ).toBe(404);
  expect(await countUnread(studio.admin)).toBe(1);
});

test('a deleted asset is reported, without the excerpt', async () => {
  await postDeliveredComment();
  await deleteAsset(studio, asset.id);
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { deletedTarget: 'asset', assetId: null, excerpt: null },
  ]);
});

test('a deleted comment is reported, even while its replies remain', async () => {
  const thread = await postDeliveredComment();
  await postComment(studio.admin, asset, { parentId: thread.id });
  await studio.member.delete(`/comments/${thread.id}`);
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { deletedTarget: 'comment', assetId: asset.id, excerpt: null },
  ]);
});

test('a long comment is cut between characters', async () => {
  await postDeliveredComment({ text: '🎬'.repeat(600) });
  expect(await readFeed(server, studio.admin)).toMatchObject([
    { excerpt: `${'🎬'.repeat(500)}…` },
  ]);
});
