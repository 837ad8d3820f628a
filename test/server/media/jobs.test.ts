import { tmpdir } from 'node:os';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { uploadFile } from '../../../dev/uploadFile';
import { insertAsset } from '../../../server/src/features/assets/insertAsset';
import { assets } from '../../../server/src/features/assets/tables';
import { runStage } from '../../../server/src/features/media/stages/runStage';
import type { Stage } from '../../../server/src/features/media/stages/stageContext';
import {
  deleteUnusedMedia,
  failStalledMedia,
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

const server = setUpTestServer({ environment: { WORKER: 'off' } });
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
  const runAttempt = (stage: Stage, isLastAttempt = false) =>
    runStage(server.services, {
      stage,
      mediaId,
      niceness: 0,
      isLastAttempt,
      signal,
    });
  return { assetId, mediaId, storageKey, getAsset, runAttempt };
}

const finishStage: Stage = async () => ({});
const failStage: Stage = () => Promise.reject(new Error('storage is down'));

test('a stage that runs twice gives the same asset', async () => {
  const { getAsset, runAttempt } = await uploadUnprocessed();
  await runAttempt(inspectMedia);
  const asset = await getAsset();
  await runAttempt(inspectMedia);
  expect(asset).toMatchObject({
    processing: true,
    thumbKey: expect.any(String),
    renditions: [{ label: 'original' }],
  });
  expect(await getAsset()).toEqual(asset);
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

test('a fault of the server ends processing only at the last attempt', async () => {
  const { getAsset, runAttempt } = await uploadUnprocessed();
  await expect(runAttempt(failStage)).rejects.toThrow('storage is down');
  expect(await getAsset()).toMatchObject({
    processing: true,
    previewError: null,
  });
  await expect(runAttempt(failStage, true)).rejects.toThrow('storage is down');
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
  await failStalledMedia(server.services);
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
  'a decoder runs under the memory limit',
  async () => {
    const { stdout } = await runTool(TOOL_CONTEXT, 'sh', ['-c', 'ulimit -d']);
    expect(Number(stdout)).toBe(8 * 1024 ** 2);
  },
);
