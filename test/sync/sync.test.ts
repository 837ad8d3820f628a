import { setImmediate } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { assets } from '../../server/src/features/assets/tables';
import { writeProject } from '../../server/src/features/writing/writeProject';
import { members } from '../../server/src/features/workspaces/tables';
import { describeSubject } from '../../src/features/connection/describeEdit';
import { searchCachedItems } from '../../src/features/search/searchCachedItems';
import {
  getAccountScope,
  SessionManager,
} from '../../src/shared/api/sessionManager';
import { getProjectScope } from '../../src/sync/dependencies';
import { selectAssetComments, selectAssets } from '../../src/sync/selectors';
import { postComment } from '../support/comments';
import { createItemClient } from '../support/itemSteps';
import { createMemoryTokenStore } from '../support/memoryStores';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  createStudio,
  seedAsset,
  TEST_PASSWORD,
  updateProjectRow,
} from '../support/studio';
import { uploadNamedFile } from '../support/versions';
import {
  queueComment,
  queueFieldEdit,
  startTestDevice,
} from './support/testDevice';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
let studio;
let asset;

beforeEach(async () => {
  studio = await createStudio(server);
  asset = await seedAsset(studio);
});

async function openDevice(user, options?) {
  const device = await startTestDevice(user, options);
  await device.sync.pullProject(asset.projectId);
  return device;
}

async function openOfflineDevice(user, options?) {
  const device = await openDevice(user, options);
  device.network.isOffline = true;
  return device;
}

async function reconnectDevice(device) {
  device.network.isOffline = false;
  await device.sync.refreshAll();
}

async function signInAgain(device, user) {
  const session = await server.anonymous.post('/auth/login', {
    email: user.email,
    password: TEST_PASSWORD,
  });
  await device.sessionManager.startSession(server.url, session);
  await device.sync.refreshAll();
}

const getDeviceAsset = device =>
  selectAssets(device.getState(), asset.projectId).get(asset.id);
const getDeviceComments = device =>
  selectAssetComments(device.getState(), asset.projectId, asset.id);
const listServerTexts = async () =>
  (await studio.admin.get(`/assets/${asset.id}/comments`)).items.map(
    comment => comment.text,
  );

describe('offline', () => {
  test('edits show as pending after a restart with no connection', async () => {
    const device = await openOfflineDevice(studio.member);
    await queueFieldEdit(device, asset, { rating: 4 });
    await queueComment(device, asset, 'On the plane');
    await device.restart();
    await device.sync.pullProject(asset.projectId);
    expect(getDeviceAsset(device).rating).toBe(4);
    expect(getDeviceComments(device)).toMatchObject([
      { text: 'On the plane', isPending: true },
    ]);
  });

  test('a project with a queued edit is in memory after a restart, before it is opened', async () => {
    const device = await openOfflineDevice(studio.member);
    await queueFieldEdit(device, asset, { rating: 4 });
    await device.restart();
    expect(getDeviceAsset(device)).toMatchObject({ id: asset.id });
  });

  test('edits replay in order', async () => {
    const device = await openOfflineDevice(studio.member);
    for (const text of ['first', 'second', 'third']) {
      await queueComment(device, asset, text);
    }
    await reconnectDevice(device);
    expect(await listServerTexts()).toEqual(['first', 'second', 'third']);
  });

  test('an earlier offline edit loses to a later one, even from a device whose clock is ahead', async () => {
    const device = await openOfflineDevice(studio.member, {
      clockSkewMs: 86_400_000,
    });
    await queueFieldEdit(device, asset, { status: 'in_progress', rating: 2 });
    server.clock.offsetMs = 60_000;
    await studio.admin.patch(`/assets/${asset.id}`, {
      status: 'approved',
      updatedAt: server.clock.now(),
    });
    await reconnectDevice(device);
    expect(getDeviceAsset(device)).toMatchObject({
      status: 'approved',
      rating: 2,
    });
  });

  test('a refused edit is kept with its reason and does not block the queue', async () => {
    const device = await openOfflineDevice(studio.reviewer);
    await queueFieldEdit(device, asset, { rating: 5 });
    await queueComment(device, asset, 'Still sent');
    await reconnectDevice(device);
    await device.restart();
    expect(device.getState().refusedEdits).toMatchObject([
      { patch: { rating: 5 }, refusal: 'Only the team can change this field.' },
    ]);
    expect(await listServerTexts()).toEqual(['Still sent']);
  });

  test('a refused edit names its deleted asset', async () => {
    const device = await openOfflineDevice(studio.reviewer);
    await queueComment(device, asset, 'Too late');
    await createItemClient(studio).delete([asset]);
    await reconnectDevice(device);
    await device.restart();
    const [edit] = device.getState().refusedEdits;
    expect(describeSubject(edit, undefined)).toBe(asset.name);
  });

  test('a posted comment whose repeat is refused is not listed as unsent', async () => {
    const device = await openOfflineDevice(studio.reviewer);
    await queueComment(device, asset, 'Reply lost');
    const [{ request }] = device.getState().queue;
    await studio.reviewer.post(`/assets/${asset.id}/comments`, request);
    await updateProjectRow(studio, { archived: true });
    await reconnectDevice(device);
    expect(device.getState()).toMatchObject({ queue: [], refusedEdits: [] });
  });

  test('a refused comment stays queued until a pull shows whether it was posted', async () => {
    const device = await openOfflineDevice(studio.reviewer);
    await queueComment(device, asset, 'Reply lost');
    await updateProjectRow(studio, { archived: true });
    device.api.http.interceptors.request.use(config =>
      config.url.endsWith('/changes')
        ? Promise.reject(new Error('Network Error'))
        : config,
    );
    await reconnectDevice(device);
    expect(device.getState().queue).toHaveLength(1);
  });

  test('cached search gives the same results as the server', async () => {
    const folder = await studio.admin.post('/folders', {
      parentId: asset.folderId,
      name: 'Alpine café',
    });
    await seedAsset(studio, { name: 'Alpine.mov', folderId: folder.id });
    const cut = await seedAsset(studio, { name: 'Cut_v1.mov' });
    await uploadNamedFile(studio, 'Alpine_v2.mov', cut);
    await studio.admin.patch(`/assets/${asset.id}`, {
      addTags: ['subalpine'],
      updatedAt: new Date(),
    });
    const { id } = await postComment(studio.admin, asset, {
      text: 'More alpine',
      timecodeMs: 3000,
    });
    await postComment(studio.member, asset, {
      text: 'Alpine it is',
      parentId: id,
    });
    const device = await openOfflineDevice(studio.member);
    await device.restart();
    await device.sync.loadCachedProjects();
    const { items } = await studio.member.get(
      '/search?q=ALPINE&includeComments=true',
    );
    expect(items).toHaveLength(7);
    expect(searchCachedItems(device.getState(), { q: 'ALPINE' })).toMatchObject(
      items,
    );
  });
});

