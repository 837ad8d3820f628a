import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_AVATAR_BYTES } from '../../../domain/schemas/account';
import { sessions } from '../../../server/src/features/auth/tables';
import { users } from '../../../server/src/features/users/tables';
import { postComment } from '../../support/comments';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  createEmail,
  createStudio,
  createUser,
  seedAsset,
  TEST_PASSWORD,
  type TestUser,
} from '../../support/studio';
import { setStatus, signInByMail } from '../../support/teamSteps';

const server = setUpTestServer();
const NEW_PASSWORD = 'a brand new password';

describe('password', () => {
  const signInWithPassword = (email, password) =>
    server.anonymous.send('POST', '/auth/login', { email, password });

  test('a first password needs no current one, and matches in any Unicode form', async () => {
    const user = await signInByMail(server.url, server.mailbox, createEmail());
    await user.put('/me/password', {
      password: 'crème brûlée'.normalize('NFD'),
    });
    expect((await signInWithPassword(user.email, 'crème brûlée')).status).toBe(
      200,
    );
  });

  test.each([
    ['no current password', { password: NEW_PASSWORD }, 'proof_required'],
    [
      'a wrong current password',
      { password: NEW_PASSWORD, currentPassword: 'wrong' },
      'invalid_credentials',
    ],
    [
      'fewer than 8 characters',
      { password: 'short', currentPassword: TEST_PASSWORD },
      'invalid_input',
    ],
  ])('a change with %s is refused', async (_name, body, expectedCode) => {
    const user = await createUser(server);
    expect((await user.send('PUT', '/me/password', body)).body.code).toBe(
      expectedCode,
    );
  });

  test('a reset after signing in by mail ends only the other sessions', async () => {
    const oldSession = await createUser(server);
    const newSession = await signInByMail(
      server.url,
      server.mailbox,
      oldSession.email,
    );
    await newSession.put('/me/password', { password: NEW_PASSWORD });
    expect((await oldSession.send('GET', '/me')).status).toBe(401);
    expect((await newSession.send('GET', '/me')).status).toBe(200);
  });

  /** Commits a password reset once `sendRequest` is waiting for its row lock. */
  async function sendDuringReset(user, sendRequest) {
    let reply;
    await server.db.transaction(async tx => {
      await tx
        .update(users)
        .set({ passwordHash: 'replaced' })
        .where(eq(users.id, user.id));
      await tx.delete(sessions).where(eq(sessions.userId, user.id));
      reply = sendRequest();
      await expect
        .poll(() =>
          server.db.execute(
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          ),
        )
        .toMatchObject({ rowCount: 1 });
    });
    return reply;
  }

  test('a sign-in with the old password does not outlast a concurrent reset', async () => {
    const user = await createUser(server);
    const reply = await sendDuringReset(user, () =>
      signInWithPassword(user.email, TEST_PASSWORD),
    );
    expect(reply.body.code).toBe('invalid_credentials');
  });

  test('a change from an old session does not overwrite a concurrent reset', async () => {
    const user = await createUser(server);
    const reply = await sendDuringReset(user, () =>
      user.send('PUT', '/me/password', {
        password: NEW_PASSWORD,
        currentPassword: TEST_PASSWORD,
      }),
    );
    expect(reply.status).toBe(401);
  });

  test("another session's refused changes do not block a reset", async () => {
    const oldSession = await createUser(server);
    const body = { password: NEW_PASSWORD };
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await oldSession.send('PUT', '/me/password', body);
    }
    const newSession = await signInByMail(
      server.url,
      server.mailbox,
      oldSession.email,
    );
    expect((await newSession.send('PUT', '/me/password', body)).status).toBe(
      200,
    );
  });

  test('signing in by mail allows a reset for only 15 minutes', async () => {
    const { session } = await signInByMail(
      server.url,
      server.mailbox,
      (await createUser(server)).email,
    );
    server.clock.offsetMs = 16 * 60_000;
    const { accessToken } = await server.anonymous.post(
      '/auth/refresh',
      session,
    );
    const reply = await server.anonymous.send(
      'PUT',
      '/me/password',
      { password: NEW_PASSWORD },
      { Authorization: `Bearer ${accessToken}` },
    );
    expect(reply.body.code).toBe('proof_required');
  });
});

