import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createExr,
  createLayerSection,
  createPsd,
  createTga,
  encodeZipComposite,
  PSD_MODES,
  STILL_SIZE,
} from '../../support/stillFormats';
import { ingestFile } from '../../support/uploadSteps';
import { addCompressedXmp, createJxl } from './createJxl';
import {
  expectColor,
  getStoredPath,
  readColor,
  type Color,
} from './inspection';
import {
  convertBytes,
  GREEN,
  LINEAR_GREEN,
  nameLayer,
  readPixel,
} from './stillSteps';

const BROWN: Color = [160, 112, 80];
const ICC_RESOURCE = 1039;
const VERSION_INFO_RESOURCE = 1057;

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

function createSolidImage([r, g, b]: Color) {
  return sharp({
    create: { ...STILL_SIZE, channels: 3, background: { r, g, b } },
  });
}

test.each([
  ['psd', async () => createPsd(GREEN, { isPsb: true })],
  ['tga', async () => createTga(GREEN)],
  ['exr', async () => createExr([nameLayer('View.Combined', LINEAR_GREEN)])],
  ['jxl', () => createJxl(createSolidImage(GREEN))],
])('an uploaded %s file gets a preview', async (codec, createFile) => {
  const asset = await ingestFile(studio, await createFile());
  expect(asset).toMatchObject({ kind: 'image', codec, ...STILL_SIZE });
  const path = getStoredPath(server, asset.renditions[0].key);
  expectColor(await readColor(path, 0, 0), GREEN);
});

describe('PSD', () => {
  test('an RGB profile is applied', async () => {
    const png = await createSolidImage(GREEN)
      .withIccProfile('p3')
      .png()
      .toBuffer();
    const { icc } = await sharp(png).metadata();
    const psd = createPsd(await readColor(png), {
      resources: { [ICC_RESOURCE]: icc },
    });
    expectColor((await readPixel(psd)).color, GREEN, 2);
  });

  test('a CMYK profile is applied', async () => {
    const image = createSolidImage(BROWN)
      .withIccProfile('cmyk')
      .toColourspace('cmyk');
    const { icc } = await sharp(
      await image.clone().jpeg().toBuffer(),
    ).metadata();
    const inks = [...(await image.raw().toBuffer()).subarray(0, 4)];
    const psd = createPsd(
      inks.map(ink => 255 - ink),
      {
        mode: PSD_MODES.cmyk,
        resources: { [ICC_RESOURCE]: icc },
      },
    );
    // The round trip through the CMYK profile shifts a channel by up to 13.
    expectColor((await readPixel(psd)).color, BROWN, 16);
  });

  test('Lab is relative to D50', async () => {
    const psd = createPsd([176, 76, 165], { mode: PSD_MODES.lab });
    expectColor((await readPixel(psd)).color, GREEN, 3);
  });

  // Each row has 16 equal pixels, so prediction stores the first and 15 differences of 0.
  const padDifferences = (hex: string) => hex + '0'.repeat(15 * hex.length);
  test.each([
    ['8 bits', 8, 2, ['40', 'c0', '60'].map(hex => hex.repeat(16))],
    ['8 bits with prediction', 8, 3, ['40', 'c0', '60'].map(padDifferences)],
    [
      '16 bits with prediction',
      16,
      3,
      ['4040', 'c0c0', '6060'].map(padDifferences),
    ],
  ])(
    'a ZIP composite of %s is read',
    async (_description, depth, method, rows) => {
      const psd = createPsd(GREEN, {
        depth,
        composite: encodeZipComposite(method, rows),
      });
      expect(await readColor(await convertBytes(psd))).toEqual(GREEN);
    },
  );

  test('a ZIP composite of 32 bits has its bytes in planes', async () => {
    // The float 1 is 3f800000.
    const [one, zero] = [
      ['3f', '41', '80', '00'],
      ['00', '00', '00', '00'],
    ].map(planes => planes.map(padDifferences).join(''));
    const psd = createPsd(GREEN, {
      depth: 32,
      composite: encodeZipComposite(3, [zero, one, zero]),
    });
    expect(await readColor(await convertBytes(psd))).toEqual([0, 255, 0]);
  });

  test('transparency is kept', async () => {
    const psd = createPsd([255, 255, 255, 0], {
      layerSection: createLayerSection(-1),
    });
    expect((await readPixel(psd)).alpha).toBe(0);
  });

  test.each([
    ['flat', Buffer.alloc(0)],
    ['layered', createLayerSection(1)],
  ])(
    'a saved selection does not hide a %s picture',
    async (_description, layerSection) => {
      const psd = createPsd([...GREEN, 0], { layerSection });
      expect(await readPixel(psd)).toEqual({ color: GREEN, alpha: 255 });
    },
  );

  test('a blank composite is refused', async () => {
    const psd = createPsd([255, 255, 255], {
      resources: { [VERSION_INFO_RESOURCE]: Buffer.from([0, 0, 0, 1, 0]) },
      layerSection: createLayerSection(1),
    });
    await expect(convertBytes(psd)).rejects.toMatchObject({
      reason: 'noComposite',
    });
  });

  test('the pixel limit applies before decoding', async () => {
    const declaredSize = { width: 20_000, height: 20_000 };
    await expect(
      convertBytes(createPsd(GREEN, { declaredSize })),
    ).rejects.toMatchObject({ reason: 'tooManyPixels' });
  });
});

describe('TGA', () => {
  test('an alpha channel that is 0 everywhere is ignored', async () => {
    expect(await readPixel(createTga(GREEN, 0))).toEqual({
      color: GREEN,
      alpha: 255,
    });
  });

  test('any other alpha channel is kept', async () => {
    expect((await readPixel(createTga(GREEN, 128))).alpha).toBe(128);
  });
});

test.each([
  ['lossless', 100],
  ['lossy', 90],
])(
  'a %s Display P3 JPEG XL keeps its colour',
  async (_description, quality) => {
    const jxl = await createJxl(
      createSolidImage(GREEN).withIccProfile('p3'),
      quality,
    );
    expectColor((await readPixel(jxl)).color, GREEN);
  },
);

test('a JPEG XL with compressed metadata is read', async () => {
  const jxl = await createJxl(createSolidImage(GREEN));
  const { color } = await readPixel(addCompressedXmp(jxl));
  expect(color).toEqual(GREEN);
});

test.each([
  ['PSD', createPsd(GREEN)],
  ['TGA', createTga(GREEN)],
  ['EXR', createExr([LINEAR_GREEN])],
])('a truncated %s is refused', async (_format, bytes) => {
  await expect(readPixel(bytes.subarray(0, -20))).rejects.toThrow();
});
