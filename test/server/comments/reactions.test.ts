import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import {
  MAX_COMMENT_EMOJIS,
  MAX_COMMENT_REACTIONS,
} from '../../../domain/limits';
import { activities } from '../../../server/src/features/activity/tables';
import { reactions } from '../../../server/src/features/comments/tables';
import {
  listComments,
  postComment,
  sendReaction,
} from '../../support/comments';
import { proveEmail } from '../../support/guestSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { createStudio, seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;
let asset;
let share;
let comment;

beforeEach(async () => {
  studio = await createStudio(server);
  asset = await seedAsset(studio);
  share = await createShare(studio, [asset]);
  comment = await postComment(studio.admin, asset, { shareId: share.id });
});

const openGuest = () => openNamedVisit(server.anonymous, share, 'Rae');

const getPastTime = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

async function listReactions() {
  return (await listComments(studio.admin, asset))[0].reactions;
}

/** The reactions that a synced device receives because of `change`. */
async function pullReactionsAfter(change) {
  const path = `/projects/${studio.project.id}/changes`;
  const { cursor } = await studio.admin.get(path);
  await change();
  await runQueuedJobs(server, 'restamp_authored_records');
  return (await studio.admin.get(`${path}?cursor=${cursor}`)).comments[0]
    ?.reactions;
}

function seedReactions(emojis: string[]) {
  return server.db.insert(reactions).values(
    emojis.map(emoji => ({
      commentId: comment.id,
      emoji,
      active: true,
      updatedAt: new Date(),
    })),
  );
}

test('reacting twice counts once', async () => {
  await sendReaction(studio.member, comment);
  await sendReaction(studio.member, comment);
  expect(await listReactions()).toMatchObject([
    { emoji: '👍', authorId: studio.member.id },
  ]);
});

test("a removal leaves other people's reactions", async () => {
  await sendReaction(await openGuest(), comment);
  await sendReaction(studio.member, comment);
  await sendReaction(studio.member, comment, { active: false });
  expect(await listReactions()).toMatchObject([
    { authorName: 'Rae', authorIsGuest: true },
  ]);
});

test('an earlier reaction does not undo a later removal', async () => {
  await sendReaction(studio.member, comment, {
    active: false,
    updatedAt: getPastTime(1),
  });
  await sendReaction(studio.member, comment, { updatedAt: getPastTime(2) });
  expect(await listReactions()).toEqual([]);
});

test('a repeated editId changes nothing', async () => {
  const editId = randomUUID();
  await sendReaction(studio.member, comment, { editId });
  await sendReaction(studio.member, comment, { active: false });
  await sendReaction(studio.member, comment, { editId });
  expect(await listReactions()).toEqual([]);
});

test('a reaction records no activity', async () => {
  const previousCount = await server.db.$count(activities);
  await sendReaction(studio.member, comment);
  expect(await server.db.$count(activities)).toBe(previousCount);
});

test('the variation selector does not split an emoji', async () => {
  for (const emoji of ['\u2764', '\u2764\ufe0f', '👍', '👍\ufe0f']) {
    await sendReaction(studio.member, comment, { emoji });
  }
  expect((await listReactions()).map(({ emoji }) => emoji)).toEqual([
    '\u2764\ufe0f',
    '👍',
  ]);
});

test('skin tones, flags and joined sequences are accepted', async () => {
  for (const emoji of ['👍🏽', '🇳🇴', '🧑‍🎨']) {
    expect(
      (await sendReaction(studio.member, comment, { emoji })).status,
      emoji,
    ).toBe(200);
  }
});

test('anything but one emoji is refused', async () => {
  for (const emoji of ['', 'ok', '1', '👍👍', '\0']) {
    expect(
      (await sendReaction(studio.member, comment, { emoji })).status,
      emoji,
    ).toBe(400);
  }
});

test("someone outside the thread's audience gets a 404", async () => {
  for (const outsider of [
    studio.reviewer,
    await seedVisitor(studio, [asset]),
  ]) {
    expect((await sendReaction(outsider, comment)).status).toBe(404);
  }
});

test('a guest needs a name', async () => {
  const guest = await openVisit(server.anonymous, share);
  expect((await sendReaction(guest, comment)).body.code).toBe('name_required');
});

test('a guest cannot react once comments are off', async () => {
  const guest = await openGuest();
  await studio.admin.patch(`/shares/${share.id}`, { allowComments: false });
  expect((await sendReaction(guest, comment)).status).toBe(403);
});

test('a deleted comment that holds replies loses its reactions, and takes no more', async () => {
  await postComment(studio.member, asset, { parentId: comment.id });
  await sendReaction(studio.member, comment);
  await studio.admin.delete(`/comments/${comment.id}`);
  expect((await sendReaction(studio.admin, comment)).status).toBe(404);
  expect(await listReactions()).toEqual([]);
});

test('at the limit of different emoji, only those can be used', async () => {
  const emojis = range(MAX_COMMENT_EMOJIS).map(index =>
    String.fromCodePoint(0x1f600 + index),
  );
  await seedReactions(emojis);
  expect((await sendReaction(studio.member, comment)).body.message).toBe(
    'A comment can have up to 20 different emoji.',
  );
  expect(
    (await sendReaction(studio.member, comment, { emoji: emojis[0] })).status,
  ).toBe(200);
});

test('at the limit of reactions, only a removal is accepted', async () => {
  await sendReaction(studio.admin, comment);
  await seedReactions(Array(MAX_COMMENT_REACTIONS - 1).fill('👍'));
  expect((await sendReaction(studio.member, comment)).body.message).toBe(
    'A comment can have up to 200 reactions.',
  );
  expect(
    (await sendReaction(studio.admin, comment, { active: false })).status,
  ).toBe(200);
});

test("a user's new name reaches devices", async () => {
  await sendReaction(studio.member, comment);
  expect(
    await pullReactionsAfter(() =>
      studio.member.patch('/me', { displayName: 'Noor' }),
    ),
  ).toMatchObject([{ authorName: 'Noor' }]);
});

test("a guest's new name reaches devices", async () => {
  const guest = await openGuest();
  await sendReaction(guest, comment);
  expect(
    await pullReactionsAfter(() =>
      guest.patch('/visit', { guestName: 'Rae Soto' }),
    ),
  ).toMatchObject([{ authorName: 'Rae Soto' }]);
});

test("a deleted account's reaction stays, without the name", async () => {
  await sendReaction(studio.member, comment);
  expect(
    await pullReactionsAfter(() => studio.member.delete('/me')),
  ).toMatchObject([{ emoji: '👍', authorId: null, authorName: null }]);
});

test("a guest's two devices count once after both prove one address", async () => {
  const [phone, tablet] = [await openGuest(), await openGuest()];
  await sendReaction(phone, comment);
  await sendReaction(tablet, comment);
  await sendReaction(tablet, comment, { emoji: '🎉' });
  await proveEmail(server, phone, 'rae@example.com');
  const { authorId } = phone.author;
  expect(
    await pullReactionsAfter(() =>
      proveEmail(server, tablet, 'rae@example.com'),
    ),
  ).toMatchObject([
    { emoji: '👍', authorId },
    { emoji: '🎉', authorId },
  ]);
});
