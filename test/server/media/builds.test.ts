import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { waitForProcessing } from '../../../dev/uploadFile';
import { listPreviewKeys } from '../../../server/src/features/media/keys';
import {
  cleanUpBuild,
  retryStalledBuilds,
} from '../../../server/src/features/media/sweeps';
import { mediaBuilds } from '../../../server/src/features/media/tables';
import { PREVIEW_ERRORS } from '../../../server/src/media/previewErrors';
import { holdEncodes } from '../../support/heldEncodes';
import { createItemClient, listErrorCodes } from '../../support/itemSteps';
import { createClip } from '../../support/mediaFixtures';
import { MAX_REVOCATION_DELAY_MS } from '../../support/mediaPaths';
import { createNumberedClip } from '../../support/numberedClips';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  readStreamFile,
  requestStreamFile,
  uploadForGuest,
} from '../../support/streamSteps';
import { ingestFile } from '../../support/uploadSteps';
import { getStoredPath, readColor } from './inspection';
import { readFrames } from '../../support/timedClips';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

const createShortClip = () => createClip({ seconds: 0.2 });
const getMediaId = ({ thumbKey }) => thumbKey.split('/')[0];
const matchBuildOf = asset => eq(mediaBuilds.mediaId, getMediaId(asset));
const getAsset = ({ id }) => studio.member.get(`/assets/${id}`);
const getStatus = async url => (await fetch(url, { method: 'HEAD' })).status;
const listLabels = ({ renditions }) => renditions.map(({ label }) => label);

const requestRebuild = (assetIds: string[]) =>
  studio.member.post(`/projects/${studio.project.id}/preview-rebuilds`, {
    targets: assetIds.map(assetId => ({ assetId })),
  });

async function runCleanup(asset) {
  const [build] = await server.db
    .select()
    .from(mediaBuilds)
    .where(matchBuildOf(asset));
  await cleanUpBuild(server.services, build);
  server.clock.offsetMs += MAX_REVOCATION_DELAY_MS;
}

async function uploadHeld(path: Promise<string>) {
  const releaseEncodes = await holdEncodes(server);
  const upload = await uploadForGuest(studio, await path);
  const finishBuild = async () => {
    await releaseEncodes();
    return waitForProcessing(upload.guest, upload.asset.id);
  };
  return { ...upload, releaseEncodes, finishBuild };
}

describe('once the renditions exist', () => {
  let streamUrl;
  let asset;
  beforeAll(async () => {
    const upload = await uploadHeld(createShortClip());
    streamUrl = upload.streamUrl;
    asset = await upload.finishBuild();
  });

  test('the record has no stream', () => {
    expect(asset).toMatchObject({
      progress: null,
      renditions: [{ label: '360p' }],
    });
  });

  test('a viewer who is still on the stream gets its segments', async () => {
    expect((await requestStreamFile(streamUrl, '360p-0.m4s')).status).toBe(200);
  });

  test('the cleanup leaves only the original and the previews', async () => {
    await runCleanup(asset);
    const mediaId = getMediaId(asset);
    expect(await getStatus(streamUrl)).toBe(404);
    expect((await server.services.storage.listKeys(mediaId)).sort()).toEqual(
      [`${mediaId}/original`, ...listPreviewKeys(asset)].sort(),
    );
  });
});

describe('a rebuild', () => {
  let asset;
  let during;
  let rebuilt;
  beforeAll(async () => {
    asset = await ingestFile(studio, await createShortClip());
    const releaseEncodes = await holdEncodes(server);
    await requestRebuild([asset.id]);
    during = await waitForProcessing(
      studio.member,
      asset.id,
      ({ progress }) => progress !== null,
    );
    await releaseEncodes();
    rebuilt = await waitForProcessing(studio.member, asset.id);
  });

  test('keeps the old previews until it replaces all of them', () => {
    const oldKeys = listPreviewKeys(asset);
    expect([during.processing, listPreviewKeys(during)]).toEqual([
      true,
      oldKeys,
    ]);
    expect(
      listPreviewKeys(rebuilt).filter(key => oldKeys.includes(key)),
    ).toEqual([`${asset.storageKey}.mp4`]);
  });

  test('serves a replaced rendition until the cleanup', async () => {
    const [{ url }] = asset.renditions;
    expect(await getStatus(url)).toBe(200);
    await runCleanup(rebuilt);
    expect(await getStatus(url)).toBe(404);
    expect(await getStatus(rebuilt.renditions[0].url)).toBe(200);
  });

  test('reports an asset that does not exist', async () => {
    expect(listErrorCodes(await requestRebuild([studio.project.id]))).toEqual([
      'not_found',
    ]);
  });
});

