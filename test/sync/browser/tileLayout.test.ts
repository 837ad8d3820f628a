import { expect, test } from 'vitest';
import {
  ASPECTS,
  LAYOUTS,
  THUMB_SIZES,
} from '../../../domain/schemas/collections';
import { countIconOnlyChips } from '../../../src/features/browser/chipLayout';
import { breakFieldLines } from '../../../src/features/browser/fieldLines';
import {
  chooseThumbnail,
  measureTiles,
} from '../../../src/features/browser/tileMetrics';
import { DEFAULT_VIEW } from '../../../src/features/browser/viewPrefs';

test.each([320, 360, 390, 528, 940, 2300])(
  'S, M and L grow in every layout and aspect at a width of %i',
  width => {
    for (const layout of LAYOUTS) {
      for (const aspect of ASPECTS) {
        const [small, medium, large] = THUMB_SIZES.map(
          thumbSize =>
            measureTiles(
              { ...DEFAULT_VIEW, layout, aspect, thumbSize },
              width,
              false,
            ).thumbSize.width,
        );
        expect(small).toBeLessThan(medium);
        expect(medium).toBeLessThan(large);
      }
    }
  },
);

test('a table grows past the screen only when its columns need it', () => {
  const measureTable = (visibleFields: string[]) =>
    measureTiles({ ...DEFAULT_VIEW, layout: 'list', visibleFields }, 940, true);
  expect(measureTable(['status']).contentWidth).toBe(940);
  expect(measureTable([...'abcdefgh']).contentWidth).toBeGreaterThan(940);
});

test('a table narrows its names before it hides a column', () => {
  const view = {
    ...DEFAULT_VIEW,
    layout: 'list' as const,
    thumbSize: 'L' as const,
    visibleFields: ['status', 'rating', 'scene', 'due'],
  };
  expect(measureTiles(view, 908, true)).toMatchObject({
    variant: 'table',
    maxScrollX: 0,
  });
});

test.each([
  [{ width: 104, height: 58 }, 'fill', 320],
  [{ width: 174, height: 98 }, 'fill', 640],
  [{ width: 114, height: 203 }, 'fit', 320],
  [{ width: 114, height: 203 }, 'fill', 1280],
  [{ width: 900, height: 900 }, 'fill', 1280],
] as const)(
  'a %j frame set to %s takes the %i thumbnail at 3x',
  (size, scaling, expected) => {
    const thumbnails = [320, 640, 1280].map(width => ({
      key: '',
      width,
      height: (width * 9) / 16,
    }));
    expect(chooseThumbnail(thumbnails, size, scaling, 3)?.width).toBe(expected);
  },
);

test('fields break into lines in their chosen order', () => {
  expect(
    breakFieldLines(
      ['tags', 'rating', 'status', 'size', 'date', 'uploader'],
      174,
    ),
  ).toEqual([['tags'], ['rating', 'status'], ['size', 'date'], ['uploader']]);
});

test.each([
  [496, 'list'],
  [548, 'list'],
  [752, 'table'],
])("a tablet's list that is %i wide is a %s", (width, expected) => {
  const view = { ...DEFAULT_VIEW, layout: 'list' };
  expect(measureTiles(view, width, true).variant).toBe(expected);
});

test.each([
  [358, 0],
  [300, 1],
  [260, 2],
  [100, 4],
])('in %i points, %i chips show only their icon', (width, expected) => {
  expect(countIconOnlyChips(['View', 'Filter', 'Status', 'Name'], width)).toBe(
    expected,
  );
});

test.each([
  [['folder', 'rating'], 174, [['folder', 'rating']]],
  [['folder', 'rating'], 139, [['folder'], ['rating']]],
  [['folder', 'status', 'rating'], 358, [['folder'], ['status', 'rating']]],
  [['folder', 'size'], 358, [['folder'], ['size']]],
])(
  'a path shares its line only with Rating: %j at %i',
  (keys, width, expected) => {
    expect(breakFieldLines(keys, width)).toEqual(expected);
  },
);
