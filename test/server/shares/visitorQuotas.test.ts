import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { like } from 'drizzle-orm';
import { range } from 'es-toolkit';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { WebSocket } from 'ws';
import {
  HOURLY_VISITOR_LIMITS,
  RESERVATIONS_PER_CLIENT,
  VISITOR_SOCKET_LIMITS,
} from '../../../server/src/features/access/visitorLimits';
import { NEW_VISITS_PER_CLIENT } from '../../../server/src/features/shares/visits';
import { rateLimits } from '../../../server/src/platform/tables';
import { sendComment } from '../../support/comments';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { seedAsset } from '../../support/studio';

const TRY_AGAIN_CLOSE_CODE = 1013;
const EXHAUSTED_POINTS = 1_000_000;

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

function sendName(actor) {
  return actor.send('PATCH', '/visit', { guestName: 'Sam' });
}

/** Uses up the reserved count of each visitor who has used any. */
function exhaustReservations(resource: string) {
  const { reserved } = HOURLY_VISITOR_LIMITS[resource];
  return setUsage(`per-visitor-reserved-${resource}`, reserved);
}

describe.each([
  ['comments', sendComment],
  ['attachments', sendAttachment],
  ['decisions', sendDecision],
])('%s', (resource, sendRequest) => {
  const { reserved, perVisitor, perClient } = HOURLY_VISITOR_LIMITS[resource];
  let asset, guest, otherGuest;

  beforeEach(async () => {
    ({ asset, guest, otherGuest } = await openTwoVisits());
    await sendRequest(guest, asset);
    await exhaustReservations(resource);
    await sendRequest(guest, asset);
  });

  const listStatuses = async () => [
    (await sendRequest(guest, asset)).status,
    (await sendRequest(otherGuest, asset)).status,
  ];

  test('a guest at the limit is refused, and another guest is not', async () => {
    await setUsage(`per-visitor-shared-${resource}`, perVisitor);
    expect(await listStatuses()).toEqual([429, 200]);
  });

  test("a guest keeps their reserved count when others have used up the address's allowance", async () => {
    await setUsage(`per-client-shared-${resource}`, perClient);
    expect(await listStatuses()).toEqual([429, 200]);
  });

  test('new visits from one address do not add reserved counts without bound', async () => {
    await setUsage(`per-client-shared-${resource}`, perClient);
    await setUsage(
      `per-client-reserved-${resource}`,
      reserved * RESERVATIONS_PER_CLIENT,
    );
    expect(await listStatuses()).toEqual([429, 429]);
  });
});

test("a comment that the share's limit refuses counts for no limit", async () => {
  const { perVisitor, perClient, perShare } = HOURLY_VISITOR_LIMITS.comments;
  const { asset, guest } = await openTwoVisits();
  await sendComment(guest, asset);
  await exhaustReservations('comments');
  await sendComment(guest, asset);
  await setUsage('per-visitor-shared-comments', perVisitor - 1);
  await setUsage('per-client-shared-comments', perClient - 1);
  await setUsage('per-share-shared-comments', perShare);
  const listCounters = () =>
    server.db.select().from(rateLimits).orderBy(rateLimits.key);
  const expectedCounters = await listCounters();
  expect((await sendComment(guest, asset)).status).toBe(429);
  expect(await listCounters()).toEqual(expectedCounters);
});

test("invitees use none of each other's allowance", async () => {
  const asset = await seedAsset(studio);
  const share = await createShare(studio, [asset], {
    visibility: 'invite',
    invitees: [studio.reviewer.email],
  });
  const invitee = await openVisit(studio.reviewer, share);
  await sendComment(invitee, asset);
  await setUsage('per-client', EXHAUSTED_POINTS);
  await setUsage('per-share', EXHAUSTED_POINTS);
  expect((await sendComment(invitee, asset)).status).toBe(200);
});

test('a route with no quota of its own is bounded too', async () => {
  const { asset, guest } = await openTwoVisits();
  const { body: comment } = await sendComment(guest, asset);
  await exhaustReservations('writes');
  await sendName(guest);
  await setUsage('per-visitor-shared-writes', EXHAUSTED_POINTS);
  const path = `/comments/${comment.id}`;
  expect((await guest.send('PATCH', path, { text: 'New' })).status).toBe(429);
  expect((await guest.send('DELETE', path)).status).toBe(429);
});

test("an address's new visits are bounded, and its earlier visits still resume", async () => {
  const share = await createShare(studio, [await seedAsset(studio)]);
  const { token } = await openVisit(server.anonymous, share);
  await setUsage(NEW_VISITS_PER_CLIENT.name, NEW_VISITS_PER_CLIENT.maxAttempts);
  const sendVisit = body =>
    server.anonymous.send('POST', `/share-links/${share.token}/visits`, body);
  expect((await sendVisit({})).status).toBe(429);
  expect((await sendVisit({ visitToken: token })).status).toBe(200);
});

test('a bulk decision counts once for each file', async () => {
  const { asset, guest } = await openTwoVisits();
  await sendDecision(guest, asset);
  await exhaustReservations('decisions');
  await sendDecision(guest, asset);
  const { perVisitor } = HOURLY_VISITOR_LIMITS.decisions;
  await setUsage('per-visitor-shared-decisions', perVisitor - 1);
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

async function openSocket() {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return socket;
}

/** Resolves to "ready", or to the close code. */
async function authenticateSocket({ token }) {
  const socket = await openSocket();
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

test('a socket that never authenticates gives way to a new one', async () => {
  const { perClient } = VISITOR_SOCKET_LIMITS;
  VISITOR_SOCKET_LIMITS.perClient = 2;
  onTestFinished(() => {
    VISITOR_SOCKET_LIMITS.perClient = perClient;
  });
  const idleSockets = [await openSocket(), await openSocket()];
  expect(await authenticateSocket(studio.member)).toBe('ready');
  await expect
    .poll(() => idleSockets.map(socket => socket.readyState))
    .toEqual([WebSocket.CLOSED, WebSocket.OPEN]);
});
