import { readFile } from 'node:fs/promises';
import { memoize, range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import type { Asset } from '../../../domain/schemas/assets';
import { createClip, generateMedia } from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, type Studio } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';
import {
  decodeFirstFrame,
  decodeMedia,
  expectColor,
  getStoredPath,
  readColor,
  type Color,
} from './inspection';

const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p';
const GREEN: Color = [48, 192, 80];
const GREEN_INPUT = '-f lavfi -i color=0x30c050:s=160x90:d=0.12,format=rgb24';
const ANAMORPHIC_SD = `-vf scale=80:90,setsar=2 ${H264}`;
const RGB_WITH_SURROUND =
  '-f lavfi -i aevalsrc=0.8*sin(2000*t):c=5.1:d=0.2 -c:a pcm_f32le -c:v qtrle';
const TRANSPARENT_DUAL_MONO = `-f lavfi -i color=red@0:s=64x36:d=0.04,format=rgba,pad=64:72:0:36:white
  -f lavfi -i aevalsrc=0:d=0.2 -f lavfi -i aevalsrc=0.5*sin(2000*t):d=0.2 -map 0 -map 1 -map 2
  -c:v prores_ks -profile:v 4444 -c:a pcm_s16le -metadata location=+46.5586+007.8353/`;

const server = setUpTestServer();
let studio: Studio;
beforeAll(async () => {
  studio = await createStudio(server);
});

// Tests of one file's picture, sound and metadata share its ingest.
const ingestOnce = memoize((path: string) => ingestFile(studio, path));

async function ingestGenerated(fileName: string, args: string) {
  const asset = await ingestOnce(await generateMedia(fileName, args));
  return {
    ...asset,
    renditionPath: getStoredPath(server, asset.renditions[0]?.key),
  };
}

/** The first frame of the first rendition, and the thumbnail. */
async function readPreviews({ renditions, thumbKey }: Asset) {
  return [
    await decodeFirstFrame(getStoredPath(server, renditions[0].key)),
    await readFile(getStoredPath(server, thumbKey)),
  ];
}

async function readChannelPeaks(path: string) {
  // The encoder overshoots in its first frame when the sound starts abruptly.
  const bytes = await decodeMedia(path, '-vn -ss 0.03 -f f32le');
  const readPeak = (channel: number) =>
    Math.max(
      ...range(channel * 4, bytes.length, 8).map(offset =>
        Math.abs(bytes.readFloatLE(offset)),
      ),
    );
  return [readPeak(0), readPeak(1)];
}

test(
  'a 1080p clip gets every rendition, three thumbnails and its original',
  { tags: 'ffmpeg' },
  async () => {
    const asset = await ingestFile(
      studio,
      await createClip({ width: 1920, height: 1080, seconds: 0.12 }),
    );
    expect(asset).toMatchObject({
      kind: 'video',
      mime: 'video/mp4',
      codec: 'h264',
      hasAudio: true,
      previewError: null,
      thumbKey: asset.thumbnails[1].key,
      thumbnails: [
        { width: 320 },
        { width: 640 },
        { width: 1280, height: 720 },
      ],
      renditions: [
        { label: '360p', width: 640, height: 360, frameExact: true },
        { label: '720p', width: 1280, height: 720, frameExact: true },
        { label: '1080p', width: 1920, height: 1080, frameExact: true },
        { label: 'original', frameExact: true },
      ],
    });
  },
);

test.each([
  ['23.976 fps', 'film.mp4', '24000/1001', H264, false],
  ['a start after zero', 'camera.ts', '30000/1001', H264, false],
  ['no presentation times', 'old.avi', '25', '-c:v mpeg4 -bf 2 -q:v 2', false],
  [
    'a variable rate',
    'screen.mp4',
    '30',
    `-vf setpts=N*N -fps_mode passthrough ${H264}`,
    true,
  ],
])(
  'a clip with %s keeps each frame once, in order',
  { tags: 'ffmpeg' },
  async (_description, fileName, rate, options, isVariable) => {
    const input = `-f lavfi -i color=s=64x36:r=${rate},geq=lum=60+9*N:cb=128:cr=128 -frames:v 20`;
    const asset = await ingestGenerated(fileName, `${input} ${options}`);
    const frames = await decodeMedia(
      asset.renditionPath,
      '-fps_mode passthrough -s 2x2 -f rawvideo',
    );
    const frameNumbers = range(0, frames.length, 6).map(offset =>
      Math.abs(Math.round((frames[offset] - 60) / 9)),
    );
    expect(frameNumbers).toEqual(range(20));
    expect(asset.frameTiming).toMatchObject({
      frameCount: 20,
      firstFrameMs: 0,
    });
    expect(asset.frameTiming?.frameTimesKey !== null).toBe(isVariable);
  },
);

