import { runOnce } from 'graphile-worker';
import { expect, test } from 'vitest';
import { EMPTY_PREVIEWS } from '../../../domain/schemas/media';
import {
  PRIORITIES,
  promoteNextJobs,
} from '../../../server/src/features/media/jobOrder';
import { mediaJobs } from '../../../server/src/features/media/jobs';
import { enqueueStages } from '../../../server/src/features/media/stageQueue';
import { mediaBuilds } from '../../../server/src/features/media/tables';
import {
  findJob,
  SILENT_QUEUE_LOGGER,
} from '../../../server/src/platform/jobs';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createShare } from '../../support/shareSteps';
import { createStudio, seedAsset } from '../../support/studio';

const JOB_NAME = 'encode_part';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const queuedByMediaId = new Map();

async function queueEncode(
  studio,
  name,
  { hasViewer, jobName = JOB_NAME, ...media } = {},
) {
  const asset = await seedAsset(studio, { name, media });
  const [mediaId] = asset.storageKey.split('/');
  const workspaceId = studio.workspace.id;
  await server.db.insert(mediaBuilds).values({
    mediaId,
    workspaceId,
    hasViewer,
    state: 'encoding',
    generation: '0',
    startedAt: new Date(),
  });
  await enqueueStages(server.db, jobName, [{ mediaId, part: 0 }]);
  queuedByMediaId.set(mediaId, { name, workspaceId });
  return { ...asset, mediaId };
}

/** Resolves to the assets' names, in the order in which one worker takes their jobs. */
async function drainQueue() {
  const names = [];
  await runOnce({
    pgPool: server.db.$client,
    logger: SILENT_QUEUE_LOGGER,
    noHandleSignals: true,
    taskList: {
      [JOB_NAME]: async ({ mediaId }) => {
        const { name, workspaceId } = queuedByMediaId.get(mediaId);
        names.push(name);
        await promoteNextJobs(server.services, [JOB_NAME], workspaceId);
      },
    },
  });
  return names;
}

async function createBusyStudio() {
  const studio = await createStudio(server);
  await queueEncode(studio, 'Running');
  return studio;
}

test('workspaces take turns', async () => {
  for (const names of [
    ['A1', 'A2', 'A3', 'A4'],
    ['B1', 'B2'],
  ]) {
    const studio = await createStudio(server);
    for (const name of names) {
      await queueEncode(studio, name);
    }
  }
  expect(await drainQueue()).toEqual(['A1', 'B1', 'A2', 'B2', 'A3', 'A4']);
});

test('cuts that are shared or watched go first', async () => {
  const studio = await createBusyStudio();
  await queueEncode(studio, 'Other');
  await createShare(studio, [await queueEncode(studio, 'Shared')]);
  await queueEncode(studio, 'Watched', { hasViewer: true });
  expect(await drainQueue()).toEqual(['Running', 'Shared', 'Watched', 'Other']);
});

test('a long film yields to a shorter one', async () => {
  const studio = await createBusyStudio();
  await queueEncode(studio, 'Feature', { durationMs: 90 * 60_000 });
  await queueEncode(studio, 'Spot');
  expect(await drainQueue()).toEqual(['Running', 'Spot', 'Feature']);
});

test('a rebuild of what already plays goes last', async () => {
  const studio = await createBusyStudio();
  const renditions = [{ label: '360p', key: 'media/360p.mp4' }];
  await queueEncode(studio, 'Old', {
    previews: { ...EMPTY_PREVIEWS, renditions },
  });
  await queueEncode(studio, 'New');
  expect(await drainQueue()).toEqual(['Running', 'New', 'Old']);
});

test("a document's pages get their turn when an encode ends", async () => {
  const video = await queueEncode(await createStudio(server), 'Spot');
  const script = await queueEncode(await createStudio(server), 'Script', {
    jobName: 'render_pages',
  });
  const attempt = {
    isLastAttempt: false,
    signal: new AbortController().signal,
  };
  const encodeJob = mediaJobs.find(({ name }) => name === JOB_NAME);
  await expect(encodeJob.run(server.services, video, attempt)).rejects.toThrow(
    'Original has',
  );
  expect(
    await findJob(server.db, `${script.mediaId}:render_pages0`),
  ).toMatchObject({ priority: PRIORITIES.firstBuild });
});
