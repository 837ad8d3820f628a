import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { media } from '../../../server/src/features/media/tables';
import { webhooks } from '../../../server/src/features/webhooks/tables';
import { requestApproval } from '../../support/approvalSteps';
import { postComment } from '../../support/comments';
import { deleteProject, makePrivate } from '../../support/projectSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { createWebhook, startReceiver } from '../../support/scriptingSteps';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  addMember,
  createStudio,
  seedAsset,
  seedVisitor,
} from '../../support/studio';
import {
  getMemberId,
  setStatus,
  withdrawDecision,
} from '../../support/teamSteps';

const UNDO_EXPIRED_MS = 26_000;
const server = setUpTestServer({
  environment: { WORKER: 'off', WEBHOOK_ALLOW: '127.0.0.1' },
});
const studio = setUpStudio(server);
let receiver, asset;

beforeEach(async () => {
  receiver = await startReceiver();
  asset = await seedAsset(studio);
});

afterEach(async () => {
  await server.db.delete(webhooks);
  await receiver.stop();
});

const subscribe = (options = {}) =>
  createWebhook(studio, receiver.url, options);

/** Runs the jobs as if `elapsedMs` had passed. Returns every payload received so far. */
async function deliverEvents(elapsedMs = 0) {
  server.clock.offsetMs = elapsedMs;
  await runQueuedJobs(server, 'deliver_activities', 'send_webhook_deliveries');
  server.clock.offsetMs = 0;
  return receiver.requests.map(({ body }) => JSON.parse(body));
}

async function listDeliveries({ id }) {
  return (await studio.admin.get(`/webhooks/${id}/deliveries`)).items;
}

function uploadScript() {
  const path = `/projects/${studio.project.id}/files/a.txt?newVersion=true`;
  return studio.member.put(path, Buffer.from('Script'));
}

async function decideUndoably(status: string) {
  const undoId = randomUUID();
  await studio.reviewer.post(`/projects/${studio.project.id}/field-edits`, {
    undoId,
    updatedAt: new Date().toISOString(),
    targets: [{ assetId: asset.id }],
    patch: { status },
  });
  return undoId;
}

function undoDecision(undoId: string) {
  const path = `/projects/${studio.project.id}/field-edits/undo`;
  return studio.reviewer.post(path, { undoId });
}

describe('events', () => {
  test("a guest's comment is sent with a valid signature", async () => {
    const { secret } = await subscribe();
    const comment = await postComment(
      await seedVisitor(studio, [asset]),
      asset,
    );
    await deliverEvents();
    const [{ body, headers }] = receiver.requests;
    expect(new Webhook(secret).verify(body, headers)).toMatchObject({
      type: 'comment.created',
      data: {
        project: { name: 'Alpine spot' },
        actor: { name: 'Rae', isGuest: true },
        assets: [{ id: asset.id, versionNumber: 1 }],
        comment: { id: comment.id, text: 'A note' },
      },
    });
  });

  test('an upload and a new version have their own types', async () => {
    await subscribe();
    await uploadScript();
    const { versionId } = await uploadScript();
    expect(await deliverEvents()).toMatchObject([
      { type: 'asset.created' },
      { type: 'version.created', data: { assets: [{ versionId }] } },
    ]);
  });

  test('upload.processed waits for the previews', async () => {
    await subscribe({ events: ['upload.processed'] });
    await uploadScript();
    expect(await deliverEvents()).toEqual([]);
    await server.db.update(media).set({ processing: false });
    expect(await deliverEvents()).toMatchObject([{ type: 'upload.processed' }]);
  });

  test('decisions and settlements are sent in order once Undo has expired', async () => {
    const { id } = await requestApproval(
      studio.admin,
      [asset],
      [studio.reviewer],
    );
    await subscribe();
    await decideUndoably('approved');
    expect(await deliverEvents()).toEqual([]);
    await withdrawDecision(studio.reviewer, asset);
    expect(await deliverEvents()).toEqual([]);
    expect(await deliverEvents(UNDO_EXPIRED_MS)).toMatchObject([
      { type: 'decision.created', data: { decision: { status: 'approved' } } },
      {
        type: 'approval.settled',
        data: { request: { id, state: 'approved' } },
      },
      { type: 'decision.withdrawn' },
    ]);
  });

  test('the text format neutralizes chat markup', async () => {
    await subscribe({ format: 'text' });
    const { id } = await postComment(studio.member, asset, {
      text: '<!channel> @all\n[pay](x)',
    });
    expect(await deliverEvents()).toEqual([
      {
        text: [
          'Alpine spot: Mika Kim commented on Clip.mp4',
          '“‹!channel› @\u200ball [pay]\u200b(x)”',
          `${server.url}/app/projects/${asset.projectId}/assets/${asset.id}?commentId=${id}`,
        ].join('\n'),
      },
    ]);
  });
});