test('a deleted asset is not encoded until it is restored', async () => {
  const { asset, releaseEncodes } = await uploadHeld(createShortClip());
  const items = createItemClient(studio);
  const { deletionIds } = await items.delete([asset]);
  await releaseEncodes();
  const jobs = sql`select from graphile_worker.jobs where starts_with(key, ${getMediaId(asset)})`;
  await expect
    .poll(async () => (await server.db.execute(jobs)).rowCount)
    .toBe(0);
  expect(
    await server.services.storage.listKeys(getMediaId(asset)),
  ).not.toContainEqual(expect.stringContaining('360p'));

  await items.restore(deletionIds);
  expect(
    listLabels(await waitForProcessing(studio.member, asset.id)),
  ).toContain('360p');
});

async function exhaustAttempts(asset) {
  await server.db.execute(sql`
    select graphile_worker.permanently_fail_jobs(array_agg(id))
    from graphile_worker.jobs where starts_with(key, ${getMediaId(asset)})`);
  await expect
    .poll(() => retryStalledBuilds(server.services).then(() => getAsset(asset)))
    .toMatchObject({ previewError: PREVIEW_ERRORS.serverFailure });
}

test('a rebuild recovers from the loss of a stored piece', async () => {
  const { asset, finishBuild } = await uploadHeld(
    createNumberedClip({ rate: '2', frameCount: 80, outputArguments: '-g 4' }),
  );
  await server.db
    .update(mediaBuilds)
    .set({ storedParts: [0] })
    .where(matchBuildOf(asset));
  await exhaustAttempts(asset);
  await requestRebuild([asset.id]);
  expect(listLabels(await finishBuild())).toEqual(['360p']);
});

test('a build that has used all its attempts is retried later', async () => {
  const { asset, finishBuild } = await uploadHeld(createShortClip());
  await exhaustAttempts(asset);

  server.clock.offsetMs += 5 * 60_000;
  await retryStalledBuilds(server.services);
  expect(await finishBuild()).toMatchObject({
    previewError: null,
    renditions: [{ label: '360p' }],
  });
});

describe('a file that does not decode as its index says', () => {
  async function uploadMisindexed(rangeList: 'segments' | 'pieces') {
    const upload = await uploadHeld(
      createNumberedClip({
        rate: '2',
        frameCount: 80,
        outputArguments: '-g 4',
      }),
    );
    await server.db
      .update(mediaBuilds)
      .set({
        plan: sql`jsonb_set(plan, ${`{${rangeList},1,frameCount}`}, '99')`,
      })
      .where(matchBuildOf(upload.asset));
    return upload;
  }

  test('loses its stream', async () => {
    const { asset, streamUrl, finishBuild } =
      await uploadMisindexed('segments');
    expect((await requestStreamFile(streamUrl, '360p-1.m4s')).ok).toBe(false);
    expect(listLabels(await getAsset(asset))).toEqual(['original']);
    expect(listLabels(await finishBuild())).toEqual(['360p']);
  });

  test('is encoded in one run', async () => {
    const { renditions } = await (
      await uploadMisindexed('pieces')
    ).finishBuild();
    expect(await readFrames(getStoredPath(server, renditions[0].key))).toEqual(
      range(80).map(number => ({ number, timeMs: 500 * number })),
    );
  });
});

describe('a long film', () => {
  let asset;
  beforeAll(async () => {
    // With one keyframe it is encoded in one run, which is quicker here than 45 pieces.
    const outputArguments = '-g 1000 -sc_threshold 0';
    asset = await ingestFile(
      studio,
      await createNumberedClip({ rate: '1', frameCount: 900, outputArguments }),
    );
  });

  test('has a playlist whose byte ranges follow a small index and reach the end', async () => {
    const [{ url, sizeBytes }] = asset.renditions;
    const playlist = String(await readStreamFile(url, 'index.m3u8'));
    const ranges = [...playlist.matchAll(/BYTERANGE:(\d+)@(\d+)/g)].map(
      match => ({
        length: Number(match[1]),
        offset: Number(match[2]),
      }),
    );
    expect(playlist.match(/#EXTINF:2\.0+,/g)).toHaveLength(450);
    expect(ranges[0].offset).toBeLessThan(7000);
    expect(ranges.at(-1).offset + ranges.at(-1).length).toBe(sizeBytes);
  });

  test('has detail images whose tiles show the frames at their times', async () => {
    const path = getStoredPath(server, asset.scrubSheet.detail.keys[3]);
    // The 12th tile of the fourth image.
    const bits = await Promise.all(
      range(10).map(async bit => {
        const [red] = await readColor(path, 0.1 + (bit + 0.5) / 200, 0.15);
        return Number(red > 127);
      }),
    );
    expect(parseInt(bits.reverse().join(''), 2)).toBe(2 * 311);
  });
});
