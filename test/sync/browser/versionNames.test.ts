import { expect, test } from 'vitest';
import {
  matchFilesToAssets,
  sortByVersionName,
} from '../../../src/features/versions/versionNames';

function findMatch(
  name: string,
  assetNames: string[],
  mime = 'video/quicktime',
  versionName = null,
) {
  const assets = assetNames.map(assetName => ({
    name: assetName,
    versionName,
    kind: 'video',
    versionCreatedAt: '',
  }));
  return matchFilesToAssets([{ name, mime }], assets)[0]?.asset.name;
}

test.each([
  ['Spot_v2.mov', 'Spot_v1.mov'],
  ['Spot_v02.mov', 'Spot_v01.mov'],
  ['Spot_v2.mov', 'Spot.mov'],
  ['SPOT V2.MOV', 'spot-v1.mov'],
  ['SpotV2.mov', 'SpotV1.mov'],
  ['Spot30v2.mov', 'Spot30v1.mov'],
  ['Spot.v002.mov', 'Spot.v001.mov'],
  ['Spot v1.1.mov', 'Spot v1.mov'],
  ['Spot_v2b.mov', 'Spot_v2a.mov'],
  ['Spot (version 2).mov', 'Spot.mov'],
  ['Spot_R2.mov', 'Spot_R1.mov'],
  ['Spot rev 3.mov', 'Spot round 2.mov'],
  ['Spot_v2_ProRes.mov', 'Spot_v1_ProRes.mov'],
  ['Spot_v2.mp4', 'Spot_v1.mov'],
  ['Spot_2027-01-09.mov', 'Spot_2027-01-05.mov'],
  ['20270109_Spot.mov', '20270105_Spot.mov'],
  ['Spot_270109.mov', 'Spot_270105.mov'],
  ['Spot 9.1.2027.mov', 'Spot 05-01-27.mov'],
  ['Spot Jan 9.mov', 'Spot 5Jan.mov'],
  ['Spot FINAL.mov', 'Spot_v3.mov'],
  ['Spot_final_final2.mov', 'Spot_final.mov'],
  ['Shot_01_v2.mov', 'Shot_01_v1.mov'],
  ['Cafe\u0301 – v2.mov', 'Café_v1.mov'],
  ['予告＿ｖ２.mov', '予告_v1.mov'],
  ['予告v2.mov', '予告v1.mov'],
])('%s is offered as a version of %s', (name, assetName) => {
  expect(findMatch(name, [assetName])).toBe(assetName);
});

test.each([
  ['C0002.MP4', 'C0001.MP4'],
  ['Shot_02.mov', 'Shot_01.mov'],
  ['Shot_02_v1.mov', 'Shot_01_v1.mov'],
  ['Shot_1_12_v2.mov', 'Shot_11_2_v1.mov'],
  ['Spot_15_v2.mov', 'Spot_30_v1.mov'],
  ['Spot_9x16_v2.mov', 'Spot_16x9_v1.mov'],
  ['A001C003_270109_R1AB.mov', 'A001C002_270109_R1AB.mov'],
  ['VID_20270110_210112.mov', 'VID_20270109_201011.mov'],
  ['IMG-20270110-WA0001.mov', 'IMG-20270109-WA0001.mov'],
  ['2027-01-10.mov', '2027-01-09.mov'],
  ['Holiday (2).mov', 'Holiday (1).mov'],
  ['Final Scene.mov', 'Scene.mov'],
  ['Spot_v1.mp4', 'Spot_v1.mov'],
  ['Spot_v1.mov', 'Spot_v2.mov'],
])('%s is not offered as a version of %s', (name, assetName) => {
  expect(findMatch(name, [assetName])).toBeUndefined();
});

test('a file of another kind is not offered', () => {
  expect(
    findMatch('Spot_v2.wav', ['Spot_v1.mov'], 'audio/wav'),
  ).toBeUndefined();
});

test('of several candidates, the latest is offered', () => {
  expect(findMatch('Spot_v11.mov', ['Spot_v10.mov', 'Spot_v9.mov'])).toBe(
    'Spot_v10.mov',
  );
});

test("the newest version's own name counts too", () => {
  expect(
    findMatch('Grade_v3.mov', ['Hero.mov'], 'video/mp4', 'Grade_v2.mov'),
  ).toBe('Hero.mov');
});

test('names sort by number, with "final" last', () => {
  const names = ['Spot.mov', 'Spot_v2.mov', 'Spot_v10.mov', 'Spot final.mov'];
  expect(sortByVersionName(names.toReversed(), name => name)).toEqual(names);
});
