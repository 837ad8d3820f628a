import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, expect, test, vi } from 'vitest';
import { uploadFile } from '../../../dev/uploadFile';
import { insertAsset } from '../../../server/src/features/assets/insertAsset';
import { assets } from '../../../server/src/features/assets/tables';
import {
  publishMedia,
  publishProgress,
} from '../../../server/src/features/media/publishMedia';
import { encodeRenditions } from '../../../server/src/features/media/stages/encodeRenditions';
import { probeMedia } from '../../../server/src/features/media/stages/probeMedia';
import {
  findActiveBuild,
  runStage,
} from '../../../server/src/features/media/stages/runStage';
import type { Stage } from '../../../server/src/features/media/stages/stageContext';
import { storeTextTracks } from '../../../server/src/features/media/stages/storeTextTracks';
import {
  deleteUnusedMedia,
  retryStalledBuilds,
} from '../../../server/src/features/media/sweeps';
import { writeProject } from '../../../server/src/features/writing/writeProject';
import { PREVIEW_ERRORS } from '../../../server/src/media/previewErrors';
import { runTool } from '../../../server/src/media/runTool';
import { inspectMedia } from '../../../server/src/features/media/stages/inspectMedia';
import { createClip } from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, type Studio } from '../../support/studio';

const { signal } = new AbortController();
const TOOL_CONTEXT = {
  scratchDirectory: tmpdir(),
  timeoutMs: 60_000,
  niceness: 0,
  signal,
};

const server = setUpTestServer({
  environment: { WORKER: 'off', LOG_LEVEL: 'silent' },
});
let studio: Studio;
beforeAll(async () => {
  studio = await createStudio(server);
});

async function uploadUnprocessed() {
  const assetId = await uploadFile(
    studio.member,
    studio.project.rootFolderId,
    await createClip(),
  );
  const getAsset = () => studio.member.get(`/assets/${assetId}`);
  const { storageKey } = await getAsset();
  const [mediaId] = storageKey.split('/');
  const target = await findActiveBuild(server.db, mediaId);
  const runAttempt = (stage: Stage, isLastAttempt = false) =>
    runStage(server.services, {
      stage,
      ...target,
      niceness: 0,
      isLastAttempt,
      signal,
    });
  return { ...target, assetId, mediaId, storageKey, getAsset, runAttempt };
}

const createRendition = (label, key) => ({
  label,
  key,
  width: 160,
  height: 90,
  sizeBytes: 1,
  frameExact: true,
});

const finishStage: Stage = async () => ({});
const failStage: Stage = () => Promise.reject(new Error('storage is down'));

test('a stage that outlives its build changes nothing', async () => {
  const { getAsset, runAttempt } = await uploadUnprocessed();
  await runAttempt(finishStage);
  const asset = await getAsset();
  await runAttempt(inspectMedia);
  expect(await getAsset()).toEqual(asset);
});

test('deleting an asset aborts its running stage', async () => {
  const { assetId, runAttempt } = await uploadUnprocessed();
  await studio.member.post(`/projects/${studio.project.id}/items/delete`, {
    items: [{ type: 'asset', id: assetId }],
  });
  await expect(
    runAttempt(context => runTool(context, 'sleep', ['600'])),
  ).resolves.toBeUndefined();
});

test('progress is published at most every three seconds', async () => {
  const { build, getAsset, runAttempt } = await uploadUnprocessed();
  await runAttempt(inspectMedia);
  const now = new Date(Date.now() + 4000);
  const services = { ...server.services, clock: { now: () => now } };
  await publishProgress(services, build, 0.5);
  await publishProgress(services, build, 0.9);
  expect((await getAsset()).progress).toBe(0.49);
});

