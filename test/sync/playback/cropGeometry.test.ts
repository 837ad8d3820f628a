import { expect, test } from 'vitest';
import {
  changeAspectRatio,
  layOutCrop,
  stepCrop,
} from '../../../src/features/guides/cropGeometry';

const HD = { width: 1920, height: 1080 };

test.each([
  [1, HD, { width: 1080, height: 1080, axis: 'x', travel: 840 }],
  [2, HD, { width: 1920, height: 960, axis: 'y', travel: 120 }],
  [
    1,
    { width: 1080, height: 1920 },
    { width: 1080, height: 1080, axis: 'y', travel: 840 },
  ],
])(
  'a frame of ratio %d is the largest inside %o',
  (aspectRatio, picture, expected) => {
    expect(layOutCrop({ aspectRatio }, picture)).toEqual(expected);
  },
);

test("a frame within rounding of the picture's shape cannot move", () => {
  expect(
    layOutCrop({ aspectRatio: 2.39 }, { width: 2048, height: 858 }).travel,
  ).toBe(0);
});

test('without a crop, guides span the whole picture', () => {
  expect(layOutCrop(null, HD)).toMatchObject({ ...HD, travel: 0 });
});

test.each([
  [0.8, 0.1],
  [2.39, 0.5],
])(
  'changing a moved square to ratio %d gives position %d',
  (aspectRatio, position) => {
    expect(
      changeAspectRatio({ aspectRatio: 1, position: 0.1 }, aspectRatio, HD),
    ).toEqual({ aspectRatio, position });
  },
);

test("a step stops at the picture's edge", () => {
  expect(stepCrop({ aspectRatio: 1, position: 0.99 }, 1).position).toBe(1);
});
