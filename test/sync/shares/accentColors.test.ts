import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BASE_COLORS } from '../../../src/shared/theme/palette';
import { deriveAccentColors } from '../../../src/shared/ui/gallery/accentColors';

test.each(['light', 'dark'] as const)(
  'any accent is readable in the %s theme',
  scheme => {
    const { backdrop, panel, well } = BASE_COLORS[scheme];
    fc.assert(
      fc.property(fc.stringMatching(/^#[\da-f]{6}$/), accent => {
        const { tint, onTint, tintWash } = deriveAccentColors(accent, scheme);
        for (const color of [backdrop, panel, well, tintWash, onTint]) {
          expect(colord(tint).contrast(color)).toBeGreaterThanOrEqual(4.5);
        }
      }),
      {
        seed: 1,
        examples: [['#ffffff'], ['#000000'], ['#ffff00'], ['#0000ff']],
      },
    );
  },
);

test('a readable accent is used unchanged', () => {
  expect(deriveAccentColors('#a8431c', 'light').tint).toBe('#a8431c');
});
