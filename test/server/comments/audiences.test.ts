import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  ARROW_DRAWING,
  listComments,
  postComment,
  sendComment,
  uploadAttachment,
} from '../../support/comments';
import { subscribeToProject } from '../../support/liveClient';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  addMember,
  createUser,
  seedAsset,
  seedVisitor,
} from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
let asset;
let visitor;

beforeEach(async () => {
  asset = await seedAsset(studio);
  visitor = await seedVisitor(studio, [asset], { createdBy: studio.admin.id });
});

test("a reviewer's socket carries only project threads", async () => {
  const { socket, messages } = await subscribeToProject(
    studio.reviewer,
    studio.project.id,
  );
  for (const fields of [{ audience: 'team' }, { shareId: visitor.shareId }]) {
    await postComment(studio.member, asset, { text: 'Private', ...fields });
  }
  await postComment(studio.member, asset, { text: 'For all' });
  await expect.poll(() => JSON.stringify(messages)).toContain('For all');
  socket.close();
  expect(JSON.stringify(messages)).not.toContain('Private');
});

describe.each(['reviewer', 'visitor'])('a team-only thread and a %s', role => {
  let outsider;
  let root;

  beforeEach(async () => {
    outsider = role === 'visitor' ? visitor : studio.reviewer;
    root = await postComment(studio.member, asset, {
      audience: 'team',
      timecodeMs: 0,
      annotation: ARROW_DRAWING,
      attachments: [await uploadAttachment(studio.member, asset)],
    });
    await postComment(studio.admin, asset, {
      parentId: root.id,
      audience: 'project',
    });
  });

  test('the list omits it and its replies', async () => {
    expect(await listComments(outsider, asset)).toEqual([]);
  });

  test('the change feed omits it and its replies', async () => {
    const page = await outsider.get(`/projects/${studio.project.id}/changes`);
    expect(JSON.stringify(page)).not.toContain(root.id);
  });

  test('every route that names it answers 404', async () => {
    const [{ key }] = root.attachments;
    const replies = await Promise.all([
      outsider.send('GET', `/annotations/${root.annotationKey}`),
      outsider.send('POST', `/attachments/${key}/download-link`),
      outsider.send('GET', `/attachments/${key}/preview`),
      outsider.send('PATCH', `/comments/${root.id}`, {}),
      outsider.send('DELETE', `/comments/${root.id}`),
      sendComment(outsider, asset, { parentId: root.id }),
    ]);
    expect(replies.map(reply => reply.status)).toEqual(Array(6).fill(404));
  });

  test('they cannot start one', async () => {
    expect(
      (await sendComment(outsider, asset, { audience: 'team' })).status,
    ).toBe(403);
  });
});

test('a team-only reply to an open thread is refused, not published', async () => {
  const root = await postComment(studio.reviewer, asset);
  const reply = await sendComment(studio.member, asset, {
    parentId: root.id,
    audience: 'team',
  });
  expect(reply.status).toBe(400);
});

describe('share threads', () => {
  test("a visitor's thread reaches the team and that share only", async () => {
    const otherVisitor = await seedVisitor(studio, [asset]);
    await postComment(visitor, asset, {
      audience: 'project',
      shareId: otherVisitor.shareId,
    });
    const lists = await Promise.all(
      [studio.member, visitor, studio.reviewer, otherVisitor].map(actor =>
        listComments(actor, asset),
      ),
    );
    expect(lists.map(list => list.length)).toEqual([1, 1, 0, 0]);
  });

  test('a visitor does not see project threads', async () => {
    await postComment(studio.member, asset);
    expect(await listComments(visitor, asset)).toEqual([]);
  });

  test("the team's reply reaches the visitor", async () => {
    const root = await postComment(visitor, asset);
    await postComment(studio.member, asset, {
      parentId: root.id,
      text: 'Will do',
    });
    expect(await listComments(visitor, asset)).toMatchObject([
      { authorName: 'Rae', authorIsGuest: true },
      { text: 'Will do', shareId: visitor.shareId },
    ]);
  });

  test('the team can start a thread for a live share', async () => {
    const { id } = await postComment(studio.member, asset, {
      shareId: visitor.shareId,
    });
    expect(await listComments(visitor, asset)).toMatchObject([
      { id, audience: 'share' },
    ]);
  });

  test.each([
    [
      'an expired share',
      () => seedVisitor(studio, [asset], { expiresAt: new Date(0) }),
    ],
    [
      'a revoked share',
      () => seedVisitor(studio, [asset], { revokedAt: new Date() }),
    ],
    [
      'a share of another asset',
      async () => seedVisitor(studio, [await seedAsset(studio)]),
    ],
  ])('the team cannot start a thread for %s', async (_name, seedShare) => {
    const { shareId } = await seedShare();
    expect((await sendComment(studio.member, asset, { shareId })).status).toBe(
      400,
    );
  });

  test('a share with comments off refuses a comment', async () => {
    const reader = await seedVisitor(studio, [asset], { allowComments: false });
    expect((await sendComment(reader, asset)).status).toBe(403);
  });

  test('a guest can edit their own comment', async () => {
    const { id } = await postComment(visitor, asset);
    expect(
      (await visitor.patch(`/comments/${id}`, { text: 'Fixed' })).text,
    ).toBe('Fixed');
  });

  test("the team lists an asset's shares", async () => {
    const { items } = await studio.member.get(
      `/assets/${asset.id}/share-audiences`,
    );
    expect(items).toEqual([
      {
        shareId: visitor.shareId,
        title: 'Round 1',
        versionId: asset.versionId,
        isLive: true,
        createdAt: expect.any(String),
        creatorName: 'Jo Ortiz',
      },
    ]);
  });

  test("a reviewer cannot list an asset's shares", async () => {
    const reply = await studio.reviewer.send(
      'GET',
      `/assets/${asset.id}/share-audiences`,
    );
    expect(reply.status).toBe(403);
  });
});

describe('people with one name', () => {
  beforeAll(async () => {
    await addMember(server, studio.project, 'member', 'mika kim');
  });

  async function listNamesWithAddress(user) {
    const { people } = await user.get('/overview');
    return people
      .filter(({ email }) => email)
      .map(({ displayName }) => displayName)
      .sort();
  }

  test('the team gets their addresses, and no others', async () => {
    expect(await listNamesWithAddress(studio.member)).toEqual([
      'Mika Kim',
      'mika kim',
    ]);
  });

  test('a reviewer gets no address', async () => {
    expect(await listNamesWithAddress(studio.reviewer)).toEqual([]);
  });
});

describe('mentions', () => {
  test('a user outside the project is dropped', async () => {
    const stranger = await createUser(server);
    const comment = await postComment(studio.member, asset, {
      mentionedUserIds: [stranger.id, studio.reviewer.id, studio.reviewer.id],
    });
    expect(comment.mentionedUserIds).toEqual([studio.reviewer.id]);
  });

  test('a reviewer is dropped from a reply to a team-only thread', async () => {
    const root = await postComment(studio.member, asset, { audience: 'team' });
    const reply = await postComment(studio.member, asset, {
      parentId: root.id,
      mentionedUserIds: [studio.reviewer.id, studio.admin.id],
    });
    expect(reply.mentionedUserIds).toEqual([studio.admin.id]);
  });

  test('an edit cannot add a reviewer to a team-only thread', async () => {
    const { id } = await postComment(studio.member, asset, {
      audience: 'team',
    });
    const comment = await studio.member.patch(`/comments/${id}`, {
      text: '@Alex Lund',
      mentionedUserIds: [studio.reviewer.id],
    });
    expect(comment.mentionedUserIds).toEqual([]);
  });
});
