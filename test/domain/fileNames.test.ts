import { expect, test } from 'vitest';
import { joinFileName, toPortableName } from '../../domain/fileNames';

test.each([
  ['keeps a name of exactly 255 bytes', '山'.repeat(85), '山'.repeat(85)],
  ['keeps the extension', `${'山'.repeat(90)}.mov`, `${'山'.repeat(83)}.mov`],
  ['splits no surrogate pair', '🎬'.repeat(70), '🎬'.repeat(63)],
  ['leaves no trailing space', `${'山'.repeat(84)} 川川`, '山'.repeat(84)],
])('toPortableName %s', (_description, name, expected) => {
  expect(toPortableName(name)).toBe(expected);
});

test('joinFileName keeps the whole suffix', () => {
  expect(joinFileName('山'.repeat(90), ' v2 notes.edl')).toBe(
    `${'山'.repeat(80)} v2 notes.edl`,
  );
});
