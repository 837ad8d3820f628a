import { expect, test, vi } from 'vitest';
import {
  createDocumentPaging,
  lacksPairedPage,
} from '../../../src/features/playback/documentPaging';

/** The newer version has 6 pages, and the older one 5. */
function openPair(sharedPage, pageOffsets, onSelect = vi.fn()) {
  return {
    newer: createDocumentPaging(6, sharedPage, onSelect),
    older: createDocumentPaging(5, sharedPage, onSelect, pageOffsets),
  };
}

test.each([
  [2, 2],
  [4, 3],
  [6, 5],
])(
  'with page 4 paired to page 3, page %i shows with page %i',
  (sharedPage, expected) => {
    expect(openPair(sharedPage, { 4: -1 }).older.page).toBe(expected);
  },
);

test("turning the older version's page keeps the pairing", () => {
  const onSelect = vi.fn();
  openPair(4, { 4: -1 }, onSelect).older.selectPage(4);
  expect(onSelect).toHaveBeenCalledWith(5);
});

test.each([
  ['past its last page', 6, {}, true],
  ['before its first page', 1, { 1: -1 }, true],
  ['once that page is paired', 6, { 4: -1 }, false],
])(
  'whether the older version lacks a page %s',
  (_name, page, offsets, expected) => {
    const { older, newer } = openPair(page, offsets);
    expect([
      lacksPairedPage(older, newer),
      lacksPairedPage(newer, older),
    ]).toEqual([expected, false]);
  },
);
