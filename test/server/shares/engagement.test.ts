import { Readable } from 'node:stream';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { proveEmail } from '../../support/guestSteps';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createShare,
  openNamedVisit,
  openVisit,
} from '../../support/shareSteps';
import { createEmail, seedAsset } from '../../support/studio';
import { seedVersion } from '../../support/versions';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server, beforeAll);
let asset, share, guest;

beforeEach(async () => {
  asset = await seedAsset(studio, { media: { sizeBytes: 4 } });
  share = await createShare(studio, [asset], { allowDownload: true });
  guest = await openNamedVisit(server.anonymous, share, 'Rae');
});

const reportRange = (visitor, startMs, endMs, { versionId } = asset) =>
  visitor.post('/visit/playback', { ranges: [{ versionId, startMs, endMs }] });

const readRecipient = async () =>
  (await studio.admin.get(`/shares/${share.id}`)).recipients[0];

const readEngagement = async (query = `?authorId=${guest.author.authorId}`) =>
  (await studio.admin.get(`/shares/${share.id}/engagement${query}`)).items;

describe('playback', () => {
  test('is zero for a visitor who only opened the link', async () => {
    expect((await readRecipient()).playedFraction).toBe(0);
  });

  test('counts a part that was played twice once', async () => {
    await reportRange(guest, 0, 12_000);
    await reportRange(guest, 6000, 18_000);
    await reportRange(guest, 48_000, 60_000);
    expect((await readRecipient()).playedFraction).toBe(0.5);
  });

  test('ends at the duration', async () => {
    await reportRange(guest, 54_000, 999_000);
    expect((await readEngagement())[0].playedRanges).toEqual([
      { startMs: 54_000, endMs: 60_000 },
    ]);
  });

  test("unites a person's devices", async () => {
    const laptop = await openVisit(server.anonymous, share);
    await reportRange(guest, 0, 30_000);
    await reportRange(laptop, 24_000, 60_000);
    const email = createEmail();
    await proveEmail(server, guest, email);
    await proveEmail(server, laptop, email);
    expect((await readRecipient()).playedFraction).toBe(1);
  });

  test('of one version does not count for the next', async () => {
    await reportRange(guest, 0, 60_000);
    await seedVersion(studio, asset);
    await studio.admin.patch(`/shares/${share.id}`, {
      updateToLatest: [asset.id],
    });
    expect((await readRecipient()).playedFraction).toBe(0);
    expect(await readEngagement()).toMatchObject([
      { versionNumber: 2, playedRanges: [] },
      { versionNumber: 1, playedRanges: [{ startMs: 0, endMs: 60_000 }] },
    ]);
  });

  test('of a version outside the share is ignored', async () => {
    await reportRange(guest, 0, 6000, await seedAsset(studio));
    expect(await readEngagement()).toMatchObject([{ playedRanges: [] }]);
  });

  test('of guests with no name is listed apart', async () => {
    await reportRange(guest, 30_000, 60_000);
    await reportRange(await openVisit(server.anonymous, share), 0, 6000);
    expect((await readEngagement(''))[0].playedRanges).toEqual([
      { startMs: 0, endMs: 6000 },
    ]);
  });

  test('with a reversed range is refused', async () => {
    await expect(reportRange(guest, 9, 1)).rejects.toThrow('400');
  });
});

describe('a download', () => {
  beforeEach(() =>
    server.services.storage.writeObject(
      asset.storageKey,
      Readable.from(Buffer.from('clip')),
    ),
  );

  const requestLink = async visitor =>
    (await visitor.post(`/assets/${asset.id}/download-link`, {})).url;

  async function countDownloads() {
    await runQueuedJobs(server, 'deliver_activities');
    return (await readRecipient()).downloadCount;
  }

  test('of an original is listed with its file', async () => {
    await server.anonymous.get(await requestLink(guest));
    await runQueuedJobs(server, 'deliver_activities');
    expect(await readEngagement()).toMatchObject([
      { name: asset.name, downloadedAt: expect.any(String) },
    ]);
  });

  test('of a ZIP counts its files', async () => {
    const { url } = await guest.post(`/projects/${asset.projectId}/exports`, {
      items: [{ type: 'asset', id: asset.id }],
    });
    await server.anonymous.get(url);
    expect(await countDownloads()).toBe(1);
  });

  test('that never started does not count', async () => {
    await server.anonymous.send('HEAD', await requestLink(guest));
    expect(await countDownloads()).toBe(0);
  });

  test('by the team does not count for a visitor', async () => {
    await server.anonymous.get(await requestLink(studio.admin));
    expect(await countDownloads()).toBe(0);
  });
});
