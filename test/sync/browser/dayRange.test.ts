import { expect, test } from 'vitest';
import {
  toDayRange,
  toInstantRange,
} from '../../../src/features/browser/dayRange';

test('a day runs from local midnight to its last millisecond', () => {
  expect(toInstantRange({ min: '2027-03-28', max: '2027-03-28' })).toEqual({
    min: new Date(2027, 2, 28).toISOString(),
    max: new Date(2027, 2, 28, 23, 59, 59, 999).toISOString(),
  });
});

test('a range reads back as the days that were chosen', () => {
  const days = { min: null, max: '2027-03-28' };
  expect(toDayRange(toInstantRange(days))).toEqual(days);
});
