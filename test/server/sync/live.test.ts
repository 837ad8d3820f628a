import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { UNAUTHORIZED_CLOSE_CODE } from '../../../domain/schemas/sync';
import { sendMessage } from '../../../server/src/features/live/connection';
import { members } from '../../../server/src/features/workspaces/tables';
import { subscribeToProject } from '../../support/liveClient';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { seedAsset, seedVisitor } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let asset;

beforeEach(async () => {
  asset = await seedAsset(studio);
});

const subscribe = actor => subscribeToProject(actor, studio.project.id);
const postComment = fields =>
  studio.admin.post(`/assets/${asset.id}/comments`, {
    id: randomUUID(),
    ...fields,
  });

test('comment.created carries the comment', async () => {
  const client = await subscribe(studio.reviewer);
  await postComment({ text: 'Too dark' });
  expect(
    (await client.waitForMessage('comment.created')).changes.page.comments,
  ).toMatchObject([{ text: 'Too dark' }]);
});

test('asset.created carries the asset', async () => {
  const client = await subscribe(studio.member);
  await seedAsset(studio, { name: 'New.mov' });
  expect(
    (await client.waitForMessage('asset.created')).changes.page.assets,
  ).toMatchObject([{ name: 'New.mov' }]);
});

test('a team-only comment causes no event for a reviewer', async () => {
  const client = await subscribe(studio.reviewer);
  await postComment({ text: 'Internal', audience: 'team' });
  await studio.admin.patch(`/assets/${asset.id}`, {
    rating: 1,
    updatedAt: new Date(),
  });
  await client.waitForMessage('field.updated');
  expect(JSON.stringify(client.messages)).not.toMatch(
    /Internal|comment\.created/,
  );
});

test('an unsubscribed socket gets no further records', async () => {
  const client = await subscribe(studio.member);
  const witness = await subscribe(studio.member);
  const exchangePing = () => {
    client.messages.length = 0;
    client.socket.send(JSON.stringify({ type: 'ping' }));
    return client.waitForMessage('pong');
  };
  client.socket.send(
    JSON.stringify({ type: 'unsubscribe', projectId: studio.project.id }),
  );
  await exchangePing();
  const onMessage = vi.fn();
  client.socket.on('message', data => onMessage(JSON.parse(data).type));
  await postComment({ text: 'Too dark' });
  await witness.waitForMessage('comment.created');
  await exchangePing();
  expect(onMessage).not.toHaveBeenCalledWith('comment.created');
});

test('a removed member gets no further records', async () => {
  const client = await subscribe(studio.member);
  await server.db.delete(members).where(eq(members.userId, studio.member.id));
  client.messages.length = 0;
  await postComment({ text: 'After removal' });
  await client.waitForMessage('overview.changed');
  expect(JSON.stringify(client.messages)).not.toContain('After removal');
});

test('signing out closes an idle socket', async () => {
  const client = await subscribe(studio.member);
  await studio.member.post('/auth/logout');
  expect(await client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test("a share's expiry closes its visitor's socket", async () => {
  const visitor = await seedVisitor(studio, [asset], {
    expiresAt: new Date(Date.now() + 3_600_000),
  });
  const client = await subscribe(visitor);
  server.clock.offsetMs = 3_600_000;
  expect(await client.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
});

test('a malformed message closes the socket', async () => {
  const client = await subscribe(studio.member);
  client.socket.send('{not json');
  expect(await client.closed).toBe(1008);
});

test('a client with megabytes of unread messages is dropped', () => {
  const socket = {
    bufferedAmount: 5 * 1024 * 1024,
    send: vi.fn(),
    terminate: vi.fn(),
  };
  sendMessage(socket, { type: 'pong' });
  expect(socket.terminate).toHaveBeenCalled();
  expect(socket.send).not.toHaveBeenCalled();
});

test('a large audience is told to reload its overview once per interval', async () => {
  const [client] = await Promise.all(
    range(20).map(() => subscribe(studio.reviewer)),
  );
  const countEvents = type =>
    client.messages.filter(message => message.type === type).length;
  async function waitForEvents(type, count) {
    while (countEvents(type) < count) {
      await once(client.socket, 'message');
    }
  }
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });

  for (const count of [1, 2, 3]) {
    await seedAsset(studio);
    await waitForEvents('asset.created', count);
  }
  await waitForEvents('overview.changed', 1);
  expect(countEvents('overview.changed')).toBe(1);
  vi.advanceTimersByTime(1000);
  await waitForEvents('overview.changed', 2);
});
