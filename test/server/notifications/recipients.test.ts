import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { computeDigest, uploadFile } from '../../../dev/uploadFile';
import type { Asset } from '../../../domain/schemas/assets';
import { recordActivity } from '../../../server/src/features/activity/recordActivity';
import {
  shares,
  shareVisits,
} from '../../../server/src/features/shares/tables';
import { findViewerByToken } from '../../../server/src/features/access/tokens';
import type { UserViewer } from '../../../server/src/features/access/viewer';
import { postComment } from '../../support/comments';
import { subscribeToProject } from '../../support/liveClient';
import { buildTakes, seedFolder } from '../../support/seedFolder';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createUser, seedAsset, seedVisitor } from '../../support/studio';
import { getMemberId, setStatus } from '../../support/teamSteps';
import {
  MINUTE_MS,
  readFeed,
  recordShareView,
  runMailJobs,
  waitForDelivery,
} from './deliverySteps';

const server = setUpTestServer();
const studio = setUpStudio(server);
const DOCUMENT = Buffer.from('%PDF-1.4');
let asset: Asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

describe('comments', () => {
  test('reach everyone in the project but their author', async () => {
    const comment = await postComment(studio.member, asset, {
      timecodeMs: 12_000,
    });
    const expected = {
      type: 'comment',
      authorName: 'Mika Kim',
      assetId: asset.id,
      commentId: comment.id,
      excerpt: 'A note',
      timecodeMs: 12_000,
      read: false,
    };
    expect(await readFeed(server, studio.admin)).toMatchObject([expected]);
    expect(await readFeed(server, studio.reviewer)).toMatchObject([expected]);
    expect(await readFeed(server, studio.member)).toEqual([]);
  });

  test("a reply reaches the thread's author", async () => {
    const thread = await postComment(studio.reviewer, asset);
    await postComment(studio.member, asset, { parentId: thread.id });
    expect(await readFeed(server, studio.reviewer)).toMatchObject([
      { action: 'reply' },
    ]);
  });

  test('a team-only thread reaches no reviewer, even one it mentions', async () => {
    const reviewerSocket = await subscribeToProject(
      studio.reviewer,
      studio.project.id,
    );
    const adminSocket = await subscribeToProject(
      studio.admin,
      studio.project.id,
    );
    await postComment(studio.member, asset, {
      audience: 'team',
      mentionedUserIds: [studio.reviewer.id],
    });
    await adminSocket.waitForMessage('notification.created');
    expect(await readFeed(server, studio.reviewer)).toEqual([]);
    expect(reviewerSocket.messages).not.toContainEqual({
      type: 'notification.created',
    });
  });

  test('a member who becomes a reviewer loses the items of team-only threads', async () => {
    const { admin, member, project } = studio;
    await postComment(admin, asset, { text: 'Internal', audience: 'team' });
    await postComment(admin, asset, { text: 'Public' });
    await waitForDelivery(server);
    const memberId = await getMemberId(studio, member);
    await admin.patch(`/members/${memberId}`, { role: 'reviewer' });
    await admin.put(`/projects/${project.id}/reviewers/${memberId}`, undefined);
    expect(await readFeed(server, member)).toMatchObject([
      { excerpt: 'Public' },
    ]);
    expect(await member.get('/notifications/unread-count')).toEqual({
      count: 1,
    });
  });
});

