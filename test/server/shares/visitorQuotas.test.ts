import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { like } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import {
  HOURLY_VISITOR_LIMITS,
  VISITOR_SOCKET_LIMITS,
} from '../../../server/src/features/access/visitorLimits';
import { rateLimits } from '../../../server/src/platform/tables';
import { sendComment } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';

const TRY_AGAIN_CLOSE_CODE = 1013;

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);

async function openTwoVisits() {
  const asset = await seedAsset(studio);
  const share = await createShare(studio, [asset]);
  return {
    asset,
    guest: await openNamedVisit(server.anonymous, share, 'Rae'),
    otherGuest: await openNamedVisit(server.anonymous, share, 'Noor'),
  };
}

function setUsage(limitName: string, points: number) {
  return server.db
    .update(rateLimits)
    .set({ points })
    .where(like(rateLimits.key, `${limitName}%`));
}

function sendAttachment(actor, asset) {
  const path = `/assets/${asset.id}/attachments/${randomUUID()}`;
  return actor.send('PUT', path, Buffer.from('Notes'));
}

function sendDecision(actor, asset) {
  const body = { status: 'approved', updatedAt: new Date().toISOString() };
  return actor.send('PATCH', `/assets/${asset.id}`, body);
}

describe.each([
  ['comments', sendComment],
  ['attachments', sendAttachment],
  ['decisions', sendDecision],
])('%s', (resource, sendRequest) => {
  const { perVisitor, perClient } = HOURLY_VISITOR_LIMITS[resource];

  test('a guest at the limit is refused, and another guest is not', async () => {
    const { asset, guest, otherGuest } = await openTwoVisits();
    await sendRequest(guest, asset);
    await setUsage(`per-visitor-${resource}`, perVisitor);
    await setUsage(`per-client-${resource}`, perClient - 1);
    expect((await sendRequest(guest, asset)).status).toBe(429);
    expect((await sendRequest(otherGuest, asset)).status).toBe(200);
  });

  test("a new visit does not reset the client's limit", async () => {
    const { asset, guest, otherGuest } = await openTwoVisits();
    await sendRequest(guest, asset);
    await setUsage(`per-client-${resource}`, perClient);
    expect((await sendRequest(otherGuest, asset)).status).toBe(429);
  });
});

test("a comment that the share's limit refuses counts for no other limit", async () => {
  const { perVisitor, perClient, perShare } = HOURLY_VISITOR_LIMITS.comments;
  const { asset, guest } = await openTwoVisits();
  await sendComment(guest, asset);
  await setUsage('per-visitor-comments', perVisitor - 1);
  await setUsage('per-client-comments', perClient - 1);
  await setUsage('per-share-comments', perShare);
  expect((await sendComment(guest, asset)).status).toBe(429);
  await setUsage('per-share-comments', 0);
  expect((await sendComment(guest, asset)).status).toBe(200);
});

test('a bulk decision counts once for each file', async () => {
  const { asset, guest } = await openTwoVisits();
  await sendDecision(guest, asset);
  const { perVisitor } = HOURLY_VISITOR_LIMITS.decisions;
  await setUsage('per-visitor-decisions', perVisitor - 1);
  const reply = await guest.send(
    'POST',
    `/projects/${asset.projectId}/field-edits`,
    {
      targets: [{ assetId: asset.id }, { assetId: randomUUID() }],
      patch: { status: 'rejected' },
      updatedAt: new Date().toISOString(),
    },
  );
  expect(reply.status).toBe(429);
});

/** Resolves to "ready", or to the close code. */
async function authenticateSocket({ token }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  return new Promise(resolve =>
    socket.on('message', () => resolve('ready')).on('close', resolve),
  );
}

test("a guest's socket past the limit is closed, and another guest's is not", async () => {
  const { guest, otherGuest } = await openTwoVisits();
  const outcomes = await Promise.all(
    range(VISITOR_SOCKET_LIMITS.perVisitor + 1).map(() =>
      authenticateSocket(guest),
    ),
  );
  expect(outcomes.filter(outcome => outcome !== 'ready')).toEqual([
    TRY_AGAIN_CLOSE_CODE,
  ]);
  expect(await authenticateSocket(otherGuest)).toBe('ready');
});
