import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { generateMedia } from '../../support/mediaFixtures';
import { createExr, encodeFloats } from '../../support/stillFormats';
import { expectColor } from './inspection';
import { GREEN, LINEAR_GREEN, nameLayer, readPixel } from './stillSteps';

const ACESCG_GREEN = { B: 0.1606, G: 0.4882, R: 0.2159 };

test('light at alpha 0 shows', { tags: 'ffmpeg' }, async () => {
  const exr = createExr([{ A: 0, ...LINEAR_GREEN }]);
  expect(await readPixel(exr)).toEqual({ color: GREEN, alpha: 255 });
});

test('shadows keep their levels', async () => {
  const exr = createExr([{ B: 0.0027, G: 0.0018, R: 0.0009 }]);
  expect((await readPixel(exr)).color).toEqual([3, 6, 9]);
});

test('half floats are read', { tags: 'ffmpeg' }, async () => {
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
])('%s shows as grey', { tags: 'ffmpeg' }, async (_description, channels) => {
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
])(
  '%s is preferred to render passes',
  { tags: 'ffmpeg' },
  async (_description, parts) => {
    expect((await readPixel(createExr(parts))).color).toEqual(GREEN);
  },
);
