import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import {
  createSound,
  createStill,
  generateMedia,
} from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, type Studio } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';
import {
  decodeFirstFrame,
  expectColor,
  getStoredPath,
  readColor,
  type Color,
} from './inspection';

const BROWN: Color = [160, 112, 80];
const PLAIN_FILE = {
  kind: 'file',
  thumbnails: [],
  renditions: [],
  previewError: null,
};

const server = setUpTestServer();
let studio: Studio;
beforeAll(async () => {
  studio = await createStudio(server);
});

test('sound gets a rendition and peaks that follow its loudness', async () => {
  const asset = await ingestFile(studio, await createSound());
  const peaks = JSON.parse(
    await readFile(getStoredPath(server, asset.waveformKey), 'utf8'),
  );
  expect(asset).toMatchObject({
    kind: 'audio',
    durationMs: 1000,
    renditions: [{ label: 'audio' }],
  });
  expect([peaks[0], peaks[500], peaks[999]]).toEqual(
    [0, 0.8, 0].map(peak => expect.closeTo(peak, 1)),
  );
});

test('sound in a video container is audio', async () => {
  const asset = await ingestFile(
    studio,
    await createSound({ name: 'Mix.mp4' }),
  );
  expect(asset).toMatchObject({ kind: 'audio', mime: 'audio/mp4' });
});

test('a multitrack recording with no channel layout plays', async () => {
  const path = await generateMedia(
    'Take.wav',
    '-f lavfi -i aevalsrc=sin(2000*t)|0|0|0|0|0|0|0|0|0:d=0.2',
  );
  expect((await ingestFile(studio, path)).renditions).toMatchObject([
    { label: 'audio' },
  ]);
});

test('an MP3 with frames appended after its counted ones lasts until their end', async () => {
  const [counted, appended] = await Promise.all(
    ['d=10', 'd=0.4 -write_xing 0 -id3v2_version 0'].map(async options =>
      readFile(
        await generateMedia(
          'Take.mp3',
          `-f lavfi -i anullsrc=r=48000:cl=mono:${options}`,
        ),
      ),
    ),
  );
  const asset = await ingestFile(studio, Buffer.concat([counted, appended]));
  expect(asset.durationMs).toBeCloseTo(10_430, -2);
});

test('cover art is the thumbnail, not a video', async () => {
  const path = await generateMedia('Song.mp3', [
    ...['-i', await createSound(), '-i', await createStill()],
    ...'-map 0 -map 1 -c:v copy'.split(' '),
  ]);
  expect(await ingestFile(studio, path)).toMatchObject({
    kind: 'audio',
    width: null,
    thumbKey: expect.any(String),
  });
});

test('a CMYK JPEG is an image with sRGB previews', async () => {
  const [r, g, b] = BROWN;
  const jpeg = await sharp({
    create: { width: 60, height: 40, channels: 3, background: { r, g, b } },
  })
    .withIccProfile('cmyk')
    .toColourspace('cmyk')
    .jpeg()
    .toBuffer();
  expect((await sharp(jpeg).metadata()).space).toBe('cmyk');

  const asset = await ingestFile(studio, jpeg);
  expect(asset).toMatchObject({ kind: 'image', previewError: null });
  const previewPath = getStoredPath(server, asset.renditions[0].key);
  expect((await sharp(previewPath).metadata()).space).toBe('srgb');
  // The round trip through the CMYK profile shifts a channel by up to 13.
  expectColor(await readColor(previewPath), BROWN, 20);
});

test('an MXF of MPEG-2 and PCM is a video with a rendition', async () => {
  const path = await generateMedia(
    'Master.mxf',
    `-f lavfi -i color=0xa07050:s=160x90:r=25:d=0.4 -f lavfi -i sine=r=48000:d=0.4
     -c:v mpeg2video -pix_fmt yuv422p -c:a pcm_s24le`,
  );
  const asset = await ingestFile(studio, path);
  expect(asset).toMatchObject({
    kind: 'video',
    width: 160,
    height: 90,
    durationMs: 400,
    previewError: null,
  });
  const renditionPath = getStoredPath(server, asset.renditions[0].key);
  expectColor(await readColor(await decodeFirstFrame(renditionPath)), BROWN);
});

test('the name does not decide the kind', async () => {
  const asset = await ingestFile(studio, Buffer.from('Shot list\n'), {
    name: 'Cut.mp4',
  });
  expect(asset).toMatchObject(PLAIN_FILE);
});

test('a UTF-16 text file is a plain file', async () => {
  const text = Buffer.from(`\ufeff${'Shot list\r\n'.repeat(200)}`, 'utf16le');
  expect(await ingestFile(studio, text)).toMatchObject(PLAIN_FILE);
});

test.each([
  [
    'an HLS playlist',
    (path: string) =>
      `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${path}\n#EXT-X-ENDLIST\n`,
  ],
  [
    'a concat script',
    (path: string) => `ffconcat version 1.0\nfile '${path}'\n`,
  ],
])(
  '%s gets nothing of the file that it names',
  async (_description, createText) => {
    const path = await generateMedia(
      'private.ts',
      '-f lavfi -i testsrc2=s=64x36:d=1',
    );
    expect(
      await ingestFile(studio, Buffer.from(createText(path)), {
        name: 'List.m3u8',
      }),
    ).toMatchObject(PLAIN_FILE);
  },
);