test(
  'a rotated phone clip is upright and portrait in the rendition and the thumbnail',
  { tags: 'ffmpeg' },
  async () => {
    const landscapePath = await generateMedia(
      'landscape.mp4',
      `${GREEN_INPUT} -vf crop=80:90,pad=160:90 ${H264}`,
    );
    // FFmpeg's option for this differs by version, so the track's matrix is set to 90° clockwise here.
    const bytes = await readFile(landscapePath);
    const matrixOffset = bytes.indexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((value, index) =>
      bytes.writeInt32BE(value * 0x10000, matrixOffset + 4 * index),
    );
    const asset = await ingestFile(studio, bytes);
    for (const picture of await readPreviews(asset)) {
      expect(await sharp(picture).metadata()).toMatchObject({
        width: 90,
        height: 160,
      });
      expectColor(await readColor(picture, 0.75, 0.25), GREEN);
    }
  },
);

test('an anamorphic clip is unsqueezed in the rendition and the thumbnail', async () => {
  const asset = await ingestGenerated(
    'anamorphic.mp4',
    `${GREEN_INPUT} ${ANAMORPHIC_SD}`,
  );
  for (const picture of await readPreviews(asset)) {
    expect(await sharp(picture).metadata()).toMatchObject({
      width: 160,
      height: 90,
    });
  }
});

test(
  'each tile of the scrub sheet shows the frame at its time, also after the picture ends',
  { tags: 'ffmpeg' },
  async () => {
    const { scrubSheet } = await ingestGenerated(
      'steps.mov',
      `-f lavfi -i color=s=64x36:r=2:d=4.5,geq=lum=235-21.9*N:cb=128:cr=128 -f lavfi -i anullsrc=r=8000:cl=mono:d=9 -c:a pcm_s16le ${H264}`,
    );
    expect(scrubSheet).toMatchObject({
      tileCount: 9,
      columnCount: 3,
      rowCount: 3,
      intervalMs: 1000,
    });
    const colors = await Promise.all(
      range(9).map(tile =>
        readColor(
          getStoredPath(server, scrubSheet?.key),
          ((tile % 3) + 0.5) / 3,
          (Math.floor(tile / 3) + 0.5) / 3,
        ),
      ),
    );
    expect(colors.map(([red]) => Math.round((255 - red) / 25.5))).toEqual([
      0, 2, 4, 6, 8, 8, 8, 8, 8,
    ]);
  },
);

test.each([
  [
    'untagged HD',
    'hd.mp4',
    `-vf scale=1280:64:out_color_matrix=bt709,setsar=1,setparams=colorspace=unknown ${H264}`,
  ],
  ['untagged SD', 'anamorphic.mp4', ANAMORPHIC_SD],
  ['full-range', 'full.avi', '-c:v mjpeg -pix_fmt yuvj422p -q:v 2'],
  ['RGB', 'rgb.mov', RGB_WITH_SURROUND],
  [
    'BT.2020',
    'wide.mkv',
    '-vf scale=out_color_matrix=bt709,format=yuv444p10,colorspace=iall=bt709:all=bt2020 -c:v ffv1 -colorspace bt2020nc -color_primaries bt2020',
  ],
])(
  '%s video keeps its colour in the rendition and the thumbnail',
  async (_description, fileName, options) => {
    const asset = await ingestGenerated(fileName, `${GREEN_INPUT} ${options}`);
    for (const picture of await readPreviews(asset)) {
      expectColor(await readColor(picture), GREEN);
    }
  },
);

