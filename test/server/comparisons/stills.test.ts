import { expect, test } from 'vitest';
import { compareStills } from '../../../server/src/media/matching/compareStills';
import { generateMedia } from '../../support/mediaFixtures';

const SOURCE = 'mandelbrot=s=800x600:maxiter=60';
const WHOLE_PICTURE = { x: 0, y: 0, width: 1, height: 1 };

async function compareWith(filters, name = 'Still.png') {
  const generateStill = (fileName, source) =>
    generateMedia(
      fileName,
      `-f lavfi -i ${source} -frames:v 1 -update 1 -q:v 5`,
    );
  return compareStills({
    from: await generateStill('Still.png', SOURCE),
    to: await generateStill(name, filters),
  });
}

const listRegions = ({ changes }) => changes.map(({ region }) => region);

test('a smaller JPEG of the same picture has no change', async () => {
  expect(
    await compareWith(`${SOURCE},scale=500:376`, 'Still.jpg'),
  ).toMatchObject({ state: 'ready', changes: [] });
});

test('each altered area gets its own region', async () => {
  const result = await compareWith(
    `${SOURCE},drawbox=86:66:68:48:blue:fill,drawbox=646:486:28:18:white:fill`,
  );
  expect(listRegions(result)).toEqual([
    { x: 0.1, y: 0.1, width: 0.1, height: 0.1 },
    { x: 0.8, y: 0.8, width: 0.05, height: 2 / 30 },
  ]);
});

test('a grade is one region over the whole picture', async () => {
  expect(
    listRegions(await compareWith(`${SOURCE},eq=brightness=-0.05`)),
  ).toEqual([WHOLE_PICTURE]);
});

test('a crop is one region over the whole picture', async () => {
  expect(listRegions(await compareWith(`${SOURCE},crop=800:570`))).toEqual([
    WHOLE_PICTURE,
  ]);
});

test.each([
  ['white borders', 'pad=800:800:0:100:white', { x: 1, y: 0.75 }],
  ['a centre crop', 'crop=400:600', { x: 2, y: 1 }],
  ['a crop off the centre', 'crop=800:540:0:0', undefined],
])('the scale that places pins after %s', async (_, filter, pictureScale) => {
  expect((await compareWith(`${SOURCE},${filter}`)).pictureScale).toEqual(
    pictureScale,
  );
});

test('another picture is unrelated', async () => {
  expect((await compareWith('testsrc2=s=800x600')).reason).toBe('unrelated');
});
