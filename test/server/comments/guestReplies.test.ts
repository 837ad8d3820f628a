import { beforeEach, expect, test } from 'vitest';
import { listComments, postComment, sendComment } from '../../support/comments';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;
let asset;
let guest;
let root;

beforeEach(async () => {
  studio = await createStudio(server);
  asset = await seedAsset(studio);
  guest = await seedVisitor(studio, [asset]);
  root = await postComment(studio.member, asset, { shareId: guest.shareId });
});

test("a guest's reply is saved in the team's thread", async () => {
  await postComment(guest, asset, { parentId: root.id, text: 'Agreed' });
  expect(await listComments(studio.member, asset)).toContainEqual(
    expect.objectContaining({ parentId: root.id, text: 'Agreed' }),
  );
});

test("a reply to another share's thread is refused, not acknowledged", async () => {
  const otherGuest = await seedVisitor(studio, [asset]);
  const response = await sendComment(otherGuest, asset, { parentId: root.id });
  expect(response.status).toBe(404);
});