test(
  'the colour under transparent pixels stays hidden',
  { tags: 'ffmpeg' },
  async () => {
    const asset = await ingestGenerated('alpha.mov', TRANSPARENT_DUAL_MONO);
    expectColor(
      await readColor(await decodeFirstFrame(asset.renditionPath), 0.5, 0.75),
      [0, 0, 0],
    );
  },
);

test('a clip that opens on black gets a later frame as its poster', async () => {
  const asset = await ingestGenerated(
    'fade.mp4',
    `-f lavfi -i color=white:s=64x36:d=1,fade=in:0:10 ${H264} -sc_threshold 0`,
  );
  expectColor(
    await readColor(getStoredPath(server, asset.thumbKey)),
    [255, 255, 255],
  );
});

test('two mono tracks become left and right', async () => {
  const asset = await ingestGenerated('alpha.mov', TRANSPARENT_DUAL_MONO);
  expect(await readChannelPeaks(asset.renditionPath)).toEqual([
    expect.closeTo(0, 1),
    expect.closeTo(0.5, 0.7),
  ]);
});

test('loud 5.1 sound is mixed down without clipping', async () => {
  const asset = await ingestGenerated(
    'rgb.mov',
    `${GREEN_INPUT} ${RGB_WITH_SURROUND}`,
  );
  expect(await readChannelPeaks(asset.renditionPath)).toEqual([
    expect.closeTo(0.8, 0.5),
    expect.closeTo(0.8, 0.5),
  ]);
});

test(
  'a recording whose picture size and channels change midway keeps its length',
  { tags: 'ffmpeg' },
  async () => {
    const createSegment = async (color: string, size: string, layout: string) =>
      readFile(
        await generateMedia(
          'segment.ts',
          `-f lavfi -i color=${color}:s=${size}:d=2 -f lavfi -i aevalsrc=0.5*sin(2000*t):c=${layout}:s=48000:d=2 -c:a ac3 ${H264}`,
        ),
      );
    const segments = [
      await createSegment('white', '160x90', '5.1'),
      await createSegment('blue', '320x180', 'stereo'),
    ];
    const asset = await ingestFile(studio, Buffer.concat(segments));
    const samples = await decodeMedia(
      getStoredPath(server, asset.renditions[0].key),
      '-vn -ac 1 -ar 1000 -f u8',
    );
    expect(asset.frameTiming?.frameCount).toBe(100);
    expect(asset.durationMs).toBeCloseTo(4000, -2.6);
    expect(samples.length).toBeCloseTo(4000, -2.6);
  },
);

test.each([
  ['sound', 0, 0.4],
  ['picture', 0.4, 0],
])(
  'a spliced recording whose %s starts later stays in sync',
  async (_track, pictureOffset, soundOffset) => {
    const segment = await readFile(
      await generateMedia(
        'segment.ts',
        `-itsoffset ${pictureOffset} -f lavfi -i color=white:s=160x90:d=${2 - pictureOffset}
       -itsoffset ${soundOffset} -f lavfi -i sine=100:r=48000:d=${2 - soundOffset}
       -fps_mode passthrough -c:a ac3 ${H264}`,
      ),
    );
    const asset = await ingestFile(studio, Buffer.concat([segment, segment]));
    const samples = await decodeMedia(
      getStoredPath(server, asset.renditions[0].key),
      '-vn -af aresample=1000:async=1:first_pts=0 -ac 1 -f u8',
    );
    const soundStartMs = samples.findIndex(
      sample => Math.abs(sample - 128) > 4,
    );
    expect(soundStartMs - asset.frameTiming.firstFrameMs).toBeCloseTo(
      1000 * (soundOffset - pictureOffset),
      -1.8,
    );
  },
);

test('renditions carry no location', async () => {
  const asset = await ingestGenerated('alpha.mov', TRANSPARENT_DUAL_MONO);
  expect(
    (await readFile(getStoredPath(server, asset.storageKey))).includes(
      '+46.5586',
    ),
  ).toBe(true);
  expect(
    String(await decodeMedia(asset.renditionPath, '-f ffmetadata')),
  ).not.toContain('location');
});
