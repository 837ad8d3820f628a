import { expect, test, vi } from 'vitest';
import { fetchVisit } from '../../../src/features/share-viewer/api/visitApi';
import { VisitSession } from '../../../src/features/share-viewer/visitSession';
import { ApiClient } from '../../../src/shared/api/apiClient';
import { PreferenceStore } from '../../../src/shared/preferences/preferenceStore';
import { OVERVIEW_SCOPE } from '../../../src/sync/dependencies';
import {
  createMemoryPreferenceStorage,
  createMemoryRecordStore,
} from '../../support/memoryStores';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { createStudio, seedAsset } from '../../support/studio';

const server = setUpTestServer({ environment: { WORKER: 'off' } });

/** A device that has opened a new share once. */
async function visitNewShare() {
  const studio = await createStudio(server);
  const asset = await seedAsset(studio);
  const share = await createShare(studio, [asset]);
  const options = {
    token: share.token,
    gateApi: new ApiClient(server.url),
    storageScope: 'guest',
    preferences: new PreferenceStore(createMemoryPreferenceStorage()),
    records: createMemoryRecordStore(),
    clearImageCache: vi.fn(),
  };
  const openSession = async () => {
    const session = new VisitSession(options);
    await session.openLink();
    return session;
  };
  const openLink = async () => (await openSession()).store.getState();
  await openLink();
  return {
    ...options,
    openSession,
    openLink,
    versionId: asset.versionId,
    readRecipients: async () =>
      (await studio.admin.get(`/shares/${share.id}`)).recipients,
    enableWatermark: () =>
      studio.admin.patch(`/shares/${share.id}`, { watermark: true }),
    revokeShare: () => studio.admin.post(`/shares/${share.id}/revoke`),
  };
}

test('a share that was opened before opens with no connection', async () => {
  const { openLink } = await visitNewShare();
  await server.restartApi(async () => {
    expect((await openLink()).visit.page.title).toBe('Round 1');
  });
});

test('a closed gate clears the image cache once', async () => {
  const { openLink, revokeShare, clearImageCache } = await visitNewShare();
  await revokeShare();
  await openLink();
  await openLink();
  expect(clearImageCache).toHaveBeenCalledOnce();
});

test('a visit that version 1.0 stored resumes with a signing grant', async () => {
  const { openLink, preferences } = await visitNewShare();
  const { visit } = await openLink();
  await preferences.writeValue('guest/visit', {
    visitToken: visit.visitToken,
    lastVisit: { ...visit, mediaGrant: 'visitor_1.signature' },
  });
  expect((await openLink()).visit.mediaGrant).toBe(visit.mediaGrant);
});

test('a closed gate leaves nothing of the share on the device', async () => {
  const { openLink, revokeShare, records, preferences } = await visitNewShare();
  const cacheScope = `guest/${OVERVIEW_SCOPE}`;
  await records.writeBatch(cacheScope, {
    put: [{ key: 'overview', value: 'Round 1' }],
  });
  await revokeShare();
  expect(await openLink()).toMatchObject({
    visit: null,
    error: { code: 'share_revoked' },
  });
  expect(await records.readScope(cacheScope)).toEqual([]);
  expect(JSON.stringify(preferences.store.getState())).not.toContain('Round 1');
});

test('a name correction that was not sent survives a reload', async () => {
  const { openSession } = await visitNewShare();
  const session = await openSession();
  await session.setGuestName('Rea');
  await session.refreshVisit();
  await session.setGuestName('Rae');
  const { api } = await openSession();
  expect((await fetchVisit(api)).author.authorName).toBe('Rae');
});

test('signing out with no connection removes the guest from the device', async () => {
  const { openSession, openLink } = await visitNewShare();
  const session = await openSession();
  await session.setGuestName('Rae');
  await session.refreshVisit();
  await server.restartApi(() => session.signOut());
  expect((await openLink()).visit.author.authorName).toBeNull();
});

test('a request after signing out does not reopen the share', async () => {
  const session = await (await visitNewShare()).openSession();
  await session.signOut();
  await session.refreshVisit();
  expect(session.store.getState().visit).toBeNull();
});

test('what was played with no connection is reported after a restart', async () => {
  const { openSession, versionId, readRecipients } = await visitNewShare();
  const { playbackReporter } = await openSession();
  await server.restartApi(async () => {
    playbackReporter.addRange({ versionId, startMs: 0, endMs: 30_000 });
    await playbackReporter.flushRanges();
  });
  await (await openSession()).playbackReporter.flushRanges();
  expect(await readRecipients()).toMatchObject([{ playedFraction: 0.5 }]);
});

test('a new watermark clears the image cache once', async () => {
  const { openLink, enableWatermark, clearImageCache } = await visitNewShare();
  await enableWatermark();
  await openLink();
  await openLink();
  expect(clearImageCache).toHaveBeenCalledOnce();
});

test('a name that a watermarked share did not receive is not kept', async () => {
  const { openSession, openLink, enableWatermark } = await visitNewShare();
  await enableWatermark();
  const session = await openSession();
  await server.restartApi(() =>
    expect(session.setGuestName('Rae')).rejects.toThrow(),
  );
  expect((await openLink()).visit.author.authorName).toBeNull();
});
