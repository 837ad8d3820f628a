import { expect, test } from 'vitest';
import { formatTags } from '../../../src/features/fields/tagText';

test('a tag shows one leading "#", however it was stored', () => {
  expect(formatTags(['hero', '#hero', '＃夜景', 'C#'])).toBe(
    '#hero #hero #夜景 #C#',
  );
});
