import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { waitForProcessing } from '../../../dev/uploadFile';
import { assets, versions } from '../../../server/src/features/assets/tables';
import { comparisons } from '../../../server/src/features/comparisons/tables';
import { deleteUnusedMedia } from '../../../server/src/features/media/sweeps';
import { createUnavailableComparison } from '../../../server/src/media/matching/outcomes';
import {
  seedRendition,
  uploadVersion,
  waitForComparison,
} from '../../support/comparisonSteps';
import { createStill, generateMedia } from '../../support/mediaFixtures';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);
const PICTURE =
  'mandelbrot=s=320x180:r=24:maxiter=40:end_pts=60,trim=end_frame=36';
const SOUND = 'anoisesrc=d=3:r=16000:c=pink:seed=1';
const STILL_SIZE = { width: 160, height: 120 };
const WAIT = { timeout: 30_000 };

async function seedClip(filters, height, frameCount) {
  const path = await generateMedia(
    'Cut.mp4',
    `-f lavfi -i ${filters} -preset veryfast -crf 18 -pix_fmt yuv420p`,
  );
  const durationMs = Math.round((1000 * frameCount) / 24);
  return seedRendition(studio, path, {
    kind: 'video',
    width: 320,
    height,
    rate: 24,
    durationMs,
  });
}

async function seedSound(name, filters, durationMs) {
  const path = await generateMedia(name, `-f lavfi -i ${filters}`);
  return seedRendition(studio, path, { kind: 'audio', durationMs });
}

async function seedStill() {
  return seedRendition(studio, await createStill(STILL_SIZE), {
    kind: 'image',
    ...STILL_SIZE,
  });
}

async function matchComparisonsOf({ versionId }) {
  const [{ mediaId }] = await server.db
    .select()
    .from(versions)
    .where(eq(versions.id, versionId));
  return eq(comparisons.toMediaId, mediaId);
}

test('a trimmed and letterboxed version is matched', async () => {
  const older = await seedClip(PICTURE, 180, 36);
  const newer = await seedClip(
    `${PICTURE},trim=start_frame=7,setpts=PTS-STARTPTS,pad=320:240:0:30`,
    240,
    29,
  );
  expect(await waitForComparison(studio.admin, older, newer)).toEqual({
    state: 'ready',
    reason: null,
    matches: [{ fromFrame: 7, toFrame: 0, frameCount: 29 }],
    changes: [{ kind: 'removed', fromFrame: 0, frameCount: 7 }],
    pictureScale: { x: 1, y: 0.75 },
  });
});

test('a sound is matched in hundredths of a second', async () => {
  const pair = [
    await seedSound('Mix.wav', SOUND, 3000),
    await seedSound('Mix.flac', `${SOUND},atrim=start=1`, 2000),
  ];
  expect(await waitForComparison(studio.admin, ...pair)).toMatchObject({
    matches: [{ fromFrame: 100, toFrame: 0, frameCount: 200 }],
    changes: [{ kind: 'removed', fromFrame: 0, frameCount: 100 }],
  });
});

test('a stacked version is matched without a request', async () => {
  const older = await seedStill();
  const newer = await seedStill();
  await studio.admin.post(`/projects/${studio.project.id}/stacks`, {
    assetIds: [older.id, newer.id],
  });
  const condition = await matchComparisonsOf(newer);
  await expect
    .poll(() => server.db.$count(comparisons, condition), WAIT)
    .toBe(1);
});

describe('a stored comparison', () => {
  let pair, condition;

  beforeAll(async () => {
    const older = await seedStill();
    const path = await createStill({ ...STILL_SIZE, name: 'Still.png' });
    pair = [older, await uploadVersion(studio, path, older)];
    condition = await matchComparisonsOf(pair[1]);
  });

  test('is made for a new version without a request', async () => {
    await vi.waitUntil(() => server.db.$count(comparisons, condition), WAIT);
    expect((await waitForComparison(studio.reviewer, ...pair)).state).toBe(
      'ready',
    );
  });

  test('that failed is tried again after ten minutes', async () => {
    await server.db
      .update(comparisons)
      .set({ outcome: createUnavailableComparison('failed') })
      .where(condition);
    expect((await waitForComparison(studio.admin, ...pair)).reason).toBe(
      'failed',
    );
    server.clock.offsetMs += 11 * 60_000;
    expect((await waitForComparison(studio.admin, ...pair)).state).toBe(
      'ready',
    );
  });

  test('is made again after a rebuild', async () => {
    await server.db
      .update(comparisons)
      .set({ outcome: createUnavailableComparison('unrelated') })
      .where(condition);
    const assetId = pair[1].id;
    await studio.admin.post(`/projects/${studio.project.id}/preview-rebuilds`, {
      targets: [{ assetId }],
    });
    await waitForProcessing(studio.admin, assetId);
    expect((await waitForComparison(studio.admin, ...pair)).state).toBe(
      'ready',
    );
  });

  test('is deleted with its media', async () => {
    await server.db.delete(assets).where(eq(assets.id, pair[0].id));
    await deleteUnusedMedia(server.services);
    expect(await server.db.$count(comparisons, condition)).toBe(0);
  });
});
