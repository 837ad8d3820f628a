import { expect, test } from 'vitest';
import {
  alignPicture,
  getWipeLineScale,
  placeLabel,
  splitStage,
} from '../../../src/features/compare/paneGeometry';
import { getPictureOffset } from '../../../src/features/playback/zoomGeometry';

const STAGE = { width: 390, height: 402 };
const WIDESCREEN = { width: 1920, height: 1080 };
const STACKED = { left: 0, top: 202, width: 390, height: 200 };
const SIDE_BY_SIDE = { left: 196, top: 0, width: 194, height: 402 };

test.each([
  ['widescreen pictures on an upright phone', WIDESCREEN, false, STACKED],
  [
    'upright pictures on an upright phone',
    { width: 1080, height: 1920 },
    false,
    SIDE_BY_SIDE,
  ],
  ['pictures in a wide window', WIDESCREEN, true, SIDE_BY_SIDE],
  ['waveforms in a wide window', { width: null, height: null }, true, STACKED],
])('splits the stage for %s', (_name, media, isWideWindow, expectedBounds) => {
  expect(splitStage(STAGE, media, isWideWindow).to).toEqual(expectedBounds);
});

test.each([
  [1, 0.5],
  [4, 1],
])(
  "at a zoom of %i, the wipe's line covers %f of the stage",
  (scale, expected) => {
    const picture = { width: 390, height: 201 };
    expect(getWipeLineScale(scale, { stage: STAGE, picture })).toBe(expected);
  },
);

const SQUARE_GEOMETRY = { stage: STAGE, picture: { width: 390, height: 390 } };

test.each([
  [
    'an older version inside the bars of the newer',
    'from',
    { x: 1, y: 0.5 },
    { width: 390, height: 195 },
  ],
  [
    'an older version around its crop',
    'from',
    { x: 2, y: 1 },
    { width: 780, height: 390 },
  ],
  [
    'a newer crop inside the older version',
    'to',
    { x: 2, y: 1 },
    { width: 195, height: 390 },
  ],
])('aligns %s', (_name, side, pictureScale, expectedSize) => {
  expect(alignPicture(side, SQUARE_GEOMETRY, pictureScale).picture).toEqual(
    expectedSize,
  );
});

test('an aligned picture pans exactly as far as the fitted one', () => {
  const aligned = alignPicture('from', SQUARE_GEOMETRY, { x: 1, y: 0.5 });
  const viewport = { scale: 2, x: 0.4, y: 1 };
  expect(getPictureOffset(viewport, aligned)).toEqual(
    getPictureOffset(viewport, SQUARE_GEOMETRY),
  );
});

test.each([
  ['on a picture', { width: 390, height: 220 }, false, { x: 0, y: 91 }],
  ['above a wide page', { width: 390, height: 220 }, true, { x: 0, y: 59 }],
  ['beside a tall page', { width: 290, height: 402 }, true, { x: 0, y: 0 }],
  [
    'on a page without margins',
    { width: 378, height: 390 },
    true,
    { x: 6, y: 6 },
  ],
])('places the label %s', (_name, picture, isPage, expectedOffset) => {
  expect(placeLabel(STAGE, picture, isPage)).toEqual(expectedOffset);
});
