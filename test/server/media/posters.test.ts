import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createItemClient } from '../../support/itemSteps';
import { createSound, generateMedia } from '../../support/mediaFixtures';
import { runQueuedJobs } from '../../support/runQueuedJobs';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { ingestFile } from '../../support/uploadSteps';
import { expectColor, getStoredPath, readColor } from './inspection';

const SIZE = 's=192x108:r=2';
const GRAY = [128, 128, 128];
const SLATE = 'drawbox=20:20:120:6:white:fill,drawbox=20:40:80:6:white:fill';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

const readPoster = ({ thumbKey }) => readColor(getStoredPath(server, thumbKey));

test.each([
  ['SMPTE bars', `smptehdbars=${SIZE}:d=4`, ''],
  ['EBU bars', `pal75bars=${SIZE}:d=4`, ''],
  ['a slate', `color=navy:${SIZE}:d=4,${SLATE}`, ''],
  [
    'an ident before 10:00:00:00',
    `testsrc2=${SIZE}:d=4`,
    '-timecode 09:59:56:00',
  ],
])(
  'the thumbnail of a clip that opens with %s shows its programme',
  async (_description, leader, options) => {
    const path = await generateMedia(
      'spot.mov',
      `-f lavfi -i ${leader} -f lavfi -i color=gray:${SIZE}:d=2 -filter_complex concat -c:v mjpeg ${options}`,
    );
    expectColor(await readPoster(await ingestFile(studio, path)), GRAY);
  },
);

describe('a chosen frame', () => {
  // Each frame is 20 levels darker than the one before.
  const FRAME_COLOR = [115, 115, 115];
  const chooseFrame = (asset, frame: number) =>
    studio.member.send('PUT', `/assets/${asset.id}/thumbnail`, { frame });
  const getAsset = ({ id }) => studio.admin.get(`/assets/${id}`);
  const waitForNewThumbnail = previous =>
    vi.waitUntil(
      async () => {
        const updated = await getAsset(previous);
        return updated.thumbKey !== previous.thumbKey && updated;
      },
      { timeout: 60_000, interval: 200 },
    );
  let original;
  let earlierCopy;
  let asset;

  async function copyToNewProject({ id }) {
    const { admin, workspace } = studio;
    const project = await admin.post('/projects', {
      workspaceId: workspace.id,
      name: randomUUID(),
    });
    await createItemClient(studio).copy([{ id }], { id: project.rootFolderId });
    return (await admin.get(`/projects/${project.id}/changes`)).assets[0];
  }

  beforeAll(async () => {
    const path = await generateMedia(
      'ramp.mp4',
      `-f lavfi -i color=s=64x36:r=24000/1001,geq=lum=235-17.176*N:cb=128:cr=128 -frames:v 12
       -c:v libx264 -pix_fmt yuv420p`,
    );
    original = await ingestFile(studio, path);
    earlierCopy = await copyToNewProject(original);
    await chooseFrame(original, 7);
    asset = await waitForNewThumbnail(original);
  });

  test('becomes the thumbnail', async () => {
    expectColor(await readPoster(asset), FRAME_COLOR);
  });

  test('is served', async () => {
    expect((await fetch(asset.thumbUrl)).status).toBe(200);
  });

  test("is the project's picture", async () => {
    const { projects } = await studio.member.get('/overview');
    expect(projects).toContainEqual(
      expect.objectContaining({
        id: asset.projectId,
        thumbKey: asset.thumbKey,
      }),
    );
  });

  test('leaves the thumbnail of a copy in another project', async () => {
    const { thumbKey, thumbnails } = original;
    expect(await getAsset(earlierCopy)).toMatchObject({ thumbKey, thumbnails });
  });

  test('goes with a later copy', async () => {
    expect((await copyToNewProject(asset)).thumbKey).toBe(asset.thumbKey);
  });

  test('outlasts a rebuild and its cleanup', async () => {
    await studio.member.post(`/projects/${asset.projectId}/preview-rebuilds`, {
      targets: [{ assetId: asset.id }],
    });
    const rebuilt = await waitForNewThumbnail(asset);
    await runQueuedJobs(server, 'clean_up_build');
    expectColor(await readPoster(rebuilt), FRAME_COLOR);
  });

  test('is refused past the end', async () => {
    expect((await chooseFrame(asset, 12)).body.message).toBe(
      "This video's last frame is 11.",
    );
  });

  test('is refused for a sound', async () => {
    const sound = await ingestFile(studio, await createSound());
    expect((await chooseFrame(sound, 0)).status).toBe(400);
  });
});
