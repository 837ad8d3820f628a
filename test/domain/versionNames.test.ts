import { expect, test } from 'vitest';
import { chooseVersionTitle } from '../../domain/versionNames';

test.each([
  'Spot_v1.mov',
  'Spot R1.mov',
  'Spot 2026-03-04.mov',
  'Spot FINAL.mov',
  'v1.mov',
])('%s is not the title of another version', assetName => {
  expect(chooseVersionTitle(assetName, 'Next.mov')).toBe('Next.mov');
});

test.each(['Spot.mov', 'Shot_02.mov', 'Final Whistle.mov'])(
  '%s is the title of every version',
  assetName => {
    expect(chooseVersionTitle(assetName, 'Next.mov')).toBe(assetName);
  },
);
