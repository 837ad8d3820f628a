import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { getClipPath } from '../../../dev/demo/media/clips';
import { uploadFile, waitForProcessing } from '../../../dev/uploadFile';
import { CHUNK_BYTES } from '../../../domain/limits';
import { ingestCaptions } from '../../support/captions';
import {
  createClip,
  createSound,
  createStill,
} from '../../support/mediaFixtures';
import {
  spawnBuiltEntry,
  startProductionServer,
} from '../../support/productionServer';
import { runCommand } from '../../support/runCommand';
import { createStudio, type Studio } from '../../support/studio';
import {
  downloadOriginal,
  ingestFile,
  openUpload,
} from '../../support/uploadSteps';

let server: Awaited<ReturnType<typeof startProductionServer>>;
let studio: Studio;

beforeAll(async () => {
  server = await startProductionServer({ WORKER: 'off' });
  studio = await createStudio(server);
  return server.stop;
});

async function spawnWorker(variables = {}) {
  const worker = await spawnBuiltEntry('worker', {
    ...server.variables,
    ...variables,
  });
  onTestFinished(async () => {
    await worker.stop();
  });
  return worker;
}

async function createPathWithoutFfmpeg() {
  const directory = await mkdtemp(join(tmpdir(), 'circletake-path-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const command of ['sh', 'nice']) {
    await symlink(which.sync(command), join(directory, command));
  }
  return directory;
}

async function listTranscodePids(storageKey: string) {
  const processTable = await runCommand('ps', ['-Aww', '-o', 'pid,args']);
  return String(processTable)
    .split('\n')
    .filter(
      line =>
        /^\s*\d+ ffmpeg .*libx264/.test(line) && line.includes(storageKey),
    )
    .map(line => parseInt(line, 10));
}

/** Uploads a clip and suspends its transcode, so that the job stays in progress. */
async function suspendTranscode() {
  const path = await createClip({ seconds: 40 });
  const assetId = await uploadFile(
    studio.member,
    studio.project.rootFolderId,
    path,
  );
  const { storageKey } = await studio.member.get(`/assets/${assetId}`);
  let pids: number[] = [];
  await expect
    .poll(async () => (pids = await listTranscodePids(storageKey)), {
      interval: 10,
    })
    .toHaveLength(1);
  process.kill(pids[0], 'SIGSTOP');
  return { path, assetId, storageKey };
}

test("a killed worker's transcode ends, and another worker finishes the job", async () => {
  const worker = await spawnWorker();
  const { path, assetId, storageKey } = await suspendTranscode();
  await worker.stop('SIGKILL');
  await expect.poll(() => listTranscodePids(storageKey)).toEqual([]);

  await spawnWorker();
  const asset = await waitForProcessing(studio.member, assetId);
  expect(asset).toMatchObject({
    renditions: [{ label: '360p' }, { label: 'original' }],
    frameTiming: { frameCount: 1000 },
  });
  expect(
    (await downloadOriginal(studio.member, assetId)).equals(
      await readFile(path),
    ),
  ).toBe(true);
});

test('stopping a worker aborts its transcode, and leaves the job for the next one', async () => {
  const worker = await spawnWorker();
  const { assetId, storageKey } = await suspendTranscode();
  expect(await worker.stop()).toBe(0);
  expect(await listTranscodePids(storageKey)).toEqual([]);

  await spawnWorker();
  expect(
    (await waitForProcessing(studio.member, assetId)).renditions[0].label,
  ).toBe('360p');
});

test('without FFmpeg, images get previews, plain files play, and other jobs wait for it', async () => {
  const worker = await spawnWorker({ PATH: await createPathWithoutFfmpeg() });
  const paths = [
    createStill(),
    createClip(),
    createSound({ name: 'Sound.m4a' }),
    createSound(),
  ];
  const [still, clip, plainSound, wave] = await Promise.all(
    paths.map(async path => ingestFile(studio, await path)),
  );
  expect(worker.logLines.filter(line => line.includes('FFmpeg'))).toHaveLength(
    1,
  );
  expect(still).toMatchObject({ kind: 'image', thumbKey: expect.any(String) });
  expect(clip).toMatchObject({
    kind: 'video',
    width: 160,
    height: 90,
    durationMs: 1000,
    renditions: [{ label: 'original' }],
  });
  expect(plainSound).toMatchObject({
    kind: 'audio',
    renditions: [{ label: 'original' }],
  });
  expect(wave.previewError).toContain('FFmpeg');

  await spawnWorker();
  await expect
    .poll(() => studio.member.get(`/assets/${wave.id}`))
    .toMatchObject({ previewError: null, renditions: [{ label: 'audio' }] });
});

test('without FFmpeg, a rebuild shows no error on a sound that plays', async () => {
  const worker = await spawnWorker();
  const { id, projectId } = await ingestFile(studio, await createSound());
  await worker.stop();
  await spawnWorker({ PATH: await createPathWithoutFfmpeg() });
  await studio.member.post(`/projects/${projectId}/preview-rebuilds`, {
    targets: [{ assetId: id }],
  });
  expect(await waitForProcessing(studio.member, id)).toMatchObject({
    previewError: null,
    renditions: [{ label: 'audio' }],
  });
});

test('the built worker parses captions', async () => {
  await spawnWorker();
  expect((await ingestCaptions(studio, 'Spot.srt')).cueCount).toBe(1);
});

test('an upload resumes after the server is killed in the middle of a chunk', async () => {
  const victim = await startProductionServer({ WORKER: 'off' });
  onTestFinished(victim.stop);
  const { member, project } = await createStudio(victim);
  const bytes = randomBytes(2 * CHUNK_BYTES);
  const upload = await openUpload(member, project.rootFolderId, bytes);
  await upload.sendChunk(0);
  const partialRequest = request(`${victim.url}${upload.path}/chunks/1`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${member.token}`,
      'Content-Length': CHUNK_BYTES,
    },
  }).on('error', () => {});
  await new Promise(resolve =>
    partialRequest.write(upload.chunks[1].subarray(0, -1), resolve),
  );
  await victim.child.stop('SIGKILL');

  const restarted = await spawnBuiltEntry('server', victim.variables);
  onTestFinished(async () => {
    await restarted.stop();
  });
  expect((await member.get(upload.path)).receivedChunks).toEqual([0]);
  await upload.sendChunk(1);
  const { body } = await upload.complete();
  expect((await downloadOriginal(member, body.assetId)).equals(bytes)).toBe(
    true,
  );
});

test('a worker exits cleanly on SIGTERM while FFmpeg runs', async () => {
  const worker = await spawnWorker();
  const { member, project } = studio;
  await uploadFile(member, project.rootFolderId, getClipPath('ridge-sunrise'));
  // x264 is in the arguments of a transcode, which outlasts the probes before it.
  await expect
    .poll(async () => {
      const processList = await runCommand('ps', [
        '-ww',
        '-A',
        '-o',
        'ppid=,args=',
      ]);
      return new RegExp(`^ *${worker.pid} .*libx264`, 'm').test(
        String(processList),
      );
    })
    .toBe(true);
  expect(await worker.stop()).toBe(0);
});
