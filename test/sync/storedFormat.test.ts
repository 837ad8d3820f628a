import { expect, test } from 'vitest';
import { defineStoredFormat } from '../../src/shared/device/storedFormat';

const renameStars = ({ stars }) => ({ rating: stars });
const doubleRating = ({ rating }) => ({ rating: rating * 2 });
const THIRD_FORMAT = defineStoredFormat([renameStars, doubleRating]);

test('a value without a version passes through every migration', () => {
  expect(THIRD_FORMAT.deserializeValue('{"stars":4}')).toEqual({ rating: 8 });
});

test('a value passes only through the migrations after its version', () => {
  const text = defineStoredFormat([renameStars]).serializeValue({ rating: 4 });
  expect(THIRD_FORMAT.deserializeValue(text)).toEqual({ rating: 8 });
});

test('a value in the current format is unchanged', () => {
  const text = THIRD_FORMAT.serializeValue({ rating: 4 });
  expect(THIRD_FORMAT.deserializeValue(text)).toEqual({ rating: 4 });
});
