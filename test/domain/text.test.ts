import { describe, expect, test } from 'vitest';
import {
  buildExcerpt,
  splitByMatches,
  splitSearchWords,
} from '../../domain/search';
import { createLabelSchema, toNameKey, toSearchKey } from '../../domain/text';

describe('toSearchKey', () => {
  test.each([
    ['Café', 'cafe'],
    ['Cafe\u0301', 'cafe'],
    ['STRAßE', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['Łódź', 'lodz'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['Ёлка', 'елка'],
    ['ＴＡＫＥ１', 'take1'],
    ['서울', '서울'],
    ['ドローン', 'どろーん'],
    ['ﾄﾞﾛｰﾝ', 'どろーん'],
    ['Director’s cut – v2', "director's cut - v2"],
    ['\u200eLake', 'lake'],
  ])('folds %s to %s', (text, expected) => {
    expect(toSearchKey(text)).toBe(expected);
  });
});

test('names in hiragana and katakana do not conflict', () => {
  expect(toNameKey('さくら')).not.toBe(toNameKey('サクラ'));
});

test('name keys ignore case but keep accents', () => {
  expect(toNameKey('CAFE\u0301')).toBe(toNameKey('café'));
  expect(toNameKey('cafe')).not.toBe(toNameKey('café'));
});

test('a label counts an emoji as one character', () => {
  expect(createLabelSchema(2).safeParse('🎬🎬').success).toBe(true);
  expect(createLabelSchema(2).safeParse('🎬🎬🎬').success).toBe(false);
});

test.each(['a\0b', 'a\ud800b', '   ', '\u200b'])(
  'the label %j is refused',
  text => {
    expect(createLabelSchema(10).safeParse(text).success).toBe(false);
  },
);

test('highlights map back to the original characters', () => {
  const segments = splitByMatches(
    'Große Straße, Café',
    splitSearchWords('cafe strasse'),
  );
  expect(
    segments.filter(segment => segment.isMatch).map(segment => segment.text),
  ).toEqual(['Straße', 'Café']);
});

test.each(['“lake wide”', 'lake, wide', '#lake #wide'])(
  'the query %s is two plain words',
  query => {
    expect(splitSearchWords(query)).toEqual(['lake', 'wide']);
  },
);

test.each([
  ['Logo\nis late', 'Logo is late'],
  [
    'After the long pan over the ridge at dawn, the logo is late',
    '…the ridge at dawn, the logo is late',
  ],
])('the excerpt of %j starts shortly before the match', (text, expected) => {
  expect(buildExcerpt(text, ['logo'])).toBe(expected);
});
