import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { waitForProcessing } from '../../../dev/uploadFile';
import { versions } from '../../../server/src/features/assets/tables';
import { createSound, generateMedia } from '../../support/mediaFixtures';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, seedAsset } from '../../support/studio';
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
  // Each frame is 20 levels brighter than the one before.
  const FRAME_COLOR = [140, 140, 140];
  const chooseFrame = (asset, frame: number) =>
    studio.member.send('PUT', `/assets/${asset.id}/thumbnail`, { frame });
  let asset;

  beforeAll(async () => {
    const path = await generateMedia(
      'ramp.mp4',
      `-f lavfi -i color=s=64x36:r=24000/1001,geq=lum=16+17.176*N:cb=128:cr=128 -frames:v 12
       -c:v libx264 -pix_fmt yuv420p`,
    );
    const { id, thumbKey } = await ingestFile(studio, path);
    await chooseFrame({ id }, 7);
    asset = await vi.waitUntil(
      async () => {
        const updated = await studio.member.get(`/assets/${id}`);
        return updated.thumbKey !== thumbKey && updated;
      },
      { timeout: 60_000 },
    );
  });

  test('becomes the thumbnail', async () => {
    expectColor(await readPoster(asset), FRAME_COLOR);
  });

  test('outlasts a rebuild', async () => {
    await studio.member.post(`/projects/${asset.projectId}/preview-rebuilds`, {
      targets: [{ assetId: asset.id }],
    });
    const rebuilt = await waitForProcessing(studio.member, asset.id);
    expectColor(await readPoster(rebuilt), FRAME_COLOR);
  });

  test('is refused past the end', async () => {
    expect((await chooseFrame(asset, 12)).body.message).toBe(
      "This video's last frame is 11.",
    );
  });

  test("is refused if it would change a copy in another team's project", async () => {
    const original = await seedAsset(studio, { name: 'Copied.mp4' });
    const copy = await seedAsset(await createStudio(server));
    const [mediaId] = original.storageKey.split('/');
    await server.services.db
      .update(versions)
      .set({ mediaId })
      .where(eq(versions.id, copy.versionId));
    expect((await chooseFrame(original, 0)).status).toBe(403);
  });

  test('is refused for a sound', async () => {
    const sound = await ingestFile(studio, await createSound());
    expect((await chooseFrame(sound, 0)).status).toBe(400);
  });
});
