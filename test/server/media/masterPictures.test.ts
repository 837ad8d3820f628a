import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { PREVIEW_ERRORS } from '../../../server/src/media/previewErrors';
import { checkBlanking, checkCombing } from '../../media/values/pictureChecks';
import { createClip, generateMedia } from '../../support/mediaFixtures';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import { ingestFile } from '../../support/uploadSteps';
import {
  decodeFirstFrame,
  expectColor,
  getStoredPath,
  readColor,
} from './inspection';

const GREEN = [48, 192, 80];
// GREEN in BT.2020, with white at 203 nits.
const PQ_GREEN = 'y=476:u=459:v=476';
const HLG_GREEN = 'y=551:u=410:v=440';

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

const listFailures = measurements =>
  measurements.filter(({ passed }) => !passed);

/** One ProRes frame whose colour tags are only in the `colr` atom. */
async function createHdrProres(samples: string, transfer: string) {
  const bytes = await readFile(
    await generateMedia(
      'hdr.mov',
      `-f lavfi -i color=s=160x90,format=yuv422p10,lutyuv=${samples},setparams=color_primaries=bt2020:color_trc=${transfer}:colorspace=bt2020nc
       -frames:v 1 -c:v prores_ks -color_primaries bt2020 -color_trc ${transfer} -colorspace bt2020nc`,
    ),
  );
  const frameTagsOffset = bytes.indexOf('icpf') + 18;
  return bytes.fill(2, frameTagsOffset, frameTagsOffset + 3);
}

test.each([
  ['smpte2084', PQ_GREEN],
  ['arib-std-b67', HLG_GREEN],
])(
  'ProRes tagged %s only in `colr` is tone-mapped',
  { tags: 'ffmpeg' },
  async (transfer, samples) => {
    const asset = await ingestFile(
      studio,
      await createHdrProres(samples, transfer),
    );
    const frame = await decodeFirstFrame(asset.renditions[0].url);
    expectColor(await readColor(frame), GREEN, 8);
    expectColor(
      await readColor(getStoredPath(server, asset.thumbKey)),
      GREEN,
      8,
    );
  },
);

test('DV in AVI is deinterlaced', { tags: 'ffmpeg' }, async () => {
  const path = await generateMedia(
    'tape.avi',
    `-f lavfi -i color=white:s=80x480:r=60000/1001:d=0.2,pad=1440:480:600,crop=720:480:30*n:0,interlace=scan=bff:lowpass=0
     -pix_fmt yuv411p -c:v dvvideo`,
  );
  const asset = await ingestFile(studio, path);
  expect(listFailures(await checkCombing({ asset }))).toEqual([]);
});

test('IMX is shown without its blanking lines', async () => {
  const path = await generateMedia(
    'imx.mxf',
    `-f lavfi -i color=0x404040:s=720x576:d=0.12,pad=720:608:0:32:white
     -pix_fmt yuv422p -aspect 16:9 -c:v mpeg2video -g 1 -flags +ildct`,
  );
  const asset = await ingestFile(studio, path);
  expect(asset.width).toBe(1024);
  expect(listFailures(await checkBlanking({ asset }))).toEqual([]);
});

test(
  'Dolby Vision profile 5 says that it cannot be shown',
  { tags: 'ffmpeg' },
  async () => {
    const bytes = await readFile(await createClip());
    const boxOffset = bytes.indexOf('pasp');
    bytes.write('dvcC', boxOffset);
    // Version 1.0, profile 5 with a base layer and its metadata, and compatibility 0.
    bytes.write('01000a0d00', boxOffset + 4, 'hex');
    expect(await ingestFile(studio, bytes)).toMatchObject({
      previewError: PREVIEW_ERRORS.dolbyVision,
      thumbKey: null,
      renditions: [],
    });
  },
);

test('a browser recording lasts until its sound ends', async () => {
  const path = await generateMedia(
    'recording.webm',
    '-f lavfi -i color=gray:s=64x36:d=0.4 -f lavfi -i anullsrc=r=48000:cl=mono:d=2 -c:v libvpx -c:a libopus -live 1',
  );
  expect((await ingestFile(studio, path)).durationMs).toBeCloseTo(2000, -2);
});
