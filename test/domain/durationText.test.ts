import { expect, test } from 'vitest';
import { durationTextSchema } from '../../domain/durationText';

test.each([
  ['90', 90],
  [' 1:30 ', 90],
  ['０１：３０', 90],
  ['1:02:03', 3723],
  ['', null],
])('%j is %j seconds', (text, expected) => {
  expect(durationTextSchema.parse(text)).toBe(expected);
});

test.each(['1:5', '1:75', '1.30', '-4', 'long'])('%j is refused', text => {
  expect(() => durationTextSchema.parse(text)).toThrow('such as 90 or 1:30');
});
