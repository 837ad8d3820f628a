import { expect, test } from 'vitest';
import { splitName } from '../../../src/features/browser/splitName';

test.each([
  ['Location sound and wild tracks', ' 02'],
  ['Glacier', ' drone.mp4'],
  ['Ridge sunrise', ' (2).mov'],
  ['A004_C012', '_0108XK.mov'],
  ['Glacier establis', 'hing.mov'],
  ['氷河のドローン撮影', '.mov'],
  ['Cut', ''],
])('a name of "%s" and "%s" is split between them', (head, tail) => {
  expect(splitName(head + tail)).toEqual({ head, tail });
});
