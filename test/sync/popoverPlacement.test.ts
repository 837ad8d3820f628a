import { expect, test } from 'vitest';
import {
  getMaxPopoverHeight,
  placePopover,
} from '../../src/shared/ui/popoverPlacement';

const BOUNDS = { x: 10, y: 10, width: 1000, height: 800 };

function buildButton(x: number, y: number, width = 44) {
  return { x, y, width, height: 44 };
}

test.each([
  ['below its button', buildButton(100, 100), 300, { x: 100, y: 148 }],
  [
    'leftward at the right edge',
    buildButton(960, 100),
    300,
    { x: 644, y: 148 },
  ],
  ['above a low button', buildButton(100, 700), 300, { x: 100, y: 396 }],
  ['at the side when too tall', buildButton(100, 400), 600, { x: 148, y: 210 }],
  [
    'at the end of a wide row',
    buildButton(200, 100, 560),
    300,
    { x: 400, y: 148 },
  ],
  ['inside the bounds', buildButton(0, 0), 300, { x: 10, y: 48 }],
  ['in the centre with no anchor', null, 300, { x: 330, y: 260 }],
])('a popover opens %s', (_name, anchor, height, expected) => {
  expect(placePopover({ width: 360, height }, anchor, BOUNDS)).toEqual(
    expected,
  );
});

test('a long popover scrolls under a button near the top', () => {
  expect(getMaxPopoverHeight(buildButton(100, 100), BOUNDS)).toBe(662);
});

test('a long popover takes the full height beside a button in the middle', () => {
  expect(getMaxPopoverHeight(buildButton(100, 400), BOUNDS)).toBe(800);
});
