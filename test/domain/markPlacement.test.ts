import { expect, test } from 'vitest';
import { scaleMarks } from '../../domain/markPlacement';

const LETTERBOX = { x: 1, y: 0.5 };
const CENTER_CROP = { x: 2, y: 1 };

test.each([
  [
    'a pin moves inside added bars',
    { x: 0.25, y: 0 },
    LETTERBOX,
    { x: 0.25, y: 0.25 },
  ],
  [
    'a region shrinks with the picture',
    { x: 0, y: 0.5, w: 0.5, h: 0.5 },
    LETTERBOX,
    { x: 0, y: 0.5, w: 0.5, h: 0.25 },
  ],
  [
    'a pin that was cropped away is hidden',
    { x: 0.1, y: 0.5 },
    CENTER_CROP,
    null,
  ],
  [
    'a partly cropped region keeps the rest',
    { x: 0, y: 0, w: 0.5, h: 1 },
    CENTER_CROP,
    { x: 0, y: 0, w: 0.5, h: 1 },
  ],
])('%s', (_name, anchor, scale, expected) => {
  expect(scaleMarks({ anchor, annotation: null }, scale).anchor).toEqual(
    expected,
  );
});

test('a drawing moves inside added bars', () => {
  const strokes = [
    {
      tool: 'arrow',
      color: '#ffffff',
      points: [
        [0, 0],
        [1, 1],
      ],
    },
  ];
  const { annotation } = scaleMarks(
    { anchor: null, annotation: { strokes } },
    LETTERBOX,
  );
  expect(annotation.strokes[0].points.flat()).toEqual([0, 0.25, 1, 0.75]);
});