test("a new account's workspace takes its owner's name", async () => {
  const user = await signInByMail(server.url, server.mailbox, createEmail());
  await user.patch('/me', { displayName: 'Noor' });
  expect((await user.get('/workspaces')).items).toMatchObject([
    { name: "Noor's workspace" },
  ]);
});

test('signing out everywhere ends every session', async () => {
  const firstSession = await createUser(server);
  const secondSession = await signInByMail(
    server.url,
    server.mailbox,
    firstSession.email,
  );
  await secondSession.post('/auth/logout-all');
  expect((await firstSession.send('GET', '/me')).status).toBe(401);
  expect((await secondSession.send('GET', '/me')).status).toBe(401);
});

describe('names on cached records', () => {
  /** The member comments and approves. `readChanges` lists what a synced device gets afterwards. */
  async function seedAuthoredRecords() {
    const studio = await createStudio(server);
    const asset = await seedAsset(studio);
    await postComment(studio.member, asset);
    await setStatus(studio.member, asset.id, 'approved');
    const path = `/projects/${studio.project.id}/changes`;
    const { cursor } = await studio.admin.get(path);
    return {
      member: studio.member,
      readChanges: () => studio.admin.get(`${path}?cursor=${cursor}`),
    };
  }

  test('a new name is sent with the comments and decisions', async () => {
    const { member, readChanges } = await seedAuthoredRecords();
    await member.patch('/me', { displayName: 'Mika Park' });
    await expect.poll(readChanges).toMatchObject({
      comments: [{ authorName: 'Mika Park' }],
      decisions: [{ authorName: 'Mika Park' }],
    });
  });

  test("a deleted account's comments and decisions stay, without the name", async () => {
    const { member, readChanges } = await seedAuthoredRecords();
    await member.delete('/me');
    await expect.poll(readChanges).toMatchObject({
      comments: [{ authorName: null, text: 'A note' }],
      decisions: [{ authorName: null, status: 'approved' }],
    });
  });
});

describe('photo', () => {
  const createPhoto = () =>
    sharp({
      create: { width: 800, height: 400, channels: 3, background: 'teal' },
    })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

  async function uploadPhoto(user: TestUser, bytes: Buffer) {
    await user.put('/me/avatar', bytes);
    await expect
      .poll(() => user.get('/me'))
      .toMatchObject({ avatarProcessing: false });
    return user.get('/me');
  }

  test('is shown to colleagues small, upright and without metadata', async () => {
    const { admin, member } = await createStudio(server);
    await uploadPhoto(member, await createPhoto());
    const { avatarUrl } = (await admin.get('/overview')).people.find(
      person => person.id === member.id,
    );
    const metadata = await sharp(
      await (await fetch(avatarUrl)).arrayBuffer(),
    ).metadata();
    expect(metadata).toMatchObject({ width: 160, height: 320 });
    expect(metadata.exif).toBeUndefined();
  });

  test('removing it deletes its files', async () => {
    const user = await createUser(server);
    const avatarId = (await uploadPhoto(user, await createPhoto())).avatarUrl
      .split('/')
      .at(-2);
    await user.delete('/me/avatar');
    await expect
      .poll(async () =>
        (await readdir(server.storageDirectory, { recursive: true })).join(),
      )
      .not.toContain(avatarId);
  });

  test('a damaged picture is reported', async () => {
    const profile = await uploadPhoto(
      await createUser(server),
      (await createPhoto()).subarray(0, 200),
    );
    expect(profile).toMatchObject({
      avatarUrl: null,
      avatarError: expect.stringContaining("couldn't be read"),
    });
  });

  test.each([
    ['that is empty', Buffer.alloc(0), 400],
    ['that is no picture', Buffer.from('%PDF-1.4'), 400],
    ['over 25 MB', Buffer.alloc(MAX_AVATAR_BYTES + 1), 413],
  ])('a file %s is refused', async (_name, bytes, expectedStatus) => {
    const user = await createUser(server);
    expect((await user.send('PUT', '/me/avatar', bytes)).status).toBe(
      expectedStatus,
    );
  });
});
