import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { waitForProcessing } from '../../../dev/uploadFile';
import { assets, versions } from '../../../server/src/features/assets/tables';
import { comparisons } from '../../../server/src/features/comparisons/tables';
import { deleteUnusedMedia } from '../../../server/src/features/media/sweeps';
import { createUnavailableComparison } from '../../../server/src/media/matching/outcomes';
import {
  getChangesPath,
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
const WAIT = { timeout: 30_000 };

function generateClip(filters) {
  return generateMedia(
    'Cut.mp4',
    `-f lavfi -i ${filters} -preset veryfast -crf 18 -pix_fmt yuv420p`,
  );
}

async function uploadPair(olderPath, newerPath) {
  const older = await uploadVersion(studio, await olderPath);
  return [older, await uploadVersion(studio, await newerPath, older)];
}

async function matchComparisonsOf({ versionId }) {
  const [{ mediaId }] = await server.db
    .select()
    .from(versions)
    .where(eq(versions.id, versionId));
  return eq(comparisons.toMediaId, mediaId);
}

test('a trimmed and letterboxed version is matched without a request', async () => {
  const [older, newer] = await uploadPair(
    generateClip(PICTURE),
    generateClip(
      `${PICTURE},trim=start_frame=7,setpts=PTS-STARTPTS,pad=320:240:0:30`,
    ),
  );
  const condition = await matchComparisonsOf(newer);
  await vi.waitUntil(() => server.db.$count(comparisons, condition), WAIT);
  expect(await studio.reviewer.get(getChangesPath(older, newer))).toEqual({
    state: 'ready',
    reason: null,
    matches: [{ fromFrame: 7, toFrame: 0, frameCount: 29 }],
    changes: [{ kind: 'removed', fromFrame: 0, frameCount: 7 }],
  });
});

test('a sound is matched in hundredths of a second', async () => {
  const pair = await uploadPair(
    generateMedia('Mix.wav', `-f lavfi -i ${SOUND}`),
    generateMedia('Mix.flac', `-f lavfi -i ${SOUND},atrim=start=1`),
  );
  expect(await waitForComparison(studio.admin, ...pair)).toMatchObject({
    matches: [{ fromFrame: 100, toFrame: 0, frameCount: 200 }],
    changes: [{ kind: 'removed', fromFrame: 0, frameCount: 100 }],
  });
});

test('a stacked version is matched without a request', async () => {
  const older = await uploadVersion(studio, await createStill());
  const newer = await uploadVersion(studio, await createStill({ width: 320 }));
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
    pair = await uploadPair(createStill(), createStill({ name: 'Still.png' }));
    await waitForComparison(studio.admin, ...pair);
    condition = await matchComparisonsOf(pair[1]);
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
