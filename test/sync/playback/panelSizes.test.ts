import { expect, test } from 'vitest';
import { chooseDraggedSize } from '../../../src/features/player/panelSizes';

test.each([
  ['normal', 40, 'normal'],
  ['normal', 60, 'collapsed'],
  ['normal', -60, 'enlarged'],
  ['enlarged', -60, 'enlarged'],
  ['enlarged', 60, 'normal'],
  ['enlarged', 280, 'collapsed'],
  ['collapsed', -150, 'normal'],
  ['collapsed', -250, 'enlarged'],
])('a %s panel dragged by %d points becomes %s', (size, distance, expected) => {
  expect(chooseDraggedSize(size, distance, { up: 200, down: 100 })).toBe(
    expected,
  );
});