describe('live', () => {
  test("another user's edit arrives without a pull", async () => {
    const device = await openDevice(studio.reviewer);
    await studio.admin.patch(`/assets/${asset.id}`, {
      rating: 3,
      updatedAt: new Date(),
    });
    await expect.poll(() => getDeviceAsset(device).rating).toBe(3);
  });

  test('changes made while the server was down arrive after it returns', async () => {
    const device = await openDevice(studio.member);
    await server.restartApi(() =>
      writeProject(
        server.services,
        { projectId: asset.projectId, event: 'field.updated' },
        ({ tx, revision }) =>
          tx
            .update(assets)
            .set({ rating: 2, revision })
            .where(eq(assets.id, asset.id)),
      ),
    );
    await expect.poll(() => getDeviceAsset(device).rating).toBe(2);
  });

  test('losing access clears the project from memory and from the store', async () => {
    const device = await openDevice(studio.reviewer);
    await server.db
      .delete(members)
      .where(eq(members.userId, studio.reviewer.id));
    await device.sync.refreshOverview();
    expect(getDeviceAsset(device)).toBeUndefined();
    expect(
      await device.records.readScope(
        `${device.storageScope}/${getProjectScope(asset.projectId)}`,
      ),
    ).toEqual([]);
  });
});

describe('session', () => {
  test('concurrent 401s share one refresh', async () => {
    const device = await openDevice(studio.member);
    const refreshTokens = [];
    device.sessionManager.store.subscribe(({ account }) =>
      refreshTokens.push(account.refreshToken),
    );
    server.clock.offsetMs = 20 * 60_000;
    await queueComment(device, asset, 'After expiry');
    await device.sync.refreshAll();
    expect(refreshTokens).toHaveLength(1);
    expect(device.getState().queue).toEqual([]);
  });

  test('a network failure does not expire the session', async () => {
    const device = await openDevice(studio.member);
    await server.restartApi(async () => {
      const { credentials } = device.api;
      await expect(
        credentials.renewToken(credentials.getToken()),
      ).rejects.toMatchObject({ code: 'unreachable' });
    });
    expect(device.sessionManager.store.getState().isExpired).toBe(false);
  });

  test('a refresh does not restore a session that another tab signed out of', async () => {
    const tokens = createMemoryTokenStore();
    const sessionManager = new SessionManager(tokens);
    await sessionManager.startSession(server.url, studio.member.session);
    const credentials = sessionManager.createCredentials(
      getAccountScope(sessionManager.store.getState().account),
    );
    await tokens.clearTokens();
    await expect(
      credentials.renewToken(credentials.getToken()),
    ).rejects.toMatchObject({ status: 401 });
    expect(await tokens.readTokens()).toBeNull();
  });

  test('a late refresh reply does not replace a newer session', async () => {
    const { api, sessionManager } = await openDevice(studio.member);
    const newSession = { ...studio.member.session, refreshToken: 'newer' };
    const renewal = api.credentials.renewToken(api.credentials.getToken());
    await setImmediate();
    await sessionManager.startSession(server.url, newSession);
    await renewal;
    expect(sessionManager.store.getState().account).toMatchObject(newSession);
  });

  describe('after a refused refresh', () => {
    let device;

    beforeEach(async () => {
      device = await openOfflineDevice(studio.member);
      await queueComment(device, asset, 'Queued');
      await studio.member.post('/auth/logout');
      await reconnectDevice(device);
    });

    test('signing in again sends the queued edits', async () => {
      expect(device.sessionManager.store.getState().isExpired).toBe(true);
      await signInAgain(device, studio.member);
      expect(await listServerTexts()).toEqual(['Queued']);
    });

    test('another account never sends them', async () => {
      await signInAgain(device, studio.admin);
      expect(await listServerTexts()).toEqual([]);
      expect(device.getState().queue).toHaveLength(1);
    });
  });
});
