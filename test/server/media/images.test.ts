import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createStill, generateMedia } from '../../support/mediaFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createStudio, type Studio } from '../../support/studio';
import { ingestFile } from '../../support/uploadSteps';
import { createHeic } from './createHeic';
import {
  expectColor,
  getStoredPath,
  readColor,
  type Color,
} from './inspection';

const GREEN: Color = [48, 192, 80];
const BACKGROUND: Color = [184, 184, 184];

const server = setUpTestServer();
let studio: Studio;
beforeAll(async () => {
  studio = await createStudio(server);
});

function createGreenImage(width = 60, height = 40) {
  return sharp({
    create: { width, height, channels: 3, background: '#30c050' },
  });
}

function createSvg(content: string, width = 60, height = 40) {
  return Buffer.from(
    `\ufeff<?xml version="1.0"?><!-- <b> --><svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

test('a large photo gets a screen rendition and a sharper one for zoom', async () => {
  expect(
    await ingestFile(
      studio,
      await createGreenImage(3000, 1500).jpeg().toBuffer(),
    ),
  ).toMatchObject({
    kind: 'image',
    width: 3000,
    height: 1500,
    renditions: [
      { label: 'screen', width: 2048, height: 1024 },
      { label: 'zoom', width: 3000, height: 1500 },
    ],
  });
});

test('a photo is turned upright, and its previews lose their EXIF data', async () => {
  const leftHalfGreen = await createGreenImage(30, 40)
    .extend({ right: 30 })
    .png()
    .toBuffer();
  const photo = await sharp(leftHalfGreen)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const asset = await ingestFile(studio, photo);
  const path = getStoredPath(server, asset.renditions[0].key);
  expect(asset).toMatchObject({ width: 40, height: 60 });
  expectColor(await readColor(path, 0.9, 0.1), GREEN);
  expect((await sharp(path).metadata()).exif).toBeUndefined();
});

test.each([
  ['Display P3 JPEG', () => createGreenImage().withIccProfile('p3').jpeg()],
  [
    'Display P3 AVIF',
    () => createGreenImage().withIccProfile('p3').avif({ effort: 0 }),
  ],
  [
    '16-bit TIFF',
    () =>
      createGreenImage().toColourspace('rgb16').tiff({ compression: 'lzw' }),
  ],
  [
    '16-bit Display P3 PNG',
    () => createGreenImage().withIccProfile('p3').toColourspace('rgb16').png(),
  ],
])('a %s keeps its colour', async (_description, createImage) => {
  const asset = await ingestFile(studio, await createImage().toBuffer());
  expectColor(await readColor(getStoredPath(server, asset.thumbKey)), GREEN);
});

test('an HDR HEIC photo is tone-mapped', async () => {
  // 44 nits in PQ, which is middle grey when white is 203.
  const asset = await ingestFile(
    studio,
    await createHeic('0x6d6d6d', 96, 64, true),
  );
  expectColor(
    await readColor(getStoredPath(server, asset.thumbKey)),
    [128, 128, 128],
  );
});

test('a HEIC photo gets a preview, also under a .jpg name', async () => {
  const asset = await ingestFile(studio, await createHeic('0x30c050', 96, 64), {
    name: 'IMG_2071.jpg',
  });
  expect(asset).toMatchObject({ mime: 'image/heic', width: 96, height: 64 });
  expectColor(await readColor(getStoredPath(server, asset.thumbKey)), GREEN);
});

test('an animation keeps its frames', async () => {
  const asset = await ingestFile(
    studio,
    await generateMedia('loop.gif', '-f lavfi -i testsrc2=s=64x36:r=5:d=1'),
  );
  const metadata = await sharp(
    getStoredPath(server, asset.renditions[0].key),
  ).metadata();
  expect(metadata).toMatchObject({
    pages: 5,
    delay: [200, 200, 200, 200, 200],
  });
});

test('a still that only FFmpeg reads is an image', async () => {
  const asset = await ingestFile(
    studio,
    await createStill({ name: 'Scan.dpx' }),
  );
  expect(asset).toMatchObject({
    kind: 'image',
    codec: 'dpx',
    width: 480,
    height: 320,
    durationMs: null,
  });
});

test('an SVG is drawn on grey, without the files that it names', async () => {
  const url = pathToFileURL(await createStill());
  const svg = createSvg(
    `<image href="${url}" width="60" height="4"/><rect width="10" height="4"/>`,
    60,
    4,
  );
  const path = getStoredPath(server, (await ingestFile(studio, svg)).thumbKey);
  expectColor(await readColor(path, 0.05), [0, 0, 0]);
  expectColor(await readColor(path), BACKGROUND);
});

test('an image past the pixel limit is kept, and says why it has no preview', async () => {
  const asset = await ingestFile(studio, createSvg('', 20_000, 20_000));
  expect(asset.previewError).toBe(
    'Images can be previewed up to 250 megapixels.',
  );
});

test('a damaged image is kept, and says why it has no preview', async () => {
  const bytes = await readFile(await createStill());
  expect(
    await ingestFile(studio, bytes.subarray(0, bytes.length / 2)),
  ).toMatchObject({
    renditions: [],
    previewError: expect.stringContaining('damaged'),
  });
});
