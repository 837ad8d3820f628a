import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_AVATAR_BYTES } from '../../../domain/schemas/account';
import { projects } from '../../../server/src/features/projects/tables';
import { createFolder } from '../../support/seedFolder';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  createEmail,
  createStudio,
  createUser,
  seedAsset,
  seedVisitor,
  TEST_PASSWORD,
  type TestUser,
} from '../../support/studio';
import {
  deleteAsset,
  postComment,
  setStatus,
  signInByMail,
} from '../../support/teamSteps';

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
    await postComment(studio.member, asset.id);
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
      comments: [{ authorName: null, text: 'Trim the tail.' }],
      decisions: [{ authorName: null, status: 'approved' }],
    });
  });
});

describe('deleting an account', () => {
  test('is refused for the last admin of a workspace that others use', async () => {
    const { admin } = await createStudio(server);
    await admin.post('/workspaces', { name: 'Private' });
    expect((await admin.send('DELETE', '/me')).body.code).toBe('last_admin');
    expect((await admin.get('/workspaces')).items).toHaveLength(2);
  });

  test('deletes a workspace that nobody else uses, with all its contents', async () => {
    const studio = await createStudio(server);
    const { admin, member, reviewer, workspace, project } = studio;
    const asset = await seedAsset(studio, {
      folderId: (await createFolder(studio, 'Footage')).id,
    });
    const visitor = await seedVisitor(studio, [asset], { createdBy: admin.id });
    await postComment(admin, asset.id, {
      parentId: (await postComment(visitor, asset.id)).id,
    });
    await setStatus(visitor, asset.id, 'approved');
    await deleteAsset(studio, (await seedAsset(studio)).id);
    await member.post(`/workspaces/${workspace.id}/leave`);
    await reviewer.post(`/workspaces/${workspace.id}/leave`);
    await admin.delete('/me');
    expect(await server.db.$count(projects, eq(projects.id, project.id))).toBe(
      0,
    );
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