describe('shares', () => {
  async function replyToSignedInVisitor() {
    const client = await createUser(server, 'Noor');
    await client.patch('/notification-prefs/comment', { email: true });
    const visitor = await seedVisitor(studio, [asset]);
    const { sessionId } = (await findViewerByToken(
      server.services,
      client.token,
    )) as UserViewer;
    await server.db
      .update(shareVisits)
      .set({ userId: client.id, sessionId })
      .where(eq(shareVisits.id, visitor.visitId));
    const thread = await postComment(visitor, asset);
    const reply = await postComment(studio.member, asset, {
      parentId: thread.id,
    });
    await waitForDelivery(server);
    return { client, reply, shareId: visitor.shareId };
  }

  test("a guest's comment reaches the team, and no reviewer", async () => {
    await postComment(await seedVisitor(studio, [asset]), asset);
    expect(await readFeed(server, studio.member)).toMatchObject([
      { authorName: 'Rae', authorIsGuest: true, shareToken: null },
    ]);
    expect(await readFeed(server, studio.reviewer)).toEqual([]);
  });

  test("a guest's approval reaches the team", async () => {
    await setStatus(await seedVisitor(studio, [asset]), asset.id, 'approved');
    expect(await readFeed(server, studio.member)).toMatchObject([
      { type: 'status', action: 'approved', authorName: 'Rae' },
    ]);
  });

  test('a reply reaches a signed-in visitor, and names the share in place of the project', async () => {
    const { client } = await replyToSignedInVisitor();
    expect(await readFeed(server, client)).toMatchObject([
      {
        action: 'reply',
        projectName: 'Round 1',
        shareToken: expect.any(String),
      },
    ]);
  });

  test("a visitor's mail links to the reply inside the share", async () => {
    const { client, reply } = await replyToSignedInVisitor();
    const [{ shareToken }] = await readFeed(server, client);
    await runMailJobs(server, client);
    expect((await server.mailbox.takeMail(client.email)).text).toContain(
      `/s/${shareToken}?assetId=${asset.id}&commentId=${reply.id}`,
    );
  });

  test("revoking the share removes a visitor's items", async () => {
    const { client, shareId } = await replyToSignedInVisitor();
    await server.db
      .update(shares)
      .set({ revokedAt: new Date() })
      .where(eq(shares.id, shareId));
    expect(await readFeed(server, client)).toEqual([]);
  });

  test("views merge into one notification, for the share's creator only", async () => {
    const visitor = await seedVisitor(studio, [asset], {
      createdBy: studio.admin.id,
    });
    await recordShareView(studio, visitor);
    await recordShareView(studio, visitor);
    expect(await readFeed(server, studio.admin)).toMatchObject([
      { type: 'share_view', targetName: 'Round 1', count: 2 },
    ]);
    expect(await readFeed(server, studio.member)).toEqual([]);
  });
});

describe('batches', () => {
  const uploadDocument = (options = {}) =>
    uploadFile(studio.member, studio.project.rootFolderId, DOCUMENT, options);

  test('the activity of 600 uploads gives each colleague one notification', async () => {
    const uploader = await findViewerByToken(
      server.services,
      studio.member.token,
    );
    for (const assetId of await seedFolder(studio, buildTakes(600))) {
      await server.db.transaction(tx =>
        recordActivity(
          { tx, projectId: studio.project.id, now: new Date() },
          uploader,
          { type: 'upload', assetId, versionNumber: 1 },
        ),
      );
    }
    expect(await readFeed(server, studio.admin)).toMatchObject([
      { type: 'upload', count: 600, targetName: 'Take 1' },
    ]);
    expect(await readFeed(server, studio.reviewer)).toMatchObject([
      { count: 600 },
    ]);
  });

  test('concurrent uploads are one notification', async () => {
    await Promise.all([uploadDocument(), uploadDocument(), uploadDocument()]);
    expect(await readFeed(server, studio.admin)).toMatchObject([
      { action: 'upload', count: 3 },
    ]);
  });

  test('an upload that starts after a pause is a new notification', async () => {
    await uploadDocument();
    server.clock.offsetMs = 10 * MINUTE_MS;
    await uploadDocument();
    expect(await readFeed(server, studio.admin)).toHaveLength(2);
  });

  test('a slow upload joins the batch that it started in', async () => {
    const { member, project } = studio;
    await uploadDocument();
    const { id } = await member.post('/uploads', {
      folderId: project.rootFolderId,
      name: 'Slow.pdf',
      sizeBytes: DOCUMENT.length,
    });
    server.clock.offsetMs = 10 * MINUTE_MS;
    await member.put(`/uploads/${id}/chunks/0`, DOCUMENT);
    await member.post(`/uploads/${id}/complete`, {
      checksum: computeDigest(computeDigest(DOCUMENT)),
    });
    expect(await readFeed(server, studio.admin)).toMatchObject([{ count: 2 }]);
  });

  test('a new version is not merged with new files', async () => {
    await uploadDocument({ assetId: await uploadDocument() });
    expect(await readFeed(server, studio.admin)).toMatchObject([
      { action: 'version' },
      { action: 'upload' },
    ]);
  });

  test('a bulk edit sent as two requests is one notification', async () => {
    const assetIds = await seedFolder(studio, buildTakes(6));
    for (const batch of [assetIds.slice(0, 3), assetIds.slice(3)]) {
      await studio.member.post(`/projects/${studio.project.id}/field-edits`, {
        targets: batch.map(assetId => ({ assetId })),
        patch: { status: 'needs_review' },
        updatedAt: new Date().toISOString(),
      });
    }
    expect(await readFeed(server, studio.reviewer)).toMatchObject([
      { action: 'needs_review', count: 6 },
    ]);
  });
});