test("an encode reports FFmpeg's progress", async () => {
  const { mediaId, runAttempt } = await uploadUnprocessed();
  await runAttempt(inspectMedia);
  const inspected = await findActiveBuild(server.db, mediaId);
  const onProgress = vi.fn();
  await runAttempt(context =>
    encodeRenditions({ ...context, ...inspected }, { onProgress }),
  );
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('an original that played without FFmpeg is dropped unless the probe accepts it', async () => {
  const { storageKey, getAsset, runAttempt } = await uploadUnprocessed();
  await runAttempt(async () => ({
    state: 'awaitingFfmpeg',
    addedRenditions: [createRendition('original', `${storageKey}.mp4`)],
  }));
  await runAttempt(finishStage);
  expect((await getAsset()).renditions).toEqual([]);
});

test('a rebuild that waits for FFmpeg shows no error on previews that play', async () => {
  const { assetId, mediaId, getAsset, runAttempt } = await uploadUnprocessed();
  await runAttempt(async () => ({
    addedRenditions: [createRendition('360p', `${mediaId}/360p.mp4`)],
  }));
  await studio.member.post(`/projects/${studio.project.id}/preview-rebuilds`, {
    targets: [{ assetId }],
  });
  const { build } = await findActiveBuild(server.db, mediaId);
  await publishMedia(server.services, build, {
    state: 'awaitingFfmpeg',
    previewError: PREVIEW_ERRORS.noFfmpeg,
  });
  expect(await getAsset()).toMatchObject({
    previewError: null,
    renditions: [{ label: '360p' }],
  });
});

test('a stage is announced on a copy in another project', async () => {
  const { mediaId, runAttempt } = await uploadUnprocessed();
  const project = await studio.admin.post('/projects', {
    workspaceId: studio.workspace.id,
    name: 'Other',
  });
  const copyId = await writeProject(
    server.services,
    { projectId: project.id, event: 'asset.created' },
    write =>
      insertAsset(write, {
        folderId: project.rootFolderId,
        name: 'Copy',
        mediaId,
        uploaderId: studio.admin.id,
      }),
  );
  const { cursor } = await studio.admin.get(`/projects/${project.id}/changes`);
  await runAttempt(finishStage);
  const changes = await studio.admin.get(
    `/projects/${project.id}/changes?cursor=${encodeURIComponent(cursor)}`,
  );
  expect(changes.assets).toMatchObject([{ id: copyId, processing: false }]);
});

test('a stage that finishes does not undelete its asset', async () => {
  const { assetId, runAttempt } = await uploadUnprocessed();
  await server.db
    .update(assets)
    .set({ deleted: true })
    .where(eq(assets.id, assetId));
  await runAttempt(finishStage);
  expect((await studio.member.send('GET', `/assets/${assetId}`)).status).toBe(
    404,
  );
});

test.each([
  [
    'probing a file with no known signature',
    context =>
      probeMedia({ ...context, row: { ...context.row, kind: 'file' } }),
  ],
  [
    'extracting text tracks',
    async context => {
      const source = {
        location: context.inputLocation,
        textTracks: [{ streamIndex: 2 }],
      };
      return {
        previews: { textTracks: await storeTextTracks(context, { source }) },
      };
    },
  ],
])('a storage fault while %s is retried', async (_name, stage) => {
  const { getAsset, runAttempt } = await uploadUnprocessed();
  await expect(
    runAttempt(async context => {
      await rm(context.inputLocation);
      return stage(context);
    }),
  ).rejects.toThrow('Original has null bytes');
  expect((await getAsset()).processing).toBe(true);
});

test('a fault of the server ends processing only at the last attempt', async () => {
  const { getAsset, runAttempt } = await uploadUnprocessed();
  await expect(runAttempt(failStage)).rejects.toThrow('storage is down');
  expect(await getAsset()).toMatchObject({
    processing: true,
    previewError: null,
  });
  await runAttempt(failStage, true);
  expect(await getAsset()).toMatchObject({
    processing: false,
    previewError: PREVIEW_ERRORS.serverFailure,
  });
});

test('media whose job has no attempt left stops processing', async () => {
  const [stalled, waiting] = [
    await uploadUnprocessed(),
    await uploadUnprocessed(),
  ];
  await server.db.execute(sql`
    select graphile_worker.permanently_fail_jobs(array_agg(id))
    from graphile_worker.jobs where starts_with(key, ${stalled.mediaId})`);
  await retryStalledBuilds(server.services);
  expect(await stalled.getAsset()).toMatchObject({
    processing: false,
    previewError: PREVIEW_ERRORS.serverFailure,
  });
  expect((await waiting.getAsset()).processing).toBe(true);
});

test('stored files are deleted once no version uses them', async () => {
  const [purged, trashed] = [
    await uploadUnprocessed(),
    await uploadUnprocessed(),
  ];
  await server.db.delete(assets).where(eq(assets.id, purged.assetId));
  await server.db
    .update(assets)
    .set({ deleted: true })
    .where(eq(assets.id, trashed.assetId));
  await deleteUnusedMedia(server.services);
  expect(
    await server.services.storage.findObjectSize(purged.storageKey),
  ).toBeNull();
  expect(
    await server.services.storage.findObjectSize(trashed.storageKey),
  ).toBeGreaterThan(0);
});

test('a decoder is killed at its time limit', async () => {
  await expect(
    runTool({ ...TOOL_CONTEXT, timeoutMs: 10 }, 'sleep', ['600']),
  ).rejects.toMatchObject({
    reason: 'timeout',
  });
});

test('a missing package is not blamed on the file', async () => {
  const error = await runTool(TOOL_CONTEXT, process.execPath, [
    '-e',
    'import("missing-decoder")',
  ]).catch(cause => cause);
  expect(error.message).toContain('missing-decoder');
  expect(error).not.toHaveProperty('reason');
});

test.runIf(process.platform === 'linux')(
  'a full disk in a Node decoder is not blamed on the file',
  async () => {
    const error = await runTool(TOOL_CONTEXT, process.execPath, [
      '-e',
      'fs.writeFileSync("/dev/full", "preview")',
    ]).catch(cause => cause);
    expect(error.message).toContain('ENOSPC');
    expect(error).not.toHaveProperty('reason');
  },
);

test.runIf(process.platform === 'linux')(
  'a decoder runs under the memory limit',
  async () => {
    const { stdout } = await runTool(TOOL_CONTEXT, 'sh', ['-c', 'ulimit -d']);
    expect(Number(stdout)).toBe(8 * 1024 ** 2);
  },
);
