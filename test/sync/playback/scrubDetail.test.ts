import { expect, test } from 'vitest';
import {
  getDetailPage,
  getDetailPageIndex,
  locateTile,
} from '../../../src/features/playback/scrubGeometry';

const SHEET = {
  detail: {
    keys: ['a', 'b', 'c'],
    columnCount: 10,
    rowCount: 5,
    tileCount: 112,
    intervalMs: 2000,
  },
};

test.each([
  [0, { key: 'a', column: 0, row: 0 }],
  [99_999, { key: 'a', column: 9, row: 4 }],
  [100_000, { key: 'b', column: 0, row: 0 }],
  [224_000, { key: 'c', column: 1, row: 1 }],
  [400_000, { key: 'c', column: 1, row: 1 }],
])('the detail tile at %i ms is %o', (timeMs, expectedTile) => {
  const { sheet, startMs } = getDetailPage(
    SHEET,
    getDetailPageIndex(SHEET, timeMs),
  );
  expect({ key: sheet.key, ...locateTile(sheet, timeMs - startMs) }).toEqual(
    expectedTile,
  );
});
