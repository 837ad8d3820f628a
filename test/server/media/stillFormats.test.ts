import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { convertImage } from '../../../server/src/media/image/convertImage';
import { generateMedia } from '../../support/mediaFixtures';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';
import {
  createExr,
  createLayerSection,
  createPsd,
  createTga,
  encodeFloats,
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

const GREEN: Color = [64, 192, 96];
const BROWN: Color = [160, 112, 80];
const LINEAR_GREEN = { B: 0.117, G: 0.5271, R: 0.0513 };
const ACESCG_GREEN = { B: 0.1606, G: 0.4882, R: 0.2159 };
const ICC_RESOURCE = 1039;
const VERSION_INFO_RESOURCE = 1057;

const server = setUpTestServer();
const studio = setUpStudio(server, beforeAll);

async function convertBytes(bytes: Buffer) {
  const path = join(server.storageDirectory, randomUUID());
  await writeFile(path, bytes);
  return (await convertImage(path, null)).input;
}

/** The top left pixel, in sRGB. */
async function readPixel(bytes: Buffer) {
  const [red, green, blue, alpha] = await sharp(await convertBytes(bytes))
    .autoOrient()
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { color: [red, green, blue] as Color, alpha };
}

function createSolidImage([r, g, b]: Color) {
  return sharp({
    create: { ...STILL_SIZE, channels: 3, background: { r, g, b } },
  });
}

function nameLayer(name: string, channels: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(channels).map(([key, value]) => [`${name}.${key}`, value]),
  );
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

describe('EXR', () => {
  test('light at alpha 0 shows', async () => {
    const exr = createExr([{ A: 0, ...LINEAR_GREEN }]);
    expect(await readPixel(exr)).toEqual({ color: GREEN, alpha: 255 });
  });

  test('shadows keep their levels', async () => {
    const exr = createExr([{ B: 0.0027, G: 0.0018, R: 0.0009 }]);
    expect((await readPixel(exr)).color).toEqual([3, 6, 9]);
  });

  test('half floats are read', async () => {
    const path = await generateMedia(
      'Half.exr',
      '-f lavfi -i color=0x808080:s=16x8,format=gbrp -frames:v 1 -update 1 -format half -compression zip16',
    );
    expectColor(
      (await readPixel(await readFile(path))).color,
      [188, 188, 188],
      1,
    );
  });

  test.each([
    ['luminance', { Y: 0.216 }],
    ['luminance with alpha', { A: 1, Y: 0.216 }],
  ])('%s shows as grey', async (_description, channels) => {
    const { color } = await readPixel(createExr([channels]));
    expect(color).toEqual([128, 128, 128]);
  });

  test.each([
    [
      'chromaticities',
      'chromaticities',
      encodeFloats([0.713, 0.293, 0.165, 0.83, 0.128, 0.044, 0.32168, 0.33767]),
    ],
    ['colorInteropID', 'string', Buffer.from('lin_ap1_scene')],
  ])('ACEScg is converted by its %s', async (...attribute) => {
    const exr = createExr([ACESCG_GREEN], [attribute]);
    expectColor((await readPixel(exr)).color, GREEN, 1);
  });

  const occlusion = nameLayer('View.AO', { B: 1, G: 1, R: 1 });
  const combined = nameLayer('View.Combined', LINEAR_GREEN);
  test.each([
    ['the default layer', [{ ...LINEAR_GREEN, ...occlusion }]],
    ['the combined layer', [{ ...occlusion, ...combined, Z: 9 }]],
    ['the combined part', [occlusion, { Z: 9 }, combined, occlusion]],
  ])('%s is preferred to render passes', async (_description, parts) => {
    expect((await readPixel(createExr(parts))).color).toEqual(GREEN);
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