describe('undoing an objection', () => {
  beforeEach(() => subscribe({ events: ['approval.settled'] }));

  const listSentStates = async () =>
    (await deliverEvents(2 * UNDO_EXPIRED_MS)).map(
      ({ data }) => data.request.state,
    );

  async function objectAfterSignOff() {
    await requestApproval(studio.admin, [asset], [studio.reviewer]);
    await setStatus(studio.reviewer, asset.id, 'approved');
    return decideUndoably('rejected');
  }

  test('neither sends nor logs the earlier sign-off again', async () => {
    await undoDecision(await objectAfterSignOff());
    expect(await listSentStates()).toEqual(['approved']);
    const { items } = await studio.admin.get(
      `/projects/${studio.project.id}/activity`,
    );
    expect(items.filter(({ action }) => action === 'signed_off')).toHaveLength(
      1,
    );
  });

  test('sends the sign-off again once the objection has been sent', async () => {
    const undoId = await objectAfterSignOff();
    await deliverEvents(UNDO_EXPIRED_MS);
    server.clock.offsetMs = UNDO_EXPIRED_MS;
    await undoDecision(undoId);
    expect(await listSentStates()).toEqual([
      'approved',
      'changes_requested',
      'approved',
    ]);
  });

  test('sends a sign-off that the objection had blocked', async () => {
    const { admin, member, reviewer } = studio;
    await requestApproval(admin, [asset], [member, reviewer]);
    await setStatus(reviewer, asset.id, 'approved');
    const undoId = await decideUndoably('rejected');
    await setStatus(member, asset.id, 'approved');
    await undoDecision(undoId);
    expect(await listSentStates()).toEqual(['approved']);
  });
});

describe('nothing is sent for', () => {
  test('an undone decision and its settlement', async () => {
    await requestApproval(studio.admin, [asset], [studio.reviewer]);
    await subscribe();
    const undoId = await decideUndoably('approved');
    await deliverEvents();
    await undoDecision(undoId);
    expect(await deliverEvents(UNDO_EXPIRED_MS)).toEqual([]);
  });

  test('a Status that is no decision', async () => {
    await subscribe();
    await setStatus(studio.member, asset.id, 'needs_review');
    expect(await deliverEvents()).toEqual([]);
  });

  test('a comment that was deleted meanwhile', async () => {
    await subscribe();
    const { id } = await postComment(studio.member, asset);
    await studio.member.delete(`/comments/${id}`);
    expect(await deliverEvents()).toEqual([]);
  });

  test('an edit that adds a mention', async () => {
    const { id } = await postComment(studio.member, asset);
    await deliverEvents();
    await subscribe();
    await studio.member.patch(`/comments/${id}`, {
      text: '@Jo Ortiz look',
      mentionedUserIds: [studio.admin.id],
      updatedAt: new Date(),
    });
    expect(await deliverEvents()).toEqual([]);
  });

  test('a project that was deleted meanwhile', async () => {
    await subscribe();
    await postComment(studio.member, asset);
    await runQueuedJobs(server, 'deliver_activities');
    await deleteProject(studio);
    expect(await deliverEvents()).toEqual([]);
  });

  test('another workspace', async () => {
    await createWebhook(await createStudio(server), receiver.url);
    await postComment(studio.member, asset);
    expect(await deliverEvents()).toEqual([]);
  });

  test('a team-only comment, unless chosen', async () => {
    await subscribe({ format: 'text' });
    await subscribe({ includeTeamComments: true });
    await postComment(studio.member, asset, { audience: 'team' });
    expect(await deliverEvents()).toMatchObject([{ type: 'comment.created' }]);
  });

  test('a project that has become private, unless chosen', async () => {
    await subscribe({ format: 'text' });
    await subscribe({ includePrivateProjects: true });
    await postComment(studio.member, asset);
    await runQueuedJobs(server, 'deliver_activities');
    await makePrivate(studio);
    expect(await deliverEvents()).toMatchObject([{ type: 'comment.created' }]);
  });

  test("a demoted admin's webhook, until an admin turns it on", async () => {
    const { id } = await subscribe();
    const secondAdmin = await addMember(server, studio.project, 'admin');
    const memberId = await getMemberId(studio, studio.admin);
    await secondAdmin.patch(`/members/${memberId}`, { role: 'member' });
    await postComment(studio.member, asset);
    expect(await deliverEvents()).toEqual([]);
    await secondAdmin.patch(`/webhooks/${id}`, { enabled: true });
    await postComment(studio.member, asset);
    expect(await deliverEvents()).toHaveLength(1);
  });
});

