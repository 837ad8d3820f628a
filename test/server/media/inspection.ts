import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';
import { toStorageKey } from '../../../server/src/features/media/keys';
import { decodeMedia } from '../../support/mediaFixtures';
import type { TestServer } from '../../support/testServer';

export { decodeMedia };

export type Color = [number, number, number];

export function getStoredPath(
  server: TestServer,
  mediaKey: string | null | undefined,
) {
  return join(server.storageDirectory, toStorageKey(String(mediaKey)));
}

/** The colour at a point given in 0–1 coordinates, ignoring any embedded profile. */
export async function readColor(image: string | Buffer, x = 0.5, y = 0.5) {
  const { data, info } = await sharp(image, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) *
    info.channels;
  return [...data.subarray(offset, offset + 3)] as Color;
}

export function expectColor(actual: Color, expected: Color, tolerance = 6) {
  const difference = Math.max(
    ...actual.map((value, index) => Math.abs(value - expected[index])),
  );
  expect(
    difference,
    `${actual} should be close to ${expected}`,
  ).toBeLessThanOrEqual(tolerance);
}

export function decodeFirstFrame(path: string) {
  return decodeMedia(
    path,
    '-frames:v 1 -sws_flags accurate_rnd+full_chroma_int -c:v png -f image2pipe',
  );
}