describe('failures', () => {
  async function failFirstAttempt(status: number) {
    const webhook = await subscribe();
    receiver.status = status;
    await postComment(studio.member, asset);
    await deliverEvents();
    return webhook;
  }

  test('a delivery is retried with backoff under the same id', async () => {
    const webhook = await failFirstAttempt(503);
    expect(await deliverEvents(6000)).toHaveLength(2);
    expect(await deliverEvents(12_000)).toHaveLength(2);
    receiver.status = 204;
    await deliverEvents(70_000);
    const [delivery] = await listDeliveries(webhook);
    expect(delivery).toMatchObject({ state: 'delivered', attemptCount: 3 });
    expect(
      receiver.requests.map(({ headers }) => headers['webhook-id']),
    ).toEqual(Array(3).fill(delivery.id));
  });

  test('a delivery fails after nine attempts', async () => {
    const webhook = await failFirstAttempt(500);
    for (let day = 1; day <= 10; day += 1) {
      await deliverEvents(day * 86_400_000);
    }
    expect(await listDeliveries(webhook)).toMatchObject([
      { state: 'failed', attemptCount: 9, error: 'The receiver answered 500.' },
    ]);
  });

  test('410 turns the webhook off', async () => {
    await failFirstAttempt(410);
    expect(
      await studio.admin.get(`/workspaces/${studio.workspace.id}/webhooks`),
    ).toMatchObject({ items: [{ enabled: false, isFailing: true }] });
  });

  test('a redirect is not followed', async () => {
    const webhook = await failFirstAttempt(307);
    expect(receiver.requests).toHaveLength(1);
    expect((await listDeliveries(webhook))[0].error).toContain('redirects');
  });
});

describe('a loopback host that WEBHOOK_ALLOW does not name', () => {
  const getUnlistedUrl = () => receiver.url.replace('127.0.0.1', 'localhost');

  test('is refused for a new webhook', async () => {
    await expect(subscribe({ url: getUnlistedUrl() })).rejects.toThrow(
      'private_address',
    );
  });

  test('is refused in an edit', async () => {
    const { id } = await subscribe();
    await expect(
      studio.admin.patch(`/webhooks/${id}`, { url: getUnlistedUrl() }),
    ).rejects.toThrow('private_address');
  });

  test('is refused after the lookup', async () => {
    const { id } = await subscribe();
    await server.db
      .update(webhooks)
      .set({ url: getUnlistedUrl() })
      .where(eq(webhooks.id, id));
    const { error } = await studio.admin.post(`/webhooks/${id}/test`);
    expect(error).toContain('private network');
    expect(receiver.requests).toEqual([]);
  });
});
